import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import {
  coupleStatusSchema,
  personParamsSchema,
  profileSchema,
  relationshipInputSchema,
  relationshipSchema,
  relativeInputSchema,
  treeSchema,
  type Tree,
} from '../../schemas/people.js';
import { getTreeJson } from '../../services/people/directory.js';
import { getProfile } from '../../services/people/profiles.js';
import {
  createRelationship,
  deleteRelationship,
  requireRelationship,
  updateRelationship,
} from '../../services/people/relationships.js';
import { addRelative } from '../../services/people/relatives.js';
import { waitForCallerTrees } from '../../services/people/treeLock.js';
import { replyWithJson } from '../jsonReply.js';

const relationshipParamsSchema = z.object({ relationshipId: idSchema });

const relationshipRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => requireRelationship(context, userId, id) };
  app.addHook('preHandler', waitForCallerTrees);

  app.get(
    '/families/:familyId/tree',
    { schema: { operationId: 'getTree', params: familyParamsSchema, response: { 200: treeSchema } } },
    async ({ userId, params }, reply) =>
      replyWithJson<Tree>(reply, await getTreeJson(context, userId, params.familyId)),
  );

  app.post(
    '/families/:familyId/relationships',
    {
      config,
      schema: {
        operationId: 'createRelationship',
        params: familyParamsSchema,
        body: relationshipInputSchema,
        response: { 200: relationshipSchema },
      },
    },
    ({ userId, params, body, createdId }) => createRelationship(context, userId, params.familyId, body, createdId),
  );

  app.patch(
    '/relationships/:relationshipId',
    {
      config,
      schema: {
        operationId: 'updateRelationship',
        params: relationshipParamsSchema,
        body: z.object({ coupleStatus: coupleStatusSchema }),
        response: { 200: relationshipSchema },
      },
    },
    ({ userId, params, body }) => updateRelationship(context, userId, params.relationshipId, body.coupleStatus),
  );

  app.delete(
    '/relationships/:relationshipId',
    { schema: { operationId: 'deleteRelationship', params: relationshipParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteRelationship(context, userId, params.relationshipId);
      return {};
    },
  );

  app.post(
    '/people/:personId/relatives',
    {
      config: { readResult: ({ userId }, id) => getProfile(context, userId, id) },
      schema: {
        operationId: 'addRelative',
        params: personParamsSchema,
        body: relativeInputSchema,
        response: { 200: profileSchema },
      },
    },
    ({ userId, params, body, createdId }) =>
      getProfile(context, userId, addRelative(context, userId, params.personId, body, createdId)),
  );
};

export default relationshipRoutes;
