import type { FastifyBaseLogger } from 'fastify';
import { getTimestamp, type Clock } from '../clock.js';
import type { Database } from '../db/database.js';
import { deleteJobByKey, hasJobWithKey, insertJob } from '../db/repositories/jobs.js';
import { defineJob, type EventType, type JobType } from './definitions.js';
import { createJobRunner, type JobHandler, type JobRunner } from './jobRunner.js';

export interface JobOptions {
  /** An ISO instant. The default is immediately. */
  runAt?: string;
  /** At most one job has this key: enqueuing again replaces it, and `cancel` removes it. */
  key?: string;
}

/** Jobs are rows, so they commit with the write that enqueues them. */
export interface JobQueue extends Omit<JobRunner, 'wake'> {
  enqueue<Payload>(type: JobType<Payload>, payload: Payload, options?: JobOptions): void;
  cancel(key: string): void;
  /** Runs `handler` exactly once, in the transaction that deletes the job. The job fails if it returns a promise. */
  handleInTransaction<Payload>(type: JobType<Payload>, handler: (payload: Payload) => void): void;
  /** Runs `handler` at least once, outside any transaction. The job is deleted after the promise resolves. */
  handleAsync<Payload>(type: JobType<Payload>, handler: (payload: Payload) => Promise<void>): void;
  /** Enqueues one job for each subscriber of the event. */
  raise<Payload>(type: EventType<Payload>, payload: Payload): void;
  /** Runs `handler` for each raised event, as `handleInTransaction` does. */
  subscribe<Payload>(type: EventType<Payload>, subscriberName: string, handler: (payload: Payload) => void): void;
  /** Runs `handler` every `intervalMs`, across restarts, as `handleAsync` does. */
  repeat(name: string, intervalMs: number, handler: () => void | Promise<void>): void;
}

export function createJobQueue(database: Database, clock: Clock, logger: FastifyBaseLogger): JobQueue {
  const handlers = new Map<string, JobHandler>();
  const subscriptions = new Map<string, JobType<unknown>[]>();
  const { wake, ...runner } = createJobRunner(database, clock, logger, handlers);

  function addHandler(typeName: string, handler: JobHandler): void {
    if (handlers.has(typeName)) throw new Error(`Job type "${typeName}" already has a handler.`);
    handlers.set(typeName, handler);
  }

  const queue: JobQueue = {
    ...runner,

    enqueue(type, payload, { runAt = '', key } = {}) {
      insertJob(database, { type: type.name, payload: JSON.stringify(payload), key: key ?? null, runAt });
      database.afterCommit(wake);
    },

    cancel: (key) => deleteJobByKey(database, key),

    handleInTransaction: (type, run) => addHandler(type.name, { isAsync: false, run }),

    handleAsync: (type, run) => addHandler(type.name, { isAsync: true, concurrency: type.concurrency, run }),

    raise(type, payload) {
      for (const jobType of subscriptions.get(type.name) ?? []) queue.enqueue(jobType, payload);
    },

    subscribe<Payload>(type: EventType<Payload>, subscriberName: string, handler: (payload: Payload) => void) {
      const jobType = defineJob<Payload>(`${type.name}:${subscriberName}`);
      queue.handleInTransaction(jobType, handler);
      subscriptions.set(type.name, [...(subscriptions.get(type.name) ?? []), jobType]);
    },

    repeat(name, intervalMs, handler) {
      const jobType = defineJob<null>(name);
      const scheduleNextRun = (): void =>
        queue.enqueue(jobType, null, { key: name, runAt: getTimestamp(clock, intervalMs) });
      const run = async (): Promise<void> => {
        await handler();
        scheduleNextRun();
      };
      addHandler(name, { isAsync: true, intervalMs, run });
      if (!hasJobWithKey(database, name)) scheduleNextRun();
    },
  };
  return queue;
}
