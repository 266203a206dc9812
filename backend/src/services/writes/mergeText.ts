import { diff3Merge } from 'node-diff3';
import { ApiError } from '../../errors.js';
import { countCodePoints } from '../../schemas/common.js';

/** Splits before each line break and after each sentence. A part keeps its leading white space. */
const SENTENCE_BOUNDARY = /(?=\n)|(?<=[.!?])(?=\s)|(?<=[。！？])/;

/** Bounds the quadratic comparison. Texts with more sentences that both sides changed are kept whole. */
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

function joinVersions(currentPassage: string, editedPassage: string): string {
  const needsSeparator = currentPassage !== '' && /^\S/.test(editedPassage);
  return currentPassage + (needsSeparator ? '\n' : '') + editedPassage;
}

/** `resolveConflict` returns the text for a passage that both `current` and `edited` changed. */
export function mergeSentences(current: string, base: string, edited: string, resolveConflict = joinVersions): string {
  const [currentParts = [], baseParts = [], editedParts = []] = [current, base, edited].map((text) =>
    text.split(SENTENCE_BOUNDARY).filter(Boolean),
  );
  if (Math.max(currentParts.length, baseParts.length, editedParts.length) > MAX_SENTENCE_COUNT) {
    return resolveConflict(current, edited);
  }
  return diff3Merge(currentParts, baseParts, editedParts)
    .map(({ ok = [], conflict }) =>
      conflict ? resolveConflict(conflict.a.join(''), conflict.b.join('')) : ok.join(''),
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
