import { mergeSentences } from '../writes/mergeText.js';

/** A word, an emoji, or one character of a script that is written without spaces. */
const WORD_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{Extended_Pictographic}]|[\p{L}\p{M}\p{N}]+/gu;

function listWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** True unless `text` still has every word of `earlierText`, in the same order. */
export function isRetraction(earlierText: string, text: string): boolean {
  const earlierWords = listWords(earlierText);
  let keptCount = 0;
  for (const word of listWords(text)) if (word === earlierWords[keptCount]) keptCount += 1;
  return keptCount < earlierWords.length;
}

/** True if `text` has a word that is in `earlierText` and not in `currentText`. */
export function hasRemovedWord(text: string, earlierText: string, currentText: string): boolean {
  const [earlierWords, currentWords] = [new Set(listWords(earlierText)), new Set(listWords(currentText))];
  return listWords(text).some((word) => earlierWords.has(word) && !currentWords.has(word));
}

/**
 * Applies the author's change from `sourceText` to `answerText` to an editor's `text`. The editor's changes to other
 * sentences are kept, unless they repeat a removed word.
 */
export function retractText(text: string, sourceText: string, answerText: string): string {
  const merged = mergeSentences(text, sourceText, answerText, (_editorPassage, authorPassage) => authorPassage);
  return hasRemovedWord(merged, sourceText, answerText) ? answerText : merged;
}
