import type { Database } from '../database.js';
import { LIMIT_CLAUSE } from '../pagination.js';

export interface JobRow {
  seq: number;
  type: string;
  payload: string;
  attemptCount: number;
}

/** The `run_at` of a job whose last attempt failed. It sorts after every instant, so the job is never due. */
export const FAILED_RUN_AT = '~';

const IS_FAILED = `(run_at = '${FAILED_RUN_AT}')`;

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

export function postponeJob(database: Database, parameters: { seq: number; runAt: string; lastError: string }): void {
  database.run(
    'UPDATE jobs SET run_at = :runAt, attempt_count = attempt_count + 1, last_error = :lastError WHERE seq = :seq',
    parameters,
  );
}

/** Moves each job whose key is in `latestRunAtByKey` forward to that instant, if it is due later. */
export function capRunTimes(database: Database, latestRunAtByKey: Record<string, string>): void {
  database.run(
    `UPDATE jobs SET run_at = latest.value FROM json_each(:latestRunAtByKey) AS latest
     WHERE jobs.key = latest.key AND run_at > latest.value`,
    { latestRunAtByKey: JSON.stringify(latestRunAtByKey) },
  );
}

/** A failing job has failed three times and will be retried. A failed job will not. */
export function countUnsuccessfulJobs(database: Database): { failingCount: number; failedCount: number } {
  return database.get(
    `SELECT count(*) FILTER (WHERE NOT ${IS_FAILED}) AS failingCount, count(*) FILTER (WHERE ${IS_FAILED}) AS failedCount
     FROM jobs WHERE attempt_count >= 3`,
  ) as { failingCount: number; failedCount: number };
}

export function listFailedJobs(database: Database): { seq: number; type: string; lastError: string }[] {
  return database.all(`SELECT seq, type, last_error AS lastError FROM jobs WHERE ${IS_FAILED} ORDER BY seq`);
}

/** Makes the failed job `seq`, or with null every failed job, due. Returns their number. */
export function resetFailedJobs(database: Database, seq: number | null): number {
  const sql = `UPDATE jobs SET run_at = '', attempt_count = 0 WHERE ${IS_FAILED} AND seq = coalesce(:seq, seq)`;
  return database.run(sql, { seq });
}

export function deleteFailedJob(database: Database, seq: number): boolean {
  return database.run(`DELETE FROM jobs WHERE seq = :seq AND ${IS_FAILED}`, { seq }) > 0;
}
