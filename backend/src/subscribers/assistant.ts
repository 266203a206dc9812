import type { FastifyPluginAsync } from 'fastify';
import { replyToQuestion } from '../services/assistant/replies.js';
import { assistantAsked } from '../services/messages/events.js';

const assistantSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(assistantAsked, 'postReply', (payload) => replyToQuestion(context, payload));
};

export default assistantSubscribers;
