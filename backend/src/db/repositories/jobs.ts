import type { Database } from '../database.js';
import { LIMIT_CLAUSE } from '../pagination.js';

export interface JobRow {
  seq: number;
  type: string;
  payload: string;
  attemptCount: number;
}

/** Replaces a job that has the same key; the replacement gets a new `seq`. */
export function insertJob(
  database: Database,
  job: { type: string; payload: string; key: string | null; runAt: string },
): void {
  database.run('INSERT OR REPLACE INTO jobs (type, payload, key, run_at) VALUES (:type, :payload, :key, :runAt)', job);
}

export function listDueJobs(
  database: Database,
  parameters: { now: string; excludedTypes: string[]; excludedSeqs: number[]; rowLimit: number },
): JobRow[] {
  return database.all(
    `SELECT seq, type, payload, attempt_count AS attemptCount FROM jobs
     WHERE run_at <= :now
       AND type NOT IN (SELECT value FROM json_each(:excludedTypes))
       AND seq NOT IN (SELECT value FROM json_each(:excludedSeqs))
     ORDER BY run_at, seq ${LIMIT_CLAUSE}`,
    {
      ...parameters,
      excludedTypes: JSON.stringify(parameters.excludedTypes),
      excludedSeqs: JSON.stringify(parameters.excludedSeqs),
    },
  );
}

export function hasJobWithKey(database: Database, key: string): boolean {
  return database.get('SELECT 1 FROM jobs WHERE key = :key', { key }) !== undefined;
}

/** Returns false if the job was already cancelled or replaced. */
export function deleteJob(database: Database, seq: number): boolean {
  return database.run('DELETE FROM jobs WHERE seq = :seq', { seq }) > 0;
}

export function deleteJobByKey(database: Database, key: string): void {
  database.run('DELETE FROM jobs WHERE key = :key', { key });
}

export function postponeJob(database: Database, parameters: { seq: number; runAt: string }): void {
  database.run('UPDATE jobs SET run_at = :runAt, attempt_count = attempt_count + 1 WHERE seq = :seq', parameters);
}

export function hasFailingJobs(database: Database): boolean {
  return database.get('SELECT 1 FROM jobs WHERE attempt_count >= 3') !== undefined;
}
