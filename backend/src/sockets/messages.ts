import type { FastifyError, FastifyPluginAsync } from 'fastify';
import type { z } from 'zod';
import { ApiError } from '../errors.js';
import { convertToApiError } from '../plugins/errors.js';
import {
  conversationParamsSchema,
  messageSendSchema,
  type Message,
  type MessageAcknowledgement,
  type MessageInput,
} from '../schemas/messages.js';
import { announceTyping } from '../services/messages/conversations.js';
import { getMessage, sendMessage } from '../services/messages/messages.js';
import { createResourceId, findResultId, readAppliedResult, recordWrite } from '../services/writes/idempotency.js';

function parsePayload<Schema extends z.ZodType>(schema: Schema, payload: unknown): z.output<Schema> {
  const result = schema.safeParse(payload);
  if (result.success) return result.data;
  const { issues } = result.error;
  const isPastLimit = issues.some((issue) => issue.code === 'custom' && issue.params?.code === 'LIMIT_EXCEEDED');
  const description = issues.map((issue) => `payload/${issue.path.join('/')}: ${issue.message}`).join('; ');
  throw new ApiError(400, isPastLimit ? 'LIMIT_EXCEEDED' : 'INVALID_INPUT', description);
}

const messageSocketHandlers: FastifyPluginAsync = async ({ context }) => {
  /** Socket.IO does not catch what a listener throws, so every failure ends here. */
  function reportFailure(error: unknown): MessageAcknowledgement {
    const { statusCode, code, message } = convertToApiError(error as FastifyError);
    if (statusCode >= 500) context.logger.error({ err: error }, 'Socket event failed.');
    return { error: { code, message }, statusCode };
  }

  /** `clientId` is the idempotency key, so `cancelWrite` settles a message too. */
  function sendMessageOnce(userId: string, conversationId: string, input: MessageInput): Message {
    const key = input.clientId;
    if (!key) return sendMessage(context, userId, conversationId, input);
    const write = { userId, key, operation: `POST /api/conversations/${conversationId}/messages` };
    const messageId = findResultId(context, write);
    if (messageId) return readAppliedResult(key, () => getMessage(context, userId, messageId));
    const message = sendMessage(context, userId, conversationId, input, createResourceId(userId, key));
    recordWrite(context, write, message.id);
    return message;
  }

  async function handleSend(userId: string, payload: unknown): Promise<MessageAcknowledgement> {
    try {
      const { conversationId, ...input } = parsePayload(messageSendSchema, payload);
      return { message: await context.groupCommit(() => sendMessageOnce(userId, conversationId, input)) };
    } catch (error) {
      return reportFailure(error);
    }
  }

  context.realtime.server.on('connection', (socket) => {
    const { userId } = socket.data;

    socket.on('message:send', async (payload: unknown, acknowledge: unknown) => {
      const acknowledgement = await handleSend(userId, payload);
      if (typeof acknowledge === 'function') acknowledge(acknowledgement);
    });

    socket.on('typing', (payload: unknown) => {
      try {
        announceTyping(context, userId, parsePayload(conversationParamsSchema, payload).conversationId);
      } catch (error) {
        reportFailure(error);
      }
    });
  });
};

export default messageSocketHandlers;
