import { createReadStream, statSync } from 'node:fs';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Context } from '../../context.js';
import {
  ARCHIVE_SECTIONS,
  listArchiveKeys,
  listArchiveRecords,
  type ArchiveRecord,
  type ArchiveSection,
  type ArchiveSectionName,
} from '../../db/repositories/archiveSections.js';
import { findMedia, listAttachedMedia, type StoredMediaRow } from '../../db/repositories/media.js';
import type { Translator } from '../../i18n/index.js';
import type { MediaKind } from '../../schemas/media.js';
import { getMediaFile } from '../media/files.js';
import { readVaultFile } from '../media/encryptedFiles.js';
import type { MediaVariant } from '../media/mediaSigner.js';
import { getPromptText } from '../stories/prompts/index.js';

export interface ArchiveFile {
  mediaId: string;
  kind: MediaKind;
  /** Its path inside the archive. */
  path: string;
  bytes: number;
  /** Opens the file on the first iteration. */
  read(): AsyncIterable<Buffer>;
}

export interface ArchiveEntry {
  record: ArchiveRecord;
  files: ArchiveFile[];
}

export interface SectionContents {
  name: ArchiveSectionName;
  entryCount: number;
  /** Reads `BATCH_SIZE` rows at a time, and yields to the event loop between batches. */
  readEntries(): AsyncIterable<ArchiveEntry>;
}

const BATCH_SIZE = 50;

/** Most browsers cannot show these in `index.html`. */
const HEIF_MIME_TYPES = ['image/heic', 'image/heif'];

/** The original. One that a browser cannot show is linked like a document, after its display size. */
function listMediaFiles({ mediaStorage }: Context, media: StoredMediaRow): ArchiveFile[] {
  function describeFile(variant: MediaVariant, kind: MediaKind): ArchiveFile {
    const { path, extension } = getMediaFile(mediaStorage, media, variant);
    return {
      mediaId: media.id,
      kind,
      path: `media/${media.id}.${extension}`,
      bytes: variant === 'full' ? media.bytes : statSync(path).size,
      async *read() {
        yield* createReadStream(path);
      },
    };
  }
  return HEIF_MIME_TYPES.includes(media.originalMimeType ?? '')
    ? [describeFile('display', 'photo'), describeFile('full', 'document')]
    : [describeFile('full', media.kind)];
}

/** Returns the attached media whose `ownerId` is `userId`, which excludes a co-host's cover photo. */
function listFiles(
  context: Context,
  userId: string,
  { resourceType }: ArchiveSection,
  record: ArchiveRecord,
): ArchiveFile[] {
  if (!resourceType) return [];
  return listAttachedMedia(context.database, { type: resourceType, id: record.id }).flatMap(({ id }) => {
    const media = findMedia(context.database, id);
    if (media?.ownerId !== userId) return [];
    if (media.kind !== 'document') return listMediaFiles(context, media);
    return {
      mediaId: id,
      kind: media.kind,
      path: `vault/${id}.${record.extension || 'bin'}`,
      bytes: media.bytes,
      async *read() {
        yield* await readVaultFile(context, userId, id);
      },
    };
  });
}

/** Adds the `title` of an answer or a relationship, which comes from the catalogue. */
function addTitle(t: Translator, record: ArchiveRecord): ArchiveRecord {
  if (typeof record.promptId === 'string') return { ...record, title: getPromptText(t, record.promptId, 'heading') };
  const { relationshipType, fromName, toName, ...fields } = record;
  if (relationshipType !== 'parent' && relationshipType !== 'partner') return record;
  const names = { fromName: String(fromName), toName: String(toName) };
  return { ...fields, title: t(`archive.relationships.${relationshipType}`, names) };
}

/** Returns the sections that have at least one row for `userId`. */
export function listSectionContents(context: Context, t: Translator, userId: string): SectionContents[] {
  const sections = Object.entries(ARCHIVE_SECTIONS) as [ArchiveSectionName, ArchiveSection][];
  return sections.flatMap(([name, section]) => {
    const keys = listArchiveKeys(context.database, section, userId);
    if (keys.length === 0) return [];
    return {
      name,
      entryCount: keys.length,
      async *readEntries() {
        for (let offset = 0; offset < keys.length; offset += BATCH_SIZE) {
          for (const record of listArchiveRecords(
            context.database,
            section,
            userId,
            keys.slice(offset, offset + BATCH_SIZE),
          )) {
            yield { record: addTitle(t, record), files: listFiles(context, userId, section, record) };
          }
          await yieldToEventLoop();
        }
      },
    };
  });
}
