import type { Context } from '../../context.js';
import {
  deleteGuardian,
  findGuardian,
  listGuardianIds,
  listSolelyManagedIds,
} from '../../db/repositories/guardians.js';
import { ApiError, createForbiddenError, createInvalidInputError } from '../../errors.js';
import { guardHandover } from '../accessGrants/handover.js';
import { personChanged } from '../families/events.js';
import { appointGuardian } from '../families/guardianships.js';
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

    // The new guardian inherits the caller's provisional period and death report.
    const callerRole = findGuardian(context.database, { personId, userId });
    if (!callerRole) guardHandover(context, { actorId: userId, personId, reason: 'guardianship' });
    appointGuardian(context, {
      deathReportId: null,
      provisionalUntil: null,
      ...callerRole,
      personId,
      userId: guardianId,
    });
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
    const { member } = requireEditablePerson(context, userId, personId);
    if (guardianId !== userId) throw createForbiddenError(`userId "${guardianId}" is not the caller's own.`);
    if (listSolelyManagedIds(context.database, member).includes(personId)) {
      throw new ApiError(409, 'LAST_GUARDIAN', `The caller is the only living guardian of person "${personId}".`);
    }
    deleteGuardian(context.database, { personId, userId });
    context.jobs.raise(personChanged, { personId });
  });
}
