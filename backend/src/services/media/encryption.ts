import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { Decrypter, Encrypter, generateX25519Identity, identityToRecipient } from 'age-encryption';
import type { Context } from '../../context.js';
import { findWrappedIdentity, insertWrappedIdentity } from '../../db/repositories/userKeys.js';

// A wrapped identity is nonce ‖ tag ‖ ciphertext, in AES-256-GCM under a key derived for that user.
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const KEY_BYTES = 32;

function deriveWrappingKey({ config }: Context, userId: string): Buffer {
  return Buffer.from(hkdfSync('sha256', config.masterKey, userId, 'linden/user-key', KEY_BYTES));
}

function wrapIdentity(wrappingKey: Buffer, identity: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', wrappingKey, nonce);
  const ciphertext = Buffer.concat([cipher.update(identity), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

function loadIdentity(context: Context, userId: string): string {
  const wrapped = findWrappedIdentity(context.database, userId);
  if (!wrapped) throw new Error(`User "${userId}" has no encryption key.`);
  const decipher = createDecipheriv(
    'aes-256-gcm',
    deriveWrappingKey(context, userId),
    wrapped.subarray(0, NONCE_BYTES),
  );
  decipher.setAuthTag(wrapped.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
  try {
    return Buffer.concat([decipher.update(wrapped.subarray(NONCE_BYTES + TAG_BYTES)), decipher.final()]).toString();
  } catch (cause) {
    throw new Error(`MASTER_KEY does not decrypt the key of user "${userId}".`, { cause });
  }
}

/** Returns `plaintext` as an age file for the user's own key, which is created on first use. */
export async function encryptStream(context: Context, userId: string, plaintext: Readable): Promise<Readable> {
  const source = Readable.toWeb(plaintext);
  if (!findWrappedIdentity(context.database, userId)) {
    const wrappedIdentity = wrapIdentity(deriveWrappingKey(context, userId), await generateX25519Identity());
    insertWrappedIdentity(context.database, { userId, wrappedIdentity });
  }
  const encrypter = new Encrypter();
  encrypter.addRecipient(await identityToRecipient(loadIdentity(context, userId)));
  return Readable.fromWeb(await encrypter.encrypt(source));
}

export async function decryptStream(context: Context, userId: string, ciphertext: Readable): Promise<Readable> {
  const source = Readable.toWeb(ciphertext);
  const decrypter = new Decrypter();
  decrypter.addIdentity(loadIdentity(context, userId));
  return Readable.fromWeb(await decrypter.decrypt(source));
}
