import { parseWebAddress } from '../webAddresses';

describe('parseWebAddress', () => {
  it.each([
    ['shop.example/skillet', 'https://shop.example/skillet'],
    ['Look at this! https://shop.example/a?b=1 ', 'https://shop.example/a?b=1'],
    ['javascript:alert(document.title)', undefined],
    ['ftp://shop.example', undefined],
    ['ann@shop.example', undefined],
    ['the corner shop', undefined],
    ['', undefined],
  ])('parses %j as %s', (text, expectedUrl) => {
    expect(parseWebAddress(text)).toBe(expectedUrl);
  });
});
