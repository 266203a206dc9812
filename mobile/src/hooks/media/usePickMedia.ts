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
  });
  return assets ?? [];
}

/**
 * Returns a function that resolves to the picked files, copied to app storage, or to an empty array on cancel. It shows
 * the messages for a denied permission and for a file above `FILE_LIMITS`.
 */
export function usePickMedia(): (options: PickOptions) => Promise<LocalFile[]> {
  const { t } = useTranslation();
  const { files } = useServices();
  const { showToast } = useFeedback();
  const explainDeniedAccess = useExplainDeniedAccess();
  const importVideo = useImportVideo();
  const cameraLaunch = useCameraLaunch();

  async function importAsset({ uri, type, width, height, duration }: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
    if (type === 'video') return importVideo(uri, { width, height, durationSec: (duration ?? 0) / 1000 });
    return { ...(await files.importFile(uri)), kind: 'photo', width, height };
  }

  async function importAssets(assets: ImagePicker.ImagePickerAsset[], limit: number): Promise<LocalFile[]> {
    const acceptedAssets = assets.filter(({ fileSize = 0 }) => fileSize <= LIMITS.uploadBytes);
    if (acceptedAssets.length < assets.length) showToast(t('media.errors.FILE_TOO_LARGE'));
    else if (assets.length > limit) showToast(t('media.tooMany', { count: limit }));
    const importedFiles = [];
    for (const asset of acceptedAssets.slice(0, limit)) importedFiles.push(await importAsset(asset));
    return importedFiles;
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
      return await importAssets(await launchPicker(options), options.limit ?? 1);
    } catch {
      showToast(t('media.pickFailed'));
      return [];
    } finally {
      cameraLaunch.clear();
    }
  };
}
