import { normalizeForSearch } from './text';

/** The normalized words of `text`, each after one space: " st johns" for "St. John's". */
export function joinSearchWords(text: string): string {
  const words = normalizeForSearch(text)
    .replace(/['’]/g, '')
    .split(/[\s.,()/–-]+/);
  return words.flatMap((word) => (word ? ` ${word}` : [])).join('');
}

/** True if each of `searchWords` starts one of `words`. Both come from `joinSearchWords`. */
export function matchesWordStarts(words: string, searchWords: string): boolean {
  return searchWords.split(/(?= )/).every((searchWord) => words.includes(searchWord));
}
