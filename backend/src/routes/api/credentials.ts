import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRateLimiter, GUESS_RATE_LIMIT, MAIL_RATE_LIMIT } from '../../plugins/rateLimits.js';
import { codeSchema, newPasswordSchema, passwordSchema } from '../../schemas/accounts.js';
import { emailSchema, emptySchema } from '../../schemas/common.js';
import {
  changePassword,
  confirmEmailChange,
  confirmIdentity,
  requestEmailChange,
  requestIdentityCode,
} from '../../services/accounts/credentials.js';

const credentialRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const limitMail = createRateLimiter(app, MAIL_RATE_LIMIT);
  const limitGuesses = createRateLimiter(app, GUESS_RATE_LIMIT);
  const response = { 200: emptySchema };

  app.post(
    '/account/identity-codes',
    { preHandler: limitMail, schema: { operationId: 'requestIdentityCode', response } },
    ({ userId }) => {
      requestIdentityCode(context, userId);
      return {};
    },
  );

  app.post(
    '/account/identity-confirmations',
    {
      preHandler: limitGuesses,
      config: { isAsync: true },
      schema: {
        operationId: 'confirmIdentity',
        body: z.union([z.object({ password: passwordSchema }), z.object({ code: codeSchema })]),
        response,
      },
    },
    async ({ session, body }) => {
      await confirmIdentity(context, session, body);
      return {};
    },
  );

  app.put(
    '/account/password',
    {
      config: { isAsync: true },
      schema: { operationId: 'changePassword', body: z.object({ password: newPasswordSchema }), response },
    },
    async ({ session, body }) => {
      await changePassword(context, session, body.password);
      return {};
    },
  );

  app.post(
    '/account/email-changes',
    {
      preHandler: limitMail,
      schema: { operationId: 'requestEmailChange', body: z.object({ email: emailSchema }), response },
    },
    ({ session, body }) => {
      requestEmailChange(context, session, body.email);
      return {};
    },
  );

  // `isAsync` keeps the handler out of a transaction, whose rollback would undo the count of a wrong code.
  app.put(
    '/account/email',
    {
      preHandler: limitGuesses,
      config: { isAsync: true },
      schema: { operationId: 'confirmEmailChange', body: z.object({ email: emailSchema, code: codeSchema }), response },
    },
    ({ userId, body }) => {
      confirmEmailChange(context, userId, body);
      return {};
    },
  );
};

export default credentialRoutes;
