import { createWriteStream } from 'node:fs';
import { PassThrough, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import JSZip from 'jszip';
import type { Context } from '../../context.js';
import { encryptStream } from '../media/encryption.js';

// jszip writes no ZIP64, so a part stays well under 2 GB and 65,535 entries, leaving room for the text files.
const PART_BYTES = 1_500_000_000;
const PART_FILE_COUNT = 20_000;

/** Keeps the order, and always returns at least one part. */
export function splitIntoParts<File extends { bytes: number }>(files: File[], partBytes = PART_BYTES): File[][] {
  let part: File[] = [];
  let bytes = 0;
  const parts = [part];
  for (const file of files) {
    if (part.length > 0 && (bytes + file.bytes > partBytes || part.length === PART_FILE_COUNT)) {
      part = [];
      bytes = 0;
      parts.push(part);
    }
    part.push(file);
    bytes += file.bytes;
  }
  return parts;
}

export function getPartPath({ mediaStorage }: Context, archiveId: string, partNumber: number): string {
  return mediaStorage.getPath(archiveId, `part-${partNumber}`);
}

export interface ZipEntry {
  path: string;
  content: AsyncIterable<Buffer | string>;
  isCompressible: boolean;
}

/** Streams the entries into one ZIP file, encrypted for the owner. Returns the size of the plaintext. */
export async function writePart(
  context: Context,
  part: { ownerId: string; path: string; entries: ZipEntry[]; onBytes(count: number): void },
): Promise<number> {
  const zip = new JSZip();
  for (const { path, content, isCompressible } of part.entries) {
    zip.file(path, Readable.from(content, { objectMode: false }), {
      compression: isCompressible ? 'DEFLATE' : 'STORE',
    });
  }

  let size = 0;
  async function* countBytes(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      size += chunk.length;
      part.onBytes(chunk.length);
      yield chunk;
    }
  }

  const plaintext = new PassThrough();
  const ciphertext = await encryptStream(context, part.ownerId, plaintext);
  await Promise.all([
    pipeline(zip.generateNodeStream({ streamFiles: true }), new PassThrough(), countBytes, plaintext),
    pipeline(ciphertext, createWriteStream(part.path, { flush: true })),
  ]);
  return size;
}
