import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { LIMITS } from '../limits.js';
import { errorSchema } from '../schemas/common.js';
// No route has these schemas; the import registers them as components.
import '../schemas/socketEvents.js';

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  const info = { title: 'Linden API', version: '1.3.0', 'x-limits': LIMITS };
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info,
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...schema,
          hide: !route.url.startsWith('/api/'),
          ...(route.route.config?.isPublic && { security: [] }),
          response: { ...(schema?.response as object), default: errorSchema },
        },
      }),
    transformObject: jsonSchemaTransformObject,
  });
}
