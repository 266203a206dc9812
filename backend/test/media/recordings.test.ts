import { describe, expect, it } from 'vitest';
import {
  createRecording,
  createWebmRecording,
  GEOTAGGED_VIDEO,
  openRecording,
  VIDEO_LATITUDE,
} from '../support/recordings.js';
import { createUploader, downloadBytes, readStoredFiles } from './support.js';

describe('video and audio uploads', () => {
  it('returns the metadata of a video', async () => {
    const { upload } = await createUploader();

    const media = await upload('video', GEOTAGGED_VIDEO);

    expect(media).toMatchObject({ width: 160, height: 120, durationSec: expect.closeTo(2, 0) });
  });

  it('keeps the video and audio tracks', async () => {
    const { upload } = await createUploader();

    const media = await upload('video', GEOTAGGED_VIDEO);

    const tracks = await openRecording(await downloadBytes(media.url)).getTracks();
    expect(await Promise.all(tracks.map((track) => track.getCodec()))).toEqual(['avc', 'aac']);
  });

  it('keeps the creation time of the movie header', async () => {
    const { upload } = await createUploader();
    const video = Buffer.from(GEOTAGGED_VIDEO);
    video.writeUInt32BE((Date.UTC(2019, 6, 14, 16, 20) - Date.UTC(1904, 0, 1)) / 1000, video.indexOf('mvhd') + 8);

    const media = await upload('video', video);

    expect(media.takenAt).toBe('2019-07-14T16:20:00.000Z');
  });

  it('gives no time to a video whose header has none', async () => {
    const { upload } = await createUploader();

    expect((await upload('video', GEOTAGGED_VIDEO)).takenAt).toBeNull();
  });

  it('stores a video without its location', async () => {
    const { app, upload } = await createUploader();

    await upload('video', GEOTAGGED_VIDEO);

    const hasLocation = (file) => file.includes(VIDEO_LATITUDE) || file.includes('loci');
    expect([GEOTAGGED_VIDEO, ...readStoredFiles(app)].map(hasLocation)).toEqual([true, false]);
  });

  it('returns the duration of a voice note', async () => {
    const { upload } = await createUploader();

    const media = await upload('audio', await createRecording('audio', 42));

    expect(media).toMatchObject({ durationSec: expect.closeTo(42, 0), thumbnailUrl: null });
  });

  it('serves a byte range', async () => {
    const { upload } = await createUploader();
    const media = await upload('video', GEOTAGGED_VIDEO);

    const response = await fetch(media.url, { headers: { range: 'bytes=4-7' } });

    expect([response.status, response.headers.get('content-type'), await response.text()]).toEqual([
      206,
      'video/mp4',
      'ftyp',
    ]);
  });

  it.each([
    {
      name: 'a text file',
      code: 'UNSUPPORTED_MEDIA',
      createBytes: () => Buffer.from('Dear all, this is not a video.'),
    },
    { name: 'a voice note', code: 'UNSUPPORTED_MEDIA', createBytes: () => createRecording('audio', 2) },
    { name: 'VP8', code: 'UNSUPPORTED_CODEC', createBytes: () => createWebmRecording('video') },
    { name: 'half a file', code: 'UNREADABLE_MEDIA', createBytes: () => GEOTAGGED_VIDEO.subarray(0, 8000) },
  ])('refuses $name as a video with $code', async ({ code, createBytes }) => {
    const { upload } = await createUploader();

    const refusal = await upload('video', await createBytes());

    expect(refusal.code).toBe(code);
  });
});
