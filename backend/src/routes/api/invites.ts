import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRateLimiter } from '../../plugins/rateLimits.js';
import { membershipSchema } from '../../schemas/accounts.js';
import { createPageSchema, emailSchema, emptySchema, familyParamsSchema, idSchema } from '../../schemas/common.js';
import { profileInputSchema } from '../../schemas/families.js';
import { inviteeSchema, inviteInputSchema, invitePreviewSchema, inviteSchema } from '../../schemas/invites.js';
import { getMembership } from '../../services/families/onboarding.js';
import { acceptInvite } from '../../services/invites/acceptInvite.js';
import {
  createInvite,
  findInvitee,
  getInvite,
  listInvites,
  resendInvite,
  revokeInvite,
} from '../../services/invites/invites.js';
import { listReceivedInvites, previewInvite } from '../../services/invites/previews.js';

const inviteRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getInvite(context, userId, id) };
  const limitInvites = createRateLimiter(app, { perAddress: 300, perAccount: 100, timeWindow: '1 day' });
  const limitLookups = createRateLimiter(app, { perAddress: 300, perAccount: 100, timeWindow: '1 hour' });
  const inviteParams = z.object({ inviteId: idSchema });
  const tokenSchema = z.object({ token: idSchema });

  app.get(
    '/families/:familyId/invites',
    {
      schema: {
        operationId: 'listInvites',
        params: familyParamsSchema,
        response: { 200: createPageSchema(inviteSchema) },
      },
    },
    ({ userId, params }) => ({ items: listInvites(context, userId, params.familyId), nextCursor: null }),
  );

  app.post(
    '/families/:familyId/invites',
    {
      preHandler: limitInvites,
      config,
      schema: {
        operationId: 'createInvite',
        params: familyParamsSchema,
        body: inviteInputSchema,
        response: { 200: inviteSchema },
      },
    },
    ({ userId, params, body, createdId }) => createInvite(context, userId, params.familyId, body, createdId),
  );

  app.post(
    '/invites/:inviteId/resend',
    {
      preHandler: limitInvites,
      config,
      schema: { operationId: 'resendInvite', params: inviteParams, response: { 200: inviteSchema } },
    },
    ({ userId, params }) => resendInvite(context, userId, params.inviteId),
  );

  app.delete(
    '/invites/:inviteId',
    { schema: { operationId: 'revokeInvite', params: inviteParams, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      revokeInvite(context, userId, params.inviteId);
      return {};
    },
  );

  app.post(
    '/invitee-lookups',
    {
      preHandler: limitLookups,
      config: { isRepeatable: true },
      schema: {
        operationId: 'findInvitee',
        body: z.object({ email: emailSchema }),
        response: { 200: z.object({ invitee: inviteeSchema.nullable() }) },
      },
    },
    ({ userId, body }) => ({ invitee: findInvitee(context, userId, body.email) }),
  );

  app.post(
    '/invite-previews',
    {
      config: { isPublic: true },
      preHandler: limitLookups,
      schema: { operationId: 'previewInvite', body: tokenSchema, response: { 200: invitePreviewSchema } },
    },
    ({ body }) => previewInvite(context, body.token),
  );

  app.get(
    '/received-invites',
    { schema: { operationId: 'listReceivedInvites', response: { 200: createPageSchema(invitePreviewSchema) } } },
    ({ userId }) => ({
      items: listReceivedInvites(context, userId),
      nextCursor: null,
    }),
  );

  app.post(
    '/invite-acceptances',
    {
      config: {
        resultIdField: 'familyId',
        readResult: ({ userId }, familyId) => getMembership(context, userId, familyId),
      },
      schema: {
        operationId: 'acceptInvite',
        body: z.object({ invite: z.union([tokenSchema, inviteParams]), profile: profileInputSchema.optional() }),
        response: { 200: membershipSchema },
      },
    },
    ({ userId, body }) => acceptInvite(context, userId, body),
  );
};

export default inviteRoutes;
