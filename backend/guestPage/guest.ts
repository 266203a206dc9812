import { clsx } from 'clsx';
import { assertVideoWithinLimit, capturePoster, createFileField, watchVideoPreview } from './files.js';
import {
  clearError,
  getElement,
  GuestError,
  hasFile,
  labels,
  removeFile,
  showError,
  type MediaEntryKind,
} from './page.js';
import { sendEntry, uploadFile } from './requests.js';
import { createVoiceField } from './voice.js';

const MEDIA_KINDS: MediaEntryKind[] = ['photo', 'voice', 'video'];

const form = getElement<HTMLFormElement>('entry');
const progress = getElement<HTMLProgressElement>('progress');
const submitButton = getElement<HTMLButtonElement>('submit');
const voiceField = createVoiceField();
const fileGetters = { photo: createFileField('photo'), voice: voiceField.getFile, video: createFileField('video') };
/** Caches the `mediaId` of each uploaded file, so a retry of `sendEntry` skips the upload. */
const mediaIds = new WeakMap<Blob, string>();

function getField(name: string): string {
  return (form.elements.namedItem(name) as HTMLInputElement | RadioNodeList).value;
}

/** A panel with a file stays visible under every kind, because its file is part of the entry. */
function showKind(): void {
  const kind = getField('kind');
  const isText = kind === 'text';
  const textArea = getElement<HTMLTextAreaElement>('text');
  for (const panelKind of MEDIA_KINDS) {
    const panel = getElement(`${panelKind}-panel`);
    panel.hidden = panelKind !== kind && !hasFile(panelKind);
    panel.classList.toggle('compact', panelKind !== kind);
  }
  getElement('text-label').textContent = isText ? labels.messageLabel : labels.captionLabel;
  textArea.required = isText && !MEDIA_KINDS.some(hasFile);
  textArea.className = clsx('input handwriting', !isText && 'caption');
  voiceField.stopRecording();
}

/** The kind of the chosen file, whichever kind is selected, or "text" without one. */
function getEntryKind(): MediaEntryKind | 'text' {
  const [fileKind, ...otherKinds] = MEDIA_KINDS.filter(hasFile);
  if (otherKinds.length > 0) throw new GuestError('SEVERAL_FILES');
  if (!fileKind && getField('kind') !== 'text') throw new GuestError('MISSING_FILE');
  return fileKind ?? 'text';
}

async function uploadMedia(kind: MediaEntryKind): Promise<string> {
  const file = await fileGetters[kind]();
  if (!file) throw new GuestError('MISSING_FILE');
  const earlierId = mediaIds.get(file);
  if (earlierId) return earlierId;

  if (kind === 'video') assertVideoWithinLimit();
  progress.hidden = false;
  const poster = kind === 'video' ? await capturePoster() : null;
  const posterId = poster ? await uploadFile(poster, { kind: 'photo' }) : undefined;
  const query = { kind: kind === 'voice' ? 'audio' : kind, posterId };
  const mediaId = await uploadFile(file, query, (fraction) => (progress.value = fraction));
  mediaIds.set(file, mediaId);
  return mediaId;
}

function showSending(isSending: boolean): void {
  submitButton.disabled = isSending;
  submitButton.textContent = isSending ? labels.sending : labels.submit;
  progress.hidden = true;
  progress.value = 0;
}

async function submitEntry(): Promise<void> {
  clearError();
  showSending(true);
  try {
    const kind = getEntryKind();
    const mediaId = kind === 'text' ? undefined : await uploadMedia(kind);
    await sendEntry({
      entryId: getField('entryId'),
      guestName: getField('guestName'),
      text: getField('text'),
      kind,
      mediaId,
    });
    // `replace` removes the form, whose `entryId` is used, from the history.
    location.replace(`${location.pathname}/thanks`);
  } catch (error) {
    showSending(false);
    showError(error);
  }
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  void submitEntry();
});
getElement('kinds').addEventListener('change', () => {
  clearError();
  showKind();
});
for (const kind of MEDIA_KINDS) {
  getElement(`${kind}-remove`).addEventListener('click', () => {
    removeFile(kind);
    clearError();
    showKind();
  });
}
getElement('kinds').hidden = false;
watchVideoPreview();
showKind();
