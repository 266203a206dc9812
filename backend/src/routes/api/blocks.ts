import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, emptySchema, idSchema } from '../../schemas/common.js';
import { mediaSchema } from '../../schemas/media.js';
import { blockUser, listBlocks, unblockUser } from '../../services/blocks/blocks.js';

const blockSchema = z
  .object({ userId: z.string(), name: z.string(), photo: mediaSchema.nullable() })
  .meta({ id: 'Block' });

const blockRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const params = z.object({ userId: idSchema });

  app.get(
    '/blocks',
    { schema: { operationId: 'listBlocks', response: { 200: createPageSchema(blockSchema) } } },
    ({ userId }) => ({
      items: listBlocks(context, userId),
      nextCursor: null,
    }),
  );

  app.put(
    '/blocks/:userId',
    { schema: { operationId: 'blockUser', params, response: { 200: emptySchema } } },
    (request) => {
      blockUser(context, request.userId, request.params.userId);
      return {};
    },
  );

  app.delete(
    '/blocks/:userId',
    { schema: { operationId: 'unblockUser', params, response: { 200: emptySchema } } },
    (request) => {
      unblockUser(context, request.userId, request.params.userId);
      return {};
    },
  );
};

export default blockRoutes;
