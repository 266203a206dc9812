import type { CaptureTime } from './tags.js';

const TAGS = { orientation: 0x0112, exifDirectory: 0x8769, dateTimeOriginal: 0x9003, offsetTimeOriginal: 0x9011 };
const TYPES = { ascii: 2, short: 3, long: 4 };
/** Big-endian, with the first directory at byte 8. */
const TIFF_HEADER = Buffer.from('4d4d002a00000008', 'hex');
const ENTRY_BYTES = 12;

/** Precedes the block in JPEG and HEIF. */
export const EXIF_IDENTIFIER = Buffer.from('Exif\0\0', 'latin1');

interface Entry {
  tag: number;
  type: number;
  count: number;
  /** A SHORT in the high two bytes, a LONG, or the offset of a longer value. */
  value: number;
}

function getDirectoryBytes(entryCount: number): number {
  return 2 + entryCount * ENTRY_BYTES + 4;
}

function encodeDirectory(entries: Entry[]): Buffer {
  const directory = Buffer.alloc(getDirectoryBytes(entries.length));
  directory.writeUInt16BE(entries.length);
  entries.forEach(({ tag, type, count, value }, index) => {
    const offset = 2 + index * ENTRY_BYTES;
    directory.writeUInt16BE(tag, offset);
    directory.writeUInt16BE(type, offset + 2);
    directory.writeUInt32BE(count, offset + 4);
    directory.writeUInt32BE(value, offset + 8);
  });
  return directory;
}

/** A directory at `directoryOffset`, followed by its texts, each of which is longer than 4 bytes. */
function encodeTextDirectory(directoryOffset: number, fields: { tag: number; text: string }[]): Buffer {
  const values = fields.map(({ text }) => Buffer.from(`${text}\0`, 'latin1'));
  const valuesOffset = directoryOffset + getDirectoryBytes(fields.length);
  const entries = fields.map(({ tag, text }, index) => {
    const value = valuesOffset + Buffer.concat(values.slice(0, index)).length;
    return { tag, type: TYPES.ascii, count: text.length + 1, value };
  });
  return Buffer.concat([encodeDirectory(entries), ...values]);
}

/** EXIF cannot hold a date without its day. */
function listTimeFields(time: CaptureTime | null): { tag: number; text: string }[] {
  if (!time || time.localTime.length < 'YYYY-MM-DD'.length) return [];
  const [date = '', timeOfDay = '00:00:00'] = time.localTime.split('T');
  const dateField = { tag: TAGS.dateTimeOriginal, text: `${date.replaceAll('-', ':')} ${timeOfDay}` };
  return time.offset ? [dateField, { tag: TAGS.offsetTimeOriginal, text: time.offset }] : [dateField];
}

/** An EXIF block, in TIFF form, that has `orientation` and `time` and nothing else. */
export function encodeExif(orientation: number, time: CaptureTime | null): Buffer {
  const orientationEntry = { tag: TAGS.orientation, type: TYPES.short, count: 1, value: orientation << 16 };
  const timeFields = listTimeFields(time);
  if (timeFields.length === 0) return Buffer.concat([TIFF_HEADER, encodeDirectory([orientationEntry])]);
  const exifOffset = TIFF_HEADER.length + getDirectoryBytes(2);
  return Buffer.concat([
    TIFF_HEADER,
    encodeDirectory([orientationEntry, { tag: TAGS.exifDirectory, type: TYPES.long, count: 1, value: exifOffset }]),
    encodeTextDirectory(exifOffset, timeFields),
  ]);
}
