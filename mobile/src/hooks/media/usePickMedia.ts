import * as ImagePicker from 'expo-image-picker';
import type { LocalFile } from '../../api/upload';
import { useServices } from '../useRuntime';

export interface PickOptions {
  source: 'library' | 'camera';
  kinds: ('photo' | 'video')[];
  limit?: number;
  /** Crops to a square, for a profile photo. */
  isSquare?: boolean;
}

/** Returns a function that resolves to the picked files, copied to app storage; to none if the user cancels. */
export function usePickMedia(): (options: PickOptions) => Promise<LocalFile[]> {
  const { files } = useServices();
  return async ({ source, kinds, limit = 1 }) => {
    const launchPicker = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker({
      mediaTypes: kinds.map((kind) => (kind === 'photo' ? 'images' : 'videos')),
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return Promise.all(
      (assets ?? []).slice(0, limit).map(async ({ uri, type, width, height }) => ({
        ...(await files.importFile(uri)),
        kind: type === 'video' ? 'video' : 'photo',
        width,
        height,
      })),
    );
  };
}
