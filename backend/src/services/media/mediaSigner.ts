import { HOUR_MS, type Clock } from '../../clock.js';
import type { AppConfig } from '../../config.js';
import type { MediaRow } from '../../db/repositories/media.js';
import type { Media } from '../../schemas/media.js';
import { createSignature, verifySignature } from '../../tokens.js';

export type MediaVariant = 'thumbnail' | 'display' | 'full';

export interface MediaSigner {
  /** When a URL signed now expires, in epoch milliseconds. */
  getExpiry(): number;
  createUrl(mediaId: string, variant: MediaVariant): string;
  signMedia(row: MediaRow): Media;
  isValid(mediaId: string, expires: number, signature: string): boolean;
}

/** A URL lasts one to two hours. Expiry falls on a whole hour, so a signature can be reused until then. */
export function createMediaSigner(config: AppConfig, clock: Clock): MediaSigner {
  const getMessage = (mediaId: string, expires: number): string => `media:${mediaId}:${expires}`;
  const getExpiry = (): number => (Math.floor(clock.now().getTime() / HOUR_MS) + 2) * HOUR_MS;

  /** One signature covers every variant. */
  function signUrls(mediaId: string): (variant: MediaVariant) => string {
    const expires = getExpiry();
    const signature = createSignature(config.signingSecret, getMessage(mediaId, expires));
    return (variant) => `${config.publicUrl}/files/${mediaId}/${variant}?expires=${expires}&signature=${signature}`;
  }

  return {
    getExpiry,
    createUrl: (mediaId, variant) => signUrls(mediaId)(variant),
    signMedia({ id, kind, width, height, thumbhash, durationSec }) {
      const getUrl = signUrls(id);
      const thumbnailUrl = thumbhash === null ? null : getUrl('thumbnail');
      return { id, kind, url: getUrl('display'), thumbnailUrl, width, height, thumbhash, durationSec };
    },
    isValid: (mediaId, expires, signature) =>
      expires > clock.now().getTime() && verifySignature(config.signingSecret, getMessage(mediaId, expires), signature),
  };
}
