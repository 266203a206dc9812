import { crc32, deflateSync } from 'node:zlib';
import { createBlockCounter } from './blockLimit.js';

const SIGNATURE_BYTES = 8;
/** The signature and the IHDR chunk, which comes first. */
const HEADER_BYTES = 33;
/** A chunk's length, type and checksum. */
const CHUNK_OVERHEAD_BYTES = 12;

/** The picture, its colour space and its animation. */
const KEPT_TYPES = 'IHDR PLTE IDAT IEND tRNS bKGD pHYs sBIT gAMA cHRM sRGB iCCP cICP acTL fcTL fdAT'.split(' ');

function insertChunk(file: Buffer, type: string, data: Buffer): Buffer {
  const chunk = Buffer.alloc(data.length + CHUNK_OVERHEAD_BYTES);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4, 'latin1');
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([file.subarray(0, HEADER_BYTES), chunk, file.subarray(HEADER_BYTES)]);
}

/** Declares that the pixels of `file`, a PNG without a profile, are in the colour space of the ICC `profile`. */
export function attachPngProfile(file: Buffer, profile: Buffer): Buffer {
  return insertChunk(file, 'iCCP', Buffer.concat([Buffer.from('icc\0\0', 'latin1'), deflateSync(profile)]));
}

export function rewritePng(file: Buffer, exif: Buffer): Buffer {
  const parts = [file.subarray(0, SIGNATURE_BYTES)];
  const countBlock = createBlockCounter();
  let type = '';
  for (let start = SIGNATURE_BYTES; start < file.length && type !== 'IEND';) {
    countBlock();
    const end = start + file.readUInt32BE(start) + CHUNK_OVERHEAD_BYTES;
    type = file.toString('latin1', start + 4, start + 8);
    if (KEPT_TYPES.includes(type)) parts.push(file.subarray(start, end));
    start = end;
  }
  return insertChunk(Buffer.concat(parts), 'eXIf', exif);
}
