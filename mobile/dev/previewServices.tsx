import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import type { DateTimePickerProps, FileService, KeyValueStorage, PlatformServices } from '../src/services/types';
import { PreviewRichTextEditor } from './PreviewRichTextEditor';

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

/** Keeps files in Cache Storage, so that a queued upload survives a reload. */
async function createPreviewFiles(): Promise<FileService> {
  const cache = await caches.open('files');
  const files = new Map<string, { blob: Blob; uri: string }>();
  const addFile = (id: string, blob: Blob): void => void files.set(id, { blob, uri: URL.createObjectURL(blob) });
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response) addFile(new URL(request.url).pathname.slice(1), await response.blob());
  }

  return {
    async importFile(uri) {
      const id = randomUUID();
      const blob = await (await fetch(uri)).blob();
      await cache.put(`/${id}`, new Response(blob));
      addFile(id, blob);
      return { id, bytes: blob.size };
    },
    getUri: (id) => files.get(id)?.uri ?? '',
    async readChunk(id, offset, length) {
      const file = files.get(id);
      if (!file) throw new Error(`File "${id}" is not stored.`);
      return new Uint8Array(await file.blob.slice(offset, offset + length).arrayBuffer());
    },
    findCameraOutput: async () => undefined,
    listIds: async () => [...files.keys()],
    async remove(id) {
      files.delete(id);
      await cache.delete(`/${id}`);
    },
  };
}

async function downloadFile({
  url,
  fileName,
  headers,
}: {
  url: string;
  fileName: string;
  headers?: Record<string, string>;
}): Promise<void> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

function PreviewDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      aria-label={`${label} picker`}
      type={mode}
      defaultValue={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{ padding: 12, font: '16px sans-serif' }}
    />
  );
}

/** Browser stand-ins for the device services that exist only on a phone. */
export async function createPreviewServices(): Promise<PlatformServices> {
  return {
    secureStorage: createLocalStorage('secure.'),
    documentStorage: createLocalStorage('document.'),
    cacheStorage: createLocalStorage('cache.'),
    files: await createPreviewFiles(),
    network: {
      subscribe(listener) {
        const subscription = new AbortController();
        for (const event of ['online', 'offline']) {
          addEventListener(event, () => listener(navigator.onLine), { signal: subscription.signal });
        }
        listener(navigator.onLine);
        return () => subscription.abort();
      },
    },
    sharing: {
      shareText: (text) => navigator.clipboard.writeText(text),
      shareDownload: downloadFile,
      saveToLibrary: (source) =>
        downloadFile('uri' in source ? { url: source.uri, fileName: 'capture' } : source).then(() => true),
    },
    system: {
      openSettings: async () => console.info('A phone would open the system settings.'),
      openUrl: async (url) => void open(url, '_blank', 'noopener'),
      lockOrientation: async () => undefined,
      authenticate: async () => false,
      deviceName: 'Browser preview',
      buildNumber: 1,
    },
    notifications: {
      getPermission: async () => (localStorage.getItem('dev.notificationPermission') ? 'undetermined' : 'granted'),
      requestPermission: async () => 'granted',
      present: async ({ title }) => console.info(`System notification: ${title}`),
      replaceScheduled: async () => undefined,
      setBadgeCount: async () => undefined,
      takeLaunchLink: () => null,
      subscribeToTaps: () => () => undefined,
      clear: async () => undefined,
    },
    DateTimePicker: PreviewDateTimePicker,
    RichTextEditor: PreviewRichTextEditor,
  };
}
