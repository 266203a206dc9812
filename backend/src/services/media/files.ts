import { open, readdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaProperties, StoredMediaRow } from '../../db/repositories/media.js';
import type { MediaStorage } from '../../gateways/mediaStorage.js';
import type { MediaVariant } from './mediaSigner.js';

export const ANIMATION_MIME_TYPE = 'image/gif';

export interface ProcessingRequest {
  sourcePath: string;
  /** Detected from the bytes. Undefined for plain text and unknown formats. */
  mimeType: string | undefined;
  outputDirectory: string;
}

export type ProcessedMedia = Pick<MediaProperties, 'mimeType' | 'bytes'> & Partial<MediaProperties>;

export interface MediaFile {
  path: string;
  mimeType: string;
  /** Without the dot. */
  extension: string;
}

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  [ANIMATION_MIME_TYPE]: 'gif',
  'image/png': 'png',
  'image/apng': 'png',
  'image/webp': 'webp',
  'image/heic': 'heic',
  'image/heif': 'heif',
  'image/avif': 'avif',
  'video/mp4': 'mp4',
  'audio/mp4': 'm4a',
};

type StoredMedia = Pick<StoredMediaRow, 'id' | 'kind' | 'mimeType' | 'originalMimeType'>;

function locateVariant(media: StoredMedia, variant: MediaVariant): { fileName: string; mimeType: string } {
  if (variant === 'full' && media.originalMimeType) return { fileName: 'full', mimeType: media.originalMimeType };
  if (variant === 'thumbnail' || media.mimeType === 'image/jpeg') return { fileName: variant, mimeType: 'image/jpeg' };
  const fileName = media.kind === 'photo' ? 'animation' : 'full';
  return { fileName, mimeType: media.mimeType ?? 'application/octet-stream' };
}

/** The file that a variant of a photo, video or voice note is served from. "full" is the original. */
export function getMediaFile(
  mediaStorage: MediaStorage,
  media: StoredMedia,
  variant: MediaVariant = 'full',
): MediaFile {
  const { fileName, mimeType } = locateVariant(media, variant);
  return { path: mediaStorage.getPath(media.id, fileName), mimeType, extension: EXTENSIONS[mimeType] ?? 'bin' };
}

export function writeMediaFile(directory: string, fileName: MediaVariant | 'animation', data: Buffer): Promise<void> {
  return writeFile(join(directory, fileName), data);
}

export async function syncPath(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

/**
 * Calls fsync on the files of `directory`, on it and on its parent directories, so that they survive a power failure.
 */
async function syncDirectory({ rootDirectory }: MediaStorage, directory: string): Promise<void> {
  const filePaths = (await readdir(directory)).map((fileName) => join(directory, fileName));
  await Promise.all([...filePaths, directory, dirname(directory), rootDirectory].map(syncPath));
}

/** Calls `writeFiles` with the storage directory of `id`, then syncs it. A failure removes the directory. */
export async function writeDirectory<Result>(
  mediaStorage: MediaStorage,
  id: string,
  writeFiles: (directory: string) => Promise<Result>,
): Promise<Result> {
  try {
    const directory = await mediaStorage.createDirectory(id);
    const result = await writeFiles(directory);
    await syncDirectory(mediaStorage, directory);
    return result;
  } catch (error) {
    await mediaStorage.remove(id);
    throw error;
  }
}
