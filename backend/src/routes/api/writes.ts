import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { cancelWrite } from '../../services/writes/idempotency.js';

const writeRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/write-cancellations',
    {
      config: { isRepeatable: true },
      schema: {
        operationId: 'cancelWrite',
        description: 'Settles a write whose response was lost. If it was not applied, its key is refused from now on.',
        body: z.object({ idempotencyKey: z.string().min(1).max(LIMITS.idempotencyKeyLength) }),
        response: { 200: z.object({ wasApplied: z.boolean() }) },
      },
    },
    ({ userId, body }) => {
      app.assertWriteIsNotRunning(userId, body.idempotencyKey);
      return cancelWrite(app.context, userId, body.idempotencyKey);
    },
  );
};

export default writeRoutes;
