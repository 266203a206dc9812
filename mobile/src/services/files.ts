import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService } from './types';

export function createFileService(): FileService {
  const directory = new Directory(Paths.document, 'outgoing');
  directory.create({ idempotent: true });

  return {
    async importFile(sourceUri) {
      const source = new File(sourceUri);
      // Native players choose a decoder by the extension.
      const id = `${randomUUID()}${source.extension}`;
      const target = new File(directory, id);
      // Pickers and recorders leave their own copy in the cache, where a vault document must not stay.
      await (source.uri.startsWith(Paths.cache.uri) ? source.move(target) : source.copy(target));
      return { id, bytes: target.size };
    },
    getUri: (id) => new File(directory, id).uri,
    async readChunk(id, offset, length) {
      const handle = new File(directory, id).open();
      try {
        handle.offset = offset;
        return handle.readBytes(length).slice();
      } finally {
        handle.close();
      }
    },
    listIds: async () => directory.list().map((file) => file.name),
    async remove(id) {
      const file = new File(directory, id);
      if (file.exists) file.delete();
    },
  };
}
