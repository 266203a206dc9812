import type { ChapterRow, SectionRow } from '../../db/repositories/biographies.js';
import type { Biography, Chapter, Section } from '../../schemas/stories.js';

type ReviewCounts = Pick<ChapterRow, 'approvalCount' | 'editorApprovalCount' | 'flagCount'>;

/** The status is 'approved' only with an editor's approval, a second approval, and `flagCount` 0. */
export function getChapterStatus({ approvalCount, editorApprovalCount, flagCount }: ReviewCounts): Chapter['status'] {
  if (flagCount > 0) return 'flagged';
  return editorApprovalCount > 0 && approvalCount > 1 ? 'approved' : 'draft';
}

export function getBiographyStatus(storedChapters: ChapterRow[]): Biography['status'] {
  const chapters = storedChapters.filter((chapter) => chapter.isInReview && chapter.hasSections);
  if (chapters.length === 0) return 'draft';
  return chapters.every((chapter) => getChapterStatus(chapter) === 'approved') ? 'approved' : 'in_review';
}

export function getSectionState(section: SectionRow, isChapterStored: boolean): Section['state'] {
  if (section.isIncluded === null) return isChapterStored ? 'offered' : 'included';
  return section.isIncluded ? 'included' : 'excluded';
}
