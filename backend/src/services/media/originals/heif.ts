import { LIMITS } from '../../../limits.js';
import { EXIF_IDENTIFIER } from './exif.js';
import { listBoxes, listChildren, listItems, requireBox, type Box, type Item, type Range } from './heifBoxes.js';

/** Coded pictures, and those derived from them, such as a grid of tiles. */
const PICTURE_ITEM_TYPES = ['hvc1', 'av01', 'grid', 'iden', 'iovl', 'tmap'];
const KEPT_META_TYPES = ['hdlr', 'dinf', 'pitm', 'iinf', 'iref', 'iprp', 'iloc', 'grpl'];
/** Boxes that hold the bytes of items. */
const DATA_TYPES = ['mdat', 'idat'];
/** Item properties with free text or a vendor's data. */
const REMOVED_PROPERTY_TYPES = ['udes', 'uuid'];
const EMPTY_XMP = Buffer.from('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>');

/** Zeroes the content of `box`, and renames it "free" unless it holds items. */
function clearBox(output: Buffer, box: Box): void {
  output.fill(0, box.contentStart, box.end);
  if (!DATA_TYPES.includes(box.type)) output.write('free', box.start + 4, 'latin1');
}

function clearBoxes(output: Buffer, topLevelBoxes: Box[], metaChildren: Box[]): void {
  const itemProperties = listChildren(output, requireBox(metaChildren, 'iprp'));
  const properties = listChildren(output, requireBox(itemProperties, 'ipco'));
  const clearedBoxes = [
    ...topLevelBoxes.filter(({ type }) => type !== 'ftyp' && type !== 'meta'),
    ...metaChildren.filter(({ type }) => !KEPT_META_TYPES.includes(type)),
    ...properties.filter(({ type }) => REMOVED_PROPERTY_TYPES.includes(type)),
  ];
  for (const box of clearedBoxes) clearBox(output, box);
}

/** An image sequence loses its tracks with the "moov" box, so its brands become those of its still picture. */
function removeSequenceBrands(output: Buffer, { contentStart, end }: Box): void {
  const brands = output.toString('latin1', contentStart, end);
  output.write(brands.replaceAll('avis', 'avif').replaceAll('msf1', 'mif1'), contentStart, 'latin1');
}

function writeIfFitting(output: Buffer, { start, end }: Range, content: Buffer, paddingByte: number): void {
  if (content.length <= end - start) content.copy(output.fill(paddingByte, start, end), start);
}

/** Extents may overlap, so the file's size does not bound the bytes that rewriting `items` copies. */
function assertBoundedSize(items: Item[]): void {
  const byteCount = items.flatMap(({ extents }) => extents).reduce((sum, { start, end }) => sum + end - start, 0);
  if (byteCount > LIMITS.uploadBytes) throw new Error(`The items have ${byteCount} bytes in all.`);
}

/** For HEIC and AVIF. Items are addressed by offset, so whatever is removed is zeroed where it stands. */
export function rewriteHeif(file: Buffer, exif: Buffer): Buffer {
  const allBoxes = listBoxes(file, { start: 0, end: file.length });
  const boxes = allBoxes.slice(0, allBoxes.findLastIndex(({ type }) => type === 'meta' || type === 'mdat') + 1);
  const metaChildren = listChildren(file, requireBox(boxes, 'meta'));
  const output = Buffer.from(file.subarray(0, boxes.at(-1)?.end));
  clearBoxes(output, boxes, metaChildren);
  removeSequenceBrands(output, requireBox(boxes, 'ftyp'));

  // An Exif item starts with the 32-bit offset of its TIFF header.
  const exifItem = Buffer.concat([Buffer.of(0, 0, 0, EXIF_IDENTIFIER.length), EXIF_IDENTIFIER, exif]);
  const items = listItems(file, metaChildren);
  assertBoundedSize(items);
  for (const { type, extents } of items) {
    const [firstExtent] = extents;
    const isStored = firstExtent && extents.every(({ end }) => end <= output.length);
    if (PICTURE_ITEM_TYPES.includes(type)) {
      // libheif would decode the missing tiles of a truncated file as blank, without an error.
      if (firstExtent && !isStored) throw new Error(`A "${type}" item ends after byte ${output.length}.`);
      if (extents.some(({ start, end }) => start === end)) throw new Error(`A "${type}" item has an empty extent.`);
      for (const { start, end } of extents) file.copy(output, start, start, end);
    } else if (isStored && type === 'Exif') {
      writeIfFitting(output, firstExtent, exifItem, 0x00);
    } else if (isStored && type === 'mime') {
      writeIfFitting(output, firstExtent, EMPTY_XMP, 0x20);
    }
  }
  return output;
}
