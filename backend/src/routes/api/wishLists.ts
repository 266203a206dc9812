import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import {
  newWishListSchema,
  wishListChangesSchema,
  wishListSchema,
  wishListSummarySchema,
} from '../../schemas/wishLists.js';
import {
  createWishList,
  deleteWishList,
  getWishList,
  listWishLists,
  updateWishList,
} from '../../services/wishLists/wishLists.js';

const wishListRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getWishList(context, userId, id) };
  const listRoute = { params: z.object({ wishListId: idSchema }), response: { 200: wishListSchema } };

  app.get(
    '/families/:familyId/wish-lists',
    {
      schema: {
        operationId: 'listWishLists',
        params: familyParamsSchema,
        querystring: z.object({ personId: idSchema.optional().describe('The default is the caller.') }),
        response: { 200: z.object({ items: z.array(wishListSummarySchema) }) },
      },
    },
    ({ userId, params, query }) => ({ items: listWishLists(context, userId, params.familyId, query.personId) }),
  );

  app.post(
    '/families/:familyId/wish-lists',
    {
      config,
      schema: { operationId: 'createWishList', ...listRoute, params: familyParamsSchema, body: newWishListSchema },
    },
    ({ userId, params, body, createdId }) => createWishList(context, userId, params.familyId, body, createdId),
  );

  app.get('/wish-lists/:wishListId', { schema: { operationId: 'getWishList', ...listRoute } }, ({ userId, params }) =>
    getWishList(context, userId, params.wishListId),
  );

  app.patch(
    '/wish-lists/:wishListId',
    { config, schema: { operationId: 'updateWishList', ...listRoute, body: wishListChangesSchema } },
    ({ userId, params, body }) => updateWishList(context, userId, params.wishListId, body),
  );

  app.delete(
    '/wish-lists/:wishListId',
    { schema: { operationId: 'deleteWishList', ...listRoute, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteWishList(context, userId, params.wishListId);
      return {};
    },
  );
};

export default wishListRoutes;
