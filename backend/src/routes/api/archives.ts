import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRateLimiter } from '../../plugins/rateLimits.js';
import { archiveSchema } from '../../schemas/archives.js';
import { idSchema } from '../../schemas/common.js';
import { getArchive, openArchivePart, requestArchive } from '../../services/archives/archives.js';

const archiveRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const response = { 200: z.object({ archive: archiveSchema.nullable() }) };
  const preHandler = createRateLimiter(app, { perAddress: 50, perAccount: 5, timeWindow: '1 day' });

  app.get('/archive', { schema: { operationId: 'getArchive', response } }, ({ userId }) => ({
    archive: getArchive(context, userId),
  }));

  app.post(
    '/archive',
    {
      preHandler,
      config: { readResult: ({ userId }) => ({ archive: getArchive(context, userId) }) },
      schema: { operationId: 'requestArchive', response },
    },
    ({ userId }) => ({
      archive: requestArchive(context, userId),
    }),
  );

  app.get(
    '/archives/:archiveId/parts/:partNumber',
    {
      schema: {
        operationId: 'downloadArchivePart',
        params: z.object({ archiveId: idSchema, partNumber: z.coerce.number().int().min(1) }),
        response: { 200: { content: { 'application/zip': { schema: z.unknown() } } } },
      },
    },
    async ({ session, params: { archiveId, partNumber } }, reply) => {
      const { content, bytes } = await openArchivePart(context, session, archiveId, partNumber);
      return reply
        .type('application/zip')
        .headers({
          'content-length': bytes,
          'cache-control': 'no-store',
          'content-disposition': `attachment; filename="linden-archive-${partNumber}.zip"`,
        })
        .send(content);
    },
  );
};

export default archiveRoutes;
