import { foldText, isUnspaced, listQueryPrefixes, listWordForms, WORD_PATTERN } from '../../db/searchTerms.js';
import type { HighlightedText } from '../../schemas/search.js';

interface Word {
  start: number;
  end: number;
  isMatch: boolean;
}

const ELLIPSIS = '…';

/** Bounds the time for a long journal that matches late, or only by its author. */
const MAX_READ_WORD_COUNT = 2000;

/** A run of a script without spaces counts as one word for each of this many characters. */
const UNSPACED_WORD_LENGTH = 4;

/** Yields the matches of `queryWords` in a run without spaces, and the text between them in short parts. */
function* splitUnspacedRun(run: string, offset: number, queryWords: string[]): Generator<Word> {
  // The words hold only letters, so they need no escaping.
  const anyQueryWord =
    queryWords
      .flatMap((word) => word.match(WORD_PATTERN) ?? [])
      .filter(isUnspaced)
      .join('|') || '$^';
  const pattern = new RegExp(`(${anyQueryWord})|(?:(?!${anyQueryWord}).){1,${UNSPACED_WORD_LENGTH}}`, 'gu');
  for (const { 0: part, 1: match, index } of run.matchAll(pattern)) {
    yield { start: offset + index, end: offset + index + part.length, isMatch: match !== undefined };
  }
}

function* splitWords(text: string, queryWords: string[]): Generator<Word> {
  const prefixes = queryWords.flatMap(listQueryPrefixes);
  const isQueried = (form: string): boolean => prefixes.some((prefix) => form.startsWith(prefix));
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    if (isUnspaced(word)) yield* splitUnspacedRun(word, index, queryWords);
    else yield { start: index, end: index + word.length, isMatch: listWordForms(foldText(word)).some(isQueried) };
  }
}

/** Reads `text` only as far as `wordCount` words past the first match, and at most `MAX_READ_WORD_COUNT` words. */
function readWords(text: string, queryWords: string[], wordCount: number): Word[] {
  const words: Word[] = [];
  let lastIndex = MAX_READ_WORD_COUNT;
  for (const word of splitWords(text, queryWords)) {
    if (word.isMatch) lastIndex = Math.min(lastIndex, words.length + wordCount);
    if (words.push(word) > lastIndex) break;
  }
  return words;
}

/**
 * At most `wordCount` words of `text`, around the first word that starts with one of `queryWords`, or else from
 * the beginning. An ellipsis marks each cut.
 */
export function createExcerpt(text: string, queryWords: string[], wordCount = Infinity): HighlightedText {
  const words = readWords(text, queryWords, wordCount);
  const centeredIndex = words.findIndex((word) => word.isMatch) - Math.floor(wordCount / 3);
  const firstIndex = Math.max(0, Math.min(centeredIndex, words.length - wordCount));
  const shownWords = words.slice(firstIndex, firstIndex + wordCount);
  const isEndCut = firstIndex + wordCount < words.length;

  const parts: HighlightedText = [];
  let position = firstIndex > 0 ? (shownWords[0]?.start ?? 0) : 0;
  let leadingMark = firstIndex > 0 ? ELLIPSIS : '';
  for (const { start, end } of shownWords.filter((word) => word.isMatch)) {
    parts.push({ text: leadingMark + text.slice(position, start), isMatch: false });
    parts.push({ text: text.slice(start, end), isMatch: true });
    position = end;
    leadingMark = '';
  }
  const ending = isEndCut ? text.slice(position, shownWords.at(-1)?.end) + ELLIPSIS : text.slice(position);
  parts.push({ text: ending, isMatch: false });
  return parts.filter((part) => part.text !== '').map((part) => ({ ...part, text: part.text.replace(/\s+/g, ' ') }));
}
