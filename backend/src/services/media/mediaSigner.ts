import { LRUCache } from 'lru-cache';
import { HOUR_MS, type Clock } from '../../clock.js';
import type { AppConfig } from '../../config.js';
import { createSignature, verifySignature } from '../../tokens.js';

export type MediaVariant = 'thumbnail' | 'display' | 'full';

export interface MediaSigner {
  createUrl(mediaId: string, variant: MediaVariant): string;
  isValid(mediaId: string, expires: number, signature: string): boolean;
}

const CACHED_SIGNATURE_COUNT = 20_000;

/** A URL lasts one to two hours. Expiry falls on a whole hour, so a signature can be reused until then. */
export function createMediaSigner(config: AppConfig, clock: Clock): MediaSigner {
  const signatures = new LRUCache<string, string>({
    max: CACHED_SIGNATURE_COUNT,
    memoMethod: (message) => createSignature(config.signingSecret, message),
  });
  const getMessage = (mediaId: string, expires: number): string => `media:${mediaId}:${expires}`;

  return {
    createUrl(mediaId, variant) {
      const expires = (Math.floor(clock.now().getTime() / HOUR_MS) + 2) * HOUR_MS;
      const signature = signatures.memo(getMessage(mediaId, expires));
      return `${config.publicUrl}/files/${mediaId}/${variant}?expires=${expires}&signature=${signature}`;
    },
    isValid: (mediaId, expires, signature) =>
      expires > clock.now().getTime() && verifySignature(config.signingSecret, getMessage(mediaId, expires), signature),
  };
}
