import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { mediaDetailsSchema } from '../../schemas/media.js';
import { getMedia } from '../../services/media/downloads.js';

const mediaRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/media/:mediaId',
    {
      schema: {
        operationId: 'getMedia',
        params: z.object({ mediaId: idSchema }),
        response: { 200: mediaDetailsSchema },
      },
    },
    ({ userId, params }) => getMedia(app.context, userId, params.mediaId),
  );
};

export default mediaRoutes;
