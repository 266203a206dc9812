import type { Context } from '../../context.js';
import { hasFailingJobs } from '../../db/repositories/jobs.js';

/** Throws if the database cannot be read. Failing jobs usually mean that mail is not getting out. */
export function checkHealth({ database }: Context): { status: 'ok'; hasFailingJobs: boolean } {
  return { status: 'ok', hasFailingJobs: hasFailingJobs(database) };
}
