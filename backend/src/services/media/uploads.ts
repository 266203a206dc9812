import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { findMedia, insertMedia, markMediaUploaded, type StoredMediaRow } from '../../db/repositories/media.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { MediaKind } from '../../schemas/media.js';
import { assertCanUploadToVault } from './encryptedFiles.js';
import { removeMedia } from './cleanup.js';
import { processDocument } from './documents.js';
import { runDecoder } from './errors.js';
import { writeDirectory, type ProcessedMedia, type ProcessingRequest } from './files.js';
import { processPhoto } from './photos.js';
import { remuxRecordingTask, VIDEO_CODECS } from './recordings.js';
import { reserveUploadSpace } from './storageLimits.js';

const MEMBER_AUDIO_CODECS = ['aac', 'mp3', 'opus'];
// Browsers record Opus, which iOS players reject, so the guest page encodes AAC.
const GUEST_AUDIO_CODECS = ['aac'];

interface NewUpload {
  /** Null for a guest. */
  ownerId: string | null;
  kind: MediaKind;
  bytes: number;
  /** For a video: a photo from the same uploader. */
  posterId?: string;
}

/** Registers an upload and returns its media id. */
export function startUpload(context: Context, upload: NewUpload): string {
  if (upload.bytes > LIMITS.uploadBytes) {
    throw new ApiError(
      413,
      'FILE_TOO_LARGE',
      `The file has ${upload.bytes} bytes; the limit is ${LIMITS.uploadBytes}.`,
    );
  }
  if (upload.kind === 'document') assertCanUploadToVault(context, upload.ownerId);
  // `LIMITS.guestBytesPerLink` bounds the uploads of guests.
  if (upload.ownerId) reserveUploadSpace(context, upload.ownerId, upload.bytes);
  const id = randomUUID();
  insertMedia(context.database, { ...upload, id, createdAt: getTimestamp(context.clock) });
  return id;
}

/** Resolves to the poster's thumbhash. A poster that has expired leaves the video without one. */
async function copyPoster({ database, mediaStorage }: Context, video: StoredMediaRow): Promise<string | null> {
  const poster = video.posterId ? findMedia(database, video.posterId) : undefined;
  if (poster?.kind !== 'photo' || poster.state !== 'uploaded' || poster.ownerId !== video.ownerId) return null;
  await copyFile(mediaStorage.getPath(poster.id, 'thumbnail'), mediaStorage.getPath(video.id, 'thumbnail'));
  return poster.thumbhash;
}

async function processFile(
  context: Context,
  media: StoredMediaRow,
  request: ProcessingRequest,
): Promise<ProcessedMedia> {
  const { kind, ownerId } = media;
  if (kind === 'photo') return processPhoto(context.workers, request);
  if (kind === 'document') return processDocument(context, media, request);
  const audioCodecs = ownerId === null ? GUEST_AUDIO_CODECS : MEMBER_AUDIO_CODECS;
  const codecs = kind === 'video' ? VIDEO_CODECS : audioCodecs;
  const recording = await context.workers.run(remuxRecordingTask, { ...request, kind, codecs });
  return { ...recording, thumbhash: kind === 'video' ? await copyPoster(context, media) : null };
}

/** The path of the received bytes of the unfinished upload `mediaId`. */
export function getUploadPath({ mediaStorage }: Context, mediaId: string): string {
  return join(mediaStorage.uploadDirectory, mediaId);
}

/**
 * Turns the received file into stored variants, after which the media id can be attached. A refused
 * file is removed together with its row; any other failure leaves no variant, and the call can be repeated.
 */
export async function finishUpload(context: Context, mediaId: string, sourcePath: string): Promise<void> {
  const media = findMedia(context.database, mediaId);
  if (media?.state !== 'uploading') throw createNotFoundError('upload', mediaId);
  try {
    const mimeType = (await runDecoder(() => fileTypeFromFile(sourcePath)))?.mime;
    const properties = await writeDirectory(context.mediaStorage, mediaId, (outputDirectory) =>
      processFile(context, media, { sourcePath, mimeType, outputDirectory }),
    );
    markMediaUploaded(context.database, { id: mediaId, ...properties });
  } catch (error) {
    if (error instanceof ApiError) await removeMedia(context, mediaId);
    throw error;
  }
}
