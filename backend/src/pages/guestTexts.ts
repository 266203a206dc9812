import type { Translator } from '../i18n/index.js';
import { LIMITS } from '../limits.js';

/** Returns the message of each error code, and `UNEXPECTED` for any other. */
function getGuestErrors(t: Translator): Record<string, string> & { UNEXPECTED: string } {
  return t('guestCard.errors', {
    returnObjects: true,
    entryCount: LIMITS.guestEntriesPerDevice,
    nameLength: LIMITS.nameLength,
    entryLength: LIMITS.cardEntryLength,
    megabytes: LIMITS.uploadBytes / 1024 ** 2,
    megapixels: LIMITS.photoPixelCount / 1e6,
    videoSeconds: LIMITS.cardVideoSeconds,
    voiceMinutes: LIMITS.cardVoiceSeconds / 60,
  });
}

export function describeGuestError(t: Translator, code: string): string {
  const errors = getGuestErrors(t);
  return errors[code] ?? errors.UNEXPECTED;
}

/** The JSON that `guestPage/page.ts` reads from the form. The script replaces `{elapsed}` and `{limit}`. */
export function serializeScriptTexts(t: Translator): string {
  const labels = t('guestCard.script', { returnObjects: true, elapsed: '{elapsed}', limit: '{limit}' });
  return JSON.stringify({ labels, errors: getGuestErrors(t) });
}
