import type { FastifyInstance } from 'fastify';
import { requireSession } from '../services/accounts/sessions.js';

/** Attaches Socket.IO to the HTTP server. A client sends its session token as `auth.token`. */
export function registerSockets(app: FastifyInstance): void {
  const { server } = app.context.realtime;
  server.attach(app.server);
  server.use((socket, next) => {
    try {
      const { userId, sessionId } = requireSession(app.context, String(socket.handshake.auth.token));
      socket.data = { userId, sessionId };
      next();
    } catch {
      next(new Error('UNAUTHENTICATED'));
    }
  });
  // Closing the transport, unlike a server-side disconnect, leaves clients free to reconnect.
  app.addHook('preClose', async () => void server.engine.close());
}
