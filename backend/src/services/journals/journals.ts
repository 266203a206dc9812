import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import { deleteJournalGrants, listVisibleJournalGrants } from '../../db/repositories/accessGrants.js';
import {
  deleteJournalRow,
  findVisibleJournal,
  insertJournal,
  listVisibleJournals,
  updateJournalContent,
  type JournalOwner,
  type JournalRow,
  type JournalSummaryRow,
} from '../../db/repositories/journals.js';
import { findMedia, findVisibleMedia } from '../../db/repositories/media.js';
import { ApiError, createForbiddenError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { AccessGrant } from '../../schemas/accessGrants.js';
import { countCodePoints } from '../../schemas/common.js';
import type { Journal, JournalEdit, JournalInput, JournalSummary, JournalUpdate } from '../../schemas/journals.js';
import type { Media } from '../../schemas/media.js';
import { selectNarrowerVisibility } from '../../shared/journalVisibility.js';
import { presentGrantPage } from '../accessGrants/decisions.js';
import { requireAdmin, requireFamilyPerson, requireMember } from '../families/members.js';
import { loadMedia, loadMediaByResource, storeAttachments } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { describeBody, sanitizeBody, signBody } from './bodyHtml.js';
import { journalShared } from './events.js';
import { mergeBodies } from './mergeBodies.js';
import { admitInitialReaders } from './readers.js';

function presentSummary(row: JournalSummaryRow, photos: Media[] = []): JournalSummary {
  return { ...row, isConflictCopy: Boolean(row.isConflictCopy), coverPhoto: photos[0] ?? null };
}

function requireJournal({ database }: Context, userId: string, id: string): JournalRow {
  const journal = findVisibleJournal(database, { viewerId: userId, id });
  if (!journal) throw createNotFoundError('journal', id);
  return journal;
}

/** Accepts the state 'detached', because an autosave can run between the deletion of a photo and its undo. */
function isOwnPhoto({ database }: Context, userId: string, id: string): boolean {
  const media = findMedia(database, id);
  if (media?.ownerId !== userId || media.kind !== 'photo') return false;
  return media.state === 'detached' || findVisibleMedia(database, { viewerId: userId, id }) !== undefined;
}

function requireOwnJournal(context: Context, userId: string, id: string): JournalRow {
  const journal = requireJournal(context, userId, id);
  if (journal.ownerId !== userId) throw createForbiddenError(`The caller is not the owner of journal "${id}".`);
  return journal;
}

/** Ends at the first photo over the limit, because each photo costs a query. */
function sanitizeOwnBody(context: Context, userId: string, html: string): string {
  const allowedById = new Map<string, boolean>();
  return sanitizeBody(html, (mediaId) => {
    if (!allowedById.has(mediaId)) allowedById.set(mediaId, isOwnPhoto(context, userId, mediaId));
    if (allowedById.size > LIMITS.journalPhotoCount) {
      throw new ApiError(400, 'LIMIT_EXCEEDED', `bodyHtml exceeds the limit of ${LIMITS.journalPhotoCount} photos.`);
    }
    return allowedById.get(mediaId) === true;
  });
}

export function listJournals(
  context: Context,
  userId: string,
  familyId: string,
  request: PageRequest & { ownerPersonId?: string },
): Page<JournalSummary> {
  requireMember(context, userId, familyId);
  if (request.ownerPersonId) requireFamilyPerson(context, familyId, request.ownerPersonId);
  const parameters = { ...request, ...toPageParameters(request), viewerId: userId, familyId };
  const page = toPage(listVisibleJournals(context.database, parameters), request, (row) => row.updatedAt);
  const journalIds = page.items.map((row) => row.id);
  const photosByJournal = loadMediaByResource(context, 'journal', journalIds);
  return { ...page, items: page.items.map((row) => presentSummary(row, photosByJournal.get(row.id))) };
}

export function getJournal(context: Context, userId: string, id: string): Journal {
  const row = requireJournal(context, userId, id);
  const photos = loadMedia(context, { type: 'journal', id });
  return { ...presentSummary(row, photos), revision: row.revision, bodyHtml: signBody(row.bodyHtml, photos), photos };
}

export function listJournalReaders(
  context: Context,
  userId: string,
  id: string,
  request: PageRequest,
): Page<AccessGrant> {
  requireJournal(context, userId, id);
  const parameters = { ...toPageParameters(request, 'oldestFirst'), viewerId: userId, journalId: id };
  return presentGrantPage(listVisibleJournalGrants(context.database, parameters), request);
}

function openToAudience(context: Context, journal: JournalOwner, { visibility, readerIds }: JournalEdit): void {
  if (visibility === 'shared') context.jobs.raise(journalShared, { journalId: journal.id, ownerId: journal.ownerId });
  if (visibility === 'descendants') admitInitialReaders(context, journal, readerIds);
}

export function createJournal(
  context: Context,
  userId: string,
  familyId: string,
  input: JournalInput & { isConflictCopy?: boolean },
  id: string = randomUUID(),
): Journal {
  return context.database.transaction(() => {
    const journal = { id, familyId, ownerId: userId, ownerPersonId: requireMember(context, userId, familyId).personId };
    const body = describeBody(sanitizeOwnBody(context, userId, input.bodyHtml));
    insertJournal(context.database, {
      ...input,
      ...body,
      ...journal,
      template: input.template ?? 'blank',
      isConflictCopy: Number(input.isConflictCopy ?? false),
      updatedAt: getTimestamp(context.clock),
    });
    storeAttachments(context, { type: 'journal', id }, body.mediaIds);
    openToAudience(context, journal, input);
    announceChange(context, { type: 'journal', id });
    return getJournal(context, userId, id);
  });
}

function resolveBodyHtml(context: Context, journal: JournalRow, { bodyHtml, base }: JournalEdit): string {
  if (bodyHtml === undefined) return journal.bodyHtml;
  const edited = sanitizeOwnBody(context, journal.ownerId, bodyHtml);
  if (base?.bodyHtml === undefined || base.bodyHtml === journal.bodyHtml) return edited;
  const merged = mergeBodies({ current: journal.bodyHtml, base: sanitizeBody(base.bodyHtml, () => true), edited });
  if (merged === edited) return edited;
  if (countCodePoints(merged) > LIMITS.journalHtmlLength) {
    const message = `bodyHtml changed since base.bodyHtml; both versions exceed the limit of ${LIMITS.journalHtmlLength}.`;
    throw new ApiError(409, 'TEXT_CONFLICT', message);
  }
  return merged;
}

/** An edit whose author had not seen the current visibility cannot widen it. */
function resolveVisibility(
  journal: JournalRow,
  { visibility = journal.visibility, base }: JournalEdit,
): JournalRow['visibility'] {
  const isConcurrent = base?.visibility !== undefined && base.visibility !== journal.visibility;
  return isConcurrent ? selectNarrowerVisibility(visibility, journal.visibility) : visibility;
}

export function editJournal(context: Context, userId: string, id: string, edit: JournalEdit): Journal {
  const { database } = context;
  return database.transaction(() => {
    const journal = requireOwnJournal(context, userId, id);
    const body = describeBody(resolveBodyHtml(context, journal, edit));
    const visibility = resolveVisibility(journal, edit);
    const title = edit.title ?? journal.title;

    announceChange(context, { type: 'journal', id });
    updateJournalContent(database, { ...body, id, title, visibility, updatedAt: getTimestamp(context.clock) });
    storeAttachments(context, { type: 'journal', id }, body.mediaIds);
    if (visibility !== journal.visibility) {
      deleteJournalGrants(database, id);
      withdrawNotifications(context, { type: 'journal', id });
      openToAudience(context, journal, { ...edit, visibility });
    }
    return getJournal(context, userId, id);
  });
}

/**
 * Replaces the whole journal. With a stale `revision` it can only narrow the visibility; if the text differs too, the
 * result is a private copy with the id `copyId`.
 */
export function updateJournal(
  context: Context,
  userId: string,
  id: string,
  update: JournalUpdate,
  copyId: string,
): Journal {
  return context.database.transaction(() => {
    const journal = requireOwnJournal(context, userId, id);
    if (update.revision === journal.revision) return editJournal(context, userId, id, update);

    const visibility = selectNarrowerVisibility(update.visibility, journal.visibility);
    if (visibility !== journal.visibility)
      editJournal(context, userId, id, { visibility, readerIds: update.readerIds });
    const hasSameText =
      update.title === journal.title && sanitizeOwnBody(context, userId, update.bodyHtml) === journal.bodyHtml;
    if (hasSameText) return getJournal(context, userId, id);
    const copy = { ...update, template: journal.template, visibility: 'private', isConflictCopy: true } as const;
    return createJournal(context, userId, journal.familyId, copy, copyId);
  });
}

export function deleteJournal(context: Context, userId: string, id: string): void {
  context.database.transaction(() => {
    const journal = requireJournal(context, userId, id);
    if (journal.ownerId !== userId) requireAdmin(context, userId, journal.familyId);
    announceChange(context, { type: 'journal', id });
    deleteJournalRow(context.database, id);
    withdrawNotifications(context, { type: 'journal', id });
  });
}
