import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import { giftIdeaSchema, giftInputSchema, giftChangesSchema } from '../../schemas/wishLists.js';
import {
  createGiftIdea,
  deleteGiftIdea,
  getGiftIdea,
  listGiftIdeas,
  setGiftIdeaGiven,
  updateGiftIdea,
} from '../../services/wishLists/giftIdeas.js';

const giftIdeaRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getGiftIdea(context, userId, id) };
  const ideaParams = z.object({ giftIdeaId: idSchema });
  const response = { 200: giftIdeaSchema };

  app.get(
    '/families/:familyId/gift-ideas',
    {
      schema: {
        operationId: 'listGiftIdeas',
        params: familyParamsSchema,
        querystring: z.object({ personId: idSchema }),
        response: { 200: z.object({ items: z.array(giftIdeaSchema) }) },
      },
    },
    ({ userId, params, query }) => ({ items: listGiftIdeas(context, userId, params.familyId, query.personId) }),
  );

  app.post(
    '/families/:familyId/gift-ideas',
    {
      config,
      schema: {
        operationId: 'createGiftIdea',
        params: familyParamsSchema,
        body: giftInputSchema.extend({ personId: idSchema }),
        response,
      },
    },
    ({ userId, params, body, createdId }) => createGiftIdea(context, userId, params.familyId, body, createdId),
  );

  app.patch(
    '/gift-ideas/:giftIdeaId',
    { config, schema: { operationId: 'updateGiftIdea', params: ideaParams, body: giftChangesSchema, response } },
    ({ userId, params, body }) => updateGiftIdea(context, userId, params.giftIdeaId, body),
  );

  app.put(
    '/gift-ideas/:giftIdeaId/given',
    {
      config,
      schema: {
        operationId: 'setGiftIdeaGiven',
        params: ideaParams,
        body: z.object({ isGiven: z.boolean() }),
        response,
      },
    },
    ({ userId, params, body }) => setGiftIdeaGiven(context, userId, params.giftIdeaId, body.isGiven),
  );

  app.delete(
    '/gift-ideas/:giftIdeaId',
    { schema: { operationId: 'deleteGiftIdea', params: ideaParams, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteGiftIdea(context, userId, params.giftIdeaId);
      return {};
    },
  );
};

export default giftIdeaRoutes;
