import { defineEvent } from '../../jobs/definitions.js';

export const messageSent = defineEvent<{ messageId: string; authorId: string }>('message.sent');

/** `text` is the question, without the leading mention. */
export const assistantAsked = defineEvent<{
  familyId: string;
  conversationId: string;
  messageId: string;
  askerId: string;
  text: string;
}>('assistant.asked');
