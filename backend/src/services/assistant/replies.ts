import type { Context } from '../../context.js';
import { canView } from '../../db/access/index.js';
import type { EventPayload } from '../../jobs/definitions.js';
import { answerQuestion } from './answerQuestion.js';
import { assistantAsked } from '../messages/events.js';
import { postAssistantReply } from '../messages/messages.js';

export function replyToQuestion(
  context: Context,
  { conversationId, messageId, askerId, text }: EventPayload<typeof assistantAsked>,
): void {
  if (!canView(context.database, askerId, { type: 'message', id: messageId })) return;
  const reply = answerQuestion(context, askerId, conversationId, text);
  postAssistantReply(context, {
    conversationId,
    askerId,
    questionId: messageId,
    text: reply.text,
    link: reply.link,
    sources: reply.sources,
  });
}
