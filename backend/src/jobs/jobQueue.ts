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

/**
 * Jobs are rows, so they commit with the write that enqueues them. A synchronous handler runs in the
 * transaction that deletes its row: exactly once. An `async` handler runs at least once.
 */
export interface JobQueue extends Omit<JobRunner, 'wake'> {
  enqueue<Payload>(type: JobType<Payload>, payload: Payload, options?: JobOptions): void;
  cancel(key: string): void;
  handle<Payload>(type: JobType<Payload>, handler: JobHandler<Payload>): void;
  /** Enqueues one job for each subscriber of the event. */
  raise<Payload>(type: EventType<Payload>, payload: Payload): void;
  subscribe<Payload>(type: EventType<Payload>, subscriberName: string, handler: JobHandler<Payload>): void;
  /** Runs `handler` every `intervalMs`, across restarts. */
  repeat(name: string, intervalMs: number, handler: () => void | Promise<void>): void;
}

export function createJobQueue(database: Database, clock: Clock, logger: FastifyBaseLogger): JobQueue {
  const handlers = new Map<string, JobHandler<never>>();
  const subscriptions = new Map<string, JobType<unknown>[]>();
  const { wake, ...runner } = createJobRunner(database, clock, logger, handlers);

  const queue: JobQueue = {
    ...runner,

    enqueue(type, payload, { runAt = '', key } = {}) {
      insertJob(database, { type: type.name, payload: JSON.stringify(payload), key: key ?? null, runAt });
      database.afterCommit(wake);
    },

    cancel: (key) => deleteJobByKey(database, key),

    handle(type, handler) {
      if (handlers.has(type.name)) throw new Error(`Job type "${type.name}" already has a handler.`);
      handlers.set(type.name, handler);
    },

    raise(type, payload) {
      for (const jobType of subscriptions.get(type.name) ?? []) queue.enqueue(jobType, payload);
    },

    subscribe<Payload>(type: EventType<Payload>, subscriberName: string, handler: JobHandler<Payload>) {
      const jobType = defineJob<Payload>(`${type.name}:${subscriberName}`);
      queue.handle(jobType, handler);
      subscriptions.set(type.name, [...(subscriptions.get(type.name) ?? []), jobType]);
    },

    repeat(name, intervalMs, handler) {
      const jobType = defineJob<null>(name);
      const scheduleNextRun = (): void =>
        queue.enqueue(jobType, null, { key: name, runAt: getTimestamp(clock, intervalMs) });
      queue.handle(jobType, async () => {
        await handler();
        scheduleNextRun();
      });
      if (!hasJobWithKey(database, name)) scheduleNextRun();
    },
  };
  return queue;
}
