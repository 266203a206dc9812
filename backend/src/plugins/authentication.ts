import type { FastifyInstance } from 'fastify';
import type { SessionRow } from '../db/repositories/sessions.js';
import { requireSession } from '../services/accounts/sessions.js';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Skips authentication for the route. */
    isPublic?: boolean;
  }

  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: SessionRow;
    userId: string;
  }
}

export function registerAuthentication(app: FastifyInstance): void {
  app.decorateRequest('session');
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) return;
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.session = requireSession(app.context, token);
    request.userId = request.session.userId;
  });
}
