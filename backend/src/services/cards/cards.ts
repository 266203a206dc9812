import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page } from '../../db/pagination.js';
import { listSignerUserIds, listVisibleEntries, type CardEntryRow } from '../../db/repositories/cardEntries.js';
import {
  findVisibleCard,
  findVisibleThanks,
  insertThanks,
  listCurrentCards,
  listVisibleCards,
  upsertCard,
  type VisibleCardRow,
} from '../../db/repositories/cards.js';
import type { Member } from '../../db/repositories/families.js';
import { ApiError, createForbiddenError, createNotFoundError } from '../../errors.js';
import type { BirthdayCard, CardEntry, CardQuery, CardSummary } from '../../schemas/cards.js';
import type { Media } from '../../schemas/media.js';
import { createToken } from '../../tokens.js';
import { requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';
import { announceChange } from '../writes/announceChange.js';
import { notifyAboutCard } from './announcements.js';

const CURRENT_AFTER_DELIVERY_MS = 7 * DAY_MS;

export function requireCard({ database }: Context, userId: string, cardId: string): VisibleCardRow {
  const card = findVisibleCard(database, { viewerId: userId, id: cardId });
  if (!card) throw createNotFoundError('card', cardId);
  return card;
}

export function assertCardIsOpen({ id, status, isPaused }: VisibleCardRow): void {
  if (status !== 'open') throw new ApiError(409, 'CARD_CLOSED', 'The card is not open.');
  if (isPaused) throw new ApiError(409, 'CARD_PAUSED', `Card "${id}" is paused by a pending death report.`);
}

function presentSummary(card: VisibleCardRow): CardSummary {
  const { familyId, isReminded, guestToken, ...summary } = card;
  return {
    ...summary,
    hasSigned: Boolean(card.hasSigned),
    isForViewer: Boolean(card.isForViewer),
    isPaused: Boolean(card.isPaused),
  };
}

/**
 * While `card.status` is 'open', an author edits their entry and any member deletes a guest's. After that, only a
 * viewer with `isForViewer` deletes an entry. An admin always can.
 */
export function getEntryPermissions(
  card: VisibleCardRow,
  entry: CardEntryRow,
  viewer: Member,
): Pick<CardEntry, 'canEdit' | 'canDelete'> {
  const isOpen = card.status === 'open';
  const isOwnOpenEntry = isOpen && entry.authorUserId === viewer.userId;
  const canModerate = isOpen ? entry.guestName !== null : Boolean(card.isForViewer);
  return {
    canEdit: isOwnOpenEntry && !card.isPaused,
    canDelete: isOwnOpenEntry || canModerate || Boolean(viewer.isAdmin),
  };
}

export function presentEntry(
  card: VisibleCardRow,
  entry: CardEntryRow,
  viewer: Member,
  media: Media[] = [],
): CardEntry {
  return { ...entry, ...getEntryPermissions(card, entry, viewer), media: media[0] ?? null };
}

/** Sorted by `deliversAt`, descending. */
export function listCards(context: Context, userId: string, familyId: string, query: CardQuery): Page<CardSummary> {
  requireMember(context, userId, familyId);
  const parameters = { viewerId: userId, familyId, personId: query.personId ?? null, ...toPageParameters(query) };
  const deliveredAfter = getTimestamp(context.clock, -CURRENT_AFTER_DELIVERY_MS);
  const rows =
    query.period === 'current'
      ? listCurrentCards(context.database, { ...parameters, deliveredAfter })
      : listVisibleCards(context.database, parameters);
  return toPage(rows.map(presentSummary), query, (card) => card.deliversAt);
}

export function getCard(context: Context, userId: string, cardId: string): BirthdayCard {
  const card = requireCard(context, userId, cardId);
  const viewer = requireMember(context, userId, card.familyId);
  const entries = listVisibleEntries(context.database, { viewerId: userId, cardId });
  const entryIds = entries.map((entry) => entry.id);
  const mediaByEntry = loadMediaByResource(context, 'cardEntry', entryIds);
  return {
    ...presentSummary(card),
    entries: entries.map((entry) => presentEntry(card, entry, viewer, mediaByEntry.get(entry.id))),
    guestUrl: card.status === 'open' && !card.isPaused ? `${context.config.publicUrl}/sign/${card.guestToken}` : null,
    thanks: findVisibleThanks(context.database, { viewerId: userId, cardId }) ?? null,
  };
}

/** Invalidates the previous guest token and keeps the entries made with it. */
export function replaceGuestLink(context: Context, userId: string, cardId: string): BirthdayCard {
  const card = requireCard(context, userId, cardId);
  assertCardIsOpen(card);
  announceChange(context, { type: 'card', id: cardId });
  upsertCard(context.database, { ...card, guestToken: createToken() });
  return getCard(context, userId, cardId);
}

/** Stores `text` and notifies every signer. Allowed once per card, for the recipient or a guardian. */
export function thankSigners(context: Context, userId: string, cardId: string, text: string): BirthdayCard {
  return context.database.transaction(() => {
    const card = requireCard(context, userId, cardId);
    if (!card.isForViewer || card.status !== 'delivered' || card.kind !== 'birthday') {
      throw createForbiddenError(`Card "${cardId}" is not a birthday card that was delivered to the caller.`);
    }
    if (!insertThanks(context.database, { cardId, authorId: userId, text, createdAt: getTimestamp(context.clock) })) {
      throw new ApiError(409, 'ALREADY_THANKED', `The signers of card "${cardId}" were already thanked.`);
    }
    announceChange(context, { type: 'card', id: cardId }, { actorId: userId });
    const recipientIds = listSignerUserIds(context.database, cardId);
    notifyAboutCard(context, card, { kind: 'cardThanked', group: 'family', recipientIds, actorId: userId });
    return getCard(context, userId, cardId);
  });
}
