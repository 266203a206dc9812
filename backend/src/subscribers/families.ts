import type { FastifyPluginAsync } from 'fastify';
import { findMember, listMemberIds } from '../db/repositories/families.js';
import { inviteAccepted } from '../services/invites/events.js';
import { notifyUsers } from '../services/notifications/notify.js';

const familySubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(inviteAccepted, 'notifyFamily', ({ familyId, userId }) => {
    const member = findMember(context.database, { familyId, userId });
    if (!member) return;
    const person = { type: 'person', id: member.personId } as const;
    notifyUsers(context, {
      kind: 'memberJoined',
      group: 'family',
      familyId,
      recipientIds: listMemberIds(context.database, familyId),
      actorId: userId,
      personId: member.personId,
      source: person,
      target: person,
    });
  });
};

export default familySubscribers;
