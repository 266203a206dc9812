import type { NamedPerson } from '../../../db/repositories/assistant.js';
import { matchKinTerm } from './kinship.js';
import { parseMonth } from './periods.js';
import { hasSameLetters, isOneEditFrom } from './typos.js';
import { splitWords } from './words.js';

export interface IndexedPerson extends NamedPerson {
  nameWords: string[];
  /** The first word of `calledName`. */
  calledWord: string | undefined;
}

/** The people of the family, and the ordinary words, which are never a mistyped name. */
export interface NameIndex {
  people: IndexedPerson[];
  vocabulary: Set<string>;
}

export interface NameMatch {
  candidates: NamedPerson[];
  wordCount: number;
  /** True where the word could as well be another name, as "Mary" for Mark. */
  isUncertain: boolean;
}

const NICKNAME_LENGTH = { min: 3, max: 5 };
const MIN_MISTYPED_NAME_LENGTH = 5;

export function indexPeople(people: NamedPerson[]): IndexedPerson[] {
  return people.map((person) => ({
    ...person,
    nameWords: splitWords(person.name),
    calledWord: person.calledName ? splitWords(person.calledName)[0] : undefined,
  }));
}

/** Requires an equal last letter, which is all that distinguishes names such as Julia and Julie. */
function isMistyped(word: string, nameWord: string): boolean {
  if (hasSameLetters(word, nameWord)) return true;
  return (
    nameWord.length >= MIN_MISTYPED_NAME_LENGTH && word.at(-1) === nameWord.at(-1) && isOneEditFrom(word, nameWord)
  );
}

function isShortFor(word: string, nameWord: string): boolean {
  const { min, max } = NICKNAME_LENGTH;
  return word.length >= min && word.length <= Math.min(max, nameWord.length - 2) && nameWord.startsWith(word);
}

function isSimilar(word: string, nameWord: string): boolean {
  const diminutiveStem = /^(.{3,}?)(?:(?<=(.))\2)?(?:y|ie)$/.exec(word)?.[1];
  return (
    (nameWord.length > NICKNAME_LENGTH.min && isOneEditFrom(word, nameWord)) ||
    (diminutiveStem !== undefined && nameWord.startsWith(diminutiveStem))
  );
}

/** Also accepts a possessive without its apostrophe. */
function compareWith(word: string, test: (word: string, nameWord: string) => boolean): (nameWord?: string) => boolean {
  return (nameWord = '') => test(word, nameWord) || (word.endsWith('s') && test(word.slice(0, -1), nameWord));
}

function matchFirstWord(
  words: string[],
  index: number,
  { people, vocabulary }: NameIndex,
): { candidates: IndexedPerson[]; isUncertain: boolean } | undefined {
  const word = words[index]!;
  const isEqual = compareWith(word, Object.is);
  const isClose = compareWith(word, (form, nameWord) => isMistyped(form, nameWord) || isShortFor(form, nameWord));
  const isOrdinaryWord =
    vocabulary.has(word) || parseMonth(word) !== undefined || matchKinTerm(words, index) !== undefined;
  // Prevents a fuzzy match such as "my car" to Carol.
  const isExactOnly = isOrdinaryWord || /^(my|our|s)$/.test(words[index - 1] ?? '');
  const tests: ((nameWords: string[], calledWord?: string) => boolean)[] = [
    ([firstName], calledWord) => word === firstName || (!isOrdinaryWord && word === calledWord),
    ([firstName]) => isEqual(firstName),
    (nameWords) => !isExactOnly && nameWords.some(isEqual),
    ([firstName]) => !isExactOnly && isClose(firstName),
    ([firstName]) => !isExactOnly && compareWith(word, isSimilar)(firstName),
  ];
  for (const test of tests) {
    const candidates = people.filter(({ nameWords, calledWord }) => test(nameWords, calledWord));
    if (candidates.length > 0) return { candidates, isUncertain: test === tests.at(-1) };
  }
  return undefined;
}

/** Returns the people who match the name at `words[index]`. Each following name word filters the candidates. */
export function matchName(words: string[], index: number, names: NameIndex): NameMatch | undefined {
  const firstMatch = /^(the|a|an)$/.test(words[index - 1] ?? '') ? undefined : matchFirstWord(words, index, names);
  if (!firstMatch) return undefined;
  let { candidates } = firstMatch;
  let wordCount = 1;
  for (const word of words.slice(index + 1)) {
    const selectBy = (test: (nameWord: string) => boolean): IndexedPerson[] =>
      candidates.filter(({ nameWords }) => nameWords.slice(1).some(test));
    const exactMatches = selectBy(compareWith(word, Object.is));
    const isClose =
      word.length === 1
        ? (nameWord: string) => nameWord.startsWith(word)
        : compareWith(word, (form, nameWord) => isMistyped(form, nameWord) || form === `${nameWord}e`);
    const matches = exactMatches.length > 0 || names.vocabulary.has(word) ? exactMatches : selectBy(isClose);
    if (matches.length === 0) break;
    candidates = matches;
    wordCount++;
  }
  return { candidates, wordCount, isUncertain: firstMatch.isUncertain };
}
