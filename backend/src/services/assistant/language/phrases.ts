import type { Token } from './tokens.js';

/*
 * The notation of phrases. Words and token symbols are separated by spaces.
 *   (a | b)     either
 *   [a | b]     either, or neither
 *   {name a}    keeps the tokens of `a` in the slot `name`
 *   a*  a+      any number of times, or at least once
 *   ~(a | b)    any one token, unless a or b starts there
 *   ^  $        the start and the end of the question
 */
const NOTATION: Record<string, string> = { '(': '(?:', '[': '(?:', ']': ')?', '}': ')' };
const PHRASE_ELEMENT = /~\((?:[^()]|\([^()]*\))*\)|\{\w+|\w+|\S/g;

export type Slots = Partial<Record<string, Token[]>>;

export interface PhraseMatch {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  slots: Slots;
}

/** Ends a template that was cut short, so that `$` does not match there. */
const CUT_MARK = '#';

const expressions = new Map<string, { anywhere: RegExp; upToEnd: RegExp }>();

/** The source of an expression over a template in which a space follows every symbol. */
function translatePhrase(phrase: string): string {
  return (phrase.match(PHRASE_ELEMENT) ?? [])
    .map((element, index) => {
      if (element.startsWith('~')) return `(?:(?!${translatePhrase(element.slice(1))})\\w+ )`;
      // Group names have to be unique, even in different alternatives.
      if (element.startsWith('{')) return `(?<${element.slice(1)}_${index}>`;
      return /^\w/.test(element) ? `(?:${element} )` : (NOTATION[element] ?? element);
    })
    .join('');
}

function compilePhrase(phrase: string): { anywhere: RegExp; upToEnd: RegExp } {
  if (!expressions.has(phrase)) {
    const source = `(?<=^| )(?:${translatePhrase(phrase)})`;
    expressions.set(phrase, { anywhere: new RegExp(source), upToEnd: new RegExp(`${source}(?=${CUT_MARK}?$)`, 'dg') });
  }
  return expressions.get(phrase)!;
}

/** The ordinary words of a phrase. */
export function listPhraseWords(phrase: string): string[] {
  return phrase.match(/(?<![{\w])[a-z]+/g) ?? [];
}

/** Returns a function that finds every run of `tokens` that a phrase matches, the longest first. */
export function createPhraseFinder(tokens: Token[]): (phrase: string) => PhraseMatch[] {
  const symbols = tokens.map(({ symbol }) => `${symbol} `);
  const template = symbols.join('');
  const toTokenIndex = (offset: number): number => template.slice(0, offset).split(' ').length - 1;
  const cache = new Map<string, PhraseMatch[]>();

  function findMatchesUpTo(expression: RegExp, endIndex: number): PhraseMatch[] {
    const cutTemplate = symbols.slice(0, endIndex).join('') + (endIndex < tokens.length ? CUT_MARK : '');
    const matches: PhraseMatch[] = [];
    expression.lastIndex = 0;
    for (let match = expression.exec(cutTemplate); match; match = expression.exec(cutTemplate)) {
      const slots = Object.entries(match.indices!.groups ?? {}).flatMap(([name, range]) =>
        range ? [[name.split('_')[0], tokens.slice(...range.map(toTokenIndex))]] : [],
      );
      matches.push({ startIndex: toTokenIndex(match.index), endIndex, slots: Object.fromEntries(slots) });
      expression.lastIndex = match.index + 1;
    }
    return matches;
  }

  function findMatches(phrase: string): PhraseMatch[] {
    const { anywhere, upToEnd } = compilePhrase(phrase);
    if (!anywhere.test(template)) return [];
    return Array.from({ length: tokens.length + 1 }, (_, endIndex) => findMatchesUpTo(upToEnd, endIndex))
      .flat()
      .sort((first, second) => second.endIndex - second.startIndex - (first.endIndex - first.startIndex));
  }

  return (phrase) => {
    if (!cache.has(phrase)) cache.set(phrase, findMatches(phrase));
    return cache.get(phrase)!;
  };
}
