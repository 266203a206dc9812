import { mkdirSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';

/** Files on disk. Each media id, or other UUID, has a directory of its own. */
export interface MediaStorage {
  rootDirectory: string;
  /** Holds unfinished uploads. */
  uploadDirectory: string;
  getPath(id: string, fileName: string): string;
  createDirectory(id: string): Promise<string>;
  remove(id: string): Promise<void>;
}

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function createDiskMediaStorage(dataDirectory: string): MediaStorage {
  const rootDirectory = resolve(dataDirectory, 'media');
  const uploadDirectory = resolve(dataDirectory, 'uploads');
  mkdirSync(rootDirectory, { recursive: true });
  mkdirSync(uploadDirectory, { recursive: true });

  function getDirectory(id: string): string {
    if (!UUID_PATTERN.test(id)) throw new Error(`Storage id "${id}" is not a UUID.`);
    return join(rootDirectory, id.slice(0, 2), id);
  }

  return {
    rootDirectory,
    uploadDirectory,
    getPath: (id, fileName) => join(getDirectory(id), fileName),
    async createDirectory(id) {
      await mkdir(getDirectory(id), { recursive: true });
      return getDirectory(id);
    },
    remove: (id) => rm(getDirectory(id), { recursive: true, force: true }),
  };
}
