import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, emptySchema, familyParamsSchema } from '../../schemas/common.js';
import {
  postChangesSchema,
  postInputSchema,
  postParamsSchema,
  postQuerySchema,
  postSchema,
} from '../../schemas/posts.js';
import { getPost, listPosts } from '../../services/posts/feed.js';
import { likePost, unlikePost } from '../../services/posts/likes.js';
import { listPostsOnThisDay } from '../../services/posts/onThisDay.js';
import { createPost, deletePost, updatePost } from '../../services/posts/posts.js';

const postRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => getPost(context, userId, id) };

  app.get(
    '/families/:familyId/posts',
    {
      schema: {
        operationId: 'listPosts',
        params: familyParamsSchema,
        querystring: postQuerySchema,
        response: { 200: createPageSchema(postSchema) },
      },
    },
    ({ userId, params, query }) => listPosts(context, userId, params.familyId, query),
  );

  app.get(
    '/families/:familyId/posts/on-this-day',
    {
      schema: {
        operationId: 'listPostsOnThisDay',
        params: familyParamsSchema,
        response: { 200: z.object({ items: z.array(postSchema) }) },
      },
    },
    ({ userId, params }) => ({ items: listPostsOnThisDay(context, userId, params.familyId) }),
  );

  app.post(
    '/families/:familyId/posts',
    {
      config,
      schema: {
        operationId: 'createPost',
        params: familyParamsSchema,
        body: postInputSchema,
        response: { 200: postSchema },
      },
    },
    ({ userId, params, body, createdId }) => createPost(context, userId, params.familyId, body, createdId),
  );

  app.get(
    '/posts/:postId',
    { schema: { operationId: 'getPost', params: postParamsSchema, response: { 200: postSchema } } },
    ({ userId, params }) => getPost(context, userId, params.postId),
  );

  app.patch(
    '/posts/:postId',
    {
      config,
      schema: {
        operationId: 'updatePost',
        params: postParamsSchema,
        body: postChangesSchema,
        response: { 200: postSchema },
      },
    },
    ({ userId, params, body }) => updatePost(context, userId, params.postId, body),
  );

  app.delete(
    '/posts/:postId',
    { schema: { operationId: 'deletePost', params: postParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deletePost(context, userId, params.postId);
      return {};
    },
  );

  app.put(
    '/posts/:postId/like',
    { schema: { operationId: 'likePost', params: postParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      likePost(context, userId, params.postId);
      return {};
    },
  );

  app.delete(
    '/posts/:postId/like',
    { schema: { operationId: 'unlikePost', params: postParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      unlikePost(context, userId, params.postId);
      return {};
    },
  );
};

export default postRoutes;
