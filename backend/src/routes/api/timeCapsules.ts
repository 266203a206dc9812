import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, emptySchema, familyParamsSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  timeCapsuleEditSchema,
  timeCapsuleInputSchema,
  timeCapsuleItemEditSchema,
  timeCapsuleItemInputSchema,
  timeCapsuleSchema,
  timeCapsuleSummarySchema,
} from '../../schemas/timeCapsules.js';
import { addTimeCapsuleItem, deleteTimeCapsuleItem, updateTimeCapsuleItem } from '../../services/timeCapsules/items.js';
import { sealTimeCapsule } from '../../services/timeCapsules/sealing.js';
import {
  createTimeCapsule,
  deleteTimeCapsule,
  getTimeCapsule,
  listTimeCapsules,
  updateTimeCapsule,
} from '../../services/timeCapsules/timeCapsules.js';

const timeCapsuleRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getTimeCapsule(context, userId, id) };
  const params = z.object({ timeCapsuleId: idSchema });
  const itemParams = z.object({ timeCapsuleItemId: idSchema });
  const summaryResponse = { 200: timeCapsuleSummarySchema };
  const emptyResponse = { 200: emptySchema };

  app.get(
    '/families/:familyId/time-capsules',
    {
      schema: {
        operationId: 'listTimeCapsules',
        params: familyParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(timeCapsuleSummarySchema) },
      },
    },
    ({ userId, params, query }) => listTimeCapsules(context, userId, params.familyId, query),
  );

  app.post(
    '/families/:familyId/time-capsules',
    {
      config,
      schema: {
        operationId: 'createTimeCapsule',
        params: familyParamsSchema,
        body: timeCapsuleInputSchema,
        response: summaryResponse,
      },
    },
    ({ userId, params, body, createdId }) => createTimeCapsule(context, userId, params.familyId, body, createdId),
  );

  app.get(
    '/time-capsules/:timeCapsuleId',
    { schema: { operationId: 'getTimeCapsule', params, response: { 200: timeCapsuleSchema } } },
    ({ userId, params }) => getTimeCapsule(context, userId, params.timeCapsuleId),
  );

  app.patch(
    '/time-capsules/:timeCapsuleId',
    {
      config,
      schema: { operationId: 'updateTimeCapsule', params, body: timeCapsuleEditSchema, response: summaryResponse },
    },
    ({ userId, params, body }) => updateTimeCapsule(context, userId, params.timeCapsuleId, body),
  );

  app.delete(
    '/time-capsules/:timeCapsuleId',
    { schema: { operationId: 'deleteTimeCapsule', params, response: emptyResponse } },
    ({ userId, params }) => {
      deleteTimeCapsule(context, userId, params.timeCapsuleId);
      return {};
    },
  );

  app.post(
    '/time-capsules/:timeCapsuleId/seal',
    { config, schema: { operationId: 'sealTimeCapsule', params, response: summaryResponse } },
    ({ userId, params }) => sealTimeCapsule(context, userId, params.timeCapsuleId),
  );

  app.post(
    '/time-capsules/:timeCapsuleId/items',
    {
      config: { readResult: (_request, id) => ({ id }) },
      schema: {
        operationId: 'addTimeCapsuleItem',
        params,
        body: timeCapsuleItemInputSchema,
        response: { 200: z.object({ id: z.string() }) },
      },
    },
    ({ userId, params, body, createdId }) => ({
      id: addTimeCapsuleItem(context, userId, params.timeCapsuleId, body, createdId),
    }),
  );

  app.patch(
    '/time-capsule-items/:timeCapsuleItemId',
    {
      schema: {
        operationId: 'updateTimeCapsuleItem',
        params: itemParams,
        body: timeCapsuleItemEditSchema,
        response: emptyResponse,
      },
    },
    ({ userId, params, body }) => {
      updateTimeCapsuleItem(context, userId, params.timeCapsuleItemId, body);
      return {};
    },
  );

  app.delete(
    '/time-capsule-items/:timeCapsuleItemId',
    { schema: { operationId: 'deleteTimeCapsuleItem', params: itemParams, response: emptyResponse } },
    ({ userId, params }) => {
      deleteTimeCapsuleItem(context, userId, params.timeCapsuleItemId);
      return {};
    },
  );
};

export default timeCapsuleRoutes;
