import type { FastifyPluginAsync } from 'fastify';
import { answerCreated } from '../services/stories/events.js';
import { notifyAnswerCreated } from '../services/stories/notifications.js';
import { applyRetraction, applyRetractionJob } from '../services/stories/retractions.js';

const storySubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(answerCreated, 'notifyFamily', (payload) => notifyAnswerCreated(context, payload));
  context.jobs.handleInTransaction(applyRetractionJob, ({ answerId }) => applyRetraction(context, answerId));
};

export default storySubscribers;
