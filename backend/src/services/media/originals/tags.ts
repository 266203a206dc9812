import { readFile } from 'node:fs/promises';
import ExifReader, { type ExpandedTags } from 'exifreader';
import { defineWorkerTask, isHeapLimitError, type WorkerPool } from '../../../gateways/workerPool.js';
import { LIMITS } from '../../../limits.js';

export interface CaptureTime {
  /** The wall-clock time, as `1962`, `1962-06`, `1962-06-02` or `1962-06-02T07:26:12`. */
  localTime: string;
  /** From UTC, such as `+09:00`. */
  offset: string | null;
}

interface PhotoTags {
  time: CaptureTime | null;
  caption: string | null;
}

/** EXIF separates the date with colons and a space; XMP and IPTC follow ISO 8601. */
const TIME_PATTERN = /^(1[89]\d\d|20\d\d)(?:[:-](\d\d)(?:[:-](\d\d)(?:[ T](\d\d:\d\d)(:\d\d)?)?)?)?(?![\d:-])/;
const OFFSET_PATTERN = /[+-][01]\d:[0-5]\d$/;

function parseCaptureTime(text = '', offsetText = text): CaptureTime | null {
  const [, year, month, day, minutes, seconds = ':00'] = TIME_PATTERN.exec(text.replace(OFFSET_PATTERN, '')) ?? [];
  const localTime = [year, month, day].filter(Boolean).join('-') + (minutes ? `T${minutes}${seconds}` : '');
  const isValid = year !== undefined && new Date(minutes ? `${localTime}Z` : localTime).toJSON()?.startsWith(localTime);
  return isValid ? { localTime, offset: OFFSET_PATTERN.exec(offsetText)?.[0] ?? null } : null;
}

/** Returns no tags for malformed metadata, which image editors write into otherwise valid photos. */
function loadTags(file: Buffer): ExpandedTags {
  try {
    return ExifReader.load(file, { expanded: true });
  } catch {
    return {};
  }
}

/**
 * A camera writes the time to EXIF. Programs that date and caption scans write XMP or IPTC.
 * @public The worker pool calls it by name.
 */
export async function parsePhotoTags(path: string): Promise<PhotoTags> {
  const { exif, xmp, iptc } = loadTags(await readFile(path));
  const caption = (xmp?.description ?? iptc?.['Caption/Abstract'])?.description.trim() ?? '';
  return {
    time:
      parseCaptureTime(exif?.DateTimeOriginal?.description, exif?.OffsetTimeOriginal?.description) ??
      parseCaptureTime(xmp?.DateTimeOriginal?.description) ??
      parseCaptureTime(xmp?.DateCreated?.description) ??
      parseCaptureTime(iptc?.['Date Created']?.description),
    caption: [...caption].slice(0, LIMITS.photoCaptionLength).join('') || null,
  };
}

const parsePhotoTagsTask = defineWorkerTask(import.meta.url, parsePhotoTags, { isShort: true });

/** Resolves to no tags for metadata that is too large to parse within the worker's heap limit. */
export function readPhotoTags(workers: WorkerPool, path: string): Promise<PhotoTags> {
  return workers.run(parsePhotoTagsTask, path).catch((error: unknown) => {
    if (!isHeapLimitError(error)) throw error;
    return { time: null, caption: null };
  });
}
