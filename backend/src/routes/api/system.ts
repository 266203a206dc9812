import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { healthSchema } from '../../schemas/health.js';
import { checkHealth } from '../../services/operations/health.js';

const releaseSchema = z
  .object({ minimumBuild: z.number(), latestBuild: z.number(), storeUrl: z.string().nullable() })
  .meta({ id: 'AppRelease' });

const systemRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config = { isPublic: true };

  app.get(
    '/app-info',
    {
      config,
      schema: {
        operationId: 'getAppInfo',
        response: { 200: z.object({ ios: releaseSchema, android: releaseSchema, supportEmail: z.string() }) },
      },
    },
    () => ({ ...context.config.releases, supportEmail: context.config.supportEmail }),
  );

  app.get(
    '/health',
    {
      config,
      schema: {
        operationId: 'getHealth',
        response: { 200: healthSchema },
      },
    },
    () => checkHealth(context),
  );
};

export default systemRoutes;
