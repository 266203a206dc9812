import { Readable } from 'node:stream';
import JSZip from 'jszip';
import { ApiError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import { createNotGedcomError, createTooLargeError } from './errors.js';

const ZIP_SIGNATURE = 'PK';

async function readGedcomEntry(archive: Buffer): Promise<Buffer> {
  const zip = await JSZip.loadAsync(archive);
  const entry = zip.file('gedcom.ged') ?? zip.file(/^(?!__MACOSX).*\.ged$/i)[0];
  if (!entry) throw createNotGedcomError('the archive has no .ged entry.');

  const chunks: Buffer[] = [];
  let byteCount = 0;
  // JSZip's stream predates async iteration.
  for await (const chunk of new Readable().wrap(entry.nodeStream())) {
    byteCount += chunk.length;
    if (byteCount > LIMITS.gedcomBytes) throw createTooLargeError();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The GEDCOM file inside a .gdz or .zip archive. Other input is returned as it is. */
export async function unpackGedcom(file: Buffer): Promise<Buffer> {
  if (file.toString('latin1', 0, ZIP_SIGNATURE.length) !== ZIP_SIGNATURE) return file;
  try {
    return await readGedcomEntry(file);
  } catch (error) {
    throw error instanceof ApiError ? error : createNotGedcomError('the archive is damaged or encrypted.');
  }
}
