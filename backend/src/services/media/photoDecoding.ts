import { readFile } from 'node:fs/promises';
import readExif from 'exif-reader';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError } from '../../errors.js';
import { defineWorkerTask, type WorkerPool } from '../../gateways/workerPool.js';
import { LIMITS } from '../../limits.js';

export const PHOTO_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/apng',
  'image/webp',
  'image/gif',
  'image/heic',
  'image/heif',
  'image/avif',
  'image/tiff',
];

// Phones write JPEG files that raise harmless warnings. A truncated file is an error.
export const DECODER_OPTIONS = { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.photoPixelCount } as const;

const BOX_HEADER_BYTES = 16;

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/**
 * libheif decodes the missing tiles of a truncated `file` as blank without an error, so this checks the length of the
 * picture data.
 */
function assertNotTruncated(file: Buffer): void {
  // A box starts with a 32-bit size and its type. Size 1 means that a 64-bit size follows; 0, the rest of the file.
  for (let offset = 0; offset + BOX_HEADER_BYTES <= file.length;) {
    const shortSize = file.readUInt32BE(offset);
    const size = shortSize === 1 ? Number(file.readBigUInt64BE(offset + 8)) : shortSize;
    if (size === 0) return;
    if (file.toString('latin1', offset + 4, offset + 8) === 'mdat' && offset + size > file.length) {
      throw new Error(`The picture data ends at byte ${offset + size}; the file has ${file.length} bytes.`);
    }
    offset += size;
  }
}

/** sharp's build has no HEVC decoder. libheif applies the file's rotation. */
export async function decodeHeic(path: string): Promise<Pixels> {
  const buffer = await readFile(path);
  assertNotTruncated(buffer);
  // Loading the module compiles its WebAssembly, which only the worker thread needs.
  const { default: decode } = await import('heic-decode');
  return decode({ buffer });
}

const decodeHeicTask = defineWorkerTask(import.meta.url, decodeHeic);

/** Reads the header only, and refuses a photo past the pixel limit. */
export async function readPhotoMetadata(path: string): Promise<Metadata> {
  const metadata = await sharp(path, { limitInputPixels: false }).metadata();
  const { width, height } = metadata;
  if (width * height > LIMITS.photoPixelCount) {
    const message = `The photo has ${width}x${height} pixels; the limit is ${LIMITS.photoPixelCount}.`;
    throw new ApiError(413, 'TOO_MANY_PIXELS', message);
  }
  return metadata;
}

/** The upright, opaque photo. sharp writes no metadata to its outputs, so none of them has a location. */
export async function openPhoto(workers: WorkerPool, path: string, metadata: Metadata): Promise<Sharp> {
  if (metadata.compression !== 'hevc') return sharp(path, DECODER_OPTIONS).flatten({ background: 'white' });
  const { data, width, height } = await workers.run(decodeHeicTask, path);
  return sharp(data, { raw: { width, height, channels: 4 } }).flatten({ background: 'white' });
}

/** Returns undefined for malformed `exif`, which image editors write into otherwise valid photos. */
function parseExif({ exif }: Metadata): ReturnType<typeof readExif> | undefined {
  try {
    return exif && readExif(exif);
  } catch {
    return undefined;
  }
}

/** EXIF has the camera's local time. Without a recorded offset, that time is taken as UTC. */
export function readTakenAt(metadata: Metadata): string | null {
  const { DateTimeOriginal: localTime, OffsetTimeOriginal: offset = '' } = parseExif(metadata)?.Photo ?? {};
  if (!(localTime instanceof Date) || !(localTime.getUTCFullYear() > 1900)) return null;
  const zone = /^[+-][01]\d:[0-5]\d$/.test(offset) ? offset : 'Z';
  return new Date(localTime.toJSON().replace('Z', zone)).toJSON();
}

/** True unless the photo's metadata is known to hold no coordinates. */
export function mayHaveLocation(metadata: Metadata): boolean {
  const exif = parseExif(metadata);
  // sharp does not expose a TIFF's tags. `pages` > 1 indicates a scan, of which a JPEG copy would keep only the first
  // page.
  const isExifOpaque = metadata.format === 'tiff' ? (metadata.pages ?? 1) === 1 : metadata.exif !== undefined && !exif;
  return isExifOpaque || exif?.GPSInfo !== undefined || (metadata.xmp?.includes('GPS') ?? false);
}
