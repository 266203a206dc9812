import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ExifReader from 'exifreader';
import sharp from 'sharp';
import { createTestApp } from '../support/testApp.js';
import { uploadBytes } from '../support/uploads.js';

export async function createUploader() {
  const app = await createTestApp();
  const ann = await app.addMember('Ann');
  await app.listen();
  return {
    app,
    ann,
    /** Resolves to the media's details, or to the error body. */
    async upload(kind, bytes) {
      const { mediaId, response } = await uploadBytes(app, ann, kind, bytes);
      return response.ok ? (await ann.get(`/api/media/${mediaId}`)).body : response.json();
    },
  };
}

export async function downloadBytes(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

export function listStoredPaths(app) {
  return readdirSync(app.dataDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

export function readStoredFiles(app) {
  return listStoredPaths(app).map((path) => readFileSync(path));
}

/** Uses noise, so that the compressed data is long enough to truncate. */
export function createNoisyImage(width = 300, height = 200) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

export function createGeotaggedPhoto() {
  return createNoisyImage()
    .withExif({
      IFD2: { DateTimeOriginal: '2019:07:04 18:30:00', OffsetTimeOriginal: '-04:00' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' },
    })
    .jpeg()
    .toBuffer();
}

export function readLocation(file) {
  return ExifReader.load(file, { expanded: true }).exif?.GPSLatitude;
}
