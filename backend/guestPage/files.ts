import { LIMITS } from '../src/limits.js';
import { clearError, getElement, GuestError, markFileChosen, showError, showPreview } from './page.js';

const POSTER_EDGE = 960;
// iOS decodes no frame until the video plays or seeks.
const POSTER_TIME_SEC = 0.1;

/** Wires the file inputs of a photo or a video. Returns a function that gives the chosen file. */
export function createFileField(kind: 'photo' | 'video'): () => File | undefined {
  const caption = getElement(`${kind}-name`);
  const hint = caption.textContent;
  let chosenFile: File | undefined;

  function chooseFile(input: HTMLInputElement): void {
    const file = input.files?.[0];
    if (!file) return;
    if (file.size > LIMITS.uploadBytes) return showError(new GuestError('FILE_TOO_LARGE'));
    clearError();
    chosenFile = file;
    // An empty `value` lets the same file fire `change` again after its removal.
    input.value = '';
    markFileChosen(kind);
    caption.textContent = file.name;
    showPreview(`${kind}-preview`, file);
  }

  getElement(`${kind}-panel`).addEventListener('change', ({ target }) => chooseFile(target as HTMLInputElement));
  getElement(`${kind}-remove`).addEventListener('click', () => (caption.textContent = hint));
  return () => chosenFile;
}

function isVideoTooLong(): boolean {
  const { duration } = getElement<HTMLVideoElement>('video-preview');
  return Number.isFinite(duration) && Math.round(duration) > LIMITS.cardVideoSeconds;
}

export function assertVideoWithinLimit(): void {
  if (isVideoTooLong()) throw new GuestError('MEDIA_TOO_LONG');
}

export function watchVideoPreview(): void {
  const video = getElement<HTMLVideoElement>('video-preview');
  video.addEventListener('loadedmetadata', () => {
    video.currentTime = POSTER_TIME_SEC;
    if (isVideoTooLong()) showError(new GuestError('MEDIA_TOO_LONG'));
  });
}

/** The frame that the preview shows. Null when this browser cannot decode the video. */
export async function capturePoster(): Promise<Blob | null> {
  const video = getElement<HTMLVideoElement>('video-preview');
  if (video.readyState < video.HAVE_CURRENT_DATA || video.videoWidth === 0) return null;
  const scale = Math.min(1, POSTER_EDGE / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg'));
}
