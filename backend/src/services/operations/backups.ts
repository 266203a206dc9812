import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, opendir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { DAY_MS } from '../../clock.js';
import type { ProductionConfig } from '../../config.js';
import type { Database } from '../../db/database.js';
import { syncPath } from '../media/files.js';

export const DATABASE_FILE_NAME = 'linden.sqlite';

type BackupConfig = Pick<ProductionConfig, 'dataDirectory' | 'backupDirectory' | 'backupRetentionCount'>;

const MEDIA_DIRECTORY_NAME = 'media';
const UNFINISHED_NAME = 'unfinished';
const BACKUP_NAME_PATTERN = /^\d{4}-\d\d-\d\dT[\d-]+Z$/;

/** Sorted by creation time, ascending. */
async function listBackupNames(backupDirectory: string): Promise<string[]> {
  return (await readdir(backupDirectory)).filter((name) => BACKUP_NAME_PATTERN.test(name)).sort();
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
  return undefined;
}

async function copyAndSync(sourcePath: string, targetPath: string): Promise<void> {
  await copyFile(sourcePath, targetPath);
  await syncPath(targetPath);
}

/** Media files never change once written, so an equal size means the same file. */
async function copyMediaFile(sourcePath: string, targetPath: string, previousPath: string): Promise<void> {
  const [source, target, previous] = await Promise.all(
    [sourcePath, targetPath, previousPath].map((path) => stat(path).catch(ignoreMissingFile)),
  );
  if (!source || source.size === target?.size) return;
  await mkdir(dirname(targetPath), { recursive: true });
  await rm(targetPath, { force: true });
  // A hard link to the previous backup's copy takes no space.
  if (source.size === previous?.size) await link(previousPath, targetPath);
  else await copyAndSync(sourcePath, targetPath).catch(ignoreMissingFile);
}

async function copyMedia(
  dataDirectory: string,
  targetDirectory: string,
  previousDirectory: string,
  directory = join(dataDirectory, MEDIA_DIRECTORY_NAME),
): Promise<void> {
  for await (const entry of (await opendir(directory).catch(ignoreMissingFile)) ?? []) {
    const sourcePath = join(directory, entry.name);
    const relativePath = relative(dataDirectory, sourcePath);
    if (entry.isDirectory()) await copyMedia(dataDirectory, targetDirectory, previousDirectory, sourcePath);
    else await copyMediaFile(sourcePath, join(targetDirectory, relativePath), join(previousDirectory, relativePath));
  }
}

function formatBackupName(time: Date): string {
  return time.toISOString().replace(/[:.]/g, '-');
}

/** Resolves to null if `backupDirectory` has no backup. One dated after `now` was made under a wrong clock. */
export async function findLastBackupTime(backupDirectory: string, now: Date): Promise<Date | null> {
  const names = await listBackupNames(backupDirectory).catch(ignoreMissingFile);
  const name = names?.findLast((candidate) => candidate <= formatBackupName(now));
  return name ? new Date(name.replace(/T(\d\d)-(\d\d)-(\d\d)-/, 'T$1:$2:$3.')) : null;
}

/**
 * Removes the directories of interrupted backups. One less than a day old is kept, since another process may be writing
 * it.
 */
async function removeAbandonedBackups(backupDirectory: string, now: Date): Promise<void> {
  const oldestKeptName = `${UNFINISHED_NAME}-${formatBackupName(new Date(now.getTime() - DAY_MS))}`;
  for (const name of await readdir(backupDirectory)) {
    if (name.startsWith(`${UNFINISHED_NAME}-`) && name < oldestKeptName) {
      await rm(join(backupDirectory, name), { recursive: true });
    }
  }
}

/** Backs up a running server, deletes the backups past the retention count, and returns the new one's path. */
export async function createBackup(database: Database, config: BackupConfig, now: Date): Promise<string> {
  const { dataDirectory, backupDirectory } = config;
  const name = formatBackupName(now);
  const unfinishedDirectory = join(backupDirectory, `${UNFINISHED_NAME}-${name}`);
  await mkdir(unfinishedDirectory, { recursive: true, mode: 0o700 });
  await removeAbandonedBackups(backupDirectory, now);
  const previousDirectory = join(backupDirectory, (await listBackupNames(backupDirectory)).at(-1) ?? UNFINISHED_NAME);

  try {
    // The first pass keeps files that are deleted right after the snapshot; the second adds the newest ones.
    await copyMedia(dataDirectory, unfinishedDirectory, previousDirectory);
    await database.connection.backup(join(unfinishedDirectory, DATABASE_FILE_NAME));
    await copyMedia(dataDirectory, unfinishedDirectory, previousDirectory);
    await rename(unfinishedDirectory, join(backupDirectory, name));
  } finally {
    await rm(unfinishedDirectory, { recursive: true, force: true });
  }

  for (const expiredName of (await listBackupNames(backupDirectory)).slice(0, -config.backupRetentionCount)) {
    await rm(join(backupDirectory, expiredName), { recursive: true });
  }
  return join(backupDirectory, name);
}

/** Renames the database file last, so that no server starts on an interrupted restore. */
export async function restoreBackup(backupPath: string, dataDirectory: string): Promise<void> {
  if (!existsSync(join(backupPath, DATABASE_FILE_NAME)))
    throw new Error(`"${backupPath}" is not a backup: it has no ${DATABASE_FILE_NAME}.`);
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  if ((await readdir(dataDirectory)).length > 0)
    throw new Error(`DATA_DIRECTORY "${dataDirectory}" is not empty. Stop the server and move it aside first.`);
  const unfinishedPath = join(dataDirectory, UNFINISHED_NAME);
  try {
    await copyMedia(backupPath, dataDirectory, dataDirectory);
    await copyAndSync(join(backupPath, DATABASE_FILE_NAME), unfinishedPath);
    await rename(unfinishedPath, join(dataDirectory, DATABASE_FILE_NAME));
  } catch (error) {
    for (const name of await readdir(dataDirectory)) await rm(join(dataDirectory, name), { recursive: true });
    throw error;
  }
}
