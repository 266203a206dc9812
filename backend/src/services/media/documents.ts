import { stat } from 'node:fs/promises';
import type { Context } from '../../context.js';
import type { StoredMediaRow } from '../../db/repositories/media.js';
import { encryptVaultUpload } from './encryptedFiles.js';
import type { ProcessedMedia, ProcessingRequest } from './files.js';

/** A document is a vault file. Only its owner can read it, so it is encrypted byte for byte, with no thumbnail. */
export async function processDocument(
  context: Context,
  { id: mediaId, ownerId }: StoredMediaRow,
  { sourcePath }: ProcessingRequest,
): Promise<ProcessedMedia> {
  const { mimeType } = await encryptVaultUpload(context, { mediaId, ownerId, sourcePath });
  return { mimeType, bytes: (await stat(sourcePath)).size };
}
