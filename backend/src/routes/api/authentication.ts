import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createRateLimiter, GUESS_RATE_LIMIT, MAIL_RATE_LIMIT } from '../../plugins/rateLimits.js';
import {
  codeSchema,
  deviceSchema,
  newPasswordSchema,
  passwordSchema,
  proofSchema,
  sessionTokenSchema,
} from '../../schemas/accounts.js';
import { emailSchema, emptySchema, idSchema } from '../../schemas/common.js';
import {
  requestChallenge,
  resetPassword,
  signInWithPassword,
  signInWithProof,
  signUp,
} from '../../services/accounts/authentication.js';

const authenticationRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config = { isPublic: true };
  const limitMail = createRateLimiter(app, MAIL_RATE_LIMIT);
  // Separate counts, so that someone guessing at a password cannot lock its owner out of codes.
  const limitPasswordGuesses = createRateLimiter(app, GUESS_RATE_LIMIT);
  const limitCodeGuesses = createRateLimiter(app, GUESS_RATE_LIMIT);
  const emailBody = z.object({ email: emailSchema });
  const proofDeviceSchema = deviceSchema.extend({ signUpToken: idSchema.optional() });
  const response = { 200: sessionTokenSchema };
  const isPasswordDropped = z.boolean().describe('A sign-up on another device had a password, which was not set.');
  const proofResponse = { 200: sessionTokenSchema.extend({ isPasswordDropped }) };

  app.post(
    '/auth/sign-up',
    {
      config,
      preHandler: limitMail,
      schema: {
        operationId: 'signUp',
        body: emailBody.extend({ password: newPasswordSchema.optional(), hasAcceptedTerms: z.literal(true) }),
        response: { 200: z.object({ signUpToken: z.string() }) },
      },
    },
    async ({ body }) => ({ signUpToken: await signUp(context, body) }),
  );

  app.post(
    '/auth/confirm-email',
    {
      config,
      preHandler: limitCodeGuesses,
      schema: {
        operationId: 'confirmEmail',
        body: proofDeviceSchema.extend({ token: idSchema, password: newPasswordSchema.optional() }),
        response: proofResponse,
      },
    },
    async ({ body }) => signInWithProof(context, { token: body.token }, body),
  );

  app.post(
    '/auth/sign-in',
    {
      config,
      preHandler: limitPasswordGuesses,
      schema: {
        operationId: 'signIn',
        body: deviceSchema.extend({ email: emailSchema, password: passwordSchema }),
        response,
      },
    },
    async ({ body }) => ({ token: await signInWithPassword(context, body) }),
  );

  app.post(
    '/auth/codes',
    {
      config,
      preHandler: limitMail,
      schema: { operationId: 'requestCode', body: emailBody, response: { 200: emptySchema } },
    },
    ({ body }) => {
      requestChallenge(context, body.email, 'signIn');
      return {};
    },
  );

  app.post(
    '/auth/verify-code',
    {
      config,
      preHandler: limitCodeGuesses,
      schema: {
        operationId: 'verifyCode',
        body: proofDeviceSchema.extend({ email: emailSchema, code: codeSchema }),
        response: proofResponse,
      },
    },
    async ({ body }) => signInWithProof(context, { email: body.email, code: body.code }, body),
  );

  app.post(
    '/auth/password-resets',
    {
      config,
      preHandler: limitMail,
      schema: { operationId: 'requestPasswordReset', body: emailBody, response: { 200: emptySchema } },
    },
    ({ body }) => {
      requestChallenge(context, body.email, 'passwordReset');
      return {};
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config,
      preHandler: limitCodeGuesses,
      schema: {
        operationId: 'resetPassword',
        body: deviceSchema.extend({ proof: proofSchema, password: newPasswordSchema }),
        response,
      },
    },
    async ({ body }) => ({ token: await resetPassword(context, body) }),
  );
};

export default authenticationRoutes;
