import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { openRecording } from '../support/recordings.js';
import { createUploader, downloadBytes, readStoredFiles } from './support.js';

const SAMPLE_DIRECTORY = process.env.MEDIA_SAMPLE_DIRECTORY;

const readSample = (fileName) => readFileSync(join(SAMPLE_DIRECTORY, fileName));
const readGreyPixels = (photo) => sharp(photo).resize(24, 16).greyscale().raw().toBuffer();

describe.runIf(SAMPLE_DIRECTORY)('files from real phones', () => {
  it.each([3, 6, 8])('shows orientation %i as the upright original', async (orientation) => {
    const { upload } = await createUploader();

    const media = await upload('photo', readSample(`exif-orientation-${orientation}.jpg`));

    const expectedPixels = await readGreyPixels(readSample('exif-orientation-1.jpg'));
    const pixels = await readGreyPixels(await downloadBytes(media.url));
    const meanDifference =
      pixels.reduce((sum, value, index) => sum + Math.abs(value - expectedPixels[index]), 0) / pixels.length;
    expect(meanDifference).toBeLessThan(3);
  });

  it('decodes HEIC and reads its date', async () => {
    const { upload } = await createUploader();

    const media = await upload('photo', readSample('iphone-7-gps.heic'));

    expect(media).toMatchObject({ width: 4032, height: 3024, takenAt: expect.stringMatching(/^20/) });
  });

  it('refuses a truncated HEIC', async () => {
    const { upload } = await createUploader();

    const refusal = await upload('photo', readSample('iphone-7-gps.heic').subarray(0, 400_000));

    expect(refusal.code).toBe('UNREADABLE_MEDIA');
  });

  it.each(['iphone-7-gps.heic', 'pixel-6-pro-gps.jpg'])('stores %s without metadata', async (fileName) => {
    const { app, upload } = await createUploader();

    await upload('photo', readSample(fileName));

    const metadata = await Promise.all(readStoredFiles(app).map((file) => sharp(file).metadata()));
    expect(metadata.map(({ exif, xmp }) => exif ?? xmp)).toEqual([undefined, undefined, undefined]);
  });

  it('keeps a portrait HEVC video upright', async () => {
    const { upload } = await createUploader();

    const media = await upload('video', readSample('iphone-12-pro-hevc-gps.mov'));

    const track = await openRecording(await downloadBytes(media.url)).getPrimaryVideoTrack();
    expect([media.width, media.height, await track.getRotation()]).toEqual([1080, 1920, 90]);
  });

  it('stores a MOV without its location', async () => {
    const { app, upload } = await createUploader();

    await upload('video', readSample('iphone-12-pro-hevc-gps.mov'));

    expect(readStoredFiles(app).map((file) => file.includes('47.3764'))).toEqual([false]);
  });

  it('keeps every frame of a GIF', async () => {
    const { upload } = await createUploader();

    const media = await upload('photo', readSample('animated.gif'));

    expect(await sharp(await downloadBytes(media.url)).metadata()).toMatchObject({
      pages: 16,
      width: 180,
      height: 320,
    });
  });
});
