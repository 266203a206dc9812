import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

/** A random, URL-safe credential with 192 bits of entropy. */
export function createToken(): string {
  return randomBytes(24).toString('base64url');
}

/** The form in which the database stores a token. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function createSignature(secret: string, message: string): string {
  return createHmac('sha256', secret).update(message).digest('base64url').slice(0, 27);
}

export function verifySignature(secret: string, message: string, signature: string): boolean {
  const expected = Buffer.from(createSignature(secret, message));
  const actual = Buffer.from(signature);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
