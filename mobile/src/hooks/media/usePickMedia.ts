import * as ImagePicker from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import type { LocalFile } from '../../api/upload';
import { useFeedback } from '../useFeedback';
import { useServices } from '../useRuntime';
import { useCameraLaunch } from './useCaptureRecovery';
import { useExplainDeniedAccess } from './useExplainDeniedAccess';
import { useImportVideo } from './useImportVideo';

export interface PickOptions {
  source: 'library' | 'camera';
  kinds: ('photo' | 'video')[];
  limit?: number;
  /** Crops to a square, for a profile photo. */
  isSquare?: boolean;
}

/** About 170 MB at 1080p. A camera that records at a higher rate, or ignores the cap, can still pass the upload limit. */
const MAX_RECORDING_SECONDS = 90;

function isOversized({ fileSize = 0 }: ImagePicker.ImagePickerAsset): boolean {
  return fileSize > LIMITS.uploadBytes;
}

async function launchPicker(options: PickOptions): Promise<ImagePicker.ImagePickerAsset[]> {
  const { source, kinds, limit = 1, isSquare = false } = options;
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: kinds.map((kind) => (kind === 'photo' ? 'images' : 'videos')),
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    allowsEditing: isSquare,
    aspect: [1, 1],
    shouldDownloadFromNetwork: true,
    ...(source === 'camera' && { videoMaxDuration: MAX_RECORDING_SECONDS }),
  });
  return assets ?? [];
}

/**
 * Returns a function that resolves to the picked files, copied to app storage, or to an empty array on cancel. It shows
 * the messages for a denied permission and for a file above `FILE_LIMITS`.
 */
export function usePickMedia(): (options: PickOptions) => Promise<LocalFile[]> {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const { confirm, showToast } = useFeedback();
  const explainDeniedAccess = useExplainDeniedAccess();
  const importVideo = useImportVideo();
  const cameraLaunch = useCameraLaunch();

  async function importAsset({ uri, type, width, height, duration }: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
    if (type === 'video') return importVideo(uri, { width, height, durationSec: (duration ?? 0) / 1000 });
    return { ...(await files.importFile(uri)), kind: 'photo', width, height };
  }

  async function importAssets(assets: ImagePicker.ImagePickerAsset[], limit: number): Promise<LocalFile[]> {
    const acceptedAssets = assets.filter((asset) => !isOversized(asset));
    if (acceptedAssets.length < assets.length) showToast(t('media.errors.FILE_TOO_LARGE'));
    else if (assets.length > limit) showToast(t('media.tooMany', { count: limit }));
    const importedFiles = [];
    for (const asset of acceptedAssets.slice(0, limit)) importedFiles.push(await importAsset(asset));
    return importedFiles;
  }

  /** The camera's output has no copy in the photo library, so it would be lost. */
  async function offerToSave({ uri }: ImagePicker.ImagePickerAsset): Promise<void> {
    const question = {
      title: t('media.recordingTooLargeTitle'),
      message: t('media.recordingTooLargeMessage'),
      confirmLabel: t('media.save'),
      cancelLabel: t('common.discard'),
    };
    while (await confirm(question)) {
      if (await sharing.saveToLibrary({ uri }).catch(() => false)) return showToast(t('media.saved'));
      await explainDeniedAccess('library');
    }
  }

  return async (options) => {
    // Only `source` "camera" requires a permission; the library uses the system picker.
    if (options.source === 'camera') {
      if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        await explainDeniedAccess('camera');
        return [];
      }
      cameraLaunch.update({ kind: options.kinds.includes('photo') ? 'photo' : 'video', launchedAtMs: Date.now() });
    }
    try {
      const assets = await launchPicker(options);
      const oversizedRecording = options.source === 'camera' && assets.find(isOversized);
      if (!oversizedRecording) return await importAssets(assets, options.limit ?? 1);
      await offerToSave(oversizedRecording);
      return [];
    } catch {
      showToast(t('media.pickFailed'));
      return [];
    } finally {
      cameraLaunch.clear();
    }
  };
}
