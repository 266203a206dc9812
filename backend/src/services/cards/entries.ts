import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  deleteEntryRow,
  findVisibleEntry,
  insertEntry,
  updateEntryContent,
  type CardEntryRow,
} from '../../db/repositories/cardEntries.js';
import type { VisibleCardRow } from '../../db/repositories/cards.js';
import type { Member } from '../../db/repositories/families.js';
import { createForbiddenError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { CardEntry, EntryChanges, EntryContent, EntryInput } from '../../schemas/cards.js';
import type { Media } from '../../schemas/media.js';
import { requireActablePerson, requireMember } from '../families/members.js';
import { attachMedia, loadMedia, presentMedia } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { mergeText } from '../writes/mergeText.js';
import { assertCardIsOpen, getEntryPermissions, presentEntry, requireCard } from './cards.js';
import {
  assertEntryCountWithinLimit,
  assertDurationWithinLimit,
  assertEntryHasContent,
  ENTRY_MEDIA_KINDS,
} from './entryRules.js';

function attachEntryMedia(context: Context, userId: string, entryId: string, { kind, mediaId }: EntryContent): Media[] {
  const allowedKinds = ENTRY_MEDIA_KINDS[kind];
  const resource = { type: 'cardEntry', id: entryId } as const;
  const rows = attachMedia(context, { userId, resource, mediaIds: mediaId ? [mediaId] : [], allowedKinds });
  rows.forEach(assertDurationWithinLimit);
  return rows.map((row) => presentMedia(context, row));
}

function requireEntry(
  context: Context,
  userId: string,
  entryId: string,
): { entry: CardEntryRow; card: VisibleCardRow; viewer: Member } {
  const entry = findVisibleEntry(context.database, { viewerId: userId, id: entryId });
  if (!entry) throw createNotFoundError('card entry', entryId);
  const card = requireCard(context, userId, entry.cardId);
  return { entry, card, viewer: requireMember(context, userId, card.familyId) };
}

export function getCardEntry(context: Context, userId: string, entryId: string): CardEntry {
  const { entry, card, viewer } = requireEntry(context, userId, entryId);
  return presentEntry(card, entry, viewer, loadMedia(context, { type: 'cardEntry', id: entryId }));
}

export function createCardEntry(
  context: Context,
  userId: string,
  cardId: string,
  input: EntryInput,
  id: string = randomUUID(),
): CardEntry {
  return context.database.transaction(() => {
    const card = requireCard(context, userId, cardId);
    const member = requireMember(context, userId, card.familyId);
    assertCardIsOpen(card);
    assertEntryHasContent(input);
    assertEntryCountWithinLimit(context, cardId);
    const signer = requireActablePerson(context, member, input.personId ?? member.personId);
    if (signer.id === card.recipientPersonId || signer.isDeceased) {
      throw createInvalidInputError(`personId "${signer.id}" is the card's recipient or has died.`);
    }

    const entry = {
      id,
      cardId,
      kind: input.kind,
      authorUserId: userId,
      authorPersonId: signer.id,
      guestName: null,
      signerName: null,
      text: input.text,
      createdAt: getTimestamp(context.clock),
    };
    insertEntry(context.database, { ...entry, guestDeviceId: null });
    announceChange(context, { type: 'cardEntry', id });
    return presentEntry(card, entry, member, attachEntryMedia(context, userId, entry.id, input));
  });
}

/** The entry keeps its file unless `changes` names another file or another kind. */
function applyEntryChanges(context: Context, entry: CardEntryRow, changes: EntryChanges): EntryContent {
  const kind = changes.kind ?? (entry.kind as EntryContent['kind']);
  const [keptMedia] = kind === entry.kind ? loadMedia(context, { type: 'cardEntry', id: entry.id }) : [];
  const text = mergeText({
    field: 'text',
    maxLength: LIMITS.cardEntryLength,
    current: entry.text,
    edited: changes.text,
    base: changes.base?.text,
  });
  return { kind, text, mediaId: changes.mediaId ?? keptMedia?.id };
}

export function updateCardEntry(context: Context, userId: string, entryId: string, changes: EntryChanges): CardEntry {
  return context.database.transaction(() => {
    const { entry, card, viewer } = requireEntry(context, userId, entryId);
    if (entry.authorUserId !== userId) throw createForbiddenError(`The caller did not write entry "${entryId}".`);
    assertCardIsOpen(card);
    const content = applyEntryChanges(context, entry, changes);
    assertEntryHasContent(content);

    announceChange(context, { type: 'cardEntry', id: entryId });
    const updatedEntry = { ...entry, kind: content.kind, text: content.text };
    updateEntryContent(context.database, updatedEntry);
    return presentEntry(card, updatedEntry, viewer, attachEntryMedia(context, userId, entryId, content));
  });
}

export function deleteCardEntry(context: Context, userId: string, entryId: string): void {
  const { entry, card, viewer } = requireEntry(context, userId, entryId);
  if (!getEntryPermissions(card, entry, viewer).canDelete) {
    if (entry.authorUserId === userId) assertCardIsOpen(card);
    throw createForbiddenError(`The caller may not remove entry "${entryId}".`);
  }
  announceChange(context, { type: 'cardEntry', id: entryId });
  deleteEntryRow(context.database, entryId);
}
