import { isUtf8 } from 'node:buffer';
import { ErrorParse, parseGedcom, type GedcomReadingOptions, type TreeNode } from 'read-gedcom';
import { createNotGedcomError } from './errors.js';
import { normalizeLines } from './normalize.js';

/** read-gedcom's name for each single-byte encoding, by the header's CHAR value. */
const LEGACY_CHARSETS: [RegExp, string][] = [
  [/^ANSEL$/i, 'ANSEL'],
  [/^(ANSI|ASCII|UNIX|(IBM )?WINDOWS|ISO.?8859.?1|LATIN.?1)$|1252/i, 'Cp1252'],
  [/^MAC/i, 'Macintosh'],
  [/^(IBMPC|MSDOS)$/i, 'Cp850'],
];

/** Lines are normalized byte by byte, which UTF-16 does not allow. It may lack a byte order mark. */
function transcodeUtf16(file: Buffer): Buffer {
  const encoding = { fffe: 'utf-16le', '3000': 'utf-16le', feff: 'utf-16be', '0030': 'utf-16be' }[
    file.toString('hex', 0, 2)
  ];
  return encoding ? Buffer.from(new TextDecoder(encoding).decode(file)) : file;
}

/**
 * read-gedcom's UTF-8 decoder consumes the bytes after an invalid one, and truncates code points above U+FFFF. Returns
 * valid UTF-8 with those code points percent-encoded; `readText` decodes them.
 */
function protectUtf8(bytes: Buffer): Buffer {
  return Buffer.from(bytes.toString().replace(/[\u{10000}-\u{10FFFF}]/gu, encodeURIComponent));
}

export function readText(node: TreeNode | undefined): string {
  const text = (node?.value ?? '').replace(/%F[0-4](%[89AB][0-9A-F]){3}/g, (encoded) =>
    Buffer.from(encoded.replaceAll('%', ''), 'hex').toString(),
  );
  return text.replace(/\s+/g, ' ').trim().normalize();
}

export function decodeRecords(file: Buffer): { records: TreeNode[]; hasTrailer: boolean } {
  const { bytes, declaredCharset, hasTrailer } = normalizeLines(transcodeUtf16(file));
  // An editor that saves a file as UTF-8 leaves its CHAR line unchanged.
  const legacyCharset = isUtf8(bytes) ? undefined : LEGACY_CHARSETS.find(([name]) => name.test(declaredCharset))?.[1];
  const forcedCharset = (legacyCharset ?? 'UTF-8') as GedcomReadingOptions['forcedCharset'];
  const { buffer } = new Uint8Array(legacyCharset ? bytes : protectUtf8(bytes));
  try {
    return { records: parseGedcom(buffer, { forcedCharset, noIndex: true }).children, hasTrailer };
  } catch (error) {
    throw error instanceof ErrorParse ? createNotGedcomError(error.message) : error;
  }
}
