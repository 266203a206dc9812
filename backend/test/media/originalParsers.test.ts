import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { MAX_BLOCK_COUNT } from '../../src/services/media/originals/blockLimit.js';
import { encodeExif } from '../../src/services/media/originals/exif.js';
import { rewriteGif } from '../../src/services/media/originals/gif.js';
import { rewriteHeif } from '../../src/services/media/originals/heif.js';
import { listBoxes, listChildren, listItems, requireBox } from '../../src/services/media/originals/heifBoxes.js';
import { rewriteJpeg } from '../../src/services/media/originals/jpeg.js';
import { rewritePng } from '../../src/services/media/originals/png.js';
import { rewriteWebp } from '../../src/services/media/originals/webp.js';
import { createNoisyImage, createUploader } from './support.js';

const EXIF = encodeExif(1, null);

const createPhoto = (format) => createNoisyImage(16, 16).toFormat(format).toBuffer();

/** `photo` with more than `MAX_BLOCK_COUNT` copies of `block` before its last `tailBytes` bytes. */
function insertBlocks(photo, block, tailBytes) {
  const offset = photo.length - tailBytes;
  const blocks = Buffer.alloc(block.length * (MAX_BLOCK_COUNT + 1), block, 'latin1');
  return Buffer.concat([photo.subarray(0, offset), blocks, photo.subarray(offset)]);
}

/** An AVIF whose Exif item declares the length `byteCount`. */
async function createAvifWithExifLength(byteCount) {
  const file = await createNoisyImage(16, 16)
    .withExif({ IFD0: { Artist: 'Ann Oak' } })
    .avif()
    .toBuffer();
  const children = listChildren(file, requireBox(listBoxes(file, { start: 0, end: file.length }), 'meta'));
  const [{ start, end }] = listItems(file, children).find(({ type }) => type === 'Exif').extents;
  const lengthField = Buffer.alloc(4);
  lengthField.writeUInt32BE(end - start);
  file.writeUInt32BE(byteCount, file.lastIndexOf(lengthField, requireBox(children, 'iloc').end - 4));
  return file;
}

describe('a file with more than MAX_BLOCK_COUNT blocks', () => {
  it.each([
    ['jpeg', rewriteJpeg, '\xff\xfe\0\x02', 2],
    ['png', rewritePng, '\0\0\0\0IDAT\0\0\0\0', 12],
    ['gif', rewriteGif, '\x21\xf9\0', 1],
    ['avif', rewriteHeif, '\0\0\0\x08free', 0],
  ])('is refused as %s', async (format, rewrite, block, tailBytes) => {
    const file = insertBlocks(await createPhoto(format), block, tailBytes);

    expect(() => rewrite(file, EXIF)).toThrow(/more than 200000 blocks/);
  });

  it('is refused as webp', async () => {
    const file = insertBlocks(await createPhoto('webp'), 'ALPH\0\0\0\0', 0);
    file.writeUInt32LE(file.length - 8, 4);

    expect(() => rewriteWebp(file, EXIF)).toThrow(/more than 200000 blocks/);
  });
});

describe('rewriteHeif', () => {
  it('keeps the picture of a file whose Exif item has the length 0', async () => {
    const original = rewriteHeif(await createAvifWithExifLength(0), EXIF);

    expect(await sharp(original).raw().toBuffer()).toHaveLength(16 * 16 * 3);
  });

  it('refuses items that together exceed LIMITS.uploadBytes', async () => {
    const file = await createAvifWithExifLength(2 ** 30);

    expect(() => rewriteHeif(file, EXIF)).toThrow(/bytes in all/);
  });
});

describe('a photo whose tags exceed the heap limit', () => {
  it('is stored without them', async () => {
    const { upload } = await createUploader();
    const png = await createPhoto('png');
    const text = Buffer.alloc(15 * 4_000_000, '\0\0\0\x03tEXta\0b\0\0\0\0', 'latin1');

    const media = await upload('photo', Buffer.concat([png, text]));

    expect(media).toMatchObject({ width: 16, takenAt: null });
  }, 60_000);
});
