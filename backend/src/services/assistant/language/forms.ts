import { COURTESIES, OPENERS } from './grammar.js';
import { createPhraseFinder, type PhraseMatch, type Slots } from './phrases.js';
import type { Token } from './tokens.js';

/** The questions that one intent answers. */
export interface Grammar {
  /** A question needs one of these. Parts that are joined by "&" may come in any order. */
  forms: string[];
  /** Phrases that a question may also have. */
  modifiers?: string[];
}

/** Auxiliary verbs of the present and the future. The past and "not" change a question, so a form has to list them. */
const AUXILIARY_VERBS = '(is | are | am | does | do | will | be)';

export const SHARED_PHRASES = [...OPENERS, ...COURTESIES, AUXILIARY_VERBS];

function listIndexes({ startIndex, endIndex }: PhraseMatch): number[] {
  return Array.from({ length: endIndex - startIndex }, (_, offset) => startIndex + offset);
}

/** Returns each combination of one match per list in which no two matches overlap. */
function combineMatches([matches, ...otherLists]: PhraseMatch[][]): PhraseMatch[][] {
  if (!matches) return [[]];
  const combinations = combineMatches(otherLists);
  return matches.flatMap((match) =>
    combinations
      .filter((others) =>
        others.every(({ startIndex, endIndex }) => endIndex <= match.startIndex || startIndex >= match.endIndex),
      )
      .map((others) => [match, ...others]),
  );
}

/**
 * Returns a function that gives the slots of `tokens` under a grammar, but only if one form, the grammar’s modifiers
 * and the shared phrases account for every token. An unmatched token could change the question's meaning.
 */
export function createGrammarMatcher(tokens: Token[]): (grammar: Grammar) => Slots | undefined {
  const findPhrase = createPhraseFinder(tokens);

  function addModifiers(formMatches: PhraseMatch[], modifiers: string[]): Slots | undefined {
    const formIndexes = new Set(formMatches.flatMap(listIndexes));
    const coveredIndexes = new Set(formIndexes);
    const slots: Slots = Object.assign({}, ...formMatches.map((match) => match.slots));
    const openers = OPENERS.flatMap(findPhrase).filter(({ endIndex }) => endIndex <= Math.min(...formIndexes));
    for (const match of [...[...modifiers, ...COURTESIES, AUXILIARY_VERBS].flatMap(findPhrase), ...openers]) {
      const indexes = listIndexes(match);
      // A slot is filled once, so a second date or title stays uncovered.
      if (indexes.some((index) => formIndexes.has(index)) || Object.keys(match.slots).some((name) => slots[name]))
        continue;
      Object.assign(slots, match.slots);
      for (const index of indexes) coveredIndexes.add(index);
    }
    return coveredIndexes.size === tokens.length ? slots : undefined;
  }

  return ({ forms, modifiers = [] }) => {
    for (const form of forms) {
      for (const formMatches of combineMatches(form.split('&').map(findPhrase))) {
        const slots = addModifiers(formMatches, modifiers);
        if (slots) return slots;
      }
    }
    return undefined;
  };
}
