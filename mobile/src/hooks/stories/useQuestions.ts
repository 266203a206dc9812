import type { Schemas } from '../../api/types';
import { matchesAnswerFilter } from '../../sync/features/stories';
import { useApiPages, useApiQuery, useUnsentItems, type ApiQuery, type PagedQuery } from '../useApiQuery';
import { useMembership } from '../useSession';
import { useEdit, useWrite, type Edit, type Write } from '../useWrite';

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

/** While `query` has no data, `answers` are the matches among the family's latest answers, or else the unsent ones. */
export function usePromptAnswers(filter: { promptId: string; subjectPersonId?: string }): {
  query: PagedQuery<Schemas['Answer']>;
  answers: Schemas['Answer'][] | undefined;
} {
  const { familyId } = useMembership();
  const query = useAnswers(filter);
  const unsentAnswers = useUnsentItems('listAnswers', { path: { familyId }, query: filter });
  const latestMatches = useAnswers().data?.filter((answer) => matchesAnswerFilter(answer, filter)) ?? unsentAnswers;
  return { query, answers: query.data ?? (latestMatches.length > 0 ? latestMatches : undefined) };
}

export interface AnswerBody {
  text: string;
  mediaIds: string[];
}

export function useCreateAnswer(): Write<'createAnswer'> {
  return useWrite('createAnswer');
}

export function useEditAnswer(answerId: string, initialBody: AnswerBody): Edit<AnswerBody> {
  return useEdit('updateAnswer', { answerId }, initialBody);
}
