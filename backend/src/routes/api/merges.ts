import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptySchema, idSchema } from '../../schemas/common.js';
import { detailFieldSchema, mergeInputSchema, mergePreviewSchema } from '../../schemas/merges.js';
import { personParamsSchema, profileSchema } from '../../schemas/people.js';
import { mergePeople, previewMerge } from '../../services/people/merge.js';
import { resolveOffer } from '../../services/people/profileOffers.js';
import { getProfile } from '../../services/people/profiles.js';
import { waitForCallerTrees } from '../../services/people/treeLock.js';

const mergeRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  app.addHook('preHandler', waitForCallerTrees);

  app.get(
    '/people/:personId/merge-preview',
    {
      schema: {
        operationId: 'previewMerge',
        params: personParamsSchema,
        querystring: mergeInputSchema.pick({ duplicatePersonId: true }),
        response: { 200: mergePreviewSchema },
      },
    },
    ({ userId, params, query }) => previewMerge(context, userId, params.personId, query.duplicatePersonId),
  );

  app.post(
    '/people/:personId/merge',
    {
      config: { readResult: ({ userId }, id) => getProfile(context, userId, id) },
      schema: {
        operationId: 'mergePeople',
        params: personParamsSchema,
        body: mergeInputSchema,
        response: { 200: profileSchema },
      },
    },
    ({ userId, params, body }) => getProfile(context, userId, mergePeople(context, userId, params.personId, body)),
  );

  app.post(
    '/profile-offers/:profileOfferId/resolution',
    {
      schema: {
        operationId: 'resolveProfileOffer',
        params: z.object({ profileOfferId: idSchema }),
        body: z.object({ fields: z.array(detailFieldSchema).max(detailFieldSchema.options.length) }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params, body }) => {
      resolveOffer(context, userId, params.profileOfferId, body.fields);
      return {};
    },
  );
};

export default mergeRoutes;
