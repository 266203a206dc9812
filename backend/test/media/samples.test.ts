import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import decodeHeic from 'heic-decode';
import JSZip from 'jszip';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { openOriginal } from '../../src/services/media/photoDecoding.js';
import { downloadArchive } from '../support/archives.js';
import { openRecording } from '../support/recordings.js';
import { createUploader, downloadBytes, readLocation, readStoredFiles } from './support.js';

const SAMPLE_DIRECTORY = process.env.MEDIA_SAMPLE_DIRECTORY;

const readSample = (fileName) => readFileSync(join(SAMPLE_DIRECTORY, fileName));
const readGreyPixels = (photo) => sharp(photo).resize(24, 16).greyscale().raw().toBuffer();

/** The mean difference between a pixel's highest and lowest channel. */
async function measureChroma(image) {
  const pixels = await image.resize(64, 48).removeAlpha().raw().toBuffer();
  const colors = Array.from({ length: 64 * 48 }, (_color, index) => pixels.subarray(index * 3, index * 3 + 3));
  return colors.reduce((sum, color) => sum + Math.max(...color) - Math.min(...color), 0) / colors.length;
}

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

  it('keeps the picture data of a HEIC', async () => {
    const { upload } = await createUploader();
    const sample = readSample('iphone-7-gps.heic');

    const original = await downloadBytes((await upload('photo', sample)).fullUrl);

    expect(original.subarray(100_000).equals(sample.subarray(100_000))).toBe(true);
  });

  it('converts the Display P3 colours of a HEIC to sRGB', async () => {
    const { upload } = await createUploader();
    const sample = readSample('iphone-7-gps.heic');
    const { data, width, height } = await decodeHeic({ buffer: sample });
    const unconvertedChroma = await measureChroma(sharp(data, { raw: { width, height, channels: 4 } }));

    const media = await upload('photo', sample);

    expect(await measureChroma(sharp(await downloadBytes(media.url)))).toBeGreaterThan(unconvertedChroma * 1.08);
  });

  it.each([
    ['iphone-7-gps.heic', { width: 4032, height: 3024 }],
    ['exif-orientation-6.jpg', { width: 1800, height: 1200 }],
  ])('opens the original of %s upright and at full size, for print', async (fileName, size) => {
    const { app, upload } = await createUploader();
    const media = await upload('photo', readSample(fileName));

    const photo = await openOriginal(app.mediaStorage.getPath(media.id, 'full'));

    expect((await photo.raw().toBuffer({ resolveWithObject: true })).info).toMatchObject(size);
  });

  it('archives a HEIC with a JPEG that a browser can show', async () => {
    const { app, ann, upload } = await createUploader();
    const { id } = await upload('photo', readSample('iphone-7-gps.heic'));
    await ann.post(`${ann.familyPath}/posts`, { text: '', audience: 'all', mediaIds: [id] });

    const archive = await JSZip.loadAsync(await downloadArchive(app, ann));

    expect(archive.file(/^media/).map(({ name }) => name)).toEqual([`media/${id}.jpg`, `media/${id}.heic`]);
    expect(await archive.file('index.html').async('string')).toContain(`<img src="media/${id}.jpg"`);
  });

  it('refuses a truncated HEIC', async () => {
    const { upload } = await createUploader();

    const refusal = await upload('photo', readSample('iphone-7-gps.heic').subarray(0, 400_000));

    expect(refusal.code).toBe('UNREADABLE_MEDIA');
  });

  it.each(['iphone-7-gps.heic', 'pixel-6-pro-gps.jpg'])('stores %s without its location', async (fileName) => {
    const { app, upload } = await createUploader();

    await upload('photo', readSample(fileName));

    expect(readLocation(readSample(fileName))).toBeDefined();
    expect(readStoredFiles(app).map(readLocation)).toEqual([undefined, undefined, undefined]);
  });

  it('keeps a portrait HEVC video upright', async () => {
    const { upload } = await createUploader();

    const media = await upload('video', readSample('iphone-12-pro-hevc-gps.mov'));

    const track = await openRecording(await downloadBytes(media.url)).getPrimaryVideoTrack();
    expect([media.width, media.height, await track.getRotation()]).toEqual([1080, 1920, 90]);
  });

  it('reads the date tag of an iPhone video', async () => {
    const { upload } = await createUploader();

    const media = await upload('video', readSample('iphone-12-pro-hevc-gps.mov'));

    expect(media.takenAt).toBe('2024-04-13T17:03:00.000Z');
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
