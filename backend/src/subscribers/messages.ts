import type { FastifyPluginAsync } from 'fastify';
import { memberJoined } from '../services/families/events.js';
import { markHistoryRead } from '../services/messages/conversations.js';
import { messageSent } from '../services/messages/events.js';
import { notifyParticipants } from '../services/messages/notifications.js';

const messageSubscribers: FastifyPluginAsync = async ({ context }) => {
  const { jobs } = context;

  jobs.subscribe(messageSent, 'notifyParticipants', (payload) => notifyParticipants(context, payload));
  jobs.subscribe(memberJoined, 'markHistoryRead', ({ userId, familyId }) => markHistoryRead(context, userId, familyId));
};

export default messageSubscribers;
