import { listNamedPeople, searchPeopleByName } from '../../db/repositories/assistant.js';
import { INTENTS } from './intents/index.js';
import { ASIDE_PHRASES } from './language/clauses.js';
import { SHARED_PHRASES } from './language/forms.js';
import { LONG_KIN_WORDS } from './language/kinship.js';
import { indexPeople } from './language/names.js';
import { CALENDAR_WORDS } from './language/periods.js';
import { listPhraseWords } from './language/phrases.js';
import { indexPlans } from './language/titles.js';
import { FILLER_WORDS, listReadings, listWords, type Lexicon } from './language/tokens.js';
import { hasSameLetters, isTypoOf } from './language/typos.js';
import { listSharedPlans } from './plans.js';
import type { Scope } from './question.js';

/** Names are compared one by one for typos, so only this many of an imported tree's ancestors are. */
const COMPARED_PLACEHOLDER_COUNT = 500;

const PHRASES = [
  ...INTENTS.flatMap(({ forms, modifiers = [] }) => [...forms, ...modifiers]),
  ...SHARED_PHRASES,
  ...ASIDE_PHRASES,
];
/** Every word of every phrase. */
const VOCABULARY = new Set([...PHRASES.flatMap(listPhraseWords), ...FILLER_WORDS]);
const CORRECTABLE_WORDS = [...VOCABULARY, ...LONG_KIN_WORDS, ...CALENDAR_WORDS];

/** Loads the people that `words` can name, and the plans of `listSharedPlans`. */
export function loadLexicon(scope: Scope, words: string[]): Lexicon {
  const { database } = scope.context;
  const { familyId } = scope.asker;
  const people = listNamedPeople(database, { familyId, rowLimit: COMPARED_PLACEHOLDER_COUNT });
  const nameWords = words.filter((word) => !VOCABULARY.has(word)).map((word) => word.replace(/(?<=.)s$/, ''));
  const distantPeople =
    people.length < COMPARED_PLACEHOLDER_COUNT || nameWords.length === 0
      ? []
      : [nameWords, ...nameWords.map((word) => [word])].flatMap((query) =>
          searchPeopleByName(database, familyId, query),
        );
  const distinctPeople = new Map([...people, ...distantPeople].map((person) => [person.id, person]));
  return {
    people: indexPeople([...distinctPeople.values()]),
    plans: indexPlans(listSharedPlans(scope)),
    today: scope.today,
    firstWeekday: scope.firstWeekday,
    vocabulary: VOCABULARY,
  };
}

/** Replaces each UNKNOWN word that is a typo of one of `CORRECTABLE_WORDS`. */
export function correctTypos(words: string[], lexicon: Lexicon): string[] {
  const unknownWords = listWords(listReadings(words, lexicon)[0]!.filter(({ symbol }) => symbol === 'UNKNOWN'));
  return words.map((word) => {
    if (!unknownWords.includes(word)) return word;
    return (
      CORRECTABLE_WORDS.find((known) => hasSameLetters(word, known)) ??
      CORRECTABLE_WORDS.find((known) => isTypoOf(word, known)) ??
      word
    );
  });
}
