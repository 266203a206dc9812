import { Directory, File, Paths } from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import type { Download, SharingService } from './types';

// File systems allow 255 bytes, and a character takes up to four.
const FILE_STEM_LENGTH = 56;

/** Also replaces the brackets and the caret, which stay unescaped in a file's URI and which Android's parser rejects. */
function toSafeFileName(fileName: string): string {
  const [, stem = '', extension = ''] =
    /^(.*?)(\.\w{1,16})?$/s.exec(fileName.replace(/[/\\:*?"<>|%#[\]^]/g, '_')) ?? [];
  return [...stem].slice(0, FILE_STEM_LENGTH).join('') + extension;
}

export function createSharingService(): SharingService {
  const directory = new Directory(Paths.cache, 'shared');
  // Android's receiving app reads a file after the sheet closes, so the copies go at the next launch.
  if (directory.exists) directory.delete();

  function downloadFile({ url, fileName, headers }: Download): Promise<File> {
    directory.create({ idempotent: true });
    return File.downloadFileAsync(url, new File(directory, toSafeFileName(fileName)), { headers, idempotent: true });
  }

  return {
    shareText: async (message) => void (await Share.share({ message })),
    shareDownload: async (download) => Sharing.shareAsync((await downloadFile(download)).uri),
    async saveToLibrary(source) {
      const { granted } = await MediaLibrary.requestPermissionsAsync(true, []);
      if (granted) await MediaLibrary.Asset.create(('uri' in source ? source : await downloadFile(source)).uri);
      return granted;
    },
  };
}
