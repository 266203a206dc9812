import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import {
  deleteAnswerRow,
  deletePromptRequests,
  findVisibleAnswer,
  insertAnswer,
  listVisibleAnswers,
  measureSubjectAnswers,
  updateAnswerText,
  type AnswerRow,
} from '../../db/repositories/answers.js';
import { reviseChapterOfAnswer } from '../../db/repositories/biographies.js';
import { ApiError, createForbiddenError, createInvalidInputError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { Media } from '../../schemas/media.js';
import type { Answer, AnswerChanges, AnswerInput } from '../../schemas/stories.js';
import { applyListEdit } from '../../shared/listEdits.js';
import { requireAdmin, requireFamilyPerson, requireMember } from '../families/members.js';
import { attachMedia, loadMedia, loadMediaByResource, presentMedia } from '../media/attachments.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { mergeText } from '../writes/mergeText.js';
import { answerCreated } from './events.js';
import { requirePrompt } from './prompts/index.js';
import { applyRetraction } from './retractions.js';

function requireAnswer({ database }: Context, userId: string, id: string): AnswerRow {
  const answer = findVisibleAnswer(database, { viewerId: userId, id });
  if (!answer) throw createNotFoundError('answer', id);
  return answer;
}

/** Bounds the cost of `getBiography`, which returns every answer about `subjectPersonId`. */
function assertBiographyWithinLimits({ database }: Context, subjectPersonId: string): void {
  const { answerCount, textLength } = measureSubjectAnswers(database, subjectPersonId);
  if (answerCount > LIMITS.biographyAnswerCount || textLength > LIMITS.biographyLength) {
    const limits = `${LIMITS.biographyAnswerCount} answers or ${LIMITS.biographyLength} characters`;
    throw new ApiError(409, 'BIOGRAPHY_FULL', `The answers about person "${subjectPersonId}" would exceed ${limits}.`);
  }
}

function attachAnswerMedia(context: Context, answer: AnswerRow, mediaIds: string[]): Media[] {
  if (answer.text === '' && mediaIds.length === 0) {
    throw createInvalidInputError('An answer needs text or at least one entry in mediaIds.');
  }
  const rows = attachMedia(context, {
    userId: answer.authorId,
    resource: { type: 'answer', id: answer.id },
    mediaIds,
    allowedKinds: ['photo', 'audio'],
  });
  if (new Set(rows.map((row) => row.kind)).size < rows.length) {
    throw createInvalidInputError('mediaIds holds two files of one kind; expected one photo and one recording.');
  }
  return rows.map((row) => presentMedia(context, row));
}

export function listAnswers(
  context: Context,
  userId: string,
  familyId: string,
  request: PageRequest & { promptId?: string; subjectPersonId?: string },
): Page<Answer> {
  requireMember(context, userId, familyId);
  const parameters = { ...request, ...toPageParameters(request), viewerId: userId, familyId };
  const page = toPage(listVisibleAnswers(context.database, parameters), request, (row) => row.createdAt);
  const answerIds = page.items.map((row) => row.id);
  const mediaByAnswer = loadMediaByResource(context, 'answer', answerIds);
  return { ...page, items: page.items.map((row) => ({ ...row, media: mediaByAnswer.get(row.id) ?? [] })) };
}

export function getAnswer(context: Context, userId: string, id: string): Answer {
  return { ...requireAnswer(context, userId, id), media: loadMedia(context, { type: 'answer', id }) };
}

export function createAnswer(
  context: Context,
  userId: string,
  familyId: string,
  input: AnswerInput,
  id: string = randomUUID(),
): Answer {
  return context.database.transaction(() => {
    const author = requireMember(context, userId, familyId);
    const subject = requireFamilyPerson(context, familyId, input.subjectPersonId);
    const { id: promptId, theme } = requirePrompt(input.promptId);
    const answer: AnswerRow = {
      id,
      familyId,
      promptId,
      theme,
      subjectPersonId: subject.id,
      subjectName: subject.name,
      authorId: userId,
      authorPersonId: author.personId,
      text: input.text,
      createdAt: getTimestamp(context.clock),
    };
    insertAnswer(context.database, answer);
    assertBiographyWithinLimits(context, subject.id);
    const media = attachAnswerMedia(context, answer, input.mediaIds ?? []);
    announceChange(context, { type: 'answer', id });

    const requesterIds =
      subject.userId === userId
        ? deletePromptRequests(context.database, { recipientId: userId, familyId, promptId })
        : [];
    context.jobs.raise(answerCreated, { answerId: answer.id, authorId: userId, requesterIds });
    return { ...answer, media };
  });
}

export function updateAnswer(context: Context, userId: string, id: string, changes: AnswerChanges): Answer {
  return context.database.transaction(() => {
    const stored = requireAnswer(context, userId, id);
    if (stored.authorId !== userId) throw createForbiddenError(`The caller is not the author of answer "${id}".`);
    const text = mergeText({
      field: 'text',
      maxLength: LIMITS.answerLength,
      current: stored.text,
      edited: changes.text,
      base: changes.base?.text,
    });
    const answer = { ...stored, text };
    const previousMediaIds = loadMedia(context, { type: 'answer', id }).map((item) => item.id);

    announceChange(context, { type: 'answer', id });
    updateAnswerText(context.database, answer);
    if (text.length > stored.text.length) assertBiographyWithinLimits(context, answer.subjectPersonId);
    applyRetraction(context, id);
    const media = attachAnswerMedia(context, answer, applyListEdit(previousMediaIds, changes.mediaIds));
    // A stored chapter has its own copy of the text, but shows the answer's media.
    if (media.map((item) => item.id).join() !== previousMediaIds.join()) reviseChapterOfAnswer(context.database, id);
    return { ...answer, media };
  });
}

export function deleteAnswer(context: Context, userId: string, id: string): void {
  const answer = requireAnswer(context, userId, id);
  if (answer.authorId !== userId) requireAdmin(context, userId, answer.familyId);
  announceChange(context, { type: 'answer', id });
  deleteAnswerRow(context.database, id);
  withdrawNotifications(context, { type: 'answer', id });
}
