import { groupBy } from '../../collections.js';
import type { Context } from '../../context.js';
import { canView } from '../../db/access/index.js';
import {
  listChapters,
  listVisibleReviews,
  listVisibleSections,
  listVisibleSubjects,
  type SectionRow,
} from '../../db/repositories/biographies.js';
import type { Member } from '../../db/repositories/families.js';
import { createNotFoundError } from '../../errors.js';
import type { Translator } from '../../i18n/index.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import {
  themeSchema,
  type Biography,
  type BiographySummary,
  type Chapter,
  type Section,
  type Theme,
} from '../../schemas/stories.js';
import { listRepresentativeIds, requireMember } from '../families/members.js';
import { loadMediaByResource } from '../media/attachments.js';
import { loadPeople } from '../people/directory.js';
import { requireVisiblePerson } from '../people/permissions.js';
import { loadRelations } from '../people/relations.js';
import { getBiographyStatus, getChapterStatus, getSectionState } from './biographyRules.js';
import { getPromptText, PROMPTS } from './prompts/index.js';

const PROMPT_INDEXES = new Map(PROMPTS.map((prompt, index) => [prompt.id, index]));
const NO_REVIEWS = { approvalCount: 0, editorApprovalCount: 0, flagCount: 0 };

export interface BiographyAccess {
  member: Member;
  personId: string;
  subjectName: string;
  /** True for the subject, or for a guardian. */
  isEditor: boolean;
}

export function requireBiography(context: Context, userId: string, personId: string): BiographyAccess {
  if (!canView(context.database, userId, { type: 'biography', id: personId })) {
    throw createNotFoundError('biography', personId);
  }
  const { member, person } = requireVisiblePerson(context, userId, personId);
  const isEditor = listRepresentativeIds(context, personId).includes(userId);
  return { member, personId, subjectName: person.name, isEditor };
}

/** Returns each theme's sections in prompt order; within a prompt, the subject's own answers sort first. */
function compileSections(
  context: Context,
  t: Translator,
  { member, personId, isEditor }: BiographyAccess,
): (theme: Theme, isChapterStored: boolean) => Section[] {
  const getIndex = (row: SectionRow): number => PROMPT_INDEXES.get(row.promptId) ?? 0;
  const rows = listVisibleSections(context.database, { viewerId: member.userId, personId, theme: null }).sort(
    (first, second) => getIndex(first) - getIndex(second),
  );
  const answerIds = rows.map((row) => row.answerId);
  const mediaByAnswer = loadMediaByResource(context, 'answer', answerIds);
  const relations = loadRelations(context.database, personId);

  return (theme, isChapterStored) =>
    rows
      .filter((row) => row.theme === theme)
      .map((row) => ({
        answerId: row.answerId,
        heading: getPromptText(t, row.promptId, 'heading'),
        text: row.text ?? row.answerText,
        media: mediaByAnswer.get(row.answerId) ?? [],
        state: getSectionState(row, isChapterStored),
        attribution:
          row.authorPersonId === personId
            ? null
            : {
                name: row.authorName,
                calledName: row.authorCalledName,
                relation: relations.get(row.authorPersonId) ?? 'relative',
              },
        isEdited: row.text !== row.sourceText,
        newerText: isEditor && row.sourceText !== null && row.sourceText !== row.answerText ? row.answerText : null,
      }))
      .filter((section) => isEditor || section.state === 'included');
}

export function getBiography(context: Context, userId: string, personId: string): Biography {
  const { database } = context;
  const access = requireBiography(context, userId, personId);
  const storedChapters = listChapters(database, [personId], userId);
  const reviews = listVisibleReviews(database, { viewerId: userId, personId });
  const t = getUserTranslator(database, userId);
  const listSections = compileSections(context, t, access);

  const chapters = themeSchema.options.map((theme): Chapter => {
    const stored = storedChapters.find((chapter) => chapter.theme === theme);
    return {
      theme,
      title: stored?.title ?? t(`stories.chapterTitles.${theme}`),
      revision: stored?.revision ?? 1,
      status: getChapterStatus(stored ?? NO_REVIEWS),
      hasEditorApproval: Boolean(stored?.editorApprovalCount),
      sections: listSections(theme, stored !== undefined),
      reviews: reviews.filter((review) => review.chapterId === stored?.id),
    };
  });
  return {
    person: loadPeople(context, access.member, [personId])(personId),
    status: getBiographyStatus(storedChapters),
    canEdit: access.isEditor,
    chapters: chapters.filter((chapter) => chapter.sections.length > 0),
  };
}

/** One summary for each subject of an answer that is visible to `userId`. A summary's `id` is the person id. */
export function listBiographies(context: Context, userId: string, familyId: string): BiographySummary[] {
  const member = requireMember(context, userId, familyId);
  const subjects = listVisibleSubjects(context.database, { viewerId: userId, familyId });
  const personIds = subjects.map((subject) => subject.personId);
  const getPerson = loadPeople(context, member, personIds);
  const chapters = groupBy(listChapters(context.database, personIds, userId), (chapter) => chapter.personId);
  return subjects.map(({ personId, answerCount }) => ({
    id: personId,
    person: getPerson(personId),
    status: getBiographyStatus(chapters.get(personId) ?? []),
    answerCount,
  }));
}
