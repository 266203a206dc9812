import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createExcerpt } from '../../src/services/search/excerpts.js';

const formatExcerpt = (parts) => parts.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

describe('createExcerpt', () => {
  it.each([
    ['one', '[One] two three…'],
    ['four', '…three [four], five…'],
    ['seven', '…five six [seven]!'],
    ['absent', 'One two three…'],
  ])('returns an excerpt of three words around "%s"', (word, expected) => {
    expect(formatExcerpt(createExcerpt('One two three four, five six seven!', [word], 3))).toBe(expected);
  });

  it('keeps a short text whole, and marks every match', () => {
    expect(formatExcerpt(createExcerpt('“Boats,\n\nbig boats” 🎉', ['boat'], 18))).toBe('“[Boats], big [boats]” 🎉');
  });

  it('changes only the white space of a text that it does not truncate', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), fc.string({ minLength: 1 }), (text, word) => {
        const parts = createExcerpt(text, [word]);

        expect(parts.map((part) => part.text).join('')).toBe(text.replace(/\s+/g, ' '));
      }),
    );
  });
});
