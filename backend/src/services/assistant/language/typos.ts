import { distance } from 'fastest-levenshtein';

const MIN_WORD_LENGTH = 3;
/** A shorter word with one letter changed is usually another word. */
const MIN_EDITED_WORD_LENGTH = 6;

function collapseRepeats(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function hasSwappedLetters(word: string, expectedWord: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== expectedWord[letterIndex]);
  return (
    index > 0 && `${word.slice(0, index)}${word[index + 1]}${word[index]}${word.slice(index + 2)}` === expectedWord
  );
}

function hasMissingVowel(word: string, expectedWord: string): boolean {
  return [...expectedWord.matchAll(/\B[aeiou]\B/g)].some(
    ({ index }) => word === expectedWord.slice(0, index) + expectedWord.slice(index + 1),
  );
}

/** True for a transposition of adjacent letters or a wrong repeat count, which seldom gives another word or name. */
export function hasSameLetters(word: string, expectedWord: string): boolean {
  if (word.length < MIN_WORD_LENGTH || word[0] !== expectedWord[0]) return false;
  return collapseRepeats(word) === collapseRepeats(expectedWord) || hasSwappedLetters(word, expectedWord);
}

/** One wrong, missing or extra letter after the first. */
export function isOneEditFrom(word: string, expectedWord: string): boolean {
  return word.length >= MIN_WORD_LENGTH && word[0] === expectedWord[0] && distance(word, expectedWord) === 1;
}

export function isTypoOf(word: string, expectedWord: string): boolean {
  if (hasSameLetters(word, expectedWord)) return true;
  return (
    isOneEditFrom(word, expectedWord) &&
    (expectedWord.length >= MIN_EDITED_WORD_LENGTH || hasMissingVowel(word, expectedWord))
  );
}
