import { isTypoOf } from './language/typos.js';
import { createWordSet, splitWords } from './language/words.js';
import type { Clarification } from './question.js';

const ORDINALS = [
  /^(first|1|1st|former)$/,
  /^(second|2|2nd|latter)$/,
  /^(third|3|3rd)$/,
  /^(fourth|4|4th)$/,
  /^(fifth|5|5th)$/,
];
const FILLER_WORDS =
  createWordSet(`i mean meant it is that s the one number of course my please thanks thank you wren dear
  oh sorry obviously yes`);
const CONSENT =
  /^(oh )?(yes|yeah|yep|yup|y|aye|ok|okay|sure|please|correct|right|go on|go ahead|i do|i would)( (that is (it|right)|i do|i would|please|thanks|thank you|wren|dear))*$/;

export function isConsent(words: string[]): boolean {
  return CONSENT.test(words.join(' '));
}

/** The id of the option that a reply to "which one?" picks: by its position, by words of its label, or by "yes" to the only one. */
export function findChosenId({ options }: Clarification, words: string[]): string | undefined {
  if (options.length === 1 && isConsent(words)) return options[0]!.id;
  const keywords = words.filter((word) => !FILLER_WORDS.has(word));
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

/** The words after the opening of "and Helen?" or "what about Helen?". */
export function findSubstituteWords(words: string[]): string[] | undefined {
  return /^(?:ok |okay |thanks )?(?:(?:and )?(?:what|how) about|and)(?: for)? (.+?)(?: s)?(?: please| then)?$/
    .exec(words.join(' '))?.[1]
    ?.split(' ');
}

const OBJECTION = /^(oh |oops |sorry )*(no|nope|not|wrong|(that|it) (is|s) (wrong|not))( |$)/;
const CORRECTION_WORDS = createWordSet('no nope oops actually wrong');

/** True for words such as "no", "wrong one" or "not Helen". */
export function isObjection(words: string[]): boolean {
  return OBJECTION.test(words.join(' '));
}

/** The id of the option that words such as "no, I meant Robert" or "the other one" pick in place of `earlierId`. */
export function findCorrectedId(clarification: Clarification, earlierId: string, words: string[]): string | undefined {
  const keywords = words.filter((word) => !CORRECTION_WORDS.has(word) && !FILLER_WORDS.has(word));
  const otherOptions = clarification.options.filter(({ id }) => id !== earlierId);
  if (keywords.join() === 'other') return otherOptions.length === 1 ? otherOptions[0]!.id : undefined;
  const chosenId = findChosenId(clarification, keywords);
  return chosenId === earlierId ? undefined : chosenId;
}
