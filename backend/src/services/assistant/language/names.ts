import type { NamedPerson } from '../../../db/repositories/assistant.js';
import { matchKinTerm } from './kinship.js';
import { isKnownWord, parseMonth } from './vocabulary.js';
import { isTypoOf, splitWords } from './words.js';

export interface IndexedPerson extends NamedPerson {
  nameWords: string[];
}

const WORDS_BEFORE_A_NAME = /^(is|was|does|did|has|and|to|for|ask|thank|about|of|from|with|are|wish|who)$/;
const WORDS_THAT_ARE_NAMES = /^(will|chance|day|long|young)$/;
const CALENDAR_WORD = /^(birthdays|calendar|schedule|planned|events?|month|\d+(st|nd|rd|th)?)$/;
const MIN_NICKNAME_LENGTH = 3;

export function indexPeople(people: NamedPerson[]): IndexedPerson[] {
  return people.map((person) => ({ ...person, nameWords: splitWords(person.name) }));
}

/** Also accepts a possessive without its apostrophe. */
function isExactly(word: string, nameWord: string | undefined): boolean {
  return word === nameWord || word === `${nameWord}s`;
}

function isMistyped(word: string, nameWord = ''): boolean {
  return isTypoOf(word, nameWord) || isTypoOf(word.replace(/s$/, ''), nameWord);
}

function isShortFor(word: string, nameWord = ''): boolean {
  const stem = word.replace(/s$/, '');
  return stem.length >= MIN_NICKNAME_LENGTH && nameWord.startsWith(stem);
}

/** "Will", "June" and "May" are names only where a name fits the sentence. */
function canBeName(words: string[], index: number): boolean {
  const word = words[index]!;
  if (words[index + 1] === 's') return true;
  const isInNamePosition = WORDS_BEFORE_A_NAME.test(words[index - 1] ?? '');
  if (parseMonth(word)) return isInNamePosition && !words.some((other) => CALENDAR_WORD.test(other));
  return !isKnownWord(word) || (WORDS_THAT_ARE_NAMES.test(word) && isInNamePosition);
}

function findByFirstWord(words: string[], index: number, people: IndexedPerson[]): IndexedPerson[] {
  const word = words[index]!;
  const isOrdinaryWord =
    isKnownWord(word) || parseMonth(word) !== undefined || matchKinTerm(words, index) !== undefined;
  const tests: ((person: IndexedPerson) => boolean)[] = [
    ({ nameWords }) => word === nameWords[0],
    ({ nameWords }) => isExactly(word, nameWords[0]),
    ({ nameWords }) => !isOrdinaryWord && nameWords.some((nameWord) => isExactly(word, nameWord)),
    ({ nameWords }) => !isOrdinaryWord && (isMistyped(word, nameWords[0]) || isShortFor(word, nameWords[0])),
  ];
  return tests.map((test) => people.filter(test)).find((matches) => matches.length > 0) ?? [];
}

/** The people whom the name at `words[index]` can mean. Each further word of a name narrows them down. */
export function matchName(
  words: string[],
  index: number,
  people: IndexedPerson[],
): { candidates: IndexedPerson[]; wordCount: number } | undefined {
  let candidates = canBeName(words, index) ? findByFirstWord(words, index, people) : [];
  if (candidates.length === 0) return undefined;
  let wordCount = 1;
  for (const word of words.slice(index + 1)) {
    const selectBy = (test: (nameWord: string) => boolean): IndexedPerson[] =>
      candidates.filter(({ nameWords }) => nameWords.slice(1).some(test));
    const exactMatches = selectBy((nameWord) => isExactly(word, nameWord));
    const isInitial = word.length === 1 && !isKnownWord(word);
    const closeMatches = selectBy((nameWord) =>
      isInitial ? nameWord.startsWith(word) : !isKnownWord(word) && isMistyped(word, nameWord),
    );
    if (exactMatches.length + closeMatches.length === 0) break;
    candidates = exactMatches.length > 0 ? exactMatches : closeMatches;
    wordCount++;
  }
  return { candidates, wordCount };
}
