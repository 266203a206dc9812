import { mergeRuns, normalizeText, splitGraphemes, splitIntoRuns, type TextRun, type Typeface } from './fonts.js';

export interface TextStyle {
  typeface: Typeface;
  size: number;
  lineHeight: number;
  color: string;
  align?: 'left' | 'center' | 'right';
}

export interface TextLine {
  runs: TextRun[];
  width: number;
}

/** The baseline's distance from the top of a line, as a share of the line height. */
const BASELINE_RATIO = 0.75;
/** Bounds the cost of segmenting text that has no spaces. */
const WORD_PATTERN = /[^ ]{1,200} ?/gu;

function measureRun(pdf: PDFKit.PDFDocument, run: TextRun, style: TextStyle): number {
  return pdf.font(run.fontPath).fontSize(style.size).widthOfString(run.text);
}

function shapeText(pdf: PDFKit.PDFDocument, text: string, style: TextStyle): TextLine {
  const runs = splitIntoRuns(text, style.typeface);
  return { runs, width: runs.reduce((sum, run) => sum + measureRun(pdf, run, style), 0) };
}

function joinFragments(fragments: TextLine[]): TextLine {
  return {
    runs: mergeRuns(fragments.flatMap((fragment) => fragment.runs)),
    width: fragments.reduce((sum, fragment) => sum + fragment.width, 0),
  };
}

function wrapParagraph(pdf: PDFKit.PDFDocument, paragraph: string, style: TextStyle, maxWidth: number): TextLine[] {
  const fragments = (paragraph.match(WORD_PATTERN) ?? []).flatMap((word) => {
    const fragment = shapeText(pdf, word, style);
    // A word that is wider than the line may break anywhere.
    return fragment.width <= maxWidth ? [fragment] : splitGraphemes(word).map((text) => shapeText(pdf, text, style));
  });

  const lines: TextLine[] = [];
  let lineFragments: TextLine[] = [];
  let lineWidth = 0;
  for (const fragment of fragments) {
    if (lineWidth > 0 && lineWidth + fragment.width > maxWidth) {
      lines.push(joinFragments(lineFragments));
      lineFragments = [];
      lineWidth = 0;
    }
    lineFragments.push(fragment);
    lineWidth += fragment.width;
  }
  return [...lines, joinFragments(lineFragments)];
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
  const lastLine = joinFragments([...lines.slice(maxLineCount - 1, maxLineCount), shapeText(pdf, '…', style)]);
  return [...lines.slice(0, maxLineCount - 1), lastLine];
}

export function drawLine(
  pdf: PDFKit.PDFDocument,
  line: TextLine,
  style: TextStyle,
  box: { x: number; y: number; width: number },
): void {
  const freeWidth = box.width - line.width;
  let x = box.x + { left: 0, center: freeWidth / 2, right: freeWidth }[style.align ?? 'left'];
  for (const run of line.runs) {
    const runWidth = measureRun(pdf, run, style);
    pdf.fillColor(style.color);
    pdf.text(run.text, x, box.y + style.lineHeight * BASELINE_RATIO, { lineBreak: false, baseline: 'alphabetic' });
    x += runWidth;
  }
}
