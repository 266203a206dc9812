import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService } from './types';

// expo-image-picker has the camera write here. Its `getPendingResultAsync` is no substitute: the launch that it needs
// is saved only in the activity's `onDestroy`, which a killed process never runs.
const PICKER_DIRECTORY_NAME = 'ImagePicker';

export function createFileService(): FileService {
  const directory = new Directory(Paths.document, 'outgoing');
  directory.create({ idempotent: true });

  return {
    async importFile(sourceUri) {
      const source = new File(sourceUri);
      // Native players choose a decoder by the extension.
      const id = `${randomUUID()}${source.extension}`;
      const target = new File(directory, id);
      // Moves a `source` in the cache directory, so that no copy of a vault document remains there.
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
    async findCameraOutput(launchedAtMs) {
      const pickerDirectory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
      const entries = pickerDirectory.exists ? pickerDirectory.list() : [];
      // The picker creates an empty file before the camera opens, so a `size` of 0 means a cancelled capture.
      const isOutput = (file: File): boolean => file.size > 0 && (file.lastModified ?? 0) >= launchedAtMs;
      return entries.find((entry) => entry instanceof File && isOutput(entry))?.uri;
    },
    listIds: async () => directory.list().map((file) => file.name),
    async remove(id) {
      const file = new File(directory, id);
      if (file.exists) file.delete();
    },
  };
}
