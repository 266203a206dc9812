import type { ComponentType } from 'react';
import type { BillingService } from './billing';
import type { RichTextEditorProps } from './RichTextEditor';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Files in the app's own storage. They are kept by id, because iOS moves that directory on updates. */
export interface FileService {
  importFile(sourceUri: string): Promise<{ id: string; bytes: number }>;
  getUri(id: string): string;
  /** The returned array owns its whole buffer. */
  readChunk(id: string, offset: number, length: number): Promise<Uint8Array>;
  /** The URI of a file that the system camera has written since `launchedAtMs` and that the picker never returned. */
  findCameraOutput(launchedAtMs: number): Promise<string | undefined>;
  listIds(): Promise<string[]>;
  remove(id: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface Download {
  url: string;
  fileName: string;
  headers?: Record<string, string>;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  /** Downloads a file and opens the system's share sheet for it. */
  shareDownload(download: Download): Promise<void>;
  /** Resolves to false if the photo library permission is denied. */
  saveToLibrary(source: Download | { uri: string }): Promise<boolean>;
}

export interface SystemService {
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  lockOrientation(orientation: 'portrait' | 'landscape'): Promise<void>;
  /** Asks for the device's biometrics. Resolves to false if there are none or they fail. */
  authenticate(reason: string): Promise<boolean>;
  deviceName: string;
  buildNumber: number;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface SystemNotification {
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  link: string;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  present(notification: SystemNotification): Promise<void>;
  replaceScheduled(notifications: (SystemNotification & { date: Date })[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Returns the `link` of the notification that launched the app, once; otherwise null. */
  takeLaunchLink(): string | null;
  subscribeToTaps(listener: (link: string) => void): () => void;
  /** Removes every shown and scheduled notification. */
  clear(): Promise<void>;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" or "HH:mm". */
  value: string;
  onChange(value: string): void;
  onClose(): void;
}

export interface PlatformServices {
  secureStorage: KeyValueStorage;
  /** For what the user made and the server does not have: unsent writes and drafts. */
  documentStorage: KeyValueStorage;
  /** For copies of the server's data. It is left out of the phone's backups, and the system may empty it. */
  cacheStorage: KeyValueStorage;
  files: FileService;
  network: NetworkService;
  sharing: SharingService;
  system: SystemService;
  notifications: NotificationService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RichTextEditor: ComponentType<RichTextEditorProps>;
}

/** The services that an entry point passes to `createRuntime`. */
export interface DeviceServices extends PlatformServices {
  billing: BillingService;
  crashReporter: CrashReporter;
}
