import type { Context } from '../../context.js';
import type { Member } from '../../db/repositories/families.js';
import { listGuardianIds } from '../../db/repositories/guardians.js';
import { listPendingInvitesAbout } from '../../db/repositories/invites.js';
import type { PersonRow } from '../../db/repositories/people.js';
import { notifyUsers } from '../notifications/notify.js';

/** Call before `actor` deletes `person`. Notifies its guardians, and the inviters whose invites are deleted with it. */
export function notifyPersonRemoval(context: Context, actor: Member, person: PersonRow): void {
  const notice = {
    group: 'family',
    familyId: person.familyId,
    actorId: actor.userId,
    personId: actor.personId,
    source: { type: 'family', id: person.familyId },
    target: { type: 'person', id: actor.personId },
    parameters: { profileName: person.name },
  } as const;
  const inviterIds = new Set(listPendingInvitesAbout(context.database, person.id).map(({ inviterId }) => inviterId));
  notifyUsers(context, {
    ...notice,
    kind: 'profileRemoved',
    recipientIds: listGuardianIds(context.database, person.id),
  });
  notifyUsers(context, { ...notice, kind: 'invitedProfileRemoved', recipientIds: [...inviterIds] });
}
