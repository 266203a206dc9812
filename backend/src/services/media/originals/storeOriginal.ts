import { readFile, writeFile } from 'node:fs/promises';
import { defineWorkerTask } from '../../../gateways/workerPool.js';
import { runDecoder } from '../errors.js';
import { encodeExif } from './exif.js';
import { rewriteGif } from './gif.js';
import { rewriteHeif } from './heif.js';
import { rewriteJpeg } from './jpeg.js';
import { rewritePng } from './png.js';
import type { CaptureTime } from './tags.js';
import { rewriteWebp } from './webp.js';

/** Each returns `file` with its picture data and colour profile unchanged, and `exif` as its only other metadata. */
const REWRITERS: Record<string, (file: Buffer, exif: Buffer) => Buffer> = {
  'image/jpeg': rewriteJpeg,
  'image/png': rewritePng,
  'image/apng': rewritePng,
  'image/webp': rewriteWebp,
  'image/gif': rewriteGif,
  'image/heic': rewriteHeif,
  'image/heif': rewriteHeif,
  'image/avif': rewriteHeif,
};

interface OriginalRequest {
  /** The uploaded file, or its lossless conversion to a format in `REWRITERS`. */
  picturePath: string;
  mimeType: string;
  orientation: number;
  time: CaptureTime | null;
  outputPath: string;
}

/**
 * Resolves to the length of the stored file.
 * @public The worker pool calls it by name.
 */
export async function storeOriginal(request: OriginalRequest): Promise<number> {
  const { picturePath, mimeType, orientation, time, outputPath } = request;
  const rewrite = REWRITERS[mimeType];
  if (!rewrite) throw new Error(`mimeType "${mimeType}" has no entry in REWRITERS.`);
  const original = await runDecoder(async () => rewrite(await readFile(picturePath), encodeExif(orientation, time)));
  await writeFile(outputPath, original);
  return original.length;
}

export const storeOriginalTask = defineWorkerTask(import.meta.url, storeOriginal, { isShort: true });
