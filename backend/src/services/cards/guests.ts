import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { hasEntry, insertEntry, listDeviceEntries, type CardEntryRow } from '../../db/repositories/cardEntries.js';
import { hasGuestUpload, insertGuestUpload, sumGuestUploadBytes } from '../../db/repositories/cardGuestUploads.js';
import { findCardByGuestToken, type CardRow } from '../../db/repositories/cards.js';
import { findMedia, type StoredMediaRow } from '../../db/repositories/media.js';
import { findPerson } from '../../db/repositories/people.js';
import { ApiError, createInvalidInputError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { CardKind, GuestEntry } from '../../schemas/cards.js';
import type { MediaKind } from '../../schemas/media.js';
import { hashToken } from '../../tokens.js';
import { addDays } from '../calendar/dates.js';
import { storeAttachments } from '../media/attachments.js';
import { removeMedia } from '../media/cleanup.js';
import { finishUpload, getUploadPath, startUpload } from '../media/uploads.js';
import { announceChange } from '../writes/announceChange.js';
import {
  assertEntryCountWithinLimit,
  assertDurationWithinLimit,
  assertEntryHasContent,
  ENTRY_MEDIA_KINDS,
} from './entryRules.js';
import { OPEN_DAY_COUNT } from './schedule.js';
import { getCalledName } from '../../shared/names.js';

/** Identifies a client without an account, by the card's token and a device id. */
export interface Guest {
  guestToken: string;
  deviceId: string;
}

/** The only fields of the card that a guest receives. */
export interface GuestCard {
  kind: CardKind;
  firstName: string;
  birthday: string;
  remainingEntryCount: number;
  /** The name on this device's latest entry. */
  guestName: string;
}

interface GuestCardState {
  card: CardRow;
  firstName: string;
  deviceEntries: CardEntryRow[];
}

/** The card was rescheduled after its link was shared. `opensOn` is the calendar date on which the link works again. */
export class CardMovedError extends ApiError {
  constructor(readonly opensOn: string) {
    super(409, 'CARD_MOVED', `The card was rescheduled and opens on ${opensOn}.`);
  }
}

function requireOpenCard({ database }: Context, { guestToken, deviceId }: Guest): GuestCardState {
  const card = findCardByGuestToken(database, guestToken);
  const recipient = card && findPerson(database, card.recipientPersonId);
  if (!card || !recipient) throw new ApiError(404, 'NOT_FOUND', 'No card has this guest link.');
  const isDeathReported = recipient.deathReportedAt !== null && !recipient.isDeceased;
  if (card.status === 'delivered' || card.status === 'closed')
    throw new ApiError(410, 'CARD_CLOSED', 'The card is not open.');
  if (card.status === 'suspended' || isDeathReported) throw new ApiError(409, 'CARD_PAUSED', 'The card is paused.');
  if (card.status === 'scheduled') throw new CardMovedError(addDays(card.birthday, -OPEN_DAY_COUNT));
  const deviceEntries = listDeviceEntries(database, { cardId: card.id, deviceId });
  return { card, firstName: getCalledName(recipient), deviceEntries };
}

function assertCanAddEntry(context: Context, { card, deviceEntries }: GuestCardState): void {
  if (deviceEntries.length >= LIMITS.guestEntriesPerDevice) {
    const message = `The device has reached the limit of ${LIMITS.guestEntriesPerDevice} entries.`;
    throw new ApiError(403, 'DEVICE_LIMIT_REACHED', message);
  }
  assertEntryCountWithinLimit(context, card.id);
}

function requireGuestMedia({ database }: Context, guest: Guest, mediaId: string, kinds: MediaKind[]): StoredMediaRow {
  const isOwn = hasGuestUpload(database, { mediaId, guestTokenHash: hashToken(guest.guestToken) });
  const media = isOwn ? findMedia(database, mediaId) : undefined;
  if (media?.state !== 'uploaded' || !kinds.includes(media.kind)) {
    throw new ApiError(
      400,
      'MEDIA_NOT_FOUND',
      `mediaId "${mediaId}" is not an unused ${kinds.join()} upload of this link.`,
    );
  }
  return media;
}

export function getGuestCard(context: Context, guest: Guest): GuestCard {
  const { card, firstName, deviceEntries } = requireOpenCard(context, guest);
  const remainingEntryCount = Math.max(0, LIMITS.guestEntriesPerDevice - deviceEntries.length);
  const guestName = deviceEntries.at(-1)?.guestName ?? '';
  return { kind: card.kind, firstName, birthday: card.birthday, remainingEntryCount, guestName };
}

interface GuestFile {
  kind: MediaKind;
  bytes: number;
  posterId?: string;
}

function reserveUpload(context: Context, guest: Guest, file: GuestFile): string {
  return context.database.transaction(() => {
    assertCanAddEntry(context, requireOpenCard(context, guest));
    if (file.posterId) requireGuestMedia(context, guest, file.posterId, ['photo']);
    const mediaId = startUpload(context, { ...file, ownerId: null });
    const guestTokenHash = hashToken(guest.guestToken);
    insertGuestUpload(context.database, { mediaId, guestTokenHash });
    if (sumGuestUploadBytes(context.database, guestTokenHash) > LIMITS.guestBytesPerLink) {
      throw new ApiError(
        413,
        'LINK_STORAGE_FULL',
        `The link has reached the limit of ${LIMITS.guestBytesPerLink} bytes.`,
      );
    }
    return mediaId;
  });
}

/** Receives and processes a file in one request, and resolves to its media id. */
export async function storeGuestUpload(
  context: Context,
  guest: Guest,
  file: GuestFile,
  body: Readable,
): Promise<string> {
  const mediaId = reserveUpload(context, guest, file);
  const uploadPath = getUploadPath(context, mediaId);
  try {
    await pipeline(body, createWriteStream(uploadPath));
    await finishUpload(context, mediaId, uploadPath);
    await rm(uploadPath);
    assertDurationWithinLimit(requireGuestMedia(context, guest, mediaId, [file.kind]));
    return mediaId;
  } catch (error) {
    await removeMedia(context, mediaId);
    throw error;
  }
}

/** Idempotent for the same `entryId`. */
export function addGuestEntry(context: Context, guest: Guest, entry: GuestEntry): void {
  const { database } = context;
  const { entryId: id, kind, mediaId } = entry;
  database.transaction(() => {
    const visit = requireOpenCard(context, guest);
    if (visit.deviceEntries.some((earlierEntry) => earlierEntry.id === id)) return;
    if (hasEntry(database, id)) throw createInvalidInputError(`entryId "${id}" is in use.`);
    assertCanAddEntry(context, visit);
    assertEntryHasContent(entry);

    insertEntry(database, {
      id,
      cardId: visit.card.id,
      kind,
      authorUserId: null,
      authorPersonId: null,
      guestName: entry.guestName,
      guestDeviceId: guest.deviceId,
      text: entry.text,
      createdAt: getTimestamp(context.clock),
    });
    announceChange(context, { type: 'cardEntry', id });
    if (!mediaId) return;
    requireGuestMedia(context, guest, mediaId, ENTRY_MEDIA_KINDS[kind]);
    storeAttachments(context, { type: 'cardEntry', id }, [mediaId]);
  });
}
