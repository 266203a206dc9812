import type { Context } from '../../context.js';
import { findMedia, findVisibleMedia } from '../../db/repositories/media.js';
import { isOnlyInSealedCapsules } from '../../db/repositories/timeCapsules.js';
import { createNotFoundError } from '../../errors.js';
import type { MediaDetails } from '../../schemas/media.js';
import { presentMedia } from './attachments.js';
import { getMediaFile, type MediaFile } from './files.js';
import type { MediaVariant } from './mediaSigner.js';

const FILE_NAME_ID_LENGTH = 8;

/** Returns newly signed URLs for `mediaId` if it is visible to `userId`. */
export function getMedia(context: Context, userId: string, mediaId: string): MediaDetails {
  const media = findVisibleMedia(context.database, { viewerId: userId, id: mediaId });
  if (!media) throw createNotFoundError('media', mediaId);
  return {
    ...presentMedia(context, media),
    fullUrl: context.mediaSigner.createUrl(mediaId, 'full'),
    fileName: `linden-${mediaId.slice(0, FILE_NAME_ID_LENGTH)}.${getMediaFile(context.mediaStorage, media).extension}`,
    bytes: media.bytes,
    takenAt: media.takenAt,
    takenLocalTime: media.takenLocalTime,
    caption: media.ownerId === userId ? media.caption : null,
  };
}

/** The file behind a signed URL. A document is never served this way: only the vault decrypts one. */
export function requireSignedFile(
  context: Context,
  request: { mediaId: string; variant: MediaVariant; expires: number; signature: string },
): MediaFile {
  const { mediaId, variant, expires, signature } = request;
  const media = context.mediaSigner.isValid(mediaId, expires, signature) && findMedia(context.database, mediaId);
  const isServed = media && media.kind !== 'document' && ['uploaded', 'attached'].includes(media.state);
  // A URL may have been signed before its time capsule was sealed.
  if (!isServed || isOnlyInSealedCapsules(context.database, mediaId)) {
    throw createNotFoundError('media', mediaId);
  }
  return getMediaFile(context.mediaStorage, media, variant);
}
