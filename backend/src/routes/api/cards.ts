import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import {
  cardEntrySchema,
  cardParamsSchema,
  cardQuerySchema,
  cardSchema,
  cardSummarySchema,
  entryChangesSchema,
  entryInputSchema,
  thanksInputSchema,
} from '../../schemas/cards.js';
import { createPageSchema, emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import { getCard, listCards, replaceGuestLink, thankSigners } from '../../services/cards/cards.js';
import { createCardEntry, deleteCardEntry, getCardEntry, updateCardEntry } from '../../services/cards/entries.js';

const entryParamsSchema = z.object({ cardEntryId: idSchema });

const cardRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const cardConfig: FastifyContextConfig = { readResult: ({ userId }, id) => getCard(context, userId, id) };
  const entryConfig: FastifyContextConfig = { readResult: ({ userId }, id) => getCardEntry(context, userId, id) };

  app.get(
    '/families/:familyId/cards',
    {
      schema: {
        operationId: 'listCards',
        params: familyParamsSchema,
        querystring: cardQuerySchema,
        response: { 200: createPageSchema(cardSummarySchema) },
      },
    },
    ({ userId, params, query }) => listCards(context, userId, params.familyId, query),
  );

  app.get(
    '/cards/:cardId',
    { schema: { operationId: 'getCard', params: cardParamsSchema, response: { 200: cardSchema } } },
    ({ userId, params }) => getCard(context, userId, params.cardId),
  );

  app.post(
    '/cards/:cardId/guest-link',
    {
      config: cardConfig,
      schema: { operationId: 'replaceGuestLink', params: cardParamsSchema, response: { 200: cardSchema } },
    },
    ({ userId, params }) => replaceGuestLink(context, userId, params.cardId),
  );

  app.post(
    '/cards/:cardId/thanks',
    {
      config: cardConfig,
      schema: {
        operationId: 'thankCardSigners',
        params: cardParamsSchema,
        body: thanksInputSchema,
        response: { 200: cardSchema },
      },
    },
    ({ userId, params, body }) => thankSigners(context, userId, params.cardId, body.text),
  );

  app.post(
    '/cards/:cardId/entries',
    {
      config: entryConfig,
      schema: {
        operationId: 'createCardEntry',
        params: cardParamsSchema,
        body: entryInputSchema,
        response: { 200: cardEntrySchema },
      },
    },
    ({ userId, params, body, createdId }) => createCardEntry(context, userId, params.cardId, body, createdId),
  );

  app.patch(
    '/card-entries/:cardEntryId',
    {
      config: entryConfig,
      schema: {
        operationId: 'updateCardEntry',
        params: entryParamsSchema,
        body: entryChangesSchema,
        response: { 200: cardEntrySchema },
      },
    },
    ({ userId, params, body }) => updateCardEntry(context, userId, params.cardEntryId, body),
  );

  app.delete(
    '/card-entries/:cardEntryId',
    { schema: { operationId: 'deleteCardEntry', params: entryParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteCardEntry(context, userId, params.cardEntryId);
      return {};
    },
  );
};

export default cardRoutes;
