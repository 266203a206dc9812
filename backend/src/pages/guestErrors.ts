// The guest page's script bundles this file too, so it imports nothing but the limits.
import { LIMITS } from '../limits.js';

const MESSAGES: Record<string, string> = {
  NOT_FOUND: 'This link no longer works. Ask the person who sent it for a new one.',
  CARD_CLOSED: 'This card has closed, so nothing more can be added.',
  CARD_FULL: 'This card is full.',
  DEVICE_LIMIT_REACHED: `You’ve added ${LIMITS.guestEntriesPerDevice} entries from this device, which is the most it can take.`,
  COOKIE_REQUIRED: 'This page needs its one cookie. Allow cookies for it, then try again.',
  RATE_LIMITED: 'This card is very busy right now. Please try again in a few minutes.',
  LINK_STORAGE_FULL: 'This card has no room for more photos or recordings. You can still write a message.',
  INVALID_INPUT: 'Please add your name and a message.',
  LIMIT_EXCEEDED: `That’s too long. A name can have ${LIMITS.nameLength} characters, and a message ${LIMITS.cardEntryLength.toLocaleString('en')}.`,
  FILE_TOO_LARGE: `That file is too big. The limit is ${LIMITS.uploadBytes / 1024 ** 2} MB.`,
  TOO_MANY_PIXELS: `That photo is too big. The limit is ${LIMITS.photoPixelCount / 1e6} megapixels.`,
  MEDIA_TOO_LONG: `That’s too long. A video can last ${LIMITS.cardVideoSeconds} seconds, and a voice note ${LIMITS.cardVoiceSeconds / 60} minutes.`,
  UNREADABLE_MEDIA: 'That file is damaged or incomplete. Please choose another.',
  UNSUPPORTED_MEDIA: 'That file isn’t a photo or video that we can open. Please choose another.',
  UNSUPPORTED_CODEC:
    'That video is in a format that some phones can’t play. Please record it with your phone’s camera, or choose an MP4 (H.264 or HEVC).',
  MICROPHONE_UNAVAILABLE:
    'We can’t use the microphone. Allow it in your browser’s settings for this page, or choose Write instead.',
  RECORDING_FAILED: 'This browser couldn’t prepare the recording. Please try again, or choose Write instead.',
  MISSING_FILE: 'Please add your photo or recording first, or choose Write.',
  NETWORK_ERROR: 'That didn’t get through. Check your connection and try again; nothing you added is lost.',
};

export function describeGuestError(code: string): string {
  return MESSAGES[code] ?? 'Something went wrong. Please try again.';
}
