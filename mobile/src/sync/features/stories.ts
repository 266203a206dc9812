import type { ApiRequest, Schemas } from '../../api/types';
import type { Page } from '../cachedPages';
import { addItem, changeItem, changeItems, editMedia, replaceItems } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type Answer = Schemas['Answer'];
type StoryOverview = Schemas['StoryOverview'];

export const STORY_WRITES = {
  createAnswer: {
    type: 'answer',
    action: 'create',
    editedBy: 'updateAnswer',
    deletedBy: { operationId: 'deleteAnswer', parameter: 'answerId' },
  },
  updateAnswer: { type: 'answer', action: 'update', textFields: ['text'] },
  deleteAnswer: { type: 'answer', action: 'delete' },
  createPromptRequest: { type: 'answer', action: 'update' },
  dismissPromptRequests: { type: 'answer', action: 'update', isSilent: true },
} satisfies WriteDefinitions;

/** `subjectName` is empty until the server has answered. */
function buildAnswer(write: ShownWrite<'createAnswer'>): Answer {
  const { promptId, subjectPersonId, text, mediaIds } = write.request.body;
  return (
    write.response ?? {
      id: write.createdId,
      promptId,
      subjectPersonId,
      subjectName: '',
      authorId: write.accountId,
      authorPersonId: write.personId,
      text,
      media: editMedia(write, mediaIds),
      createdAt: write.createdAt,
    }
  );
}

function applyToAnswer(answer: Answer, write: ShownWrite): Answer | undefined {
  if (write.operationId === 'deleteAnswer') return undefined;
  if (write.operationId !== 'updateAnswer') return answer;
  const { text = answer.text, mediaIds } = write.request.body;
  return write.response ?? { ...answer, text, media: editMedia(write, mediaIds, answer.media) };
}

export function matchesAnswerFilter(
  answer: Answer,
  filter: { promptId?: string; subjectPersonId?: string } = {},
): boolean {
  const { promptId = answer.promptId, subjectPersonId = answer.subjectPersonId } = filter;
  return promptId === answer.promptId && subjectPersonId === answer.subjectPersonId;
}

function applyToAnswers(list: Page<Answer>, write: ShownWrite, { query }: ApiRequest<'listAnswers'>): Page<Answer> {
  if (write.operationId !== 'createAnswer') return replaceItems(list, changeItems(list.items, write, applyToAnswer));
  const answer = buildAnswer(write);
  return matchesAnswerFilter(answer, query) ? replaceItems(list, addItem(list.items, answer, 'first')) : list;
}

function removeRequests(overview: StoryOverview, promptId: string): StoryOverview {
  return { ...overview, requests: overview.requests.filter((request) => request.promptId !== promptId) };
}

function applyToOverview(
  overview: StoryOverview,
  write: ShownWrite,
  { query }: ApiRequest<'getStoryOverview'>,
): StoryOverview {
  if (write.operationId === 'dismissPromptRequests') return removeRequests(overview, write.request.path.promptId);
  if (write.operationId !== 'createAnswer') return overview;
  const { promptId, subjectPersonId } = write.request.body;
  if (subjectPersonId !== (query?.subjectPersonId ?? write.personId)) return overview;
  const answered = { ...overview, answeredPromptIds: [...new Set([...overview.answeredPromptIds, promptId])] };
  return subjectPersonId === write.personId ? removeRequests(answered, promptId) : answered;
}

export const STORY_QUERIES = {
  listPrompts: { follows: [] },
  // A prompt request is announced as a change of its recipient's "user".
  getStoryOverview: { follows: ['answer'], followsEvery: ['user'], applyWrite: applyToOverview },
  listAnswers: { follows: ['answer'], applyWrite: applyToAnswers },
  getAnswer: {
    follows: ['answer'],
    applyWrite: (answer, write) => changeItem(answer, write, applyToAnswer),
    buildUnsentData: (write) => (write.operationId === 'createAnswer' ? buildAnswer(write) : undefined),
  },
  listBiographies: { follows: ['answer', 'biography', 'person'] },
  getBiography: { follows: ['answer', 'biography', 'person'] },
} satisfies QueryDefinitions;
