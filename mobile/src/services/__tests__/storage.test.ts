import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { File, Paths } from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { fileContents, modificationTimes } from '../../../test/fileSystemMock';
import { createFileService } from '../files';
import { createSharingService } from '../sharing';
import { createFileStorage, createSecureStorage } from '../storage';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fileSystemMock'));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));

beforeEach(() => {
  fileContents.clear();
  jest.clearAllMocks();
});

describe('storage', () => {
  it('keeps the token out of device backups', async () => {
    await createSecureStorage().setItem('key', 'token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'token', { keychainAccessible: 'thisDeviceOnly' });
  });

  it('replaces a cached value', async () => {
    const storage = createFileStorage(Paths.document);
    await storage.setItem('key', 'first');

    await storage.setItem('key', 'second');

    expect(await storage.getItem('key')).toBe('second');
  });

  it('reads the new value after a kill between deleting the old file and renaming', async () => {
    fileContents.set('file:///document/key.partial.json', 'second');

    expect(await createFileStorage(Paths.document).getItem('key')).toBe('second');
  });

  it('reads the old value after a kill in the middle of a write', async () => {
    fileContents.set('file:///document/key.json', 'first').set('file:///document/key.partial.json', 'sec');

    expect(await createFileStorage(Paths.document).getItem('key')).toBe('first');
  });

  it('reads a missing cached value as null', async () => {
    expect(await createFileStorage(Paths.document).getItem('key')).toBeNull();
  });
});

describe('the file service', () => {
  async function importClip() {
    const files = createFileService();
    fileContents.set('file:///picked/clip.mov', Uint8Array.of(1, 2, 3, 4));
    return { files, file: await files.importFile('file:///picked/clip.mov') };
  }

  it('keeps the extension of an imported file', async () => {
    expect((await importClip()).file).toEqual({ id: expect.stringMatching(/\.mov$/), bytes: 4 });
  });

  it.each([
    ['file:///cache/ImagePicker/will.pdf', false],
    ['file:///library/will.pdf', true],
  ])('leaves %s in place: %s', async (uri, isKept) => {
    fileContents.set(uri, Uint8Array.of(1));

    await createFileService().importFile(uri);

    expect(fileContents.has(uri)).toBe(isKept);
  });

  it('reads a chunk into a buffer of its own', async () => {
    const { files, file } = await importClip();

    const chunk = await files.readChunk(file.id, 1, 2);

    expect([...new Uint8Array(chunk.buffer)]).toEqual([2, 3]);
  });
});

describe('the camera’s output', () => {
  const LAUNCHED_AT_MS = 5000;

  /** Writes where the installed expo-image-picker has the camera write. */
  function writeCameraFile(content, modifiedAtMs) {
    const packageDirectory = dirname(require.resolve('expo-image-picker/package.json'));
    const constantsPath = join(
      packageDirectory,
      'android/src/main/java/expo/modules/imagepicker/ImagePickerConstants.kt',
    );
    const [, directoryName] = /CACHE_DIR_NAME = "(\w+)"/.exec(readFileSync(constantsPath, 'utf8'));
    const uri = `file:///cache/${directoryName}/photo.jpg`;
    fileContents.set(uri, content);
    modificationTimes.set(uri, modifiedAtMs);
    return uri;
  }

  it('is a file that was written after the launch', async () => {
    const uri = writeCameraFile('photo', LAUNCHED_AT_MS + 1);

    expect(await createFileService().findCameraOutput(LAUNCHED_AT_MS)).toBe(uri);
  });

  it.each([
    ['an empty file', '', LAUNCHED_AT_MS + 1],
    ['an earlier file', 'photo', LAUNCHED_AT_MS - 1],
  ])('is not %s', async (_description, content, modifiedAtMs) => {
    writeCameraFile(content, modifiedAtMs);

    expect(await createFileService().findCameraOutput(LAUNCHED_AT_MS)).toBeUndefined();
  });
});

describe('the sharing service', () => {
  const download = { url: 'https://linden.example/file', fileName: '../Tax 2026/will.pdf' };

  it('keeps a user’s title from becoming a path', async () => {
    await createSharingService().shareDownload(download);

    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/shared/.._Tax 2026_will.pdf');
  });

  it.each([
    ['Will [signed].pdf', 'Will _signed_.pdf'],
    [`${'語'.repeat(200)}.pdf`, `${'語'.repeat(56)}.pdf`],
  ])('gives a file a name that both systems accept (%#)', async (fileName, expectedName) => {
    await createSharingService().shareDownload({ ...download, fileName });

    expect(Sharing.shareAsync).toHaveBeenCalledWith(`file:///cache/shared/${expectedName}`);
  });

  it('removes the shared copies at the next launch', async () => {
    await createSharingService().shareDownload(download);

    createSharingService();

    expect(fileContents.size).toBe(0);
  });

  it('saves a local file to the library without a download', async () => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });

    await createSharingService().saveToLibrary({ uri: 'file:///document/photo.jpg' });

    expect(MediaLibrary.Asset.create).toHaveBeenCalledWith('file:///document/photo.jpg');
  });

  it.each([true, false])('saves to the library only when write access is granted: %s', async (granted) => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await createSharingService().saveToLibrary(download)).toBe(granted);
    expect(MediaLibrary.Asset.create).toHaveBeenCalledTimes(Number(granted));
  });

  it('downloads through a task, which has the 60-second timeout, with the request’s headers', async () => {
    const headers = { authorization: 'Bearer token' };

    await createSharingService().shareDownload({ ...download, headers });

    expect(File.createDownloadTask).toHaveBeenCalledWith(download.url, expect.any(File), {
      headers,
      sessionType: 'foreground',
    });
  });
});
