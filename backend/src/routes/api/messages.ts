import type { FastifyContextConfig } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, emptySchema, familyParamsSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  conversationDetailSchema,
  conversationParamsSchema,
  conversationSchema,
  messageInputSchema,
  messageSchema,
} from '../../schemas/messages.js';
import {
  getConversation,
  listConversations,
  markConversationRead,
  setConversationMuted,
  startConversation,
} from '../../services/messages/conversations.js';
import { deleteMessage, getMessage, listMessages, sendMessage } from '../../services/messages/messages.js';

const messageRoutes: FastifyPluginAsyncZod = async (app) => {
  const { context } = app;
  const conversationConfig: FastifyContextConfig = {
    readResult: ({ userId }, id) => getConversation(context, userId, id),
  };

  app.get(
    '/families/:familyId/conversations',
    {
      schema: {
        operationId: 'listConversations',
        params: familyParamsSchema,
        response: { 200: createPageSchema(conversationSchema) },
      },
    },
    ({ userId, params }) => ({ items: listConversations(context, userId, params.familyId), nextCursor: null }),
  );

  app.post(
    '/families/:familyId/conversations',
    {
      config: conversationConfig,
      schema: {
        operationId: 'startConversation',
        params: familyParamsSchema,
        body: z.object({ userId: idSchema }),
        response: { 200: conversationDetailSchema },
      },
    },
    ({ userId, params, body, createdId }) =>
      startConversation(context, userId, params.familyId, body.userId, createdId),
  );

  app.get(
    '/conversations/:conversationId',
    {
      schema: {
        operationId: 'getConversation',
        params: conversationParamsSchema,
        response: { 200: conversationDetailSchema },
      },
    },
    ({ userId, params }) => getConversation(context, userId, params.conversationId),
  );

  app.patch(
    '/conversations/:conversationId',
    {
      config: conversationConfig,
      schema: {
        operationId: 'updateConversation',
        params: conversationParamsSchema,
        body: z.object({ isMuted: z.boolean() }),
        response: { 200: conversationDetailSchema },
      },
    },
    ({ userId, params, body }) => setConversationMuted(context, userId, params.conversationId, body.isMuted),
  );

  app.put(
    '/conversations/:conversationId/read-marker',
    {
      schema: {
        operationId: 'markConversationRead',
        params: conversationParamsSchema,
        body: z.object({
          messageId: idSchema,
          sentAt: z.iso
            .datetime({ precision: 3 })
            .optional()
            .describe('The `sentAt` of the message. It sets the marker if the message has been deleted or hidden.'),
        }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params, body }) => {
      markConversationRead(context, userId, { ...params, ...body });
      return {};
    },
  );

  app.get(
    '/conversations/:conversationId/messages',
    {
      schema: {
        operationId: 'listMessages',
        description:
          'A cursor is "<sentAt>_<id>" of a message. With order=oldestFirst, the page holds the messages after it.',
        params: conversationParamsSchema,
        querystring: pageQuerySchema.extend({ order: z.enum(['newestFirst', 'oldestFirst']).default('newestFirst') }),
        response: { 200: createPageSchema(messageSchema) },
      },
    },
    ({ userId, params, query }) => listMessages(context, userId, params.conversationId, query),
  );

  app.post(
    '/conversations/:conversationId/messages',
    {
      config: { readResult: ({ userId }, id) => getMessage(context, userId, id) },
      schema: {
        operationId: 'sendMessage',
        params: conversationParamsSchema,
        body: messageInputSchema,
        response: { 200: messageSchema },
      },
    },
    ({ userId, params, body, createdId }) => sendMessage(context, userId, params.conversationId, body, createdId),
  );

  app.delete(
    '/messages/:messageId',
    {
      schema: {
        operationId: 'deleteMessage',
        params: z.object({ messageId: idSchema }),
        response: { 200: emptySchema },
      },
    },
    ({ userId, params }) => {
      deleteMessage(context, userId, params.messageId);
      return {};
    },
  );
};

export default messageRoutes;
