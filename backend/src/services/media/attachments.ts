import type { Context } from '../../context.js';
import {
  findVisibleMedia,
  listAttachedMedia,
  listAttachments,
  replaceAttachments,
  type MediaRow,
} from '../../db/repositories/media.js';
import type { ResourceTypeWith } from '../../db/resources/index.js';
import { ApiError } from '../../errors.js';
import type { Media, MediaKind } from '../../schemas/media.js';
import type { Resource, ResourceType } from '../../schemas/resources.js';
import { chargeStorage } from './storageLimits.js';

export function presentMedia({ mediaSigner }: Context, row: MediaRow): Media {
  return mediaSigner.signMedia(row);
}

/** The signed media of each of `resourceIds`. The caller has checked their visibility. */
export function loadMediaByResource(context: Context, type: ResourceType, resourceIds: string[]): Map<string, Media[]> {
  const mediaByResource = new Map<string, Media[]>();
  for (const { resourceId, mediaId } of listAttachments(context.database, type, resourceIds)) {
    const media = mediaByResource.get(resourceId) ?? [];
    media.push(context.mediaCache.getMedia(mediaId));
    mediaByResource.set(resourceId, media);
  }
  return mediaByResource;
}

export function loadMedia(context: Context, { type, id }: Resource): Media[] {
  return loadMediaByResource(context, type, [id]).get(id) ?? [];
}

interface AttachmentRequest {
  userId: string;
  resource: { type: ResourceTypeWith<'mediaTrigger'>; id: string };
  mediaIds: string[];
  allowedKinds: MediaKind[];
}

export function requireOwnUpload(
  { database }: Context,
  userId: string,
  id: string,
  allowedKinds: MediaKind[],
): MediaRow {
  const media = findVisibleMedia(database, { viewerId: userId, id });
  if (media?.ownerId !== userId) {
    throw new ApiError(400, 'MEDIA_NOT_FOUND', `mediaId "${id}" is not a finished upload of the caller.`);
  }
  if (!allowedKinds.includes(media.kind)) {
    const message = `mediaId "${id}" has kind "${media.kind}"; expected ${allowedKinds.join(' or ')}.`;
    throw new ApiError(400, 'WRONG_MEDIA_KIND', message);
  }
  return media;
}

/** Replaces a resource's media, within the storage limit. Checks neither ownership nor kind; `attachMedia` does. */
export function storeAttachments(context: Context, resource: Resource, mediaIds: string[]): void {
  replaceAttachments(context.database, resource, mediaIds);
  chargeStorage(context, resource, mediaIds);
}

/** Replaces a resource's media. Each id is either attached to it already or was uploaded by `userId`. */
export function attachMedia(
  context: Context,
  { userId, resource, mediaIds, allowedKinds }: AttachmentRequest,
): MediaRow[] {
  const currentMedia = listAttachedMedia(context.database, resource);
  const uniqueIds = [...new Set(mediaIds)];
  const rows = uniqueIds.map(
    (id) => currentMedia.find((media) => media.id === id) ?? requireOwnUpload(context, userId, id, allowedKinds),
  );
  if (rows.length > 0 || currentMedia.length > 0) storeAttachments(context, resource, uniqueIds);
  return rows;
}

/** Replaces a resource's only photo. A null `mediaId` removes it, and undefined leaves it unchanged. */
export function attachPhoto(
  context: Context,
  userId: string,
  resource: AttachmentRequest['resource'],
  mediaId: string | null | undefined,
): void {
  if (mediaId === undefined) return;
  attachMedia(context, { userId, resource, mediaIds: mediaId ? [mediaId] : [], allowedKinds: ['photo'] });
}
