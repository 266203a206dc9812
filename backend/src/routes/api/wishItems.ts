import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { createTextSchema, emptySchema, idSchema } from '../../schemas/common.js';
import { wishItemInputSchema, wishItemChangesSchema, wishItemSchema } from '../../schemas/wishLists.js';
import {
  createWishItem,
  deleteWishItem,
  getWishItem,
  reorderWishItems,
  sendThanks,
  setWishItemReceived,
  updateWishItem,
} from '../../services/wishLists/wishItems.js';

const wishItemRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getWishItem(context, userId, id) };
  const listParams = z.object({ wishListId: idSchema });
  const itemRoute = { params: z.object({ wishItemId: idSchema }), response: { 200: wishItemSchema } };

  app.post(
    '/wish-lists/:wishListId/items',
    { config, schema: { operationId: 'createWishItem', ...itemRoute, params: listParams, body: wishItemInputSchema } },
    ({ userId, params, body, createdId }) => createWishItem(context, userId, params.wishListId, body, createdId),
  );

  app.put(
    '/wish-lists/:wishListId/order',
    {
      schema: {
        operationId: 'reorderWishItems',
        params: listParams,
        body: z.object({ wishItemIds: z.array(idSchema).max(LIMITS.wishItemCount) }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params, body }) => {
      reorderWishItems(context, userId, params.wishListId, body.wishItemIds);
      return {};
    },
  );

  app.patch(
    '/wish-items/:wishItemId',
    { config, schema: { operationId: 'updateWishItem', ...itemRoute, body: wishItemChangesSchema } },
    ({ userId, params, body }) => updateWishItem(context, userId, params.wishItemId, body),
  );

  app.delete(
    '/wish-items/:wishItemId',
    { schema: { operationId: 'deleteWishItem', ...itemRoute, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteWishItem(context, userId, params.wishItemId);
      return {};
    },
  );

  app.put(
    '/wish-items/:wishItemId/received',
    {
      config,
      schema: { operationId: 'setWishItemReceived', ...itemRoute, body: z.object({ isReceived: z.boolean() }) },
    },
    ({ userId, params, body }) => setWishItemReceived(context, userId, params.wishItemId, body.isReceived),
  );

  app.post(
    '/wish-items/:wishItemId/thanks',
    {
      config,
      schema: {
        operationId: 'sendThanks',
        ...itemRoute,
        body: z.object({ message: createTextSchema(LIMITS.noteLength).default('') }),
      },
    },
    ({ userId, params, body }) => sendThanks(context, userId, params.wishItemId, body.message),
  );
};

export default wishItemRoutes;
