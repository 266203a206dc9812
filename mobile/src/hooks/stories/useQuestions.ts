import type { OperationId, Schemas } from '../../api/types';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useWrite, type Write } from '../useWrite';

const ANSWER_QUERIES: OperationId[] = [
  'listAnswers',
  'getAnswer',
  'getStoryOverview',
  'getBiography',
  'listBiographies',
];
const PROMPTS_STALE_TIME_MS = 60 * 60_000;

export function usePrompts(): ApiQuery<'listPrompts'> {
  return useApiQuery('listPrompts', {}, { isAvailableOffline: true, staleTime: PROMPTS_STALE_TIME_MS });
}

export function usePrompt(promptId: string | undefined): Schemas['Prompt'] | undefined {
  return usePrompts().data?.items.find((prompt) => prompt.id === promptId);
}

/** The progress refers to `subjectPersonId`, which defaults to the user. */
export function useStoryOverview(subjectPersonId?: string): ApiQuery<'getStoryOverview'> {
  const { familyId } = useMembership();
  return useApiQuery(
    'getStoryOverview',
    { path: { familyId }, query: { subjectPersonId } },
    { isAvailableOffline: true },
  );
}

export function useAnswers(query: { promptId?: string; subjectPersonId?: string } = {}): PagedQuery<Schemas['Answer']> {
  const { familyId } = useMembership();
  return useApiPages('listAnswers', { path: { familyId }, query }, { isAvailableOffline: true });
}

export function useAnswer(answerId: string): ApiQuery<'getAnswer'> {
  return useApiQuery('getAnswer', { path: { answerId } });
}

export function useAnswerWrite<Id extends 'createAnswer' | 'updateAnswer' | 'createPromptRequest'>(
  operationId: Id,
): Write<Id> {
  return useWrite(operationId);
}

export function useAnswerMutation<Id extends 'deleteAnswer' | 'dismissPromptRequests'>(
  operationId: Id,
): ApiMutation<Id> {
  return useApiMutation(operationId, ANSWER_QUERIES);
}
