import fc from 'fast-check';
import { getCollageFrames } from '../collageLayout';
import { buildPhotoRows } from '../photoRows';

describe('getCollageFrames', () => {
  it('covers every point of the collage exactly once', () => {
    const fraction = fc.integer({ min: 0, max: 996 }).map((value) => value / 997);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 20 }), fraction, fraction, (count, pointX, pointY) => {
        const frames = getCollageFrames(count).filter(
          ({ x, y, width, height }) => pointX >= x && pointX < x + width && pointY >= y && pointY < y + height,
        );
        expect(frames).toHaveLength(1);
      }),
    );
  });
});

describe('buildPhotoRows', () => {
  it('starts a titled row for each month and fills rows across posts', () => {
    const createPost = (createdAt, ids) => ({ createdAt, media: ids.map((id) => ({ id })) });

    const rows = buildPhotoRows([
      createPost('2027-02-20T12:00:00Z', ['a', 'b']),
      createPost('2027-02-10T12:00:00Z', ['c', 'd']),
      createPost('2027-01-10T12:00:00Z', ['e']),
    ]);

    expect(rows.map(({ monthTitle, monthMedia, startIndex }) => [monthTitle, monthMedia[startIndex].id])).toEqual([
      ['February 2027', 'a'],
      [undefined, 'd'],
      ['January 2027', 'e'],
    ]);
  });
});
