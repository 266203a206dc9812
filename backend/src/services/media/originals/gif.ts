import { createBlockCounter } from './blockLimit.js';

const INTRODUCERS = { extension: 0x21, image: 0x2c, trailer: 0x3b };
const LABELS = { graphicControl: 0xf9, application: 0xff };
/** The loop count and the colour profile. */
const KEPT_APPLICATIONS = ['NETSCAPE2.0', 'ICCRGBG1012'];
const SCREEN_FLAGS_OFFSET = 10;
const HEADER_BYTES = 13;
const IMAGE_DESCRIPTOR_BYTES = 10;

function getColorTableBytes(flags: number): number {
  return flags & 0x80 ? 3 * 2 ** ((flags & 0x07) + 1) : 0;
}

/** The offset after the sub-blocks at `start`. Each begins with its length, and an empty one ends them. */
function skipSubBlocks(file: Buffer, start: number): number {
  let offset = start;
  while (file.readUInt8(offset) > 0) offset += file.readUInt8(offset) + 1;
  return offset + 1;
}

function skipImage(file: Buffer, start: number): number {
  const descriptorEnd = start + IMAGE_DESCRIPTOR_BYTES;
  const codeSizeOffset = descriptorEnd + getColorTableBytes(file.readUInt8(descriptorEnd - 1));
  return skipSubBlocks(file, codeSizeOffset + 1);
}

function isKeptExtension(block: Buffer): boolean {
  const isKeptApplication =
    block[1] === LABELS.application && KEPT_APPLICATIONS.includes(block.toString('latin1', 3, 14));
  return isKeptApplication || block[1] === LABELS.graphicControl;
}

/** GIF cannot hold EXIF. */
export function rewriteGif(file: Buffer): Buffer {
  let start = HEADER_BYTES + getColorTableBytes(file.readUInt8(SCREEN_FLAGS_OFFSET));
  const parts = [file.subarray(0, start)];
  const countBlock = createBlockCounter();
  while (file[start] === INTRODUCERS.image || file[start] === INTRODUCERS.extension) {
    countBlock();
    const isImage = file[start] === INTRODUCERS.image;
    const block = file.subarray(start, isImage ? skipImage(file, start) : skipSubBlocks(file, start + 2));
    if (isImage || isKeptExtension(block)) parts.push(block);
    start += block.length;
  }
  return Buffer.concat([...parts, Buffer.of(INTRODUCERS.trailer)]);
}
