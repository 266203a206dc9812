import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const PAGE_FONTS = ['nunito', 'caveat'];

/** Serves the web pages' stylesheets, scripts and fonts under /assets, and adds `reply.sendFile`. */
export async function registerAssets(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { serve: false });
  await app.register(async (scope) => {
    scope.addHook('onRoute', (route) => {
      route.config = { ...route.config, isPublic: true };
    });
    await scope.register(fastifyStatic, { root: PUBLIC_DIRECTORY, prefix: '/assets', decorateReply: false });
    for (const font of PAGE_FONTS) {
      const root = dirname(createRequire(import.meta.url).resolve(`@expo-google-fonts/${font}/package.json`));
      await scope.register(fastifyStatic, {
        root,
        prefix: `/assets/fonts/${font}`,
        decorateReply: false,
        maxAge: '30d',
      });
    }
  });
}
