import { isLocalFile } from '../../api/upload';
import { convertToMedia } from '../items';

describe('convertToMedia', () => {
  it('returns media that is still loaded from the local file', () => {
    expect(isLocalFile(convertToMedia({ id: 'leaf.jpg', kind: 'photo', bytes: 100 }))).toBe(true);
  });
});
