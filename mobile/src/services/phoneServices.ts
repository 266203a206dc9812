import { Paths } from 'expo-file-system';
import { DateTimePicker } from './DateTimePicker';
import { createFileService } from './files';
import { createNetworkService } from './network';
import { createNotificationService } from './notifications';
import { RichTextEditor } from './RichTextEditor';
import { createSharingService } from './sharing';
import { createFileStorage, createSecureStorage } from './storage';
import { createSystemService } from './system';
import type { PlatformServices } from './types';

export function createPhoneServices(): PlatformServices {
  return {
    secureStorage: createSecureStorage(),
    documentStorage: createFileStorage(Paths.document),
    cacheStorage: createFileStorage(Paths.cache),
    files: createFileService(),
    network: createNetworkService(),
    sharing: createSharingService(),
    system: createSystemService(),
    notifications: createNotificationService(),
    DateTimePicker,
    RichTextEditor,
  };
}
