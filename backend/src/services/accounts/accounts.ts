import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { listOwnDeathReports } from '../../db/repositories/deathReports.js';
import { listMemberships } from '../../db/repositories/families.js';
import { findUser, insertCredentials, insertUser, type UserRow } from '../../db/repositories/users.js';
import { hasVaultItems } from '../../db/repositories/vault.js';
import { createNotFoundError } from '../../errors.js';
import type { Account } from '../../schemas/accounts.js';

/** Creates the account of a confirmed email address and returns its user id. */
export function createUser(
  context: Context,
  input: { email: string; passwordHash: string | null; timeZone: string },
): string {
  const id = randomUUID();
  const authId = randomUUID();
  insertCredentials(context.database, { id: authId, passwordHash: input.passwordHash });
  insertUser(context.database, {
    id,
    authId,
    email: input.email,
    timeZone: input.timeZone,
    createdAt: getTimestamp(context.clock),
  });
  return id;
}

export function requireUser(context: Context, userId: string): UserRow {
  const user = findUser(context.database, userId);
  if (!user) throw createNotFoundError('user', userId);
  return user;
}

export function isPremium(context: Context, user: Pick<UserRow, 'premiumUntil'>): boolean {
  return (user.premiumUntil ?? '') > getTimestamp(context.clock);
}

export function getAccount(context: Context, userId: string): Account {
  const user = requireUser(context, userId);
  return {
    id: user.id,
    email: user.email,
    timeZone: user.timeZone,
    locale: user.locale,
    firstWeekday: user.firstWeekday,
    theme: user.theme,
    discoverableByEmail: Boolean(user.discoverableByEmail),
    hasPassword: user.passwordHash !== null,
    premiumUntil: user.premiumUntil,
    isPremium: isPremium(context, user),
    hasVaultItems: hasVaultItems(context.database, userId),
    removedFromFamilyName: user.removedFromFamilyName,
    deathReports: listOwnDeathReports(context.database, userId).map((report) => ({
      ...report,
      isFinal: Boolean(report.isFinal),
    })),
    memberships: listMemberships(context.database, userId).map((member) => ({
      ...member,
      isAdmin: Boolean(member.isAdmin),
    })),
  };
}
