import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;
const REQUEST_TIMEOUT_MS = 5000;
const SHUTDOWN_TIMEOUT_MS = 8000;

/** Nothing that is interrupted is lost: a client repeats its request or resumes its upload, and a job runs again. */
async function shutDown(app: FastifyInstance): Promise<void> {
  // Node closes only the keep-alive connections that are idle when `close` is called.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  setTimeout(() => app.server.closeAllConnections(), REQUEST_TIMEOUT_MS);
  await Promise.race([app.close(), sleep(SHUTDOWN_TIMEOUT_MS)]);
  app.context.database.connection.close();
  process.exit(0);
}

/** Ends the process on SIGINT or SIGTERM, after the requests and jobs in progress or `SHUTDOWN_TIMEOUT_MS`. */
export function registerShutdown(app: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown(app));
}
