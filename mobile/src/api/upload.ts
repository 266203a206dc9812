import type { FileService } from '../services/types';
import type { ApiClient } from './client';
import { ApiError, isRetryable } from './errors';
import { LIMITS } from './limits.generated';
import { OPERATIONS } from './operations.generated';
import type { Schemas } from './types';

/** A picked or recorded file in the app's storage. A queued write uses its `id` in place of a media id. */
export interface LocalFile {
  id: string;
  kind: Schemas['Media']['kind'];
  bytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
  /** A still frame of a video. It is uploaded with the video. */
  poster?: LocalFile;
}

export type MediaItem = Schemas['Media'] | LocalFile;

/** Also true for a file that a query shows as `Media` with an empty `url` while its write is unsent. */
export function isLocalFile(item: MediaItem): item is LocalFile {
  return !('url' in item) || item.url === '';
}

export interface UploadOptions {
  /** The media id of an earlier upload attempt, which `uploadFile` resumes. */
  mediaId?: string;
  onCreated?(mediaId: string): void;
  onProgress?(sentBytes: number): void;
}

interface UploadPosition {
  mediaId: string;
  offset: number;
}

const CHUNK_BYTES = 1024 * 1024;
// The server responds to the last PATCH, and to a HEAD after it, only after processing the file.
const REQUEST_TIMEOUT_MS = 180_000;
const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
const UPLOADS_PATH = OPERATIONS.createUpload.path;

/** Returns undefined for a non-retryable `error`. Rethrows a retryable one, for the write queue to retry. */
function ignoreNonRetryableError(error: unknown): undefined {
  if (isRetryable(error)) throw error;
  return undefined;
}

/** The server drops an idle upload. The result is then retryable, and the next attempt creates the upload again. */
function rethrowChunkError(error: unknown): never {
  const isDropped = error instanceof ApiError && error.status === 404;
  throw isDropped ? new ApiError('NETWORK_ERROR', 'The server dropped the unfinished upload.') : error;
}

async function createUpload(api: ApiClient, files: FileService, file: LocalFile): Promise<UploadPosition> {
  const posterId = file.poster && (await uploadFile(api, files, file.poster, {}).catch(ignoreNonRetryableError));
  const metadata = [`kind ${btoa(file.kind)}`, posterId && `posterId ${btoa(posterId)}`].filter(Boolean).join(',');
  const headers = { ...TUS_HEADERS, 'Content-Type': false, 'Upload-Length': file.bytes, 'Upload-Metadata': metadata };
  const response = await api.http.post(UPLOADS_PATH, undefined, { headers });
  return { mediaId: String(response.headers.location).slice(UPLOADS_PATH.length + 1), offset: 0 };
}

/** Resolves to undefined if the server has no upload for `mediaId`. */
async function findUploadPosition({ http }: ApiClient, mediaId: string): Promise<UploadPosition | undefined> {
  const response = await http
    .head(`${UPLOADS_PATH}/${mediaId}`, { headers: TUS_HEADERS, timeout: REQUEST_TIMEOUT_MS })
    .catch(ignoreNonRetryableError);
  return response && { mediaId, offset: Number(response.headers['upload-offset']) };
}

/** Uploads `file` in tus chunks and resolves to its media id. The caller retries on failure. */
export async function uploadFile(
  api: ApiClient,
  files: FileService,
  file: LocalFile,
  options: UploadOptions,
): Promise<string> {
  if (file.bytes > LIMITS.uploadBytes) {
    throw new ApiError('FILE_TOO_LARGE', `The file has ${file.bytes} bytes; the limit is ${LIMITS.uploadBytes}.`, 413);
  }
  const earlierPosition = options.mediaId ? await findUploadPosition(api, options.mediaId) : undefined;
  const position = earlierPosition ?? (await createUpload(api, files, file));
  const { mediaId } = position;
  options.onCreated?.(mediaId);

  let { offset } = position;
  while (offset < file.bytes) {
    const chunk = await files.readChunk(file.id, offset, Math.min(CHUNK_BYTES, file.bytes - offset));
    if (chunk.length === 0) throw new ApiError('UNREADABLE_MEDIA', `File "${file.id}" ends at byte ${offset}.`);
    options.onProgress?.(offset);
    const headers = { ...TUS_HEADERS, 'Content-Type': 'application/offset+octet-stream', 'Upload-Offset': offset };
    const response = await api.http
      .patch(`${UPLOADS_PATH}/${mediaId}`, chunk, {
        headers,
        timeout: REQUEST_TIMEOUT_MS,
      })
      .catch(rethrowChunkError);
    offset = Number(response.headers['upload-offset']);
  }
  options.onProgress?.(offset);
  return mediaId;
}
