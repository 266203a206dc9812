import { createReadStream, createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import type { Context } from '../../context.js';
import { createForbiddenError } from '../../errors.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { decryptStream, encryptStream } from './encryption.js';

const ENCRYPTED_FILE_NAME = 'encrypted';

export function assertCanUploadToVault(context: Context, ownerId: string | null): asserts ownerId is string {
  if (ownerId === null) throw createForbiddenError('An upload of kind "document" needs an account.');
  requirePremium(context, ownerId);
}

/** Stores the received file encrypted for its owner. The caller deletes `sourcePath`. */
export async function encryptVaultUpload(
  context: Context,
  { mediaId, ownerId, sourcePath }: { mediaId: string; ownerId: string | null; sourcePath: string },
): Promise<{ mimeType: string }> {
  assertCanUploadToVault(context, ownerId);
  const fileType = await fileTypeFromFile(sourcePath);
  await context.mediaStorage.createDirectory(mediaId);
  await pipeline(
    await encryptStream(context, ownerId, createReadStream(sourcePath)),
    createWriteStream(context.mediaStorage.getPath(mediaId, ENCRYPTED_FILE_NAME), { flush: true }),
  );
  return { mimeType: fileType?.mime ?? 'application/octet-stream' };
}

/** The plaintext of a vault file. The caller has checked that the reader is `ownerId`. */
export function readVaultFile(context: Context, ownerId: string, mediaId: string): Promise<Readable> {
  return decryptStream(context, ownerId, createReadStream(context.mediaStorage.getPath(mediaId, ENCRYPTED_FILE_NAME)));
}
