import { buffer } from 'node:stream/consumers';
import PdfKitDocument from 'pdfkit';
import type { Media } from '../../schemas/media.js';
import { openOriginal } from '../media/photoDecoding.js';
import { getPhotoBox, POINTS_PER_INCH, type Box, type PageFormat, type PhotoFrame } from './geometry.js';
import { drawLine, layOutText, type TextStyle } from './textLayout.js';

export const COLORS = {
  text: '#14262E',
  muted: '#526C78',
  primary: '#0A6A8C',
  accent: '#F0B24F',
  rule: '#C9D6DC',
  tint: '#FFF4DE',
  paper: '#FFFAF0',
};

const OUTPUT_SETTINGS = {
  screen: { bleed: 0, pixelsPerInch: 144, jpegQuality: 80 },
  print: { bleed: POINTS_PER_INCH / 8, pixelsPerInch: 300, jpegQuality: 92 },
};

export type PdfOutput = keyof typeof OUTPUT_SETTINGS;

/** Coordinates are relative to the trimmed page. A box that touches a page edge is extended into the bleed. */
export interface Canvas {
  pdf: PDFKit.PDFDocument;
  format: PageFormat;
  addPage(): void;
  getPageCount(): number;
  fillBox(box: Box, color: string): void;
  /** Returns the height used. */
  drawText(text: string, style: TextStyle, box: Omit<Box, 'height'>, maxLineCount: number): number;
  /** Resolves to the part of the frame that was used. */
  drawPhoto(photo: Media, frame: PhotoFrame): Promise<Box>;
  finish(): Promise<Buffer>;
}

export function createCanvas(options: {
  title: string;
  format: PageFormat;
  output: PdfOutput;
  /** Null to lay the photos out without drawing them. */
  photoPaths: Record<string, string> | null;
}): Canvas {
  const { title, format, output, photoPaths } = options;
  const { bleed, pixelsPerInch, jpegQuality } = OUTPUT_SETTINGS[output];
  const size = [format.width + 2 * bleed, format.height + 2 * bleed];
  const pdf = new PdfKitDocument({
    autoFirstPage: false,
    bufferPages: true,
    displayTitle: true,
    info: { Title: title, Creator: 'Linden' },
  });
  const bytes = buffer(pdf);
  const getPageCount = (): number => pdf.bufferedPageRange().count;

  function extendIntoBleed({ x, y, width, height }: Box): Box {
    const left = x <= 0 ? -bleed : x;
    const top = y <= 0 ? -bleed : y;
    const right = x + width >= format.width ? format.width + bleed : x + width;
    const bottom = y + height >= format.height ? format.height + bleed : y + height;
    return { x: left, y: top, width: right - left, height: bottom - top };
  }

  function addPage(): void {
    pdf.addPage({ size, margin: 0 });
    Object.assign(pdf.page.dictionary.data, {
      TrimBox: [bleed, bleed, bleed + format.width, bleed + format.height],
      BleedBox: [0, 0, ...size],
    });
    pdf.translate(bleed, bleed);
  }

  return {
    pdf,
    format,
    addPage,
    getPageCount,

    fillBox(box, color) {
      const { x, y, width, height } = extendIntoBleed(box);
      pdf.rect(x, y, width, height).fill(color);
    },

    drawText(text, style, box, maxLineCount) {
      const lines = layOutText(pdf, text, style, box.width, maxLineCount);
      lines.forEach((line, index) => drawLine(pdf, line, style, { ...box, y: box.y + index * style.lineHeight }));
      return lines.length * style.lineHeight;
    },

    async drawPhoto(photo, frame) {
      const box = getPhotoBox(photo, frame);
      if (!photoPaths) return box;
      const { x, y, width, height } = extendIntoBleed(box);
      const pixelsPerPoint = Math.min(
        pixelsPerInch / POINTS_PER_INCH,
        (photo.width ?? 1) / width,
        (photo.height ?? 1) / height,
      );
      const source = await openOriginal(photoPaths[photo.id] ?? '');
      const image = await source
        .resize(Math.ceil(width * pixelsPerPoint), Math.ceil(height * pixelsPerPoint))
        .jpeg({ quality: jpegQuality })
        .toBuffer();
      pdf.image(image, x, y, { width, height });
      return box;
    },

    finish() {
      while (output === 'print' && getPageCount() % format.pageMultiple !== 0) addPage();
      pdf.end();
      return bytes;
    },
  };
}
