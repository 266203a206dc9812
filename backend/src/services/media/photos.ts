import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { WorkerPool } from '../../gateways/workerPool.js';
import { LIMITS } from '../../limits.js';
import { createUnsupportedMediaError, runDecoder } from './errors.js';
import { ANIMATION_MIME_TYPE, writeMediaFile, type ProcessedMedia, type ProcessingRequest } from './files.js';
import { DECODER_OPTIONS, openPhoto, PHOTO_MIME_TYPES, readPhotoMetadata, readTakenAt } from './photoDecoding.js';

const THUMBNAIL_EDGE = 640;
const DISPLAY_EDGE = 1600;
const THUMBHASH_EDGE = 64;
export const FULL_JPEG_OPTIONS = { quality: 92, optimiseCoding: false };

function resizeToFit(image: Sharp, edge: number): Sharp {
  return image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
}

async function createThumbhash(thumbnail: Buffer): Promise<string> {
  const image = resizeToFit(sharp(thumbnail), THUMBHASH_EDGE).ensureAlpha().raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** An animation whose frames together pass the pixel limit is kept as its first frame. */
function isAnimation({ format, pages = 1, width, height }: Metadata): boolean {
  return ['gif', 'webp'].includes(format) && pages > 1 && width * height * pages <= LIMITS.photoPixelCount;
}

async function encodeVariants(workers: WorkerPool, sourcePath: string, metadata: Metadata): Promise<Variants> {
  const photo = await openPhoto(workers, sourcePath, metadata);
  const [full, display, thumbnail, animation] = await Promise.all([
    photo.clone().jpeg(FULL_JPEG_OPTIONS).toBuffer({ resolveWithObject: true }),
    resizeToFit(photo.clone(), DISPLAY_EDGE).jpeg({ quality: 82 }).toBuffer(),
    resizeToFit(photo.clone(), THUMBNAIL_EDGE).jpeg().toBuffer(),
    isAnimation(metadata)
      ? sharp(sourcePath, { ...DECODER_OPTIONS, animated: true })
          .gif({ effort: 1 })
          .toBuffer()
      : undefined,
  ]);
  return { full: full.data, display, thumbnail, animation, width: full.info.width, height: full.info.height };
}

interface Variants {
  full: Buffer;
  display: Buffer;
  thumbnail: Buffer;
  animation?: Buffer;
  width: number;
  height: number;
}

/** Writes three upright JPEG sizes without metadata, and for an animation also a GIF. */
export async function processPhoto(workers: WorkerPool, request: ProcessingRequest): Promise<ProcessedMedia> {
  const { sourcePath, mimeType = '', outputDirectory } = request;
  if (!PHOTO_MIME_TYPES.includes(mimeType)) throw createUnsupportedMediaError('photo', request.mimeType);
  const metadata = await runDecoder(() => readPhotoMetadata(sourcePath));
  const variants = await runDecoder(() => encodeVariants(workers, sourcePath, metadata));
  const { full, display, thumbnail, animation, width, height } = variants;

  await writeMediaFile(outputDirectory, 'full', full);
  await writeMediaFile(outputDirectory, 'display', display);
  await writeMediaFile(outputDirectory, 'thumbnail', thumbnail);
  if (animation) await writeMediaFile(outputDirectory, 'animation', animation);
  return {
    mimeType: animation ? ANIMATION_MIME_TYPE : 'image/jpeg',
    bytes: (animation ?? full).length,
    width,
    height,
    thumbhash: await createThumbhash(thumbnail),
    takenAt: readTakenAt(metadata),
  };
}
