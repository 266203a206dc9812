import { hash, verify } from '@node-rs/argon2';

/** Argon2id with a random salt, at the library's defaults: 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a stored hash as with one, so timing does not reveal which addresses have accounts. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}
