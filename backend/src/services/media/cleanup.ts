import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { deleteMedia, detachExpiredMedia, findMedia, listDetachedMediaIds } from '../../db/repositories/media.js';

const UNATTACHED_LIFETIME_MS = 7 * DAY_MS;
// The bytes of an unfinished vault upload are not encrypted yet.
const UNFINISHED_DOCUMENT_LIFETIME_MS = DAY_MS;

/** Deletes the files before the row, so that `removeUnusedMedia` retries after an interruption. */
export async function removeMedia({ database, mediaStorage }: Context, mediaId: string): Promise<void> {
  await mediaStorage.remove(mediaId);
  await rm(join(mediaStorage.uploadDirectory, mediaId), { force: true });
  deleteMedia(database, mediaId);
}

/** A crash between processing an upload and deleting it leaves the original file, including its location metadata. */
export async function removeProcessedUploads({ database, mediaStorage }: Context): Promise<void> {
  for (const fileName of await readdir(mediaStorage.uploadDirectory)) {
    const media = findMedia(database, fileName);
    if (media && media.state !== 'uploading') await rm(join(mediaStorage.uploadDirectory, fileName), { force: true });
  }
}

/** Removes the media of deleted content, and uploads that were never attached. */
export async function removeUnusedMedia(context: Context): Promise<void> {
  detachExpiredMedia(context.database, {
    createdBefore: getTimestamp(context.clock, -UNATTACHED_LIFETIME_MS),
    documentCreatedBefore: getTimestamp(context.clock, -UNFINISHED_DOCUMENT_LIFETIME_MS),
  });
  for (const mediaId of listDetachedMediaIds(context.database)) await removeMedia(context, mediaId);
}
