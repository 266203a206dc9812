import { getTimestamp } from '../../clock.js';
import { groupBy } from '../../collections.js';
import type { Context } from '../../context.js';
import type { Member } from '../../db/repositories/families.js';
import { listGuardiansOfPeople } from '../../db/repositories/guardians.js';
import { listPeopleByIds, listProfiles, type PersonSummaryRow } from '../../db/repositories/people.js';
import { runInTimeSlices } from '../../db/timeSlices.js';
import type { Person } from '../../schemas/people.js';
import { requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';
import { loadRelations } from './relations.js';
import { formatTreeJson } from './treeJson.js';
import { withTreeLock } from './treeLock.js';

export function presentPeople(context: Context, relations: Map<string, string>, rows: PersonSummaryRow[]): Person[] {
  const personIds = rows.map((row) => row.id);
  const photos = loadMediaByResource(context, 'person', personIds);
  const guardians = groupBy(listGuardiansOfPeople(context.database, personIds), (guardian) => guardian.personId);
  const now = getTimestamp(context.clock);
  return rows.map((row) => ({
    id: row.id,
    userId: row.userId,
    name: row.name,
    calledName: row.calledName,
    kind: row.kind,
    birthDate: row.birthDate,
    deathDate: row.deathDate,
    isDeceased: Boolean(row.isDeceased),
    isAdmin: Boolean(row.isAdmin),
    isUnknownParent: Boolean(row.isUnknownParent),
    isPremium: (row.premiumUntil ?? '') > now,
    guardianIds: guardians.get(row.id)?.map((guardian) => guardian.userId) ?? [],
    photo: photos.get(row.id)?.[0] ?? null,
    relation: relations.get(row.id) ?? (row.kind === 'pet' ? 'pet' : 'relative'),
  }));
}

/** Returns a lookup for these people of the viewer's family, placeholders included. */
export function loadPeople(context: Context, viewer: Member, personIds: string[]): (personId: string) => Person {
  const relations = loadRelations(context.database, viewer.personId);
  const people = presentPeople(context, relations, listPeopleByIds(context.database, personIds));
  const peopleById = new Map(people.map((person) => [person.id, person]));
  return (personId) => {
    const person = peopleById.get(personId);
    if (!person) throw new Error(`Person "${personId}" was not among the loaded personIds.`);
    return person;
  };
}

/** The family's members, managed profiles and memorials. The app resolves the person ids in content with it. */
export function listPeople(context: Context, userId: string, familyId: string): Person[] {
  const viewer = requireMember(context, userId, familyId);
  const relations = loadRelations(context.database, viewer.personId);
  return presentPeople(context, relations, listProfiles(context.database, familyId));
}

/** Returns a `Tree` as JSON. */
export async function getTreeJson(context: Context, userId: string, familyId: string): Promise<Buffer> {
  const { database } = context;
  const viewer = requireMember(context, userId, familyId);
  return withTreeLock(context, familyId, () => {
    const relations = loadRelations(database, viewer.personId);
    return runInTimeSlices(
      database,
      formatTreeJson(database, familyId, (rows) => presentPeople(context, relations, rows)),
    );
  });
}
