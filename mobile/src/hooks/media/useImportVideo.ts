import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import type { LocalFile } from '../../api/upload';
import type { FileService } from '../../services/types';
import { useServices } from '../useRuntime';

const POSTER_EDGE = 1280;
const POSTER_TIME_SEC = 0.1;
const CAPTURE_ATTEMPT_COUNT = 10;
const CAPTURE_RETRY_DELAY_MS = 100;

/** On iOS, `replaceAsync` resolves before the video has loaded, and frame capture fails until it has. */
async function captureFrame(player: VideoPlayer): Promise<VideoThumbnail | undefined> {
  for (let attempt = 0; attempt < CAPTURE_ATTEMPT_COUNT; attempt++) {
    const [frame] = await player.generateThumbnailsAsync([POSTER_TIME_SEC], {
      maxWidth: POSTER_EDGE,
      maxHeight: POSTER_EDGE,
    });
    if (frame) return frame;
    await new Promise((resolve) => setTimeout(resolve, CAPTURE_RETRY_DELAY_MS));
  }
  return undefined;
}

async function createPoster(files: FileService, videoUri: string): Promise<LocalFile | undefined> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(videoUri);
    const frame = await captureFrame(player);
    if (!frame) return undefined;
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return { ...(await files.importFile(uri)), kind: 'photo', width, height };
  } catch {
    // This device may lack the video's codec, so the video is imported without a `poster`.
    return undefined;
  } finally {
    player.release();
  }
}

type VideoProperties = Pick<LocalFile, 'width' | 'height' | 'durationSec'>;

/** Returns a function that copies the video at `uri` to app storage and generates its `poster`. */
export function useImportVideo(): (uri: string, properties: VideoProperties) => Promise<LocalFile> {
  const { files } = useServices();
  return async (uri, properties) => {
    const file = await files.importFile(uri);
    const poster = await createPoster(files, files.getUri(file.id));
    const size = poster && { width: poster.width, height: poster.height };
    return { ...file, ...properties, ...size, kind: 'video', poster };
  };
}
