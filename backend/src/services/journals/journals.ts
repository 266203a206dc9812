import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import { deleteReaderExceptions } from '../../db/repositories/journalReaders.js';
import {
  deleteJournalRow,
  findVisibleJournal,
  insertJournal,
  listVisibleJournals,
  updateJournalContent,
  type JournalRow,
  type JournalSummaryRow,
} from '../../db/repositories/journals.js';
import { findMedia, findVisibleMedia, replaceAttachments } from '../../db/repositories/media.js';
import { ApiError, createForbiddenError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Journal, JournalInput, JournalSummary, JournalUpdate } from '../../schemas/journals.js';
import type { Media } from '../../schemas/media.js';
import { requireAdmin, requireFamilyPerson, requireMember } from '../families/members.js';
import { loadMedia, loadMediaByResource } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { sanitizeBody, signBody, type SanitizedBody } from './bodyHtml.js';
import { journalShared } from './events.js';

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

function prepareBody(context: Context, userId: string, html: string): SanitizedBody {
  const body = sanitizeBody(html, (mediaId) => isOwnPhoto(context, userId, mediaId));
  if (body.mediaIds.length > LIMITS.journalPhotoCount) {
    const message = `bodyHtml has ${body.mediaIds.length} photos; the limit is ${LIMITS.journalPhotoCount}.`;
    throw new ApiError(400, 'LIMIT_EXCEEDED', message);
  }
  return body;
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

export function createJournal(
  context: Context,
  userId: string,
  familyId: string,
  input: JournalInput & { isConflictCopy?: boolean },
): Journal {
  return context.database.transaction(() => {
    const owner = requireMember(context, userId, familyId);
    const id = randomUUID();
    const body = prepareBody(context, userId, input.bodyHtml);
    insertJournal(context.database, {
      ...input,
      ...body,
      id,
      familyId,
      ownerId: userId,
      ownerPersonId: owner.personId,
      template: input.template ?? 'blank',
      isConflictCopy: Number(input.isConflictCopy ?? false),
      updatedAt: getTimestamp(context.clock),
    });
    replaceAttachments(context.database, { type: 'journal', id }, body.mediaIds);
    if (input.visibility === 'shared') context.jobs.raise(journalShared, { journalId: id, ownerId: userId });
    return getJournal(context, userId, id);
  });
}

/** If `update` has a stale revision, journal `id` is unchanged, and a new private copy with the update is returned. */
export function updateJournal(context: Context, userId: string, id: string, update: JournalUpdate): Journal {
  const { database } = context;
  return database.transaction(() => {
    const journal = requireJournal(context, userId, id);
    if (journal.ownerId !== userId) throw createForbiddenError(`The caller is not the owner of journal "${id}".`);
    const body = prepareBody(context, userId, update.bodyHtml);
    const hasOtherText = update.title !== journal.title || body.bodyHtml !== journal.bodyHtml;
    if (update.revision !== journal.revision && (hasOtherText || update.visibility !== journal.visibility)) {
      const copy = { ...update, template: journal.template, visibility: 'private', isConflictCopy: true } as const;
      return createJournal(context, userId, journal.familyId, copy);
    }

    updateJournalContent(database, { ...update, ...body, id, updatedAt: getTimestamp(context.clock) });
    replaceAttachments(database, { type: 'journal', id }, body.mediaIds);
    deleteReaderExceptions(database, id);
    if (update.visibility !== journal.visibility) {
      withdrawNotifications(context, { type: 'journal', id });
      if (update.visibility === 'shared') context.jobs.raise(journalShared, { journalId: id, ownerId: userId });
    }
    return getJournal(context, userId, id);
  });
}

export function deleteJournal(context: Context, userId: string, id: string): void {
  const journal = requireJournal(context, userId, id);
  if (journal.ownerId !== userId) requireAdmin(context, userId, journal.familyId);
  deleteJournalRow(context.database, id);
  withdrawNotifications(context, { type: 'journal', id });
}
