import formBody from '@fastify/formbody';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { pageResponseSchema as response, renderPage } from '../../pages/layout.js';
import { createLegalPage } from '../../pages/legal.js';
import { createConfirmationPage, createDeletionRequestPage, createMessagePage } from '../../pages/links.js';
import { createRateLimiter, MAIL_RATE_LIMIT } from '../../plugins/rateLimits.js';
import { emailSchema, idSchema } from '../../schemas/common.js';
import { deleteAccountByLink } from '../../services/accountDeletion/accountDeletion.js';
import { requestChallenge } from '../../services/accounts/authentication.js';
import { findLiveLink } from '../../services/accounts/challenges.js';
import { unsubscribeFromDigestMail } from '../../services/notifications/settings.js';

const typedEmailSchema = z.object({ email: z.string() }).catch({ email: '' });

const accountPageRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config = { isPublic: true };
  const deletionOptions = { config, schema: { params: z.object({ token: idSchema }), response } };
  const unsubscribeOptions = {
    config,
    schema: { params: z.object({ userId: idSchema, signature: idSchema }), response },
  };
  await app.register(formBody);

  app.get('/terms', { config, schema: { response } }, ({ t }, reply) =>
    renderPage(reply, createLegalPage(t, 'terms', context.config.supportEmail)),
  );
  app.get('/privacy', { config, schema: { response } }, ({ t }, reply) =>
    renderPage(reply, createLegalPage(t, 'privacy', context.config.supportEmail)),
  );
  app.get('/child-safety', { config, schema: { response } }, ({ t }, reply) =>
    renderPage(reply, createLegalPage(t, 'childSafety', context.config.supportEmail)),
  );

  app.get('/delete-account', { config, schema: { response } }, ({ t }, reply) =>
    renderPage(reply, createDeletionRequestPage(t)),
  );

  app.post(
    '/delete-account',
    {
      config,
      attachValidation: true,
      preHandler: createRateLimiter(app, MAIL_RATE_LIMIT),
      schema: { body: z.object({ email: emailSchema }), response },
    },
    (request, reply) => {
      if (request.validationError)
        return renderPage(reply, createDeletionRequestPage(request.t, typedEmailSchema.parse(request.body).email));
      requestChallenge(context, request.body.email, 'accountDeletion');
      return renderPage(reply, createMessagePage(request.t, 'deletionMailed', 'mail'));
    },
  );

  app.get('/delete-account/:token', deletionOptions, ({ params, t }, reply) => {
    if (!findLiveLink(context, params.token, ['accountDeletion']))
      return renderPage(reply, createMessagePage(t, 'expiredLink'));
    return renderPage(
      reply,
      createConfirmationPage(t, { key: 'accountDeletion', emblem: 'alert', isDestructive: true }),
    );
  });

  app.post('/delete-account/:token', deletionOptions, ({ params, t }, reply) => {
    if (!findLiveLink(context, params.token, ['accountDeletion']))
      return renderPage(reply, createMessagePage(t, 'expiredLink'));
    deleteAccountByLink(context, params.token);
    return renderPage(reply, createMessagePage(t, 'accountDeleted', 'check'));
  });

  app.get('/unsubscribe/:userId/:signature', unsubscribeOptions, ({ t }, reply) =>
    renderPage(reply, createConfirmationPage(t, { key: 'unsubscribe', emblem: 'mail' })),
  );

  app.post('/unsubscribe/:userId/:signature', unsubscribeOptions, ({ params, t }, reply) => {
    const isDone = unsubscribeFromDigestMail(context, params.userId, params.signature);
    return renderPage(
      reply,
      isDone ? createMessagePage(t, 'unsubscribed', 'check') : createMessagePage(t, 'expiredLink'),
    );
  });
};

export default accountPageRoutes;
