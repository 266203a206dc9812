import type { ParsedSentence } from './language/mentions.js';
import { isFunctionWord } from './language/vocabulary.js';
import { isTypoOf, splitWords } from './language/words.js';
import type { Clarification } from './question.js';

const ORDINALS = [
  /^(first|1|1st|former)$/,
  /^(second|2|2nd|latter)$/,
  /^(third|3|3rd)$/,
  /^(fourth|4|4th)$/,
  /^(fifth|5|5th)$/,
];
const FILLER_WORDS = /^(mean|meant|number|course)$/;

/** The id of the option that a reply to "which one?" picks, by its position or by words of its label. */
export function findChosenId({ options }: Clarification, words: string[]): string | undefined {
  const keywords = words.filter((word) => !isFunctionWord(word) && !FILLER_WORDS.test(word));
  const [firstKeyword] = keywords;
  if (firstKeyword === undefined) return undefined;
  const position =
    firstKeyword === 'last' ? options.length - 1 : ORDINALS.findIndex((pattern) => pattern.test(firstKeyword));
  if (keywords.length === 1 && position >= 0) return options[position]?.id;

  const selectBy = (isMatch: (word: string, labelWord: string) => boolean): Clarification['options'] =>
    options.filter(({ label }) =>
      keywords.every((word) => splitWords(label).some((labelWord) => isMatch(word, labelWord))),
    );
  const exactMatches = selectBy((word, labelWord) => word === labelWord);
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : selectBy((word, labelWord) => labelWord.startsWith(word) || isTypoOf(word, labelWord));
  return matches.length === 1 ? matches[0]!.id : undefined;
}

/** True for "and Helen?" and "what about Helen?". */
export function isSubstitution({ template }: ParsedSentence): boolean {
  return /^(ok |okay |thanks )?(and|(and )?(what|how) about)( for)? PERSON( s)?$/.test(template);
}
