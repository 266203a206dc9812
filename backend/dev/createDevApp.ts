import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import type { FastifyInstance } from 'fastify';
import { createApp } from '../src/app.js';
import type { DevDependencies } from './dependencies.js';

/** The production app plus the public routes in dev/routes, which get the stand-ins as `options.dependencies`. */
export async function createDevApp(dependencies: DevDependencies): Promise<FastifyInstance> {
  const app = await createApp(dependencies);
  void app.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      route.config = { ...route.config, isPublic: true };
    });
    const dir = fileURLToPath(new URL('./routes', import.meta.url));
    await scope.register(autoload, { dir, forceESM: true, options: { prefix: '/dev', dependencies } });
  });
  return app;
}
