import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database.js';
import { findMedia } from '../../db/repositories/media.js';
import type { Media } from '../../schemas/media.js';
import type { MediaSigner } from './mediaSigner.js';

export interface MediaCache {
  /** For an id just read from `media_attachments`. The caller has applied the visibility rule of the resource. */
  getMedia(mediaId: string): Media;
}

const CACHED_MEDIA_COUNT = 10_000;

/** A finished upload is immutable, so its cached `Media` is valid until `signer.getExpiry()` changes. */
export function createMediaCache(database: Database, signer: MediaSigner): MediaCache {
  const mediaById = new LRUCache<string, Media>({
    max: CACHED_MEDIA_COUNT,
    memoMethod(mediaId) {
      const row = findMedia(database, mediaId);
      if (!row) throw new Error(`mediaId "${mediaId}" has no row in media.`);
      return signer.signMedia(row);
    },
  });
  let cachedExpiry = signer.getExpiry();

  return {
    getMedia(mediaId) {
      const expiry = signer.getExpiry();
      if (expiry !== cachedExpiry) mediaById.clear();
      cachedExpiry = expiry;
      return mediaById.memo(mediaId);
    },
  };
}
