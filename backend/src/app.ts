import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { Dependencies } from './context.js';
import { createGroupCommit } from './db/groupCommit.js';
import { createJobQueue } from './jobs/jobQueue.js';
import { LIMITS } from './limits.js';
import { registerAssets } from './plugins/assets.js';
import { registerAuthentication } from './plugins/authentication.js';
import { registerErrorHandling } from './plugins/errors.js';
import { registerLanguage } from './plugins/language.js';
import { serializeError } from './plugins/logging.js';
import { registerOpenApi } from './plugins/openapi.js';
import { registerSecurity } from './plugins/security.js';
import { registerSerialization } from './plugins/serialization.js';
import { registerSockets } from './plugins/sockets.js';
import { registerWrites } from './plugins/writes.js';
import { createMediaCache } from './services/media/mediaCache.js';
import { createMediaSigner } from './services/media/mediaSigner.js';

/** Every file in these directories default-exports a Fastify plugin. */
const AUTOLOADED_DIRECTORIES = [
  { path: './jobs/handlers', prefix: '' },
  { path: './subscribers', prefix: '' },
  { path: './sockets', prefix: '' },
  { path: './routes/api', prefix: '/api' },
  { path: './routes/web', prefix: '' },
];

/**
 * Builds the server on a migrated database. The caller awaits `ready()` or `listen()`, then starts the jobs.
 * Hooks that `registerEntryPlugins` adds run before authentication.
 */
export async function createApp(
  dependencies: Dependencies,
  registerEntryPlugins?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const { config, database, clock } = dependencies;
  const app = Fastify({
    logger: { level: config.logLevel, stream: dependencies.logStream, serializers: { err: serializeError } },
    // URLs carry tokens, signatures and search queries.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    bodyLimit: LIMITS.requestBodyBytes,
    pluginTimeout: 0,
  });
  app.setValidatorCompiler(validatorCompiler);
  const mediaSigner = createMediaSigner(config, clock);
  app.decorate('context', {
    ...dependencies,
    jobs: createJobQueue(database, clock, app.log),
    groupCommit: createGroupCommit(database),
    mediaSigner,
    mediaCache: createMediaCache(database, mediaSigner),
    logger: app.log,
  });
  app.addHook('onClose', async () => {
    await app.context.jobs.stop();
    await dependencies.workers.close();
  });

  registerSerialization(app);
  registerErrorHandling(app);
  await registerLanguage(app);
  await registerSecurity(app);
  await registerEntryPlugins?.(app);
  registerAuthentication(app);
  registerWrites(app);
  registerSockets(app);
  await registerOpenApi(app);
  await registerAssets(app);

  for (const { path, prefix } of AUTOLOADED_DIRECTORIES) {
    const dir = fileURLToPath(new URL(path, import.meta.url));
    void app.register(autoload, { dir, dirNameRoutePrefix: false, forceESM: true, options: { prefix } });
  }
  return app;
}
