import type { Context } from '../../context.js';
import { hasFailingJobs } from '../../db/repositories/jobs.js';

/** Throws if the database cannot be read. `hasFailingJobs` usually indicates failing SMTP delivery. */
export function checkHealth({ database }: Context): { status: 'ok'; hasFailingJobs: boolean } {
  return { status: 'ok', hasFailingJobs: hasFailingJobs(database) };
}
