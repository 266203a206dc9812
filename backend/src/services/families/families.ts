import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { insertFamily, type Member } from '../../db/repositories/families.js';
import { insertPerson } from '../../db/repositories/people.js';
import { familyCreated, memberJoined, personChanged } from './events.js';

interface NewMember {
  userId: string;
  familyId: string;
  name: string;
  birthDate: string | null;
  isAdmin: boolean;
}

export function addMember(context: Context, { isAdmin, ...profile }: NewMember): Member {
  const member = {
    userId: profile.userId,
    familyId: profile.familyId,
    personId: randomUUID(),
    isAdmin: Number(isAdmin),
  };
  insertPerson(context.database, {
    ...profile,
    id: member.personId,
    kind: 'member',
    deathDate: null,
    isDeceased: 0,
    isAdmin: member.isAdmin,
    createdAt: getTimestamp(context.clock),
  });
  context.jobs.raise(personChanged, { personId: member.personId });
  context.jobs.raise(memberJoined, member);
  return member;
}

export function createFamily(
  context: Context,
  userId: string,
  input: { familyName: string; name: string; birthDate: string | null },
): Member {
  return context.database.transaction(() => {
    const familyId = randomUUID();
    insertFamily(context.database, {
      id: familyId,
      name: input.familyName,
      createdBy: userId,
      createdAt: getTimestamp(context.clock),
    });
    context.jobs.raise(familyCreated, { familyId });
    return addMember(context, { userId, familyId, name: input.name, birthDate: input.birthDate, isAdmin: true });
  });
}
