import { createWriteStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FileStore } from '@tus/file-store';
import { Upload } from '@tus/server';
import { getTimestamp, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { findMedia } from '../../db/repositories/media.js';
import { recordUploadActivity } from '../../db/repositories/storage.js';
import { createNotFoundError } from '../../errors.js';
import { finishUpload, getUploadPath } from './uploads.js';

/** The tus store. An upload's state is stored only in its `media` row, so it stays consistent after a crash. */
export class UploadStore extends FileStore {
  private readonly completions = new Map<string, Promise<void>>();

  constructor(private readonly context: Context) {
    super({
      directory: context.mediaStorage.uploadDirectory,
      configstore: {
        get: async (id) => new Upload({ id, offset: 0, size: findMedia(context.database, id)?.uploadBytes }),
        set: async () => undefined,
        delete: async () => undefined,
      },
    });
    this.extensions = ['creation', 'creation-with-upload'];
  }

  requireOwnUpload(userId: string, id: string): void {
    const media = findMedia(this.context.database, id);
    if (media?.ownerId !== userId || media.state === 'detached') throw createNotFoundError('upload', id);
  }

  /** Returns the new offset. FileStore's own method hides why a write failed, such as a full disk. */
  override async write(body: Readable, id: string, offset: number): Promise<number> {
    const { database, clock } = this.context;
    recordUploadActivity(database, { id, now: getTimestamp(clock), staleBefore: getTimestamp(clock, -MINUTE_MS) });
    const file = createWriteStream(getUploadPath(this.context, id), { flags: 'r+', start: offset });
    await pipeline(body, file);
    return offset + file.bytesWritten;
  }

  /** Processes a fully received file. Concurrent calls share one run. */
  completeUpload(id: string): Promise<void> {
    const completion = this.completions.get(id) ?? this.processUpload(id).finally(() => this.completions.delete(id));
    this.completions.set(id, completion);
    return completion;
  }

  /**
   * Reports the full length as the offset only after `completeUpload`, so that a client that lost the last response can
   * resume.
   */
  override async getUpload(id: string): Promise<Upload> {
    const media = findMedia(this.context.database, id);
    if (!media) throw createNotFoundError('upload', id);
    const size = media.uploadBytes;
    if (media.state === 'uploading' && !this.completions.has(id)) {
      const { size: offset } = await stat(getUploadPath(this.context, id)).catch(() => {
        throw createNotFoundError('upload', id);
      });
      if (offset < size) return new Upload({ id, size, offset });
    }
    await this.completeUpload(id);
    return new Upload({ id, size, offset: size });
  }

  private async processUpload(id: string): Promise<void> {
    const uploadPath = getUploadPath(this.context, id);
    if (findMedia(this.context.database, id)?.state === 'uploading') await finishUpload(this.context, id, uploadPath);
    await rm(uploadPath, { force: true });
  }
}
