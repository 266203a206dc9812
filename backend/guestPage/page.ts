import type { guestCard } from '../src/i18n/en/guestCard.js';

interface PageTexts {
  labels: Record<keyof typeof guestCard.script, string>;
  errors: Record<string, string> & { UNEXPECTED: string };
}

/** `code` is an API error code or one that the script raises; both are keys of `guestCard.errors`. */
export class GuestError extends Error {
  constructor(readonly code: string) {
    super(`The entry was refused with the code "${code}".`);
  }
}

export function getElement<Element extends HTMLElement = HTMLElement>(id: string): Element {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with the id "${id}".`);
  return element as Element;
}

/** The output of the server's `serializeScriptTexts`, in the language of the page. */
const { labels, errors } = JSON.parse(getElement('entry').dataset.texts!) as PageTexts;

export { labels };

export function clearError(): void {
  getElement('error').textContent = '';
}

export function showError(error: unknown): void {
  const message = getElement('error');
  message.textContent = (error instanceof GuestError && errors[error.code]) || errors.UNEXPECTED;
  message.scrollIntoView({ block: 'center' });
}

/** Sets `file` as the `src` of the element `id`, which is hidden if the browser cannot decode it. */
export function showPreview(id: string, file: Blob): void {
  const preview = getElement<HTMLImageElement | HTMLMediaElement>(id);
  URL.revokeObjectURL(preview.src);
  preview.onerror = () => (preview.hidden = true);
  preview.src = URL.createObjectURL(file);
  preview.hidden = false;
}

export type MediaEntryKind = 'photo' | 'voice' | 'video';

/** Shows the button that removes the file of `kind`. The button is visible exactly while `hasFile(kind)` is true. */
export function markFileChosen(kind: MediaEntryKind): void {
  getElement(`${kind}-remove`).hidden = false;
}

export function hasFile(kind: MediaEntryKind): boolean {
  return !getElement(`${kind}-remove`).hidden;
}

export function removeFile(kind: MediaEntryKind): void {
  const preview = getElement(`${kind}-preview`);
  if (preview instanceof HTMLMediaElement) preview.pause();
  preview.hidden = true;
  getElement(`${kind}-remove`).hidden = true;
}
