import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createGeotaggedPhoto,
  createNoisyImage,
  createUploader,
  downloadBytes,
  listStoredPaths,
  readLocation,
  readStoredFiles,
} from './support.js';

/** An image of 80 by 40 pixels, black in the left half and white in the right. */
function createBlackAndWhiteImage() {
  const white = { create: { width: 40, height: 40, channels: 3, background: 'white' } };
  return sharp({ create: { width: 80, height: 40, channels: 3, background: 'black' } }).composite([
    { input: white, left: 40, top: 0 },
  ]);
}

describe('photo uploads', () => {
  it.each(['jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'])('accepts %s and serves JPEG', async (format) => {
    const { upload } = await createUploader();

    const media = await upload('photo', await createNoisyImage(60, 40).toFormat(format).toBuffer());

    expect(await sharp(await downloadBytes(media.url)).metadata()).toMatchObject({
      format: 'jpeg',
      width: 60,
      height: 40,
    });
  });

  it('makes a thumbnail, a display size and a full-resolution copy', async () => {
    const { upload } = await createUploader();

    const media = await upload('photo', await createNoisyImage(2000, 100).jpeg().toBuffer());

    const sizes = [media.thumbnailUrl, media.url, media.fullUrl].map(
      async (url) => (await sharp(await downloadBytes(url)).metadata()).width,
    );
    expect(await Promise.all(sizes)).toEqual([640, 1600, 2000]);
  });

  it.each([
    { orientation: 3, width: 80, height: 40, topLeft: 255 },
    { orientation: 6, width: 40, height: 80, topLeft: 0 },
    { orientation: 8, width: 40, height: 80, topLeft: 255 },
  ])('rotates a photo with EXIF orientation $orientation upright', async ({ orientation, width, height, topLeft }) => {
    const { upload } = await createUploader();

    const media = await upload(
      'photo',
      await createBlackAndWhiteImage().withMetadata({ orientation }).jpeg().toBuffer(),
    );

    const [firstPixel] = await sharp(await downloadBytes(media.url))
      .raw()
      .toBuffer();
    expect(media).toMatchObject({ width, height });
    expect(Math.abs(firstPixel - topLeft)).toBeLessThan(5);
  });

  it('keeps no location in any stored file', async () => {
    const { app, upload } = await createUploader();

    await upload('photo', await createGeotaggedPhoto());

    expect(readStoredFiles(app).map(readLocation)).toEqual([undefined, undefined, undefined]);
  });

  it('reads the date taken with its offset', async () => {
    const { upload } = await createUploader();

    const media = await upload('photo', await createGeotaggedPhoto());

    expect(media.takenAt).toBe('2019-07-04T22:30:00.000Z');
  });

  it('keeps an animated image animated', async () => {
    const { upload } = await createUploader();
    const frames = await Promise.all([1, 2].map(() => createNoisyImage(20, 20).png().toBuffer()));

    const media = await upload(
      'photo',
      await sharp(frames, { join: { animated: true } })
        .gif()
        .toBuffer(),
    );

    expect(await sharp(await downloadBytes(media.url)).metadata()).toMatchObject({ format: 'gif', pages: 2 });
  });

  it('stores no file of a JPEG that is rejected as truncated', async () => {
    const { app, upload } = await createUploader();
    const photo = await createNoisyImage().jpeg().toBuffer();

    const refusal = await upload('photo', photo.subarray(0, photo.length / 2));

    expect(refusal.code).toBe('UNREADABLE_MEDIA');
    expect(listStoredPaths(app)).toEqual([]);
  });

  it('refuses SVG', async () => {
    const { upload } = await createUploader();

    const refusal = await upload(
      'photo',
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    );

    expect(refusal.code).toBe('UNSUPPORTED_MEDIA');
  });

  it('refuses a header that declares more than the pixel limit', async () => {
    const { upload } = await createUploader();
    const photo = await createNoisyImage().jpeg().toBuffer();
    const frameHeader = photo.indexOf(Buffer.from([0xff, 0xc0]));
    photo.writeUInt16BE(20_000, frameHeader + 5);
    photo.writeUInt16BE(20_000, frameHeader + 7);

    const refusal = await upload('photo', photo);

    expect(refusal).toMatchObject({ code: 'TOO_MANY_PIXELS', message: expect.stringContaining('20000x20000') });
  });
});
