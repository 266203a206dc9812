import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, emptySchema, familyParamsSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  journalInputSchema,
  journalSchema,
  journalSummarySchema,
  journalUpdateSchema,
} from '../../schemas/journals.js';
import { personSchema } from '../../schemas/people.js';
import {
  createJournal,
  deleteJournal,
  getJournal,
  listJournals,
  updateJournal,
} from '../../services/journals/journals.js';
import { listDescendants } from '../../services/journals/readers.js';

const journalParamsSchema = z.object({ journalId: idSchema });

const journalRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getJournal(context, userId, id) };

  app.get(
    '/families/:familyId/journals',
    {
      schema: {
        operationId: 'listJournals',
        params: familyParamsSchema,
        querystring: pageQuerySchema.extend({ ownerPersonId: idSchema.optional() }),
        response: { 200: createPageSchema(journalSummarySchema) },
      },
    },
    ({ userId, params, query }) => listJournals(context, userId, params.familyId, query),
  );

  app.post(
    '/families/:familyId/journals',
    {
      config,
      schema: {
        operationId: 'createJournal',
        params: familyParamsSchema,
        body: journalInputSchema,
        response: { 200: journalSchema },
      },
    },
    ({ userId, params, body }) => createJournal(context, userId, params.familyId, body),
  );

  app.get(
    '/families/:familyId/descendants',
    {
      schema: {
        operationId: 'listDescendants',
        params: familyParamsSchema,
        response: { 200: createPageSchema(personSchema) },
      },
    },
    ({ userId, params }) => ({ items: listDescendants(context, userId, params.familyId), nextCursor: null }),
  );

  app.get(
    '/journals/:journalId',
    { schema: { operationId: 'getJournal', params: journalParamsSchema, response: { 200: journalSchema } } },
    ({ userId, params }) => getJournal(context, userId, params.journalId),
  );

  app.put(
    '/journals/:journalId',
    {
      config,
      schema: {
        operationId: 'updateJournal',
        params: journalParamsSchema,
        body: journalUpdateSchema,
        response: { 200: journalSchema },
      },
    },
    ({ userId, params, body }) => updateJournal(context, userId, params.journalId, body),
  );

  app.delete(
    '/journals/:journalId',
    { schema: { operationId: 'deleteJournal', params: journalParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteJournal(context, userId, params.journalId);
      return {};
    },
  );
};

export default journalRoutes;
