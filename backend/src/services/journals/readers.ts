import type { Context } from '../../context.js';
import { listDescendantIds } from '../../db/repositories/relationships.js';
import type { Person } from '../../schemas/people.js';
import { requireMember } from '../families/members.js';
import { loadPeople } from '../people/directory.js';

/** The living people who would read a descendants journal that the caller saved now. */
export function listDescendants(context: Context, userId: string, familyId: string): Person[] {
  const member = requireMember(context, userId, familyId);
  const personIds = listDescendantIds(context.database, member.personId);
  return personIds.map(loadPeople(context, member, personIds)).filter((person) => !person.isDeceased);
}
