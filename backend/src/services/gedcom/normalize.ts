import { LIMITS } from '../../limits.js';
import { createNotGedcomError, createTooLargeError } from './errors.js';

export interface NormalizedLines {
  /** Still in the file's own encoding. */
  bytes: Buffer;
  declaredCharset: string;
  hasTrailer: boolean;
}

interface Line {
  level: number;
  pointer: string;
  tag: string;
  value: string;
}

/** The tags that the import reads, by level. */
const USED_TAGS = [
  ['INDI', 'FAM'],
  [
    ...['NAME', '_EXACT_NAME', 'BIRT', 'CHR', 'BAPM', 'DEAT', 'BURI', 'CREM', 'FAMC'],
    ...['HUSB', 'WIFE', 'CHIL', 'MARR', 'DIV', 'ANUL'],
  ],
  ['DATE', 'GIVN', 'SURN'],
];

// The text is read as Latin-1, one character per byte, where \s would also match the byte 0xA0.
const LINE_PATTERN = /^(?:\xEF\xBB\xBF)?[ \t]*(\d+)[ \t]+(?:(@[^@ ]+@)[ \t]+)?(\w+)(?:[ \t](.*))?$/gm;
const MAX_VALUE_BYTES = 2000;

function* readLines(bytes: Buffer): Generator<Line> {
  for (const [, level, pointer = '', tag = '', value = ''] of bytes.toString('latin1').matchAll(LINE_PATTERN)) {
    yield { level: Number(level), pointer, tag: tag.toUpperCase(), value };
  }
}

function formatLine({ level, pointer, tag, value }: Line): string {
  const printableValue = value.slice(0, MAX_VALUE_BYTES).replace(/[^\x20-\xFF]/g, ' ');
  return [String(level), pointer, tag, printableValue].filter(Boolean).join(' ');
}

/**
 * Rewrites the file as the strict lines that read-gedcom accepts, without the records that the import
 * does not use. It joins CONC lines before decoding, because a multi-byte letter may be split across them.
 */
export function normalizeLines(bytes: Buffer): NormalizedLines {
  const lines = readLines(bytes);
  if (lines.next().value?.tag !== 'HEAD') throw createNotGedcomError('it does not begin with "0 HEAD".');

  const usedLines: Line[] = [];
  // The used lines that the next line may be nested in, by level.
  const ancestors: Line[] = [];
  let declaredCharset = '';
  let hasTrailer = false;
  let personCount = 0;

  for (const line of lines) {
    const { level, tag, value } = line;
    if (level === 1 && /^CHAR(ACTER)?$/.test(tag)) declaredCharset ||= value.trim();
    if (level === 0 && tag === 'TRLR') hasTrailer = true;
    if (level === 0 && tag === 'INDI' && ++personCount > LIMITS.gedcomPersonCount) throw createTooLargeError();
    // A note with a raw line break can yield a line such as "0 children".
    const isInvalidRecordLine = level === 0 && line.pointer === '' && !/^(INDI|FAM|HEAD|TRLR|_.*)$/.test(tag);
    if (isInvalidRecordLine || level > ancestors.length) continue;

    ancestors.length = level;
    const parent = ancestors.at(-1);
    if (parent && (tag === 'CONC' || tag === 'CONT')) {
      parent.value += tag === 'CONT' ? ` ${value}` : value;
    } else if (USED_TAGS[level]?.includes(tag)) {
      ancestors.push(line);
      usedLines.push(line);
    }
  }
  const text = ['0 HEAD', ...usedLines.map(formatLine), '0 TRLR'].join('\n');
  return { bytes: Buffer.from(text, 'latin1'), declaredCharset, hasTrailer };
}
