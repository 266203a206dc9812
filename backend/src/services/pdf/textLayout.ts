import { LineBreaker } from 'linebreak';
import { mergeRuns, normalizeText, splitGraphemes, splitIntoRuns, type TextRun, type Typeface } from './fonts.js';
import { analyzeDirection } from './textDirection.js';

export interface TextStyle {
  typeface: Typeface;
  size: number;
  lineHeight: number;
  color: string;
  /** By default, the side where the paragraph's script starts. */
  align?: 'left' | 'center' | 'right';
}

export interface TextLine {
  /** In typed order. The last line of a paragraph ends with a line break. */
  text: string;
  /** From left to right. */
  runs: TextRun[];
  width: number;
  isRightToLeft: boolean;
}

interface Fragment {
  /** The length of the text, in UTF-16 code units. */
  length: number;
  runs: TextRun[];
  width: number;
}

/** The baseline's distance from the top of a line, as a share of the line height. */
const BASELINE_RATIO = 0.75;
/** Bounds the cost of segmenting text that has no spaces. */
const BOUNDED_PIECE_PATTERN = /.{1,200}/gsu;

function measureRun(pdf: PDFKit.PDFDocument, run: TextRun, style: TextStyle): number {
  return pdf.font(run.fontPath).fontSize(style.size).widthOfString(run.text);
}

function measureRuns(pdf: PDFKit.PDFDocument, runs: TextRun[], style: TextStyle): number {
  return runs.reduce((sum, run) => sum + measureRun(pdf, run, style), 0);
}

/** Splits at line-break opportunities. A fragment wider than the line is split further. */
function listFragments(pdf: PDFKit.PDFDocument, paragraph: string, style: TextStyle, maxWidth: number): Fragment[] {
  const createFragment = (text: string): Fragment => {
    const runs = splitIntoRuns(text, style.typeface);
    return { length: text.length, runs, width: measureRuns(pdf, runs, style) };
  };
  return [...new LineBreaker(paragraph)]
    .flatMap(({ substring }) => substring.match(BOUNDED_PIECE_PATTERN) ?? [])
    .flatMap((piece) => {
      const fragment = createFragment(piece);
      return fragment.width <= maxWidth ? [fragment] : splitGraphemes(piece).map(createFragment);
    });
}

function joinFragments(fragments: Fragment[]): Fragment {
  return {
    length: fragments.reduce((sum, fragment) => sum + fragment.length, 0),
    runs: mergeRuns(fragments.flatMap((fragment) => fragment.runs)),
    width: fragments.reduce((sum, fragment) => sum + fragment.width, 0),
  };
}

/** One joined fragment for each line. */
function fillLines(fragments: Fragment[], maxWidth: number): Fragment[] {
  const lines: Fragment[][] = [[]];
  let lineWidth = 0;
  for (const fragment of fragments) {
    if (lineWidth > 0 && lineWidth + fragment.width > maxWidth) {
      lines.push([]);
      lineWidth = 0;
    }
    lines.at(-1)!.push(fragment);
    lineWidth += fragment.width;
  }
  return lines.map(joinFragments);
}

function wrapParagraph(pdf: PDFKit.PDFDocument, paragraph: string, style: TextStyle, maxWidth: number): TextLine[] {
  const lines = fillLines(listFragments(pdf, paragraph, style, maxWidth), maxWidth);
  const direction = analyzeDirection(paragraph);

  let endIndex = 0;
  return lines.map(({ length, runs: typedRuns, width }) => {
    endIndex += length;
    const text = paragraph.slice(endIndex - length, endIndex) + (endIndex === paragraph.length ? '\n' : '');
    if (!direction) return { text, runs: typedRuns, width, isRightToLeft: false };
    const runs = direction
      .reorderLine(endIndex - length, endIndex)
      .flatMap((piece) => splitIntoRuns(piece, style.typeface));
    return { text, runs, width: measureRuns(pdf, runs, style), isRightToLeft: direction.isRightToLeft };
  });
}

function appendEllipsis(pdf: PDFKit.PDFDocument, line: TextLine, style: TextStyle): TextLine {
  const ellipsis = splitIntoRuns('…', style.typeface);
  const runs = line.isRightToLeft ? [...ellipsis, ...line.runs] : [...line.runs, ...ellipsis];
  return { ...line, runs, width: line.width + measureRuns(pdf, ellipsis, style) };
}

/** Breaks text into lines. Past `maxLineCount` the text is cut, and ends in an ellipsis. */
export function layOutText(
  pdf: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  maxWidth: number,
  maxLineCount = Infinity,
): TextLine[] {
  if (text === '') return [];
  const paragraphs = normalizeText(text).split('\n');
  const lines = paragraphs.flatMap((paragraph) => wrapParagraph(pdf, paragraph, style, maxWidth));
  if (lines.length <= maxLineCount) return lines;
  return [...lines.slice(0, maxLineCount - 1), appendEllipsis(pdf, lines.at(maxLineCount - 1)!, style)];
}

export function drawLine(
  pdf: PDFKit.PDFDocument,
  line: TextLine,
  style: TextStyle,
  box: { x: number; y: number; width: number },
): void {
  const freeWidth = box.width - line.width;
  let x =
    box.x +
    { left: 0, center: freeWidth / 2, right: freeWidth }[style.align ?? (line.isRightToLeft ? 'right' : 'left')];
  for (const run of line.runs) {
    const runWidth = measureRun(pdf, run, style);
    pdf.fillColor(style.color);
    pdf.text(run.text, x, box.y + style.lineHeight * BASELINE_RATIO, { lineBreak: false, baseline: 'alphabetic' });
    x += runWidth;
  }
}
