import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, familyParamsSchema, pageQuerySchema } from '../../schemas/common.js';
import { postInputSchema, postSchema } from '../../schemas/posts.js';
import { createPost, listPosts } from '../../services/posts/posts.js';

const postRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;

  app.get(
    '/families/:familyId/posts',
    {
      schema: {
        operationId: 'listPosts',
        params: familyParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(postSchema) },
      },
    },
    ({ userId, params, query }) => listPosts(context, userId, params.familyId, query),
  );

  app.post(
    '/families/:familyId/posts',
    {
      schema: {
        operationId: 'createPost',
        params: familyParamsSchema,
        body: postInputSchema,
        response: { 200: postSchema },
      },
    },
    ({ userId, params, body }) => createPost(context, userId, params.familyId, body),
  );
};

export default postRoutes;
