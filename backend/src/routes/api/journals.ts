import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { accessGrantSchema } from '../../schemas/accessGrants.js';
import { createPageSchema, emptySchema, familyParamsSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  journalEditSchema,
  journalInputSchema,
  journalSchema,
  journalSummarySchema,
  journalUpdateSchema,
} from '../../schemas/journals.js';
import { personSchema } from '../../schemas/people.js';
import {
  createJournal,
  deleteJournal,
  editJournal,
  getJournal,
  listJournalReaders,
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
    ({ userId, params, body, createdId }) => createJournal(context, userId, params.familyId, body, createdId),
  );

  app.get(
    '/families/:familyId/descendants',
    {
      schema: {
        operationId: 'listDescendants',
        params: familyParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(personSchema) },
      },
    },
    ({ userId, params, query }) => listDescendants(context, userId, params.familyId, query),
  );

  app.get(
    '/journals/:journalId/readers',
    {
      schema: {
        operationId: 'listJournalReaders',
        params: journalParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(accessGrantSchema) },
      },
    },
    ({ userId, params, query }) => listJournalReaders(context, userId, params.journalId, query),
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
    ({ userId, params, body, createdId }) => updateJournal(context, userId, params.journalId, body, createdId),
  );

  app.patch(
    '/journals/:journalId',
    {
      config,
      // The body holds the text twice, as `bodyHtml` and as `base.bodyHtml`.
      bodyLimit: 2 * LIMITS.requestBodyBytes,
      schema: {
        operationId: 'editJournal',
        params: journalParamsSchema,
        body: journalEditSchema,
        response: { 200: journalSchema },
      },
    },
    ({ userId, params, body }) => editJournal(context, userId, params.journalId, body),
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
