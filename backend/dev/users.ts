import type { Context } from '../src/context.js';
import { findUserByEmail } from '../src/db/repositories/users.js';
import { createUser } from '../src/services/accounts/accounts.js';
import { createSession } from '../src/services/accounts/sessions.js';
import { addMember, createFamily } from '../src/services/families/families.js';

export interface DevUserInput {
  email: string;
  name: string;
  birthDate?: string | null;
  timeZone?: string;
  familyId?: string;
  familyName?: string;
  passwordHash?: string;
}

export interface DevUser {
  token: string;
  userId: string;
  personId: string;
  familyId: string;
}

/** Creates a confirmed member with no relationships, in a new family unless `familyId` is given. */
export function createDevUser(context: Context, input: DevUserInput): DevUser {
  const { email, name, birthDate = null, timeZone = 'UTC', passwordHash = null } = input;
  return context.database.transaction(() => {
    const userId =
      findUserByEmail(context.database, email)?.id ?? createUser(context, { email, passwordHash, timeZone });
    const { personId, familyId } = input.familyId
      ? addMember(context, { userId, familyId: input.familyId, name, birthDate, isAdmin: false })
      : createFamily(context, userId, { familyName: input.familyName ?? `${name}’s family`, name, birthDate });
    return { token: createSession(context, userId, 'iPhone 15'), userId, personId, familyId };
  });
}
