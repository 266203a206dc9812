import type { Context } from '../../context.js';
import { deleteGuardian, insertGuardian, listGuardianIds } from '../../db/repositories/guardians.js';
import { ApiError, createForbiddenError, createInvalidInputError } from '../../errors.js';
import { personChanged } from '../families/events.js';
import { requireMemberIds } from '../families/members.js';
import { notifyUsers } from '../notifications/notify.js';
import { requireEditablePerson } from './permissions.js';

export function addGuardian(context: Context, userId: string, personId: string, guardianId: string): void {
  context.database.transaction(() => {
    const { person, member } = requireEditablePerson(context, userId, personId);
    if (person.kind === 'member' || person.kind === 'placeholder') {
      throw createInvalidInputError(`Person "${personId}" has kind "${person.kind}", which has no guardians.`);
    }
    requireMemberIds(context, person.familyId, [guardianId]);
    if (listGuardianIds(context.database, personId).includes(guardianId)) return;

    insertGuardian(context.database, { personId, userId: guardianId });
    context.jobs.raise(personChanged, { personId });
    notifyUsers(context, {
      kind: 'guardianAdded',
      group: 'family',
      familyId: person.familyId,
      recipientIds: [guardianId],
      actorId: userId,
      personId: member.personId,
      source: { type: 'person', id: personId },
      target: { type: 'person', id: personId },
      parameters: { profileName: person.name },
    });
  });
}

export function removeGuardian(context: Context, userId: string, personId: string, guardianId: string): void {
  context.database.transaction(() => {
    requireEditablePerson(context, userId, personId);
    if (guardianId !== userId) throw createForbiddenError(`userId "${guardianId}" is not the caller's own.`);
    if (listGuardianIds(context.database, personId).length === 1) {
      throw new ApiError(409, 'LAST_GUARDIAN', `The caller is the only guardian of person "${personId}".`);
    }
    deleteGuardian(context.database, { personId, userId });
    context.jobs.raise(personChanged, { personId });
  });
}
