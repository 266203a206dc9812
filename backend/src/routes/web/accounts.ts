import formBody from '@fastify/formbody';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { pageResponseSchema as response, renderPage } from '../../pages/layout.js';
import { createPrivacyPage, createTermsPage } from '../../pages/legal.js';
import { createConfirmationPage, createDeletionRequestPage, createMessagePage } from '../../pages/links.js';
import { createRateLimiter, MAIL_RATE_LIMIT } from '../../plugins/rateLimits.js';
import { emailSchema, idSchema } from '../../schemas/common.js';
import { deleteAccountByLink } from '../../services/accountDeletion/accountDeletion.js';
import { requestChallenge } from '../../services/accounts/authentication.js';
import { findLiveLink } from '../../services/accounts/challenges.js';
import { unsubscribeFromDigestMail } from '../../services/notifications/settings.js';

const EXPIRED_LINK_PAGE = createMessagePage(
  'This link no longer works',
  'It has expired or was already used. You can still do this in the app, under Settings.',
);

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

  app.get('/terms', { config, schema: { response } }, (_request, reply) =>
    renderPage(reply, createTermsPage(context.config.supportEmail)),
  );
  app.get('/privacy', { config, schema: { response } }, (_request, reply) =>
    renderPage(reply, createPrivacyPage(context.config.supportEmail)),
  );

  app.get('/delete-account', { config, schema: { response } }, (_request, reply) =>
    renderPage(reply, createDeletionRequestPage()),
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
        return renderPage(reply, createDeletionRequestPage(typedEmailSchema.parse(request.body).email));
      requestChallenge(context, request.body.email, 'accountDeletion');
      return renderPage(
        reply,
        createMessagePage(
          'Check your email',
          'We’ve sent the next step to that address. Look in your spam folder too.',
          'mail',
        ),
      );
    },
  );

  app.get('/delete-account/:token', deletionOptions, ({ params }, reply) => {
    if (!findLiveLink(context, params.token, ['accountDeletion'])) return renderPage(reply, EXPIRED_LINK_PAGE);
    const message =
      'Your posts, messages, stories, vault and files will be deleted for good. Your name stays in the family tree.';
    return renderPage(
      reply,
      createConfirmationPage({
        title: 'Delete your account?',
        message,
        buttonLabel: 'Delete my account',
        emblem: 'alert',
        isDestructive: true,
      }),
    );
  });

  app.post('/delete-account/:token', deletionOptions, ({ params }, reply) => {
    if (!findLiveLink(context, params.token, ['accountDeletion'])) return renderPage(reply, EXPIRED_LINK_PAGE);
    deleteAccountByLink(context, params.token);
    return renderPage(
      reply,
      createMessagePage('Your account is deleted', 'If you had Premium, cancel it in your app store too.', 'check'),
    );
  });

  app.get('/unsubscribe/:userId/:signature', unsubscribeOptions, (_request, reply) =>
    renderPage(
      reply,
      createConfirmationPage({
        title: 'Stop the daily email?',
        message: 'Your daily summary will still be in the app.',
        buttonLabel: 'Unsubscribe',
        emblem: 'mail',
      }),
    ),
  );

  app.post('/unsubscribe/:userId/:signature', unsubscribeOptions, ({ params }, reply) => {
    const isDone = unsubscribeFromDigestMail(context, params.userId, params.signature);
    return renderPage(
      reply,
      isDone
        ? createMessagePage('You’re unsubscribed', 'You can turn it back on in Settings, under Notifications.', 'check')
        : EXPIRED_LINK_PAGE,
    );
  });
};

export default accountPageRoutes;
