import { readFile } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { ApiError } from '../../errors.js';
import { defineWorkerTask } from '../../gateways/workerPool.js';
import { LIMITS } from '../../limits.js';
import { attachPngProfile } from './originals/png.js';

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

export function resizeToFit(image: Sharp, edge: number): Sharp {
  return image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

/** sharp's build has no HEVC decoder. */
export function isHeic({ compression }: Metadata): boolean {
  return compression === 'hevc';
}

/**
 * The upright picture as an uncompressed PNG with the colour profile of the HEIC at `path`, at most `edge` pixels long.
 * It blocks its thread, so call it in a worker.
 */
export async function convertHeicToPng({ path, edge }: { path: string; edge?: number }): Promise<Uint8Array> {
  // Loading the module compiles its WebAssembly, which only the worker thread needs.
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: await readFile(path) });
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  const png = await resizeToFit(image, edge ?? Math.max(width, height))
    .png({ compressionLevel: 0 })
    .toBuffer();
  const { icc } = await sharp(path).metadata();
  return icc ? attachPngProfile(png, icc) : png;
}

export const convertHeicToPngTask = defineWorkerTask(import.meta.url, convertHeicToPng);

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

/** The upright, opaque photo. sharp converts its outputs to sRGB and writes no metadata to them. */
export function openPhoto(source: string | Uint8Array): Sharp {
  return sharp(source, DECODER_OPTIONS).flatten({ background: 'white' });
}

/** `openPhoto` for a stored file of any format, at full size. Call it in a worker. */
export async function openOriginal(path: string): Promise<Sharp> {
  return openPhoto(isHeic(await readPhotoMetadata(path)) ? await convertHeicToPng({ path }) : path);
}
