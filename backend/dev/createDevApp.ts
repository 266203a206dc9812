import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createApp } from '../src/app.js';
import type { DevDependencies } from './dependencies.js';

/** The browser preview has another origin than the API. The phone app needs no CORS headers. */
async function registerCors(app: FastifyInstance): Promise<void> {
  await app.register(cors, {
    // `origin: false` leaves a request from outside a browser, such as tus's OPTIONS, to its route.
    delegator: async (request: FastifyRequest) => ({
      origin: request.headers.origin !== undefined,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['Location', 'Upload-Offset', 'Upload-Length'],
    }),
  });
}

/** The production app plus CORS and the public routes in dev/routes, which get the stand-ins as `options.dependencies`. */
export async function createDevApp(dependencies: DevDependencies): Promise<FastifyInstance> {
  const app = await createApp(dependencies, registerCors);
  void app.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      route.config = { ...route.config, isPublic: true };
    });
    const dir = fileURLToPath(new URL('./routes', import.meta.url));
    await scope.register(autoload, { dir, forceESM: true, options: { prefix: '/dev', dependencies } });
  });
  return app;
}
