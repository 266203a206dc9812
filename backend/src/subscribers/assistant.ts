import type { FastifyPluginAsync } from 'fastify';
import { compileGrammar } from '../services/assistant/compileGrammar.js';
import { replyToQuestion } from '../services/assistant/replies.js';
import { assistantAsked } from '../services/messages/events.js';

const assistantSubscribers: FastifyPluginAsync = async (app) => {
  const { context } = app;
  app.addHook('onListen', async () => compileGrammar());
  context.jobs.subscribe(assistantAsked, 'postReply', (payload) => replyToQuestion(context, payload));
};

export default assistantSubscribers;
