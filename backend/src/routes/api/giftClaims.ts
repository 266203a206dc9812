import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import { claimedGiftSchema } from '../../schemas/wishLists.js';
import { claimGift, listClaimedGifts, releaseClaim } from '../../services/wishLists/claims.js';

const giftClaimRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const itemRoute = { params: z.object({ wishItemId: idSchema }), response: { 200: emptySchema } };
  const ideaRoute = { params: z.object({ giftIdeaId: idSchema }), response: { 200: emptySchema } };

  app.get(
    '/families/:familyId/claimed-gifts',
    {
      schema: {
        operationId: 'listClaimedGifts',
        params: familyParamsSchema,
        response: { 200: z.object({ items: z.array(claimedGiftSchema) }) },
      },
    },
    ({ userId, params }) => ({ items: listClaimedGifts(context, userId, params.familyId) }),
  );

  app.put(
    '/wish-items/:wishItemId/claim',
    { schema: { operationId: 'claimWishItem', ...itemRoute } },
    ({ userId, params }) => {
      claimGift(context, userId, { type: 'wishItem', id: params.wishItemId });
      return {};
    },
  );

  app.delete(
    '/wish-items/:wishItemId/claim',
    { schema: { operationId: 'unclaimWishItem', ...itemRoute } },
    ({ userId, params }) => {
      releaseClaim(context, userId, { type: 'wishItem', id: params.wishItemId });
      return {};
    },
  );

  app.put(
    '/gift-ideas/:giftIdeaId/claim',
    { schema: { operationId: 'claimGiftIdea', ...ideaRoute } },
    ({ userId, params }) => {
      claimGift(context, userId, { type: 'giftIdea', id: params.giftIdeaId });
      return {};
    },
  );

  app.delete(
    '/gift-ideas/:giftIdeaId/claim',
    { schema: { operationId: 'unclaimGiftIdea', ...ideaRoute } },
    ({ userId, params }) => {
      releaseClaim(context, userId, { type: 'giftIdea', id: params.giftIdeaId });
      return {};
    },
  );
};

export default giftClaimRoutes;
