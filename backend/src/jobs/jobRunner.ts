import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { getTimestamp, HOUR_MS, type Clock } from '../clock.js';
import type { Database } from '../db/database.js';
import {
  capRunTimes,
  deleteJob,
  FAILED_RUN_AT,
  listDueJobs,
  postponeJob,
  type JobRow,
} from '../db/repositories/jobs.js';

export interface JobHandler {
  /** False runs `run` in the transaction that deletes the job's row. True deletes the row after `run` resolves. */
  isAsync: boolean;
  concurrency?: number;
  /** For a repeating job, whose key is its type. */
  intervalMs?: number;
  run(payload: never): unknown;
}

export interface JobRunner {
  /** Starts running jobs in the background. */
  start(): void;
  /** Tells a started runner that a job was enqueued. */
  wake(): void;
  /** Resolves when no job is due or running. */
  runDueJobs(): Promise<void>;
  /** Starts no further job and waits for the running ones. */
  stop(): Promise<void>;
}

const POLL_INTERVAL_MS = 1000;
const BATCH_SIZE = 50;
const DEFAULT_CONCURRENCY = 2;
const FIRST_RETRY_DELAY_MS = 5000;
// With delays that double up to an hour, the attempts span about three days.
const MAXIMUM_ATTEMPT_COUNT = 80;

export function createJobRunner(
  database: Database,
  clock: Clock,
  logger: FastifyBaseLogger,
  handlers: ReadonlyMap<string, JobHandler>,
): JobRunner {
  const runningJobs = new Map<JobRow, Promise<void>>();
  let pollTimer: NodeJS.Timeout | undefined;
  let isWakeScheduled = false;

  function callHandler(job: JobRow): unknown {
    const handler = handlers.get(job.type);
    if (!handler) throw new Error(`Job type "${job.type}" has no handler.`);
    return handler.run(JSON.parse(job.payload) as never);
  }

  function scheduleRetry(job: JobRow, error: unknown): void {
    logger.error({ err: error, jobType: job.type, attemptCount: job.attemptCount + 1 }, 'Job failed.');
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** job.attemptCount, HOUR_MS);
    const runAt = job.attemptCount + 1 < MAXIMUM_ATTEMPT_COUNT ? getTimestamp(clock, delayMs) : FAILED_RUN_AT;
    postponeJob(database, { seq: job.seq, runAt, lastError: String(error) });
  }

  /** A repeating job is never due later than one interval from now, even if it was scheduled under a wrong time. */
  function repairRepeatingJobs(): void {
    const entries = [...handlers].flatMap(([type, { intervalMs }]) =>
      intervalMs ? [[type, getTimestamp(clock, intervalMs)] as const] : [],
    );
    capRunTimes(database, Object.fromEntries(entries));
  }

  function runSynchronousJob(job: JobRow): void {
    try {
      database.transaction(() => deleteJob(database, job.seq) && callHandler(job));
    } catch (error) {
      // SQLITE_FULL rolls back the outer transaction, and with it every job of the batch.
      if (!database.connection.inTransaction) throw error;
      scheduleRetry(job, error);
    }
  }

  async function runAsynchronousJob(job: JobRow): Promise<void> {
    try {
      await callHandler(job);
      deleteJob(database, job.seq);
    } catch (error) {
      scheduleRetry(job, error);
    }
  }

  function isAtConcurrencyLimit(type: string): boolean {
    const runningCount = [...runningJobs.keys()].filter((job) => job.type === type).length;
    return runningCount >= (handlers.get(type)?.concurrency ?? DEFAULT_CONCURRENCY);
  }

  function startAsynchronousJob(job: JobRow): void {
    if (isAtConcurrencyLimit(job.type)) return;
    const completion = runAsynchronousJob(job)
      .then(wake, logRunnerError)
      .finally(() => runningJobs.delete(job));
    runningJobs.set(job, completion);
  }

  /** Returns the number of due jobs found. The synchronous ones share one commit. */
  function runBatch(): number {
    const running = [...runningJobs.keys()];
    const jobs = listDueJobs(database, {
      now: getTimestamp(clock),
      excludedSeqs: running.map((job) => job.seq),
      excludedTypes: running.map((job) => job.type).filter(isAtConcurrencyLimit),
      rowLimit: BATCH_SIZE,
    });
    const asynchronousJobs = jobs.filter((job) => handlers.get(job.type)?.isAsync);
    const synchronousJobs = jobs.filter((job) => !asynchronousJobs.includes(job));
    if (synchronousJobs.length > 0) database.transaction(() => synchronousJobs.forEach(runSynchronousJob));
    asynchronousJobs.forEach(startAsynchronousJob);
    return jobs.length;
  }

  // The jobs stay in the table, so the next poll tries again; a full disk is the usual cause.
  function logRunnerError(error: unknown): void {
    logger.error({ err: error }, 'The job runner could not update the jobs table.');
  }

  function wake(): void {
    if (isWakeScheduled || !pollTimer) return;
    isWakeScheduled = true;
    setImmediate(() => {
      isWakeScheduled = false;
      try {
        if (pollTimer && runBatch() === BATCH_SIZE) wake();
      } catch (error) {
        logRunnerError(error);
      }
    });
  }

  function poll(): void {
    try {
      repairRepeatingJobs();
    } catch (error) {
      logRunnerError(error);
    }
    wake();
  }

  return {
    wake,

    start() {
      pollTimer = setInterval(poll, POLL_INTERVAL_MS);
      poll();
    },

    async runDueJobs() {
      while (runBatch() > 0 || runningJobs.size > 0) {
        await (runningJobs.size > 0 ? Promise.race(runningJobs.values()) : yieldToEventLoop());
      }
    },

    async stop() {
      clearInterval(pollTimer);
      pollTimer = undefined;
      await Promise.all(runningJobs.values());
    },
  };
}
