import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PHOTO_BYTES = readFileSync(join(__dirname, '../assets/icon.png'));
export const VIDEO_BYTES = readFileSync(join(__dirname, '../../backend/test/fixtures/geotagged-h264.mp4'));
export const AUDIO_BYTES = readFileSync(join(__dirname, '../../backend/dev/demo/sounds/happy-birthday.m4a'));
