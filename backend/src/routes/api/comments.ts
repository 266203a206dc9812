import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, emptySchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import { commentChangesSchema, commentInputSchema, commentSchema, postParamsSchema } from '../../schemas/posts.js';
import {
  createComment,
  deleteComment,
  listComments,
  requireComment,
  updateComment,
} from '../../services/posts/comments.js';

const commentParamsSchema = z.object({ commentId: idSchema });

const commentRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const config: FastifyContextConfig = { readResult: ({ userId }, id) => requireComment(context, userId, id) };

  app.get(
    '/posts/:postId/comments',
    {
      schema: {
        operationId: 'listComments',
        params: postParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(commentSchema) },
      },
    },
    ({ userId, params, query }) => listComments(context, userId, params.postId, query),
  );

  app.post(
    '/posts/:postId/comments',
    {
      config,
      schema: {
        operationId: 'createComment',
        params: postParamsSchema,
        body: commentInputSchema,
        response: { 200: commentSchema },
      },
    },
    ({ userId, params, body, createdId }) => createComment(context, userId, params.postId, body.text, createdId),
  );

  app.patch(
    '/comments/:commentId',
    {
      config,
      schema: {
        operationId: 'updateComment',
        params: commentParamsSchema,
        body: commentChangesSchema,
        response: { 200: commentSchema },
      },
    },
    ({ userId, params, body }) => updateComment(context, userId, params.commentId, body),
  );

  app.delete(
    '/comments/:commentId',
    { schema: { operationId: 'deleteComment', params: commentParamsSchema, response: { 200: emptySchema } } },
    ({ userId, params }) => {
      deleteComment(context, userId, params.commentId);
      return {};
    },
  );
};

export default commentRoutes;
