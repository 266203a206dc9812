import { diff3Merge } from 'node-diff3';
import { ApiError } from '../../errors.js';
import { countCodePoints } from '../../schemas/common.js';

/** Splits before each line break and after each sentence. A part keeps its leading white space. */
const SENTENCE_BOUNDARY = /(?=\n)|(?<=[.!?])(?=\s)|(?<=[。！？])/;

/** Bounds the quadratic comparison. A text with more sentences is treated as one conflict. */
const MAX_SENTENCE_COUNT = 250;

interface TextEdit {
  /** The field's name, for the error message. */
  field: string;
  maxLength: number;
  /** The stored text. */
  current: string;
  /** The request's text; undefined if the edit leaves the field alone. */
  edited: string | undefined;
  /** The text that the edit started from; undefined to overwrite `current`. */
  base: string | undefined;
}

function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY).filter(Boolean);
}

/** Returns a function that tests whether `passage` has a sentence, ignoring surrounding white space. */
function createSentenceTest(passage: string): (sentence: string) => boolean {
  const sentences = new Set(splitSentences(passage).map((sentence) => sentence.trim()));
  return (sentence) => /\S/.test(sentence) && sentences.has(sentence.trim());
}

/**
 * A sentence whose leading white space changed, as after an insertion before it, is part of a conflict although its
 * words are unchanged. It is kept once, or not at all if the other version removed it.
 */
function joinVersions(currentPassage: string, editedPassage: string, basePassage: string): string {
  const isInCurrent = createSentenceTest(currentPassage);
  const isInEdited = createSentenceTest(editedPassage);
  const isInBase = createSentenceTest(basePassage);
  const keptPassage = splitSentences(currentPassage)
    .filter((sentence) => !isInBase(sentence) || isInEdited(sentence))
    .join('');
  const addedPassage = splitSentences(editedPassage)
    .filter((sentence) => !isInBase(sentence) && !isInCurrent(sentence))
    .join('');
  const needsSeparator = keptPassage !== '' && /^\S/.test(addedPassage);
  return keptPassage + (needsSeparator ? '\n' : '') + addedPassage;
}

/** `resolveConflict` returns the text for a passage that both `current` and `edited` changed. */
export function mergeSentences(current: string, base: string, edited: string, resolveConflict = joinVersions): string {
  const [currentParts = [], baseParts = [], editedParts = []] = [current, base, edited].map(splitSentences);
  if (Math.max(currentParts.length, baseParts.length, editedParts.length) > MAX_SENTENCE_COUNT) {
    return resolveConflict(current, edited, base);
  }
  return diff3Merge(currentParts, baseParts, editedParts)
    .map(({ ok = [], conflict }) =>
      conflict ? resolveConflict(conflict.a.join(''), conflict.b.join(''), conflict.o.join('')) : ok.join(''),
    )
    .join('')
    .trim();
}

/** Applies the difference between `base` and `edited` to `current`. A passage that both changed keeps both versions. */
export function mergeText({ field, maxLength, current, edited, base }: TextEdit): string {
  if (edited === undefined) return current;
  if (base === undefined || base === current || edited === current) return edited;
  const merged = mergeSentences(current, base, edited);
  const length = countCodePoints(merged);
  if (length > maxLength) {
    const message = `${field} changed since base.${field}; both versions have length ${length}, over the limit of ${maxLength}.`;
    throw new ApiError(409, 'TEXT_CONFLICT', message);
  }
  return merged;
}
