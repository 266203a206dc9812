import type { Plan } from '../plans.js';
import { isTypoOf } from './typos.js';
import { createWordSet, splitWords } from './words.js';

export interface IndexedPlan {
  plan: Plan;
  titleWords: string[];
}

/** A plan whose title has every word of a phrase. */
export interface TitleCandidate {
  plan: Plan;
  /** "main" has the word that says what the plan is: "picnic" in "School picnic". "partial" has only "school". */
  extent: 'whole' | 'main' | 'partial';
}

export interface TitleMatch {
  candidates: TitleCandidate[];
  wordCount: number;
}

/** "grad" for "graduation". */
const ABBREVIATION_LENGTH = 4;
const ARTICLES = createWordSet('the a an s our');
const PREPOSITIONS = createWordSet('at in on to for of with by');
/** Nouns that identify a plan at any index of its title. */
export const OCCASION_WORDS =
  createWordSet(`party picnic barbecue reunion wedding graduation recital concert dinner lunch
  brunch roast christening baptism shower funeral anniversary birthday christmas thanksgiving easter halloween hanukkah passover
  diwali eid trip holiday vacation cruise camping`);
/** "Is Tom coming to dinner?" need not mean "Christmas dinner". */
const MEAL_WORDS = createWordSet('breakfast brunch lunch tea dinner supper');
/** One of them may follow words of a title that lacks it, as in "the lake trip" for "Lake week". */
const TYPE_WORDS = {
  event: createWordSet('event thing do gathering celebration party bash'),
  trip: createWordSet('trip holiday vacation getaway'),
};

function isKeyword(word: string): boolean {
  return !ARTICLES.has(word) && !PREPOSITIONS.has(word) && word !== 'and';
}

export function indexPlans(plans: Plan[]): IndexedPlan[] {
  return plans.map((plan) => ({ plan, titleWords: splitWords(plan.title) }));
}

function isSameWord(word: string, titleWord: string, vocabulary: Set<string>): boolean {
  // A typo of a vocabulary word is corrected later, so that "Tom’s brithday" is parsed as a date and not as a title.
  const isMistyped = !vocabulary.has(titleWord) && isTypoOf(word, titleWord);
  const isAbbreviation =
    word.length === ABBREVIATION_LENGTH && OCCASION_WORDS.has(titleWord) && titleWord.startsWith(word);
  return (
    word.replace(/s$/, '') === titleWord.replace(/s$/, '') || (!vocabulary.has(word) && (isMistyped || isAbbreviation))
  );
}

/** The last word before any preposition. */
function findHeadWord(titleWords: string[]): string | undefined {
  const prepositionIndex = titleWords.findIndex((word, index) => index > 0 && PREPOSITIONS.has(word));
  return titleWords
    .slice(0, prepositionIndex < 0 ? undefined : prepositionIndex)
    .findLast((word) => !/^\d+$/.test(word));
}

function compareTitle(
  phrase: string[],
  { plan, titleWords }: IndexedPlan,
  vocabulary: Set<string>,
): TitleCandidate | undefined {
  if (phrase.join(' ') === titleWords.join(' ')) return { plan, extent: 'whole' };
  if (!isKeyword(phrase[0]!) || !isKeyword(phrase.at(-1)!)) return undefined;
  const matchedWords = phrase
    .filter(isKeyword)
    .map((word) => titleWords.find((titleWord) => isSameWord(word, titleWord, vocabulary)));
  if (matchedWords.every((word) => word !== undefined)) {
    if (titleWords.filter(isKeyword).every((word) => matchedWords.includes(word))) return { plan, extent: 'whole' };
    const isOnlyMeal = matchedWords.length === 1 && MEAL_WORDS.has(matchedWords[0]!);
    const isMain =
      !isOnlyMeal &&
      matchedWords.some(
        (word) => word === findHeadWord(titleWords) || OCCASION_WORDS.has(word) || /^\d+(st|nd|rd|th)$/.test(word),
      );
    return { plan, extent: isMain ? 'main' : 'partial' };
  }
  const hasTypeWord =
    matchedWords.length > 1 &&
    matchedWords.indexOf(undefined) === matchedWords.length - 1 &&
    TYPE_WORDS[plan.type].has(phrase.at(-1)!);
  if (!hasTypeWord) return undefined;
  // "Lily’s party" need not be "Lily’s recital", nor "the school party" the "School play".
  const isNamed =
    plan.type === 'trip' || matchedWords.some((word) => word && (OCCASION_WORDS.has(word) || /^\d/.test(word)));
  return { plan, extent: isNamed ? 'main' : 'partial' };
}

/** Every phrase that starts at `words[index]` and names a plan, the longest first. */
export function listTitleMatches(
  words: string[],
  index: number,
  plans: IndexedPlan[],
  vocabulary: Set<string>,
): TitleMatch[] {
  const relevantPlans = plans.filter(({ titleWords }) =>
    titleWords.some((word) => isSameWord(words[index]!, word, vocabulary)),
  );
  const longestCount = Math.max(0, ...relevantPlans.map(({ titleWords }) => titleWords.length + 2));
  const matches: TitleMatch[] = [];
  for (let wordCount = Math.min(longestCount, words.length - index); wordCount > 0; wordCount--) {
    const phrase = words.slice(index, index + wordCount);
    const candidates = relevantPlans.flatMap((plan) => compareTitle(phrase, plan, vocabulary) ?? []);
    if (candidates.length > 0) matches.push({ candidates, wordCount });
  }
  return matches;
}
