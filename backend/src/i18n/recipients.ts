import type { Database } from '../db/database.js';
import { findUser } from '../db/repositories/users.js';
import { DEFAULT_LOCALE, getTranslator, type Translator } from './index.js';

/** Returns `DEFAULT_LOCALE` when `userId` is not an account's. */
export function getUserLocale(database: Database, userId: string | null | undefined): string {
  return (userId && findUser(database, userId)?.locale) || DEFAULT_LOCALE;
}

export function getUserTranslator(database: Database, userId: string | null | undefined): Translator {
  return getTranslator(getUserLocale(database, userId));
}
