import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../errors.js';
import { pageResponseSchema as response, renderPage } from '../../pages/layout.js';
import { createInvitePage, createMessagePage, createOpenAppPage, type MessageKey } from '../../pages/links.js';
import { idSchema } from '../../schemas/common.js';
import { targetSchema } from '../../schemas/targets.js';
import { previewInvite } from '../../services/invites/previews.js';

const APP_LINK_PATHS = ['/open/*', '/invite/*', '/confirm-email/*', '/reset-password/*'];

const MAIL_LINK_PAGES = {
  '/confirm-email': { key: 'confirmEmail', emblem: 'mail' },
  '/reset-password': { key: 'resetPassword', emblem: 'lock' },
} as const;

const INVITE_REFUSALS: Record<string, MessageKey> = {
  INVITE_NOT_FOUND: 'inviteNotFound',
  INVITE_USED: 'inviteUsed',
  INVITE_REVOKED: 'inviteRevoked',
  INVITE_EXPIRED: 'inviteExpired',
};

/** Read-only routes: the landing pages, and the association files for universal links and app links. */
const linkRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config = { isPublic: true };
  const params = z.object({ token: idSchema });

  for (const [path, page] of Object.entries(MAIL_LINK_PAGES)) {
    app.get(`${path}/:token`, { config, schema: { params, response } }, (request, reply) => {
      const appPath = `${path}/${encodeURIComponent(request.params.token)}`;
      return renderPage(reply, createOpenAppPage(request.t, context.config, { ...page, appPath, hintKey: 'codeHint' }));
    });
  }

  app.get('/invite/:token', { config, schema: { params, response } }, ({ params: { token }, t }, reply) => {
    try {
      return renderPage(reply, createInvitePage(t, context.config, token, previewInvite(context, token)));
    } catch (error) {
      const refusal = error instanceof ApiError && INVITE_REFUSALS[error.code];
      if (!refusal) throw error;
      return renderPage(reply, createMessagePage(t, refusal));
    }
  });

  app.get(
    '/open/:type/:id',
    { config, schema: { params: targetSchema, querystring: z.object({ familyId: idSchema.optional() }), response } },
    ({ params: target, query: { familyId }, t }, reply) => {
      const appPath = `/open/${target.type}/${encodeURIComponent(target.id)}${familyId ? `?familyId=${encodeURIComponent(familyId)}` : ''}`;
      return renderPage(reply, createOpenAppPage(t, context.config, { key: 'target', appPath, emblem: 'lock' }));
    },
  );

  app.get('/.well-known/apple-app-site-association', { config, schema: { response: { 200: z.unknown() } } }, () => {
    const { appleAppId } = context.config;
    const details = appleAppId
      ? [{ appIDs: [appleAppId], components: APP_LINK_PATHS.map((path) => ({ '/': path })) }]
      : [];
    return { applinks: { details } };
  });

  app.get('/.well-known/assetlinks.json', { config, schema: { response: { 200: z.unknown() } } }, () => {
    const { androidPackageName, androidCertificateFingerprint } = context.config;
    if (!androidCertificateFingerprint) return [];
    const target = {
      namespace: 'android_app',
      package_name: androidPackageName,
      sha256_cert_fingerprints: [androidCertificateFingerprint],
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
};

export default linkRoutes;
