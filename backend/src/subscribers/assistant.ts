import type { FastifyPluginAsync } from 'fastify';
import { canView } from '../db/access/index.js';
import { answerQuestion } from '../services/assistant/answerQuestion.js';
import { assistantAsked } from '../services/messages/events.js';
import { postAssistantReply } from '../services/messages/messages.js';

const assistantSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(assistantAsked, 'postReply', ({ conversationId, messageId, askerId, text }) => {
    if (!canView(context.database, askerId, { type: 'message', id: messageId })) return;
    const reply = answerQuestion(context, askerId, conversationId, text);
    postAssistantReply(context, {
      conversationId,
      askerId,
      text: reply.text,
      link: reply.link,
      sources: reply.sources,
    });
  });
};

export default assistantSubscribers;
