import { computeCountdown } from '../countdown';

const NOW = new Date(2027, 0, 10, 9, 0);

describe('computeCountdown', () => {
  it.each([
    [new Date(2036, 0, 29, 10, 0), '9 years, 0 months, 19 days'],
    [new Date(2027, 2, 11, 12, 0), '2 months, 1 days, 3 hours'],
    [new Date(2027, 0, 10, 9, 5), '0 days, 0 hours, 5 minutes'],
    [new Date(2027, 0, 9), '0 days, 0 hours, 0 minutes'],
  ])('returns, for unlockAt %s, the parts %s', (unlockAt, expected) => {
    const parts = computeCountdown(NOW, unlockAt).map(({ count, unit }) => `${count} ${unit}`);

    expect(parts.join(', ')).toBe(expected);
  });
});
