import { Directory, File, Paths } from 'expo-file-system';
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

  // On Android a download task waits 60 seconds for a byte, and `File.downloadFileAsync` 10.
  // A PDF sends none until it is rendered.
  async function downloadFile({ url, fileName, headers }: Download): Promise<File> {
    directory.create({ idempotent: true });
    const file = new File(directory, toSafeFileName(fileName));
    await File.createDownloadTask(url, file, { headers, sessionType: 'foreground' }).downloadAsync();
    return file;
  }

  return {
    shareText: async (message) => void (await Share.share({ message })),
    shareDownload: async (download) => Sharing.shareAsync((await downloadFile(download)).uri),
    async saveToLibrary(source) {
      // Loading it throws where the native module is missing, as in some versions of Android's Expo Go.
      // eslint-disable-next-line @typescript-eslint/no-require-imports
      const MediaLibrary: typeof import('expo-media-library') = require('expo-media-library');
      const { granted } = await MediaLibrary.requestPermissionsAsync(true, []);
      if (granted) await MediaLibrary.Asset.create(('uri' in source ? source : await downloadFile(source)).uri);
      return granted;
    },
  };
}
