import type { Context } from '../../context.js';
import { deleteDeathReport, type DeathReportRow } from '../../db/repositories/deathReports.js';
import {
  deleteDerivedGuardians,
  deleteGuardiansOf,
  listGuardianIds,
  listSolelyManagedIds,
} from '../../db/repositories/guardians.js';
import { listDescendantJournals } from '../../db/repositories/journals.js';
import { grantAdminRole, revokeDerivedAdminRoles } from '../../db/repositories/memberships.js';
import { listLivingMembers, updatePersonDetails, type PersonRow } from '../../db/repositories/people.js';
import { reopenGrants } from '../accessGrants/decisions.js';
import { memberRestored, personChanged } from '../families/events.js';
import { appointGuardian, computeProvisionalUntil } from '../families/guardianships.js';
import { restoreRemovedMembers } from '../families/restoreMembers.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { notifyFamily } from './deathNotices.js';
import { deathFinalized } from './events.js';
import { getHolderId } from './permissions.js';

function listOwnJournalIds({ database }: Context, person: PersonRow): string[] {
  const journals = listDescendantJournals(database, person.familyId);
  return journals.filter(({ ownerPersonId }) => ownerPersonId === person.id).map(({ id }) => id);
}

/** Call before `person` becomes, or stops being, a memorial. */
function announceMemorialChange(context: Context, person: PersonRow): void {
  for (const id of listOwnJournalIds(context, person)) announceChange(context, { type: 'journal', id });
  announceChange(context, { type: 'family', id: person.familyId });
  announceChange(context, { type: 'user', id: getHolderId(person) ?? '' });
  context.jobs.raise(personChanged, { personId: person.id });
}

/** The holder keeps every role, so a reversal only has to end those of `heirIds`. */
function shareRoles(context: Context, person: PersonRow, heirIds: string[]): void {
  const { database } = context;
  const { id: deathReportId, familyId, userId: holderId } = person;
  const managedIds = holderId ? listSolelyManagedIds(database, { userId: holderId, familyId }) : [];
  const isAdminMissing = !listLivingMembers(database, familyId).some((member) => member.isAdmin);
  const provisionalUntil = computeProvisionalUntil(context);
  for (const userId of heirIds) {
    for (const personId of [person.id, ...managedIds]) {
      appointGuardian(context, { personId, userId, deathReportId, provisionalUntil });
    }
    if (isAdminMissing) grantAdminRole(database, { userId, familyId, deathReportId });
  }
}

/** The reporter and the confirmer. If neither is a living member any more, an admin, or else any member. */
function selectHeirIds({ database }: Context, person: PersonRow, report: DeathReportRow): string[] {
  const members = listLivingMembers(database, person.familyId).filter(({ userId }) => userId !== person.userId);
  const heirIds = [report.reporterId, report.confirmerId].flatMap(
    (id) => members.find(({ userId }) => userId === id)?.userId ?? [],
  );
  const substitute = members.find(({ isAdmin }) => isAdmin) ?? members[0];
  return heirIds.length === 0 && substitute ? [substitute.userId] : heirIds;
}

export function createMemorial(context: Context, person: PersonRow, report: DeathReportRow): void {
  const { database } = context;
  const heirIds = selectHeirIds(context, person, report);
  const { deathDate } = report;
  announceMemorialChange(context, person);
  updatePersonDetails(database, { ...person, kind: 'memorial', deathDate, isDeceased: 1, deathReportedAt: null });
  shareRoles(context, person, heirIds);
  context.jobs.raise(deathFinalized, { personId: person.id, familyId: person.familyId, holderId: getHolderId(person) });
  notifyFamily(context, person, 'memorialCreated');
}

/** The holder becomes the guardian of a profile whose only guardians derived from the report. */
function restoreGuardianships(context: Context, { userId }: PersonRow, personIds: string[]): void {
  for (const personId of personIds) {
    context.jobs.raise(personChanged, { personId });
    if (!userId || listGuardianIds(context.database, personId).length > 0) continue;
    appointGuardian(context, {
      personId,
      userId,
      deathReportId: null,
      provisionalUntil: computeProvisionalUntil(context),
    });
  }
}

/** Ends the roles that derive from the report, undoes the removals made with them, and closes the journals and the grants that it opened. */
function reverseMemorial(context: Context, person: PersonRow): void {
  const { database } = context;
  deleteGuardiansOf(database, person.id);
  const managedIds = deleteDerivedGuardians(database, person.id);
  revokeDerivedAdminRoles(database, person.id);
  const { userId, familyId } = person;
  if (userId) context.jobs.raise(memberRestored, { userId, familyId, personId: person.id });
  restoreRemovedMembers(context, person.id);
  restoreGuardianships(context, person, managedIds);
  for (const id of listOwnJournalIds(context, person)) {
    withdrawNotifications(context, { type: 'journal', id }, { kind: 'journalUnlocked' });
  }
  reopenGrants(context, { ownerId: getHolderId(person) ?? '', familyId });
}

export function revokeDeathReport(context: Context, person: PersonRow): void {
  const { database } = context;
  announceMemorialChange(context, person);
  updatePersonDetails(database, { ...person, kind: 'member', deathDate: null, isDeceased: 0, deathReportedAt: null });
  if (person.kind === 'memorial') reverseMemorial(context, person);
  deleteDeathReport(database, person.id);
  notifyFamily(context, person, 'deathReportCancelled');
}
