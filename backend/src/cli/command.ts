import type { ProductionConfig } from '../config.js';
import type { Context } from '../context.js';
import { findUserByEmail, type UserRow } from '../db/repositories/users.js';

/** An operator command: `npm run admin -- <name> <arguments>`. */
export interface Command {
  name: string;
  /** The arguments, such as "<orderId> <trackingNumber>". */
  usage: string;
  description: string;
  run(context: Context, args: string[], config: ProductionConfig): void | Promise<void>;
}

export function requireArgument(value: string | undefined, name: string): string {
  if (!value?.trim()) throw new Error(`The argument <${name}> is missing.`);
  return value.trim();
}

export function requireWholeNumber(value: string | undefined, name: string): number {
  const text = requireArgument(value, name);
  if (!/^\d{1,15}$/.test(text)) throw new Error(`<${name}> "${text}" is not a whole number.`);
  return Number(text);
}

export function requireUserArgument({ database }: Context, email: string | undefined): UserRow {
  const user = findUserByEmail(database, requireArgument(email, 'email').toLowerCase());
  if (!user) throw new Error(`No account has the email "${email}".`);
  return user;
}
