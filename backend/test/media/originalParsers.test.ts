import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { MAX_BLOCK_COUNT } from '../../src/services/media/originals/blockLimit.js';
import { encodeExif } from '../../src/services/media/originals/exif.js';
import { rewriteGif } from '../../src/services/media/originals/gif.js';
import { rewriteHeif } from '../../src/services/media/originals/heif.js';
import { listBoxes, listChildren, listItems, requireBox } from '../../src/services/media/originals/heifBoxes.js';
import { rewriteJpeg } from '../../src/services/media/originals/jpeg.js';
import { rewritePng } from '../../src/services/media/originals/png.js';
import { readPhotoTags } from '../../src/services/media/originals/tags.js';
import { rewriteWebp } from '../../src/services/media/originals/webp.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { createTestApp } from '../support/testApp.js';
import { createNoisyImage } from './support.js';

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

describe('readPhotoTags', () => {
  it('resolves to no tags for a TIFF whose one tag exceeds the heap limit', { timeout: 60_000 }, async () => {
    const { context } = await createTestApp();
    const runTask = vi.spyOn(context.workers, 'run');
    const path = join(createTemporaryDirectory(), 'layers.tif');
    // One directory, whose tag 0x935c has 100,000,000 bytes from byte 26.
    const header = Buffer.from('4d4d002a000000080001935c000705f5e1000000001a00000000', 'hex');
    await writeFile(path, Buffer.concat([header, Buffer.alloc(100_000_000)]));

    expect(await readPhotoTags(context.workers, path)).toEqual({ time: null, caption: null });
    await expect(runTask.mock.results[0].value).rejects.toMatchObject({ code: 'ERR_WORKER_OUT_OF_MEMORY' });
  });
});
