// The structures are those of ISO/IEC 14496-12. Every offset is from the start of the file.

import { createBlockCounter } from './blockLimit.js';

export interface Range {
  start: number;
  end: number;
}

export interface Box extends Range {
  type: string;
  contentStart: number;
}

export interface Item {
  type: string;
  extents: Range[];
}

const BOX_HEADER_BYTES = 8;
/** The version and the flags of a full box. */
const VERSION_BYTES = 4;
const CONSTRUCTION_METHODS = { fileOffset: 0, itemDataOffset: 1 };

/** Stops at bytes that are not a box, which some phones append. */
export function listBoxes(file: Buffer, range: Range): Box[] {
  const boxes: Box[] = [];
  const countBlock = createBlockCounter();
  for (let start = range.start; start + BOX_HEADER_BYTES <= range.end;) {
    countBlock();
    // Size 1 means that a 64-bit size follows the type; 0, the rest of the range.
    const shortSize = file.readUInt32BE(start);
    const size = shortSize === 1 ? Number(file.readBigUInt64BE(start + 8)) : shortSize || range.end - start;
    if (size < BOX_HEADER_BYTES || start + size > range.end) break;
    const contentStart = start + BOX_HEADER_BYTES + (shortSize === 1 ? 8 : 0);
    boxes.push({ type: file.toString('latin1', start + 4, start + 8), start, contentStart, end: start + size });
    start += size;
  }
  return boxes;
}

export function listChildren(file: Buffer, box: Box): Box[] {
  const entryCountBytes = file.readUInt8(box.contentStart) === 0 ? 2 : 4;
  const skippedBytes = { meta: VERSION_BYTES, iinf: VERSION_BYTES + entryCountBytes }[box.type] ?? 0;
  return listBoxes(file, { start: box.contentStart + skippedBytes, end: box.end });
}

export function requireBox(boxes: Box[], type: string): Box {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw new Error(`The file has no complete "${type}" box.`);
  return box;
}

/** Each call of the result reads the next `byteCount` bytes of `box` as an unsigned integer. */
function createReader(file: Buffer, box: Box): (byteCount: number) => number {
  let offset = box.contentStart;
  return (byteCount) => {
    offset += byteCount;
    if (offset > box.end) throw new Error(`The "${box.type}" box ends at byte ${box.end}, within a field.`);
    return file.subarray(offset - byteCount, offset).reduce((value, byte) => value * 256 + byte, 0);
  };
}

function readItemTypes(file: Buffer, itemInformation: Box): Map<number, string> {
  const entries = listChildren(file, itemInformation).map((entry) => {
    const idBytes = file.readUInt8(entry.contentStart) < 3 ? 2 : 4;
    const idOffset = entry.contentStart + VERSION_BYTES;
    // The protection index lies between the id and the type.
    const typeOffset = idOffset + idBytes + 2;
    return [file.readUIntBE(idOffset, idBytes), file.toString('latin1', typeOffset, typeOffset + 4)] as const;
  });
  return new Map(entries);
}

/** The items that the children of the "meta" box describe. */
export function listItems(file: Buffer, metaChildren: Box[]): Item[] {
  const types = readItemTypes(file, requireBox(metaChildren, 'iinf'));
  const readNumber = createReader(file, requireBox(metaChildren, 'iloc'));
  const version = readNumber(VERSION_BYTES) >>> 24;
  const fieldSizes = readNumber(2);
  const [offsetBytes = 0, lengthBytes = 0, baseBytes = 0, indexBytes = 0] = [12, 8, 4, 0].map(
    (shift) => (fieldSizes >> shift) & 0x0f,
  );
  const idBytes = version < 2 ? 2 : 4;
  const countBlock = createBlockCounter();

  function readExtent(baseOffset: number): Range {
    countBlock();
    if (version > 0) readNumber(indexBytes);
    const start = baseOffset + readNumber(offsetBytes);
    return { start, end: start + readNumber(lengthBytes) };
  }

  function readItem(): Item {
    countBlock();
    const type = types.get(readNumber(idBytes)) ?? '';
    const method = version > 0 ? readNumber(2) & 0x0f : CONSTRUCTION_METHODS.fileOffset;
    if (!Object.values(CONSTRUCTION_METHODS).includes(method))
      throw new Error(`Construction method ${method} is unknown.`);
    const origin = method === CONSTRUCTION_METHODS.fileOffset ? 0 : requireBox(metaChildren, 'idat').contentStart;
    const dataReferenceIndex = readNumber(2);
    const baseOffset = origin + readNumber(baseBytes);
    const extents = Array.from({ length: readNumber(2) }, () => readExtent(baseOffset));
    return { type, extents: dataReferenceIndex === 0 ? extents : [] };
  }

  return Array.from({ length: readNumber(idBytes) }, readItem);
}
