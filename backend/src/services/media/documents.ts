import { rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../../context.js';
import type { StoredMediaRow } from '../../db/repositories/media.js';
import { ApiError } from '../../errors.js';
import { encryptVaultUpload } from './encryptedFiles.js';
import { runDecoder } from './errors.js';
import type { ProcessedMedia, ProcessingRequest } from './files.js';
import { mayHaveLocation, openPhoto, PHOTO_MIME_TYPES, readPhotoMetadata } from './photoDecoding.js';
import { FULL_JPEG_OPTIONS } from './photos.js';
import { remuxRecordingTask, VIDEO_CODECS } from './recordings.js';

// The file name that `remuxRecording` writes.
const CLEAN_COPY_NAME = 'full';

/** Writes a copy without the location for a video or a geotagged photo. Resolves to the path to store. */
async function removeLocation({ workers }: Context, request: ProcessingRequest): Promise<string> {
  const { sourcePath, mimeType = '', outputDirectory } = request;
  const copyPath = join(outputDirectory, CLEAN_COPY_NAME);
  if (mimeType.startsWith('video/')) {
    await workers.run(remuxRecordingTask, { ...request, kind: 'video', codecs: VIDEO_CODECS });
    return copyPath;
  }
  if (!PHOTO_MIME_TYPES.includes(mimeType)) return sourcePath;
  const metadata = await runDecoder(() => readPhotoMetadata(sourcePath));
  if (!mayHaveLocation(metadata)) return sourcePath;
  const photo = await runDecoder(() => openPhoto(workers, sourcePath, metadata));
  await writeFile(copyPath, await runDecoder(() => photo.jpeg(FULL_JPEG_OPTIONS).toBuffer()));
  return copyPath;
}

/** A document is a vault file: it is encrypted and has no thumbnail. The vault also takes files that cannot be decoded. */
export async function processDocument(
  context: Context,
  { id: mediaId, ownerId }: StoredMediaRow,
  request: ProcessingRequest,
): Promise<ProcessedMedia> {
  try {
    const sourcePath = await removeLocation(context, request).catch((error: unknown) => {
      if (error instanceof ApiError) return request.sourcePath;
      throw error;
    });
    const { mimeType } = await encryptVaultUpload(context, { mediaId, ownerId, sourcePath });
    return { mimeType, bytes: (await stat(sourcePath)).size };
  } finally {
    await rm(join(request.outputDirectory, CLEAN_COPY_NAME), { force: true });
  }
}
