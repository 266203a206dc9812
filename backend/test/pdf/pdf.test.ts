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

const readLine = (line) => line.runs.map((run) => run.text).join('');
const countPages = (bytes) =>
  Buffer.from(bytes)
    .toString('latin1')
    .match(/\/Type \/Page\n/g).length;

describe('font fallback', () => {
  const samples = ['Łucja', 'Nguyễn', 'Наташа', 'Ελένη', 'Zoë🎂', '👨‍👩‍👧', '❤️', '👍🏽', '🇨🇦'];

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
    expect(listUnprintableCharacters('Zoë 🎂 朱朱')).toEqual(['朱']);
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

  it('ends cut text with an ellipsis', () => {
    expect(layOutText(new PdfKitDocument(), 'one\ntwo\nthree', STYLE, 120, 2).map(readLine)).toEqual(['one', 'two…']);
  });
});

describe('rendering', () => {
  it('renders any text', async () => {
    const texts = fc.sample(fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' })), 300);

    const bytes = await drawDocument({ document: createBook(texts.join(' ')), output: 'screen', photoPaths: {} });

    expect(countPages(bytes)).toBeGreaterThan(3);
  });

  it('gives a print file a trim box inside the bleed, and an even page count', async () => {
    const { context } = await createTestApp();

    const bytes = await renderPdf(context, createBook('Short'), 'print');

    expect(bytes.toString('latin1')).toContain('/TrimBox [9 9 441 657]');
    expect(countPages(bytes)).toBe(4);
  });

  it('embeds every font that it uses', async () => {
    const bytes = await drawDocument({ document: createBook('Zoë 🎂'), output: 'print', photoPaths: {} });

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
