import { createRequire } from 'node:module';
import type { Bidi } from 'bidi-js';
import { splitGraphemes } from './fonts.js';

export interface ParagraphDirection {
  isRightToLeft: boolean;
  /** The pieces of the line from `startIndex` to `endIndex` (exclusive), in the order to draw them from the left. */
  reorderLine(startIndex: number, endIndex: number): string[];
}

const RIGHT_TO_LEFT_SCRIPT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const STARTS_WITH_LETTER = /^\p{L}/u;

// The package is CommonJS, but its declarations describe a default export.
const createBidi: () => Bidi = createRequire(import.meta.url)('bidi-js');
const bidi = createBidi();

/**
 * The font engine joins the letters of a word and reverses those of a right-to-left script, so a word stays one piece
 * in its typed order. Anything else is one piece for each grapheme, or the engine would also reverse Arabic digits.
 */
function splitIntoPieces(line: string, levels: Uint8Array): { offset: number; text: string }[] {
  const pieces: { offset: number; text: string }[] = [];
  let offset = 0;
  for (const text of splitGraphemes(line)) {
    const previous = pieces.at(-1);
    const continuesWord =
      previous &&
      levels[previous.offset] === levels[offset] &&
      STARTS_WITH_LETTER.test(previous.text) &&
      STARTS_WITH_LETTER.test(text);
    if (continuesWord) previous.text += text;
    else pieces.push({ offset, text });
    offset += text.length;
  }
  return pieces;
}

/** Applies the Unicode bidirectional algorithm. Returns undefined for a paragraph without Arabic or Hebrew. */
export function analyzeDirection(paragraph: string): ParagraphDirection | undefined {
  if (!RIGHT_TO_LEFT_SCRIPT.test(paragraph)) return undefined;
  // The library reads code units, and would take each half of an emoji for a left-to-right letter.
  const neutralText = paragraph.replace(/(?!\p{L})[\u{10000}-\u{10FFFF}]/gu, '**');
  const embedding = bidi.getEmbeddingLevels(neutralText);
  const baseLevel = embedding.paragraphs[0]!.level;

  return {
    isRightToLeft: baseLevel % 2 === 1,
    reorderLine(startIndex, endIndex) {
      // The library's result is as long as its text, so it gets the line alone.
      const levels = embedding.levels.subarray(startIndex, endIndex);
      const lineEmbedding = { levels, paragraphs: [{ start: 0, end: levels.length - 1, level: baseLevel }] };
      const visualOrder = bidi.getReorderedIndices(neutralText.slice(startIndex, endIndex), lineEmbedding);
      const pieces = new Map(
        splitIntoPieces(paragraph.slice(startIndex, endIndex), levels).map(({ offset, text }) => [offset, text]),
      );
      return visualOrder.flatMap((offset) => {
        const text = pieces.get(offset);
        if (text === undefined) return [];
        return levels[offset]! % 2 === 1 ? (bidi.getMirroredCharacter(text) ?? text) : text;
      });
    },
  };
}
