import { describeGuestError } from '../src/pages/guestErrors.js';

/** A refusal by the server or by the page itself. */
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

export function clearError(): void {
  getElement('error').textContent = '';
}

export function showError(error: unknown): void {
  const message = getElement('error');
  message.textContent = describeGuestError(error instanceof GuestError ? error.code : 'UNEXPECTED');
  message.scrollIntoView({ block: 'center' });
}

/** Shows `file` in an image or a player. A format that this browser cannot show is still sent. */
export function showPreview(id: string, file: Blob): void {
  const preview = getElement<HTMLImageElement | HTMLMediaElement>(id);
  URL.revokeObjectURL(preview.src);
  preview.onerror = () => (preview.hidden = true);
  preview.src = URL.createObjectURL(file);
  preview.hidden = false;
}
