import { parsePriceCents } from '../gifts';

describe('parsePriceCents', () => {
  it.each([
    ['35', 3500],
    [' $12.5 ', 1250],
    ['12,50', 1250],
    ['1,200', 120000],
    ['1.200,99', 120099],
    ['.99', 99],
    ['1 200,50', 120050],
    ['0.999', undefined],
    ['0,999', undefined],
    ['19.999', undefined],
    ['12 50', undefined],
    ['', undefined],
    ['-5', undefined],
    ['about 20', undefined],
  ])('parses %j as %s', (text, expectedCents) => {
    expect(parsePriceCents(text)).toBe(expectedCents);
  });
});
