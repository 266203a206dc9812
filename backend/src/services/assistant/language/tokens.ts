import { TERMS_OF_ADDRESS } from './grammar.js';
import { matchMention, type Mention } from './mentions.js';
import type { NameIndex } from './names.js';
import { matchPeriod, type Period } from './periods.js';
import { listPhraseWords } from './phrases.js';
import { listTitleMatches, type IndexedPlan, type TitleCandidate } from './titles.js';
import { createWordSet } from './words.js';

/** One word of the vocabulary, or a phrase that stands for something. */
export interface Token {
  /** The word itself, or PERSON, KIN, PLAN, MONTH, PERIOD, NUMBER, ORDINAL or UNKNOWN. */
  symbol: string;
  words: string[];
  mention?: Mention;
  /** True for a mention that ends in "’s", with or without the apostrophe. */
  isPossessive?: boolean;
  period?: Period;
  candidates?: TitleCandidate[];
}

interface Reading {
  tokens: Token[];
  unknownWordCount: number;
  titleWordCount: number;
}

/** The names, plan titles and vocabulary that `listReadings` matches words against. */
export interface Lexicon extends NameIndex {
  plans: IndexedPlan[];
  today: string;
  firstWeekday: number;
}

/** `prependToken` drops these words, so no phrase lists them. */
export const FILLER_WORDS =
  createWordSet(`the a an s please kindly just exactly exact actually really again anyway roughly
  approximately precisely currently possibly perhaps quickly um uh er erm hmm lol haha honestly even quite actual officially literally basically
  ever definitely hopefully both simply gosh goodness oops ooh ah omg ugh`);

/** Bounds the readings kept per suffix, which grow exponentially with ambiguous words. */
const MAX_READING_COUNT = 24;

const ADDRESS_WORDS = new Set(listPhraseWords(TERMS_OF_ADDRESS));

function createWordToken(words: string[], index: number, vocabulary: Set<string>): Token {
  const [word = '', previousWord = ''] = [words[index], words[index - 1]];
  const isInNounPhrase =
    /^(s|my|our|his|her|their|a|the|about|of|with)$/.test(previousWord) ||
    (previousWord.endsWith('s') && !vocabulary.has(previousWord));
  if (isInNounPhrase && ADDRESS_WORDS.has(word)) return { symbol: 'UNKNOWN', words: [word] };
  if (/^\d+$/.test(word)) return { symbol: 'NUMBER', words: [word] };
  if (/^\d+(st|nd|rd|th)$/.test(word)) return { symbol: 'ORDINAL', words: [word] };
  return { symbol: vocabulary.has(word) ? word : 'UNKNOWN', words: [word] };
}

/** True for the "will" of "when will May and Hope land", and false for that of "how old are Will, May and Hope". */
function isVerbBeforeSubject(words: string[], index: number, lexicon: Lexicon): boolean {
  const canOpenList =
    index === 0
      ? words.includes('and')
      : /^(is|are|do|does|will|for|to|of|about|get|buy|thank)$/.test(words[index - 1]!);
  return !canOpenList && matchMention(words, index + 1, lexicon) !== undefined;
}

/** Returns the candidate tokens at `index`, in descending likelihood. "May" can be a person, a month, a verb or part of a title. */
function listTokensAt(words: string[], index: number, lexicon: Lexicon): Token[] {
  const { plans, today, firstWeekday, vocabulary } = lexicon;
  const getWords = (wordCount: number): string[] => words.slice(index, index + wordCount);
  const mention = matchMention(words, index, lexicon);
  const periodMatch = matchPeriod(words, index, today, firstWeekday);
  const wordToken = createWordToken(words, index, vocabulary);
  const tokens: Token[] = [];

  if (mention) {
    const symbol = mention.kinTerms.length > 0 && !mention.hasAdjective ? 'KIN' : 'PERSON';
    const isPossessive = words[mention.endIndex] === 's' || words[mention.endIndex - 1]!.endsWith('s');
    tokens.push({ symbol, words: getWords(mention.endIndex - index), mention, isPossessive });
  }
  if (periodMatch) {
    const { period, wordCount, hasMonthName } = periodMatch;
    const token = { symbol: hasMonthName ? 'MONTH' : 'PERIOD', words: getWords(wordCount), period };
    tokens.splice(/^(in|during)$/.test(words[index - 1] ?? '') ? 0 : tokens.length, 0, token);
  }
  const isVerbFirst = mention?.endIndex === index + 1 && isVerbBeforeSubject(words, index, lexicon);
  if (wordToken.symbol !== 'UNKNOWN') tokens.splice(isVerbFirst ? 0 : tokens.length, 0, wordToken);
  const titleTokens = listTitleMatches(words, index, plans, vocabulary).map(({ candidates, wordCount }) => ({
    symbol: 'PLAN',
    words: getWords(wordCount),
    candidates,
  }));
  // A word of a trip’s title may also be a city, and so unknown.
  const isInEventTitle = titleTokens.some(
    (token) => token.words.length === 1 && token.candidates.every(({ plan }) => plan.type === 'event'),
  );
  return [...tokens, ...titleTokens, ...(tokens.length === 0 && !isInEventTitle ? [wordToken] : [])];
}

function prependToken(token: Token, rest: Reading): Reading {
  if (FILLER_WORDS.has(token.symbol)) return rest;
  return {
    tokens: [token, ...rest.tokens],
    unknownWordCount: rest.unknownWordCount + Number(token.symbol === 'UNKNOWN'),
    titleWordCount: rest.titleWordCount + (token.symbol === 'PLAN' ? token.words.length : 0),
  };
}

/** Orders by ascending UNKNOWN count, then "Tom’s birthday" as a date before a title, then by descending title length. */
function compareReadings(first: Reading, second: Reading): number {
  return (
    first.unknownWordCount - second.unknownWordCount ||
    Math.sign(first.titleWordCount) - Math.sign(second.titleWordCount) ||
    second.titleWordCount - first.titleWordCount
  );
}

/** Returns the tokenizations of `words`, sorted by `compareReadings`. */
export function listReadings(words: string[], lexicon: Lexicon): Token[][] {
  // The readings of each suffix are built from those of the shorter ones.
  const readingsFrom: Reading[][] = [];
  readingsFrom[words.length] = [{ tokens: [], unknownWordCount: 0, titleWordCount: 0 }];
  for (let index = words.length - 1; index >= 0; index--) {
    readingsFrom[index] = listTokensAt(words, index, lexicon)
      .flatMap((token) => readingsFrom[index + token.words.length]!.map((rest) => prependToken(token, rest)))
      .sort(compareReadings)
      .slice(0, MAX_READING_COUNT);
  }
  return readingsFrom[0]!.map(({ tokens }) => tokens);
}

export function listWords(tokens: Token[] = []): string[] {
  return tokens.flatMap(({ words }) => words);
}
