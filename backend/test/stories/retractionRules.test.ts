import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isRetraction, retractText } from '../../src/services/stories/retractionRules.js';

describe('isRetraction', () => {
  it.each([
    ['We met in May.', 'We met in May. It rained.', false],
    ['we met in may', 'We first met in May!', false],
    ['I never liked him.', 'I liked him.', true],
    ['彼は嘘をついた', '彼は', true],
    ['Lovely 🙄', 'Lovely', true],
  ])('from "%s" to "%s" is %s', (earlierText, text, expected) => {
    expect(isRetraction(earlierText, text)).toBe(expected);
  });
});

describe('retractText', () => {
  it('keeps the editor’s change to another sentence', () => {
    expect(
      retractText(
        'We met in June. It rained. He lied.',
        'We met in May. It rained. He lied.',
        'We met in May. It rained.',
      ),
    ).toBe('We met in June. It rained.');
  });

  it('never keeps a removed word, wherever the editor put it', () => {
    const sentences = fc.array(fc.constantFrom('One.', 'Two three.', 'Four!', 'A secret.'), { maxLength: 6 });
    const property = fc.property(sentences, sentences, (edited, source) => {
      const answerText = source.filter((sentence) => sentence !== 'A secret.').join(' ');

      expect(retractText(edited.join(' '), [...source, 'A secret.'].join(' '), answerText)).not.toContain('secret');
    });

    fc.assert(property, { seed: 1 });
  });
});
