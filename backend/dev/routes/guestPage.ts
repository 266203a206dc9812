import { basename } from 'node:path';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { GUEST_PAGE_BUILD } from '../../scripts/guestPageBuild.js';

export const prefixOverride = '/assets/dist';

/** Builds the guest page's script for each request, in place of the files that `npm run build` writes. */
const guestPageRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get('/:fileName', { schema: { params: z.object({ fileName: z.string() }) } }, async ({ params }, reply) => {
    const { build } = await import('esbuild');
    const { outputFiles } = await build({ ...GUEST_PAGE_BUILD, write: false });
    const file = outputFiles.find(({ path }) => basename(path) === params.fileName);
    return file ? reply.type('text/javascript').send(file.text) : reply.callNotFound();
  });
};

export default guestPageRoutes;
