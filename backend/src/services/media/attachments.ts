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

/** Replaces a resource's media. Each id is either attached to it already or was uploaded by `userId`. */
export function attachMedia(
  { database }: Context,
  { userId, resource, mediaIds, allowedKinds }: AttachmentRequest,
): MediaRow[] {
  const currentMedia = listAttachedMedia(database, resource);
  const rows = [...new Set(mediaIds)].map((id) => {
    const current = currentMedia.find((media) => media.id === id);
    if (current) return current;
    const media = findVisibleMedia(database, { viewerId: userId, id });
    if (media?.ownerId !== userId) {
      throw new ApiError(400, 'MEDIA_NOT_FOUND', `mediaId "${id}" is not a finished upload of the caller.`);
    }
    if (!allowedKinds.includes(media.kind)) {
      throw new ApiError(
        400,
        'WRONG_MEDIA_KIND',
        `mediaId "${id}" has kind "${media.kind}"; expected ${allowedKinds.join(' or ')}.`,
      );
    }
    return media;
  });
  if (rows.length > 0 || currentMedia.length > 0)
    replaceAttachments(
      database,
      resource,
      rows.map((media) => media.id),
    );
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
