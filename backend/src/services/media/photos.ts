import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import type { MediaProperties } from '../../db/repositories/media.js';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';

const THUMBNAIL_EDGE = 640;
const DISPLAY_EDGE = 1600;
const THUMBHASH_EDGE = 64;

/** Writes the three variants upright and without metadata, which removes the location. */
export async function processPhoto(sourcePath: string, outputDirectory: string): Promise<MediaProperties> {
  const image = sharp(sourcePath, { autoOrient: true, limitInputPixels: LIMITS.photoPixelCount });
  const resize = (edge: number): Sharp => image.clone().resize(edge, edge, { fit: 'inside', withoutEnlargement: true });
  try {
    const full = await image.clone().jpeg({ quality: 92 }).toFile(join(outputDirectory, 'full'));
    await resize(DISPLAY_EDGE).jpeg().toFile(join(outputDirectory, 'display'));
    await resize(THUMBNAIL_EDGE).jpeg().toFile(join(outputDirectory, 'thumbnail'));
    const { data, info } = await resize(THUMBHASH_EDGE).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    const thumbhash = Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
    return {
      mimeType: 'image/jpeg',
      width: full.width,
      height: full.height,
      thumbhash,
      durationSec: null,
      takenAt: null,
    };
  } catch (error) {
    throw new ApiError(422, 'UNREADABLE_MEDIA', `The photo could not be decoded: ${String(error)}`);
  }
}
