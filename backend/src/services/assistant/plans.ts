import { getTimestamp } from '../../clock.js';
import { filterViewers, type Resource } from '../../db/access/index.js';
import { listVisibleEvents, type EventRow } from '../../db/repositories/events.js';
import { listVisibleTrips, type TripRow } from '../../db/repositories/trips.js';
import type { MessageLink } from '../../schemas/messages.js';
import { addDays } from '../calendar/dates.js';
import { listParticipantIds } from '../messages/readers.js';
import { createClarificationError } from './formatting.js';
import { isFunctionWord } from './language/vocabulary.js';
import { isTypoOf, splitWords } from './language/words.js';
import type { Question, Scope } from './question.js';

/** An event or a trip. */
export type Plan = (EventRow & { type: 'event' }) | (TripRow & { type: 'trip' });

const HISTORY_DAYS = 45;
const LOOKAHEAD_DAYS = 3 * 365;

/** They help to pick among titles, but a title need not have them. */
const GENERIC_WORDS = /^(party|celebration|dinner|lunch|bash|holiday|holidays|visit|big|annual)$/;
const NEVER_DISTINCTIVE_WORDS = /^(family|event|trip|week|weekend|day|next|time|home|going|coming|get|date)$/;

/** The family conversation gains readers, so a plan for selected people is never used there, whoever is in it today. */
function isSharedWithConversation({ context, conversation }: Scope, plan: Plan): boolean {
  if (plan.type === 'event' ? plan.audience === 'all' : !plan.isTravellersOnly) return true;
  if (conversation.kind === 'family') return false;
  const participantIds = listParticipantIds(context, conversation);
  return filterViewers(context.database, participantIds, plan satisfies Resource).length === participantIds.length;
}

/** Recent and future plans that everyone in the conversation is invited to or may see, by date. */
export function listSharedPlans(scope: Scope): Plan[] {
  const { context, asker, today } = scope;
  const range = {
    viewerId: asker.userId,
    familyId: asker.familyId,
    from: addDays(today, -HISTORY_DAYS),
    to: addDays(today, LOOKAHEAD_DAYS),
  };
  const plans: Plan[] = [
    ...listVisibleEvents(context.database, range).map((event) => ({ ...event, type: 'event' as const })),
    ...listVisibleTrips(context.database, range).map((trip) => ({ ...trip, type: 'trip' as const })),
  ];
  return plans
    .filter((plan) => isSharedWithConversation(scope, plan))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

export function isOver({ context, today }: Scope, plan: Plan): boolean {
  return plan.type === 'event' ? plan.endsAt < getTimestamp(context.clock) : plan.endDate < today;
}

export function listUpcomingPlans(scope: Scope): Plan[] {
  return listSharedPlans(scope).filter((plan) => !isOver(scope, plan) && !(plan.type === 'event' && plan.isCancelled));
}

export function createPlanLink({ type, id, title }: Plan): MessageLink {
  return { target: { type, id }, title };
}

function isSameWord(word: string, titleWord: string): boolean {
  return word.replace(/s$/, '') === titleWord.replace(/s$/, '') || (titleWord.length > 4 && isTypoOf(word, titleWord));
}

/** The words of the noun phrase around `words[index]`: its neighbours, up to the nearest function word on each side. */
function getNounPhrase(words: string[], index: number): { before: string[]; after: string[] } {
  const start = words.slice(0, index).findLastIndex(isFunctionWord) + 1;
  const length = words.slice(index).findIndex(isFunctionWord);
  return { before: words.slice(start, index), after: words.slice(index + 1, length < 0 ? undefined : index + length) };
}

/**
 * How many words of the title the question has, or zero if the phrase around them names something else.
 * So "the surprise party" and "Tom’s party" never match "Garden party".
 */
function scoreTitle({ words, otherWords, mentions, template }: Question, title: string): number {
  const titleWords = splitWords(title).filter((word) => !isFunctionWord(word));
  const isInTitle = (word: string): boolean => titleWords.some((titleWord) => isSameWord(word, titleWord));
  const isForeign = (word: string): boolean =>
    (otherWords.includes(word) || word === 'birthday') && !GENERIC_WORDS.test(word) && !isInTitle(word);
  const mentionedWords = mentions.flatMap(({ startIndex, endIndex }) => words.slice(startIndex, endIndex));
  const matchCount = titleWords.filter((titleWord) => words.some((word) => isSameWord(word, titleWord))).length;
  const phrases = words.flatMap((word, index) => (isInTitle(word) ? getNounPhrase(words, index) : []));

  if (phrases.some(({ before }) => before.some(isForeign))) return 0;
  if (matchCount > 0 && matchCount === titleWords.length) return 2 * matchCount;
  if (phrases.some(({ after }) => after.some(isForeign))) return 0;

  const keyWords = words.filter(
    (word) => isInTitle(word) && !NEVER_DISTINCTIVE_WORDS.test(word) && !mentionedWords.includes(word),
  );
  if (keyWords.some((word) => !GENERIC_WORDS.test(word))) return matchCount;
  const hasOtherOwner = /\b(PERSON|KIN) s\b/.test(template) && !mentionedWords.some(isInTitle);
  return keyWords.length > 0 && !hasOtherOwner && !words.some(isForeign) ? matchCount : 0;
}

/** The plan whose title the question names. Future plans come before past ones, and the first of a series before the rest. */
export function findNamedPlan(question: Question, plans = listSharedPlans(question)): Plan | undefined {
  const scores = new Map(plans.map((plan) => [plan, scoreTitle(question, plan.title)]));
  const bestScore = Math.max(1, ...scores.values());
  const matches = plans.filter((plan) => scores.get(plan) === bestScore);
  const upcomingMatches = matches.filter((plan) => !isOver(question, plan));
  const activeMatches = upcomingMatches.filter((plan) => plan.type === 'trip' || !plan.isCancelled);
  const candidates = [activeMatches, upcomingMatches].find((list) => list.length > 0) ?? matches.reverse();
  const distinctCandidates = candidates.filter(
    (plan, index) => candidates.findIndex(({ title }) => title === plan.title) === index,
  );

  if (distinctCandidates.length <= 1) return distinctCandidates[0];
  const chosen = distinctCandidates.find(({ id }) => id === question.choices.plan);
  if (chosen) return chosen;
  throw createClarificationError({
    key: 'plan',
    options: distinctCandidates.map(({ id, title }) => ({ id, label: title })),
  });
}

/** The same words whether or not a hidden plan exists. */
export function describeAudience({ conversation }: Scope): string {
  return conversation.kind === 'family' ? 'shared with the whole family' : 'shared with both of you';
}
