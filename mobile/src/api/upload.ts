import type { FileService } from '../services/types';
import type { ApiClient } from './client';
import { ApiError } from './errors';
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
}

export type MediaItem = Schemas['Media'] | LocalFile;

export function isLocalFile(item: MediaItem): item is LocalFile {
  return !('url' in item);
}

export interface UploadOptions {
  /** The id of an earlier attempt, which is resumed. */
  mediaId?: string;
  onCreated(mediaId: string): void;
  onProgress(sentBytes: number): void;
}

const CHUNK_BYTES = 2 * 1024 * 1024;
const CHUNK_TIMEOUT_MS = 180_000;
const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
const UPLOADS_PATH = OPERATIONS.createUpload.path;

async function createUpload({ http }: ApiClient, file: LocalFile): Promise<string> {
  const headers = {
    ...TUS_HEADERS,
    'Content-Type': false,
    'Upload-Length': file.bytes,
    'Upload-Metadata': `kind ${btoa(file.kind)}`,
  };
  const response = await http.post(UPLOADS_PATH, undefined, { headers });
  return String(response.headers.location).slice(UPLOADS_PATH.length + 1);
}

/** Sends a file in chunks over tus and resolves to its media id. The write queue does the retrying. */
export async function uploadFile(
  api: ApiClient,
  files: FileService,
  file: LocalFile,
  options: UploadOptions,
): Promise<string> {
  if (file.bytes > LIMITS.uploadBytes) {
    throw new ApiError('FILE_TOO_LARGE', `The file has ${file.bytes} bytes; the limit is ${LIMITS.uploadBytes}.`, 413);
  }
  const mediaId = options.mediaId ?? (await createUpload(api, file));
  options.onCreated(mediaId);
  const url = `${UPLOADS_PATH}/${mediaId}`;

  let offset = options.mediaId
    ? Number((await api.http.head(url, { headers: TUS_HEADERS })).headers['upload-offset'])
    : 0;
  while (offset < file.bytes) {
    const chunk = await files.readChunk(file.id, offset, Math.min(CHUNK_BYTES, file.bytes - offset));
    const headers = { ...TUS_HEADERS, 'Content-Type': 'application/offset+octet-stream', 'Upload-Offset': offset };
    const response = await api.http.patch(url, chunk, { headers, timeout: CHUNK_TIMEOUT_MS });
    offset = Number(response.headers['upload-offset']);
    options.onProgress(offset);
  }
  return mediaId;
}
