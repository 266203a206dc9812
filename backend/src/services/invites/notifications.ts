import type { Context } from '../../context.js';
import { findMember, listMemberIds } from '../../db/repositories/families.js';
import type { EventPayload } from '../../jobs/definitions.js';
import { inviteAccepted } from './events.js';
import { notifyUsers } from '../notifications/notify.js';

export function notifyMemberJoined(context: Context, { familyId, userId }: EventPayload<typeof inviteAccepted>): void {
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
}
