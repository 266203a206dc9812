import { basename, dirname } from 'node:path';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { requireSignedFile } from '../../services/media/downloads.js';

const fileRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/files/:mediaId/:variant',
    {
      config: { isPublic: true },
      schema: {
        params: z.object({ mediaId: idSchema, variant: z.enum(['thumbnail', 'display', 'full']) }),
        querystring: z.object({ expires: z.coerce.number(), signature: idSchema }),
        response: { 200: z.unknown() },
      },
    },
    ({ params, query }, reply) => {
      const { path, mimeType } = requireSignedFile(app.context, { ...params, ...query });
      return reply
        .type(mimeType)
        .header('cache-control', 'private, max-age=3600')
        .sendFile(basename(path), dirname(path), { contentType: false, cacheControl: false });
    },
  );
};

export default fileRoutes;
