import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { createDevBilling } from '../dev/billing';
import { FakeRichTextEditor } from './FakeRichTextEditor';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** In-memory device services. `network.setOnline` and `files.add` let a test act as the device. */
export function createFakeServices() {
  const fileBytes = new Map();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    secureStorage: createMemoryStorage(),
    documentStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
      setOnline(value) {
        isOnline = value;
        networkListeners.forEach((listener) => listener(value));
      },
    },
    files: {
      /** Makes `bytes` readable at the returned URI, as a picker would. */
      add(bytes) {
        const uri = `file:///picked/${randomUUID()}`;
        fileBytes.set(uri, bytes);
        return uri;
      },
      async importFile(uri) {
        const id = randomUUID();
        fileBytes.set(id, fileBytes.get(uri));
        return { id, bytes: fileBytes.get(id).length };
      },
      getUri: (id) => `file:///stored/${id}`,
      readChunk: async (id, offset, length) => Uint8Array.from(fileBytes.get(id).subarray(offset, offset + length)),
      findCameraOutput: jest.fn(async () => undefined),
      listIds: async () => [...fileBytes.keys()].filter((key) => !key.startsWith('file:')),
      remove: async (id) => void fileBytes.delete(id),
    },
    sharing: {
      shareText: jest.fn(async () => undefined),
      shareDownload: jest.fn(async () => undefined),
      saveToLibrary: jest.fn(async () => true),
    },
    system: {
      openSettings: jest.fn(),
      openUrl: jest.fn(async () => undefined),
      lockOrientation: jest.fn(async () => undefined),
      authenticate: jest.fn(async () => false),
      deviceName: 'Test phone',
      buildNumber: 1,
    },
    notifications: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      present: jest.fn(async () => undefined),
      replaceScheduled: jest.fn(async () => undefined),
      setBadgeCount: jest.fn(async () => undefined),
      takeLaunchLink: jest.fn(() => null),
      subscribeToTaps: jest.fn(() => () => undefined),
      clear: jest.fn(async () => undefined),
    },
    crashReporter: { recordError: jest.fn() },
    billing: createDevBilling(process.env.TEST_SERVER_URL),
    DateTimePicker: ({ label, value, onChange }) => (
      <TextInput accessibilityLabel={`${label} picker`} value={value} onChangeText={onChange} />
    ),
    RichTextEditor: FakeRichTextEditor,
  };
}
