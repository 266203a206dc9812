import type { FastifyPluginAsync } from 'fastify';
import { inviteAccepted } from '../services/invites/events.js';
import { notifyMemberJoined } from '../services/invites/notifications.js';

const familySubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(inviteAccepted, 'notifyFamily', (payload) => notifyMemberJoined(context, payload));
};

export default familySubscribers;
