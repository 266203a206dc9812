import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { createCanvas } from '../../src/services/pdf/canvas.js';
import { drawMonth } from '../../src/services/pdf/drawMonth.js';
import { PAGE_FORMATS } from '../../src/services/pdf/geometry.js';
import { drawNotePage, paginateNotes } from '../../src/services/pdf/notePages.js';
import { createNote } from '../../src/services/yearbooks/printedPages.js';

const createTestCanvas = (type) =>
  createCanvas({ title: '', format: PAGE_FORMATS[type], output: 'print', photoPaths: null });
const removeSpaces = (texts) => texts.join('').replace(/\s/g, '');

describe('paginateNotes', () => {
  const canvas = createTestCanvas('card');
  const text = fc
    .array(fc.constantFrom('Happy ', 'birthday! ', '\n', 'x'.repeat(70)), { maxLength: 120, size: 'max' })
    .map((words) => words.join(''));
  const photo = fc.constantFrom(null, { id: 'photo', width: 300, height: 400 });
  const notes = fc.array(fc.record({ text, photo, isHandwritten: fc.boolean() }), { minLength: 1, maxLength: 4 });
  const paginate = (contents) =>
    paginateNotes(canvas, {
      layout: 'notes',
      title: '',
      items: contents.map((content) => createNote('id', { ...content, attribution: 'Ann' })),
    });
  const options = { seed: 1, numRuns: 15 };

  it('keeps all of the text, in order', () => {
    const property = fc.property(notes, (contents) => {
      const printedTexts = paginate(contents).flatMap(({ items }) => items.map((item) => item.text));

      expect(removeSpaces(printedTexts)).toBe(removeSpaces(contents.map((content) => content.text)));
    });

    fc.assert(property, options);
  });

  it('returns pages whose text ends above the bottom margin', async () => {
    let bottom = 0;
    function drawText(text, style, box, maxLineCount) {
      const height = canvas.drawText(text, style, box, maxLineCount);
      bottom = Math.max(bottom, box.y + height);
      return height;
    }

    for (const page of fc.sample(notes, options).flatMap(paginate)) await drawNotePage({ ...canvas, drawText }, page);

    expect(bottom).toBeLessThanOrEqual(canvas.format.height - canvas.format.margin);
  });
});

it('prints every birthday of a day whose box they overflow', async () => {
  const canvas = createTestCanvas('calendar');
  const drawText = vi.spyOn(canvas, 'drawText');
  const names = ['Ann Hartley', 'Benjamin Hartley-Okafor', 'Cleo Hartley', 'Dev Hartley', 'Eve Hartley'];
  const page = {
    layout: 'month',
    title: 'May',
    month: '2027-05',
    photo: null,
    birthdays: names.map((name) => ({ day: 14, name })),
  };

  await drawMonth(canvas, page, { weekdays: [...'SMTWTFS'], seeBirthdayList: 'See the list' });

  expect(drawText).toHaveBeenLastCalledWith(
    `🎂 14 · ${names.join(', ')}`,
    expect.anything(),
    expect.anything(),
    Infinity,
  );
});
