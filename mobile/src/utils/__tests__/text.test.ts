import { shortenName } from '../text';

describe('shortenName', () => {
  it.each([
    ['Ben Oak', ['Ben Oak', 'Benita Oak'], 'Ben'],
    ['Ben Oak', ['Ben Oak', 'Ben Birch'], 'Ben Oak'],
    ['Dr. Walter Tate', ['Dr. Walter Tate', 'Dr. Ida Tate'], 'Walter'],
  ])('shortens %s among %j to %s', (name, names, expectedName) => {
    expect(
      shortenName(
        { name },
        names.map((other) => ({ name: other })),
      ),
    ).toBe(expectedName);
  });
});
