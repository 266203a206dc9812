import { createBlockCounter } from './blockLimit.js';
import { EXIF_IDENTIFIER } from './exif.js';

const MARKERS = { startOfImage: 0xd8, endOfImage: 0xd9, startOfScan: 0xda, app0: 0xe0, app1: 0xe1 };

/** The application segments that decoding needs: JFIF, the colour profile and Adobe's colour transform. */
const KEPT_IDENTIFIERS: Record<number, string> = { 0xe0: 'JFIF\0', 0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe' };

interface Segment {
  marker: number;
  /** With the marker, and for a scan also its entropy-coded data. */
  bytes: Buffer;
}

const END_SEGMENT: Segment = { marker: MARKERS.endOfImage, bytes: Buffer.of(0xff, MARKERS.endOfImage) };

/** The offset of the next marker, or `file.length`. Stuffed bytes, fill bytes and restart markers are passed over. */
function findMarker(file: Buffer, start: number): number {
  for (let offset = start; offset < file.length; offset++) {
    if (file[offset] !== 0xff) continue;
    const code = file[offset + 1] ?? 0;
    const isRestart = code >= 0xd0 && code <= 0xd7;
    if (code !== 0x00 && code !== 0xff && !isRestart) return offset;
  }
  return file.length;
}

/** The segments after the start marker, up to the first picture's end marker. A motion photo's clip follows that. */
function* readSegments(file: Buffer): Generator<Segment> {
  const countBlock = createBlockCounter();
  let start = findMarker(file, 2);
  while (start < file.length) {
    countBlock();
    const marker = file.readUInt8(start + 1);
    // A second start marker begins another picture, with its own metadata, after one that has no end marker.
    if (marker === MARKERS.endOfImage || marker === MARKERS.startOfImage) return yield END_SEGMENT;
    const headerEnd = start + 2 + file.readUInt16BE(start + 2);
    const nextStart = findMarker(file, headerEnd);
    yield { marker, bytes: file.subarray(start, marker === MARKERS.startOfScan ? nextStart : headerEnd) };
    start = nextStart;
  }
}

function isKept({ marker, bytes }: Segment): boolean {
  const identifier = KEPT_IDENTIFIERS[marker];
  return identifier ? bytes.toString('latin1', 4, 4 + identifier.length) === identifier : marker < MARKERS.app0;
}

function encodeExifSegment(exif: Buffer): Buffer {
  const header = Buffer.from([0xff, MARKERS.app1, 0, 0]);
  header.writeUInt16BE(2 + EXIF_IDENTIFIER.length + exif.length, 2);
  return Buffer.concat([header, EXIF_IDENTIFIER, exif]);
}

export function rewriteJpeg(file: Buffer, exif: Buffer): Buffer {
  const segments = [...readSegments(file)].filter(isKept);
  const parts = segments.map(({ bytes }) => bytes);
  // JFIF must be the first segment.
  parts.splice(segments[0]?.marker === MARKERS.app0 ? 1 : 0, 0, encodeExifSegment(exif));
  return Buffer.concat([Buffer.from([0xff, MARKERS.startOfImage]), ...parts]);
}
