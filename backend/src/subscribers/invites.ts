import type { FastifyPluginAsync } from 'fastify';
import { reportInviteBounce } from '../services/invites/bounces.js';
import { inviteMailRefused } from '../services/mail/sendMail.js';

const inviteSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(inviteMailRefused, 'invites', ({ inviteId }) => reportInviteBounce(context, inviteId));
};

export default inviteSubscribers;
