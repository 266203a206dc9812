import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  findArchive,
  markArchiveReady,
  updateArchiveProgress,
  type ArchiveRow,
} from '../../db/repositories/archives.js';
import { getTranslator } from '../../i18n/index.js';
import { LIMITS } from '../../limits.js';
import { renderArchivePage } from '../../pages/archive.js';
import { requireUser } from '../accounts/accounts.js';
import { createTargetUrl, enqueueMail } from '../mail/sendMail.js';
import { writeDirectory } from '../media/files.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { expireArchiveJob } from './archives.js';
import { listSectionContents, type ArchiveFile, type SectionContents } from './contents.js';
import { getPartPath, splitIntoParts, writePart, type ZipEntry } from './parts.js';

const PROGRESS_STEP = 0.02;

async function* renderJson(section: SectionContents): AsyncIterable<string> {
  let separator = '';
  yield '[';
  for await (const { record, files } of section.readEntries()) {
    yield `${separator}\n${JSON.stringify({ ...record, files: files.map(({ path }) => path) })}`;
    separator = ',';
  }
  yield '\n]\n';
}

async function collectFiles(sections: SectionContents[]): Promise<ArchiveFile[]> {
  const filesByPath = new Map<string, ArchiveFile>();
  for (const section of sections) {
    for await (const { files } of section.readEntries()) files.forEach((file) => filesByPath.set(file.path, file));
  }
  return [...filesByPath.values()];
}

function createProgressReporter(context: Context, id: string, totalBytes: number): (count: number) => void {
  let writtenBytes = 0;
  let savedProgress = 0;
  return (count) => {
    writtenBytes += count;
    const progress = Math.min(writtenBytes / totalBytes, 1);
    if (progress < savedProgress + PROGRESS_STEP) return;
    savedProgress = progress;
    updateArchiveProgress(context.database, { id, progress });
    announceChange(context, { type: 'archive', id });
  };
}

/** Returns the size of each part. The first one holds the page and the JSON files. */
async function writeParts(context: Context, { id, ownerId }: ArchiveRow): Promise<number[]> {
  const { locale, timeZone } = requireUser(context, ownerId);
  const t = getTranslator(locale);
  const sections = listSectionContents(context, t, ownerId);
  const files = await collectFiles(sections);
  const parts = splitIntoParts(files);
  const textEntries: ZipEntry[] = [
    {
      path: 'index.html',
      content: renderArchivePage(t, sections, timeZone, parts.length),
      isCompressible: true,
    },
    ...sections.map((section) => ({
      path: `data/${section.name}.json`,
      content: renderJson(section),
      isCompressible: true,
    })),
  ];
  const onBytes = createProgressReporter(
    context,
    id,
    files.reduce((sum, file) => sum + file.bytes, 1),
  );

  const partSizes = [];
  for (const [index, partFiles] of parts.entries()) {
    const fileEntries = partFiles.map(({ path, read }) => ({ path, content: read(), isCompressible: false }));
    const entries = index === 0 ? [...textEntries, ...fileEntries] : fileEntries;
    partSizes.push(await writePart(context, { ownerId, path: getPartPath(context, id, index + 1), entries, onBytes }));
  }
  return partSizes;
}

function announceArchive(context: Context, { id, ownerId }: ArchiveRow): void {
  const archive = { type: 'archive', id } as const;
  announceChange(context, archive);
  notifyUsers(context, {
    kind: 'archiveReady',
    group: 'account',
    familyId: null,
    recipientIds: [ownerId],
    source: archive,
    target: archive,
  });
  enqueueMail(context, requireUser(context, ownerId), (t) => ({
    subject: t('mail.archive.subject'),
    heading: t('mail.archive.heading'),
    paragraphs: [t('mail.archive.body', { days: LIMITS.archiveLifetimeDays })],
    action: { label: t('mail.archive.action'), url: createTargetUrl(context, archive) },
  }));
}

/** Idempotent: rewrites every part while `expiresAt` is null, and does nothing once it is set. */
export async function buildArchive(context: Context, archiveId: string): Promise<void> {
  const { database } = context;
  const archive = findArchive(database, archiveId);
  if (archive?.expiresAt === null) {
    const partSizes = JSON.stringify(
      await writeDirectory(context.mediaStorage, archiveId, () => writeParts(context, archive)),
    );
    const expiresAt = getTimestamp(context.clock, LIMITS.archiveLifetimeDays * DAY_MS);
    database.transaction(() => {
      if (!markArchiveReady(database, { id: archiveId, partSizes, expiresAt })) return;
      context.jobs.enqueue(expireArchiveJob, { archiveId }, { runAt: expiresAt });
      announceArchive(context, archive);
    });
  }
  // The account was deleted during the build.
  if (!findArchive(database, archiveId)) await context.mediaStorage.remove(archiveId);
}
