import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createTextSchema, errorSchema, idSchema } from './common.js';
import { mediaSchema } from './media.js';
import { targetSchema } from './targets.js';

const messageLinkSchema = z.object({ target: targetSchema, title: z.string() }).meta({ id: 'MessageLink' });

export const messageSchema = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    senderId: z.string().describe('A user id, or "assistant".'),
    senderPersonId: z.string().nullable(),
    askerId: z.string().optional().describe('On a reply of the assistant: the user who asked, and may delete it.'),
    clientId: z.string().nullable(),
    text: z.string(),
    media: mediaSchema.nullable(),
    link: messageLinkSchema.nullable(),
    sentAt: z.string(),
  })
  .meta({ id: 'Message' });

export const conversationSchema = z
  .object({
    id: z.string(),
    familyId: z.string(),
    kind: z.enum(['direct', 'family']),
    otherUserId: z.string().nullable(),
    otherPersonId: z.string().nullable(),
    lastMessage: messageSchema.nullable(),
    unreadCount: z.number().describe('Stops at 100.'),
    isMuted: z.boolean(),
  })
  .meta({ id: 'Conversation' });

export const conversationDetailSchema = conversationSchema
  .extend({
    isClosed: z.boolean().describe('The other member of a direct conversation has left or died.'),
    readReceipts: z
      .array(z.object({ messageId: z.string(), personId: z.string() }))
      .describe('Who has read the caller’s latest message.'),
  })
  .meta({ id: 'ConversationDetail' });

export const conversationParamsSchema = z.object({ conversationId: idSchema });

export const messageInputSchema = z.object({
  text: createTextSchema(LIMITS.messageLength).default(''),
  mediaId: idSchema.optional(),
  clientId: idSchema.optional().describe('Sending the same value again returns the first message.'),
});

export const messageSendSchema = messageInputSchema.extend({ conversationId: idSchema }).meta({ id: 'MessageSend' });

export const messageAcknowledgementSchema = z
  .union([z.object({ message: messageSchema }), z.object({ error: errorSchema, statusCode: z.number() })])
  .meta({ id: 'MessageAcknowledgement' });

export const conversationActivitySchema = z
  .object({ conversationId: z.string(), personId: z.string() })
  .meta({ id: 'ConversationActivity' });

export type Message = z.infer<typeof messageSchema>;
export type MessageLink = z.infer<typeof messageLinkSchema>;
export type MessageInput = z.infer<typeof messageInputSchema>;
export type MessageAcknowledgement = z.infer<typeof messageAcknowledgementSchema>;
export type ConversationActivity = z.infer<typeof conversationActivitySchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;
