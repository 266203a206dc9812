import { statfs } from 'node:fs/promises';
import { HOUR_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { countUnsuccessfulJobs } from '../../db/repositories/jobs.js';
import { GIGABYTE } from '../../limits.js';
import type { Health } from '../../schemas/health.js';
import { findLastBackupTime } from './backups.js';

/** Rejects if the database or the data directory cannot be read. */
export async function checkHealth({ database, clock, config, mediaStorage }: Context): Promise<Health> {
  const disk = await statfs(mediaStorage.uploadDirectory);
  const lastBackupTime = config.backupDirectory ? await findLastBackupTime(config.backupDirectory, clock.now()) : null;
  const { failingCount, failedCount } = countUnsuccessfulJobs(database);
  return {
    status: 'ok',
    hasFailingJobs: failingCount > 0,
    failedJobCount: failedCount,
    lastBackupAgeHours: lastBackupTime && Math.floor((clock.now().getTime() - lastBackupTime.getTime()) / HOUR_MS),
    freeDiskGigabytes: Math.floor((disk.bavail * disk.bsize) / GIGABYTE),
    isSystemTimeIgnored: clock.isSystemTimeIgnored?.() ?? false,
  };
}
