import type { Context } from '../../context.js';
import {
  deleteFlags,
  listChapters,
  markChaptersInReview,
  upsertReview,
  type ChapterRow,
} from '../../db/repositories/biographies.js';
import { listMemberIds } from '../../db/repositories/families.js';
import { ApiError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import type { NotificationKind } from '../../schemas/notificationKinds.js';
import { themeSchema, type ReviewInput, type Theme } from '../../schemas/stories.js';
import { listRepresentativeIds } from '../families/members.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { requireBiography, type BiographyAccess } from './biographies.js';
import { getBiographyStatus } from './biographyRules.js';
import { ensureStoredChapter, requireCurrentRevision, requireEditor } from './chapters.js';

interface ChapterKey {
  personId: string;
  theme: Theme;
}

function notifyAboutBiography(
  context: Context,
  access: BiographyAccess,
  kind: NotificationKind,
  recipientIds: string[],
): void {
  const resource = { type: 'biography', id: access.personId } as const;
  notifyUsers(context, {
    kind,
    group: 'family',
    familyId: access.member.familyId,
    recipientIds,
    actorId: access.member.userId,
    personId: access.member.personId,
    source: resource,
    target: resource,
    parameters: { subjectName: access.subjectName },
    isMemory: true,
    merge: { key: `${kind}:${access.personId}` },
  });
}

function requireChapterInReview({ database }: Context, { personId, theme }: ChapterKey): ChapterRow {
  const chapter = listChapters(database, [personId]).find((candidate) => candidate.theme === theme);
  if (!chapter?.isInReview) {
    throw new ApiError(409, 'BIOGRAPHY_NOT_IN_REVIEW', `The biography of person "${personId}" is a draft.`);
  }
  if (!chapter.hasSections) throw createNotFoundError('chapter', theme);
  return chapter;
}

/** Runs `change`, and notifies the family if the biography's status becomes approved. */
function applyReviewChange(context: Context, access: BiographyAccess, change: () => void): void {
  const isApproved = (): boolean =>
    getBiographyStatus(listChapters(context.database, [access.personId])) === 'approved';
  const wasApproved = isApproved();
  announceChange(context, { type: 'biography', id: access.personId });
  change();
  if (!wasApproved && isApproved()) {
    notifyAboutBiography(context, access, 'biographyApproved', listMemberIds(context.database, access.member.familyId));
  }
}

export function startReview(context: Context, userId: string, personId: string): void {
  const { database } = context;
  database.transaction(() => {
    const editor = requireEditor(context, userId, personId);
    themeSchema.options.forEach((theme) => ensureStoredChapter(context, editor, theme));
    if (!listChapters(database, [personId]).some((chapter) => chapter.hasSections)) {
      throw new ApiError(409, 'BIOGRAPHY_EMPTY', `The biography of person "${personId}" has no chapters.`);
    }
    announceChange(context, { type: 'biography', id: personId });
    markChaptersInReview(database, personId);
    notifyAboutBiography(context, editor, 'biographyReviewStarted', listMemberIds(database, editor.member.familyId));
  });
}

export function reviewChapter(context: Context, userId: string, key: ChapterKey, input: ReviewInput): void {
  context.database.transaction(() => {
    const access = requireBiography(context, userId, key.personId);
    const chapter = requireChapterInReview(context, key);
    requireCurrentRevision(chapter, input.revision);
    const isFlag = input.decision === 'flagged';
    if (isFlag && input.note === '') throw createInvalidInputError('The decision "flagged" needs a note.');

    applyReviewChange(context, access, () =>
      upsertReview(context.database, {
        chapterId: chapter.id,
        authorId: userId,
        authorPersonId: access.member.personId,
        isEditor: Number(access.isEditor),
        decision: input.decision,
        note: input.note,
      }),
    );
    if (isFlag) notifyAboutBiography(context, access, 'chapterFlagged', listRepresentativeIds(context, key.personId));
  });
}

/** Deletes the flags of chapter `key` and keeps its approvals. Requires an editor. */
export function dismissChapterFlags(context: Context, userId: string, key: ChapterKey): void {
  context.database.transaction(() => {
    const editor = requireEditor(context, userId, key.personId);
    const chapter = requireChapterInReview(context, key);
    applyReviewChange(context, editor, () => deleteFlags(context.database, chapter.id));
  });
}
