import type { FastifyPluginAsync } from 'fastify';
import { answerCreated } from '../services/stories/events.js';
import { notifyAnswerCreated } from '../services/stories/notifications.js';

const storySubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(answerCreated, 'notifyFamily', (payload) => notifyAnswerCreated(context, payload));
};

export default storySubscribers;
