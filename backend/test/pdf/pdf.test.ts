import fc from 'fast-check';
import { openSync } from 'fontkit';
import PdfKitDocument from 'pdfkit';
import { describe, expect, it } from 'vitest';
import { listUnprintableCharacters, normalizeText, splitIntoRuns } from '../../src/services/pdf/fonts.js';
import { listLowResolutionPhotoIds } from '../../src/services/pdf/photoPlacements.js';
import { drawDocument, renderPdf } from '../../src/services/pdf/renderPdf.js';
import { layOutText } from '../../src/services/pdf/textLayout.js';
import { createTestApp } from '../support/testApp.js';

const STYLE = { typeface: 'body', size: 12, lineHeight: 18, color: 'black' };

function createBook(text) {
  const blocks = [
    { type: 'heading', text },
    { type: 'paragraph', text },
    { type: 'quote', text, attribution: text },
  ];
  return { type: 'book', title: 'A life', subtitle: '', photo: null, chapters: [{ title: 'Childhood', blocks }] };
}

const LABELS = { contents: 'Contents', chapters: ['CHAPTER 1'], weekdays: [], backCover: 'Linden' };
const readLine = (line) => line.runs.map((run) => run.text).join('');
const countPages = (bytes) =>
  Buffer.from(bytes)
    .toString('latin1')
    .match(/\/Type \/Page\n/g).length;

describe('font fallback', () => {
  const samples = [
    'Łucja',
    'Nguyễn',
    'Наташа',
    'Ελένη',
    'Zoë🎂',
    '👨‍👩‍👧',
    '❤️',
    '👍🏽',
    '🇨🇦',
    '奶奶',
    '爺爺',
    'おばあちゃん',
    '働',
    '할머니',
    'جدتي',
    'סבתא',
  ];

  it.each(['heading', 'body', 'italic', 'label', 'handwriting'])('finds a glyph for names and emoji in %s', (face) => {
    const runs = samples.flatMap((word) => splitIntoRuns(normalizeText(word), face));

    const glyphIds = runs.flatMap((run) =>
      openSync(run.fontPath)
        .layout(run.text)
        .glyphs.map((glyph) => glyph.id),
    );

    expect(runs.map((run) => run.text).join('')).toBe(normalizeText(samples.join('')));
    expect(glyphIds).not.toContain(0);
  });

  it('names the characters that no font has', () => {
    expect(listUnprintableCharacters('Zoë 🎂 朱 שלום กก')).toEqual(['ก']);
  });
});

describe('line breaking', () => {
  it('keeps every character and stays within the width', () => {
    const pdf = new PdfKitDocument();

    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^[a-zA-ZéŁ]{1,60}$/), { minLength: 1, size: 'medium' }), (words) => {
        const lines = layOutText(pdf, words.join(' '), STYLE, 120);

        expect(lines.map(readLine).join('')).toBe(words.join(' '));
        expect(Math.max(...lines.map((line) => line.width))).toBeLessThanOrEqual(120);
      }),
    );
  });

  it('ends truncated text with an ellipsis', () => {
    expect(layOutText(new PdfKitDocument(), 'one\ntwo\nthree', STYLE, 120, 2).map(readLine)).toEqual(['one', 'two…']);
  });
});

describe('Chinese and Japanese text', () => {
  it('breaks between characters, but never before closing punctuation', () => {
    const text = '奶奶包饺子，全家人一起吃。'.repeat(5);

    fc.assert(
      fc.property(fc.integer({ min: 30, max: 200 }), (maxWidth) => {
        const lines = layOutText(new PdfKitDocument(), text, STYLE, maxWidth).map(readLine);

        expect(lines.join('')).toBe(text);
        expect(lines.filter((line) => /^[，。]/.test(line))).toEqual([]);
      }),
      { numRuns: 10 },
    );
  });
});

describe('right-to-left text', () => {
  const readPieces = (text, maxWidth = 400, maxLineCount?) =>
    layOutText(new PdfKitDocument(), text, STYLE, maxWidth, maxLineCount).map((line) =>
      line.runs.map((run) => run.text).filter((piece) => piece !== ' '),
    );

  it.each([
    ['words from the right', 'אחת שתיים!', ['!', 'שתיים', 'אחת']],
    ['numbers and Latin words from the left', 'עם New York 19', ['New', 'York', '1', '9', 'עם']],
    ['Arabic digits from the left', 'عام ١٢', ['١', '٢', 'عام']],
    ['brackets mirrored', 'אחת (שתיים)', ['(', 'שתיים', ')', 'אחת']],
    ['emoji like punctuation', 'אחת 🎂 🎈', ['🎈', '🎂', 'אחת']],
    ['a Hebrew name inside an English sentence', 'to בן דוד now', ['to', 'דוד', 'בן', 'now']],
    ['a Persian word with its non-joiner', 'می\u200Cخواهم', ['می\u200Cخواهم']],
  ])('draws %s', (_description, text, expectedPieces) => {
    expect(readPieces(text)).toEqual([expectedPieces]);
  });

  it('puts the first words on the first line', () => {
    expect(readPieces('אחת שתיים שלוש', 70)).toEqual([['שתיים', 'אחת'], ['שלוש']]);
  });

  it('puts the ellipsis of truncated text on the left', () => {
    expect(readPieces('אחת\nשתיים', 400, 1)).toEqual([['…', 'אחת']]);
  });
});

describe('rendering', () => {
  it('renders any text', async () => {
    const texts = fc.sample(fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' })), 300);

    const bytes = await drawDocument({
      document: createBook(texts.join(' ')),
      labels: LABELS,
      output: 'screen',
      photoPaths: {},
    });

    expect(countPages(bytes)).toBeGreaterThan(3);
  });

  it('sets the TrimBox of a print file inside the bleed', async () => {
    const { context } = await createTestApp();

    const bytes = await renderPdf(context, 'reader', createBook('Short'), 'print');

    expect(bytes.toString('latin1')).toContain('/TrimBox [9 9 441 657]');
  });

  it('pads a print file to an even page count', async () => {
    const { context } = await createTestApp();

    const bytes = await renderPdf(context, 'reader', createBook('Short'), 'print');

    expect(countPages(bytes)).toBe(4);
  });

  it('embeds every font that it uses', async () => {
    const bytes = await drawDocument({
      document: createBook('Zoë 🎂'),
      labels: LABELS,
      output: 'print',
      photoPaths: {},
    });

    const source = Buffer.from(bytes).toString('latin1');

    expect(source.match(/\/FontFile2/g)).toHaveLength(source.match(/\/Subtype \/Type[01]\n/g).length);
  });

  it('reports a photo with too few pixels for its size on the page', () => {
    const items = [
      { photo: { id: 'small', width: 400, height: 300 } },
      { photo: { id: 'large', width: 4000, height: 3000 } },
    ];

    expect(listLowResolutionPhotoIds({ type: 'photoBook', pages: [{ layout: 'photos', items }] })).toEqual(['small']);
  });
});
