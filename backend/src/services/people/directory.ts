import { getTimestamp } from '../../clock.js';
import { groupBy } from '../../collections.js';
import type { Context } from '../../context.js';
import type { Member } from '../../db/repositories/families.js';
import { listGuardiansOfPeople } from '../../db/repositories/guardians.js';
import { listPeopleByIds, listProfiles, listTreePeople, type PersonSummaryRow } from '../../db/repositories/people.js';
import { listRelationships } from '../../db/repositories/relationships.js';
import type { Person, Tree } from '../../schemas/people.js';
import { requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';
import { loadRelations } from './relations.js';

function presentPeople(context: Context, viewer: Member, rows: PersonSummaryRow[]): Person[] {
  const personIds = rows.map((row) => row.id);
  const photos = loadMediaByResource(context, 'person', personIds);
  const relations = loadRelations(context.database, viewer.personId);
  const guardians = groupBy(listGuardiansOfPeople(context.database, personIds), (guardian) => guardian.personId);
  const now = getTimestamp(context.clock);
  return rows.map((row) => ({
    id: row.id,
    userId: row.userId,
    name: row.name,
    kind: row.kind,
    birthDate: row.birthDate,
    deathDate: row.deathDate,
    isDeceased: Boolean(row.isDeceased),
    isAdmin: Boolean(row.isAdmin),
    isPremium: (row.premiumUntil ?? '') > now,
    guardianIds: guardians.get(row.id)?.map((guardian) => guardian.userId) ?? [],
    photo: photos.get(row.id)?.[0] ?? null,
    relation: relations.get(row.id) ?? (row.kind === 'pet' ? 'pet' : 'relative'),
  }));
}

/** Returns a lookup for these people of the viewer's family, placeholders included. */
export function loadPeople(context: Context, viewer: Member, personIds: string[]): (personId: string) => Person {
  const people = presentPeople(context, viewer, listPeopleByIds(context.database, personIds));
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
  return presentPeople(context, viewer, listProfiles(context.database, familyId));
}

export function getTree(context: Context, userId: string, familyId: string): Tree {
  const viewer = requireMember(context, userId, familyId);
  return {
    people: presentPeople(context, viewer, listTreePeople(context.database, familyId)),
    relationships: listRelationships(context.database, familyId),
  };
}
