import type { Context } from '../../context.js';
import { countSignedEntries } from '../../db/repositories/cardEntries.js';
import type { MediaRow } from '../../db/repositories/media.js';
import { ApiError, createInvalidInputError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { EntryContent } from '../../schemas/cards.js';
import type { MediaKind } from '../../schemas/media.js';

export const ENTRY_MEDIA_KINDS: Record<EntryContent['kind'], MediaKind[]> = {
  text: [],
  photo: ['photo'],
  voice: ['audio'],
  video: ['video'],
};

const MAX_SECONDS: Partial<Record<MediaKind, number>> = {
  audio: LIMITS.cardVoiceSeconds,
  video: LIMITS.cardVideoSeconds,
};

export function assertEntryHasContent({ kind, text, mediaId }: EntryContent): void {
  if (kind === 'text' && (text === '' || mediaId)) {
    throw createInvalidInputError('An entry of kind "text" needs text and takes no mediaId.');
  }
  if (kind !== 'text' && !mediaId) throw createInvalidInputError(`An entry of kind "${kind}" needs a mediaId.`);
}

/** A recording that is stopped at the limit exceeds it by a few frames, so `durationSec` is rounded. */
export function assertDurationWithinLimit({ kind, durationSec }: MediaRow): void {
  const maxSeconds = MAX_SECONDS[kind] ?? Infinity;
  if (Math.round(durationSec ?? 0) > maxSeconds) {
    throw new ApiError(400, 'MEDIA_TOO_LONG', `The ${kind} lasts ${durationSec} seconds; the limit is ${maxSeconds}.`);
  }
}

export function assertEntryCountWithinLimit({ database }: Context, cardId: string): void {
  if (countSignedEntries(database, cardId) >= LIMITS.cardEntryCount) {
    throw new ApiError(409, 'CARD_FULL', `The card has reached the limit of ${LIMITS.cardEntryCount} entries.`);
  }
}
