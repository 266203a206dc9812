import { createBlockCounter } from './blockLimit.js';

/** "RIFF", the length of the rest, and "WEBP". */
const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const KEPT_TYPES = ['VP8X', 'VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP'];
/** Bits of the first data byte of the VP8X chunk. */
const FLAGS = { hasExif: 0x08, hasXmp: 0x04 };

function getPaddedChunkBytes(dataBytes: number): number {
  return CHUNK_HEADER_BYTES + dataBytes + (dataBytes % 2);
}

function encodeExifChunk(exif: Buffer): Buffer {
  const chunk = Buffer.alloc(getPaddedChunkBytes(exif.length));
  chunk.write('EXIF', 'latin1');
  chunk.writeUInt32LE(exif.length, 4);
  exif.copy(chunk, CHUNK_HEADER_BYTES);
  return chunk;
}

export function rewriteWebp(file: Buffer, exif: Buffer): Buffer {
  const parts = [file.subarray(0, FILE_HEADER_BYTES)];
  const countBlock = createBlockCounter();
  const fileEnd = CHUNK_HEADER_BYTES + file.readUInt32LE(4);
  for (let start = FILE_HEADER_BYTES; start < fileEnd;) {
    countBlock();
    const end = start + getPaddedChunkBytes(file.readUInt32LE(start + 4));
    if (KEPT_TYPES.includes(file.toString('latin1', start, start + 4))) parts.push(file.subarray(start, end));
    start = end;
  }
  // Only the extended format, which starts with VP8X, can have metadata.
  const isExtended = file.toString('latin1', FILE_HEADER_BYTES, FILE_HEADER_BYTES + 4) === 'VP8X';
  const output = Buffer.concat(isExtended ? [...parts, encodeExifChunk(exif)] : parts);
  const flagsOffset = FILE_HEADER_BYTES + CHUNK_HEADER_BYTES;
  if (isExtended) output.writeUInt8((output.readUInt8(flagsOffset) & ~FLAGS.hasXmp) | FLAGS.hasExif, flagsOffset);
  output.writeUInt32LE(output.length - CHUNK_HEADER_BYTES, 4);
  return output;
}
