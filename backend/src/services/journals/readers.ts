import type { Context } from '../../context.js';
import { listDescendantIds } from '../../db/repositories/relationships.js';
import type { Person } from '../../schemas/people.js';
import { requireMember } from '../families/members.js';
import { loadPeople } from '../people/directory.js';

/** The living descendants of the Person of `userId`: the readers of a 'descendants' journal saved now. */
export function listDescendants(context: Context, userId: string, familyId: string): Person[] {
  const member = requireMember(context, userId, familyId);
  const personIds = listDescendantIds(context.database, member.personId);
  return personIds.map(loadPeople(context, member, personIds)).filter((person) => !person.isDeceased);
}
