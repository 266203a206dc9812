import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { findVisibleMedia } from '../../db/repositories/media.js';
import { createNotFoundError } from '../../errors.js';
import { idSchema } from '../../schemas/common.js';
import { mediaSchema } from '../../schemas/media.js';
import { presentMedia } from '../../services/media/attachments.js';

const mediaRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/media/:mediaId',
    { schema: { operationId: 'getMedia', params: z.object({ mediaId: idSchema }), response: { 200: mediaSchema } } },
    ({ userId, params }) => {
      const media = findVisibleMedia(context.database, { viewerId: userId, id: params.mediaId });
      if (!media) throw createNotFoundError('media', params.mediaId);
      return presentMedia(context, media);
    },
  );
};

export default mediaRoutes;
