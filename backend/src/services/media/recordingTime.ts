import { open, type FileHandle } from 'node:fs/promises';
import type { Input } from 'mediabunny';

/** A box's size and type, and then either its 64-bit size or the version and creation time of an "mvhd" box. */
const BOX_START_BYTES = 20;
const BOX_HEADER_BYTES = 8;
/** Real files have a few boxes before the one that is sought. */
const MAX_BOX_COUNT = 100;
const QUICKTIME_EPOCH_MS = Date.UTC(1904, 0, 1);

/** Resolves to the offset and the first bytes of the first box of `type` at or after `start`. */
async function findBox(
  file: FileHandle,
  type: string,
  start: number,
): Promise<{ offset: number; bytes: Buffer } | undefined> {
  for (let offset = start, boxCount = 0; boxCount < MAX_BOX_COUNT; boxCount++) {
    const { buffer: bytes } = await file.read(Buffer.alloc(BOX_START_BYTES), 0, BOX_START_BYTES, offset);
    if (bytes.toString('latin1', 4, 8) === type) return { offset, bytes };
    const size = bytes.readUInt32BE(0) === 1 ? bytes.readUIntBE(10, 6) : bytes.readUInt32BE(0);
    if (size < BOX_HEADER_BYTES) break;
    offset += size;
  }
  return undefined;
}

/** The creation time in an MP4 or QuickTime movie header, which mediabunny does not expose. */
async function readMovieHeaderTime(file: FileHandle): Promise<Date | undefined> {
  const movie = await findBox(file, 'moov', 0);
  const header = movie && (await findBox(file, 'mvhd', movie.offset + BOX_HEADER_BYTES))?.bytes;
  if (!header) return undefined;
  const seconds = header.readUInt8(8) === 1 ? Number(header.readBigUInt64BE(12)) : header.readUInt32BE(12);
  return new Date(QUICKTIME_EPOCH_MS + seconds * 1000);
}

/** When the recording at `path` was made. iPhones write a tag; other cameras set only the movie header. */
export async function readRecordingTime(input: Input, path: string): Promise<Date | undefined> {
  const file = await open(path);
  const headerTime = await readMovieHeaderTime(file).finally(() => file.close());
  const time = (await input.getMetadataTags()).date ?? headerTime;
  // A device that did not know the time writes the epoch of 1904 or of 1970.
  return time && time.getUTCFullYear() > 1970 ? time : undefined;
}
