import { dirname } from 'node:path';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { findMedia } from '../../db/repositories/media.js';
import { createNotFoundError } from '../../errors.js';
import { idSchema } from '../../schemas/common.js';

const fileRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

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
    ({ params: { mediaId, variant }, query }, reply) => {
      const media =
        context.mediaSigner.isValid(mediaId, query.expires, query.signature) && findMedia(context.database, mediaId);
      if (!media || !media.mimeType || media.state === 'detached') throw createNotFoundError('media', mediaId);
      return reply
        .type(media.mimeType)
        .header('cache-control', 'private, max-age=3600')
        .sendFile(variant, dirname(context.mediaStorage.getPath(mediaId, variant)), {
          contentType: false,
          cacheControl: false,
        });
    },
  );
};

export default fileRoutes;
