import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { insertMedia, markMediaUploaded } from '../../db/repositories/media.js';
import type { MediaKind } from '../../schemas/media.js';
import { processPhoto } from './photos.js';

/** Registers an upload and returns its media id. */
export function startUpload(
  context: Context,
  upload: { ownerId: string | null; kind: MediaKind; bytes: number },
): string {
  const id = randomUUID();
  insertMedia(context.database, { ...upload, id, createdAt: getTimestamp(context.clock) });
  return id;
}

/** Turns the received file into stored variants, after which the media id can be attached. */
export async function finishUpload(context: Context, mediaId: string, sourcePath: string): Promise<void> {
  const outputDirectory = await context.mediaStorage.createDirectory(mediaId);
  markMediaUploaded(context.database, { id: mediaId, ...(await processPhoto(sourcePath, outputDirectory)) });
}
