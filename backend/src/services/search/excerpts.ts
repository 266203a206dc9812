import { foldText, WORD_PATTERN } from '../../db/searchTerms.js';
import type { HighlightedText } from '../../schemas/search.js';

interface Word {
  start: number;
  end: number;
  isMatch: boolean;
}

const ELLIPSIS = '…';

/** Reads `text` only as far as `wordCount` words past the first match. */
function readWords(text: string, queryWords: string[], wordCount: number): Word[] {
  const prefixes = queryWords.map(foldText);
  const words: Word[] = [];
  let lastIndex = Infinity;
  for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
    const foldedWord = foldText(word);
    const isMatch = prefixes.some((prefix) => foldedWord.startsWith(prefix));
    if (isMatch) lastIndex = Math.min(lastIndex, words.length + wordCount);
    if (words.push({ start: index, end: index + word.length, isMatch }) > lastIndex) break;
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
