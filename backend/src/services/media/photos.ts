import { join } from 'node:path';
import sharp, { type Metadata } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { WorkerPool } from '../../gateways/workerPool.js';
import { LIMITS } from '../../limits.js';
import { createUnsupportedMediaError, runDecoder } from './errors.js';
import { ANIMATION_MIME_TYPE, writeMediaFile, type ProcessedMedia, type ProcessingRequest } from './files.js';
import { storeOriginalTask } from './originals/storeOriginal.js';
import { readPhotoTags } from './originals/tags.js';
import {
  convertHeicToPngTask,
  DECODER_OPTIONS,
  isHeic,
  openPhoto,
  PHOTO_MIME_TYPES,
  readPhotoMetadata,
  resizeToFit,
} from './photoDecoding.js';

const THUMBNAIL_EDGE = 640;
const DISPLAY_EDGE = 1600;
const THUMBHASH_EDGE = 64;

async function createThumbhash(thumbnail: Buffer): Promise<string> {
  const image = resizeToFit(sharp(thumbnail), THUMBHASH_EDGE).ensureAlpha().raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** An animation whose frames together pass the pixel limit is kept as its first frame. */
function isAnimation({ format, pages = 1, width, height }: Metadata): boolean {
  return ['gif', 'webp'].includes(format) && pages > 1 && width * height * pages <= LIMITS.photoPixelCount;
}

interface Variants {
  display: Buffer;
  thumbnail: Buffer;
  animation?: Buffer;
}

async function encodeVariants(workers: WorkerPool, path: string, metadata: Metadata): Promise<Variants> {
  const source = isHeic(metadata) ? await workers.run(convertHeicToPngTask, { path, edge: DISPLAY_EDGE }) : path;
  const [display, thumbnail, animation] = await Promise.all([
    resizeToFit(openPhoto(source), DISPLAY_EDGE).jpeg({ quality: 82 }).toBuffer(),
    resizeToFit(openPhoto(source), THUMBNAIL_EDGE).jpeg().toBuffer(),
    isAnimation(metadata)
      ? sharp(path, { ...DECODER_OPTIONS, animated: true })
          .gif({ effort: 1 })
          .toBuffer()
      : undefined,
  ]);
  return { display, thumbnail, animation };
}

/** A TIFF's metadata cannot be separated from its picture data, so its pixels are kept in a PNG. */
function convertTiffToPng(path: string, { space }: Metadata): Promise<Buffer> {
  const image = sharp(path, DECODER_OPTIONS);
  // PNG has no CMYK, which sharp converts to sRGB.
  return (space === 'cmyk' ? image : image.keepIccProfile().toColourspace(space)).png().toBuffer();
}

/** Writes the "full" file: the uploaded picture data, with its orientation, colour profile and date. */
async function writeOriginal(
  workers: WorkerPool,
  { sourcePath, mimeType = '', outputDirectory }: ProcessingRequest,
  metadata: Metadata,
): Promise<Omit<ProcessedMedia, 'mimeType'>> {
  const outputPath = join(outputDirectory, 'full');
  const isTiff = metadata.format === 'tiff';
  if (isTiff)
    await writeMediaFile(outputDirectory, 'full', await runDecoder(() => convertTiffToPng(sourcePath, metadata)));
  const picture = isTiff
    ? { picturePath: outputPath, mimeType: 'image/png', orientation: 1 }
    : { picturePath: sourcePath, mimeType, orientation: metadata.orientation ?? 1 };
  const { time, caption } = await readPhotoTags(workers, sourcePath);
  const bytes = await workers.run(storeOriginalTask, { ...picture, time, outputPath });
  // A time without an offset is taken as UTC.
  const takenAt = time?.localTime.includes('T') ? new Date(time.localTime + (time.offset ?? 'Z')).toJSON() : null;
  return { bytes, caption, takenAt, takenLocalTime: time?.localTime ?? null, originalMimeType: picture.mimeType };
}

/** Writes the original, two upright JPEG sizes without metadata, and for an animation also a GIF. */
export async function processPhoto(workers: WorkerPool, request: ProcessingRequest): Promise<ProcessedMedia> {
  const { sourcePath, mimeType = '', outputDirectory } = request;
  if (!PHOTO_MIME_TYPES.includes(mimeType)) throw createUnsupportedMediaError('photo', request.mimeType);
  const metadata = await runDecoder(() => readPhotoMetadata(sourcePath));
  const original = await writeOriginal(workers, request, metadata);
  // Decoding the stored file, not the upload, proves that it is readable before the upload is deleted.
  const originalPath = join(outputDirectory, 'full');
  const { display, thumbnail, animation } = await runDecoder(() => encodeVariants(workers, originalPath, metadata));

  await writeMediaFile(outputDirectory, 'display', display);
  await writeMediaFile(outputDirectory, 'thumbnail', thumbnail);
  if (animation) await writeMediaFile(outputDirectory, 'animation', animation);
  return {
    ...original,
    ...metadata.autoOrient,
    mimeType: animation ? ANIMATION_MIME_TYPE : 'image/jpeg',
    thumbhash: await createThumbhash(thumbnail),
  };
}
