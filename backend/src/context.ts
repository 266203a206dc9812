import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock.js';
import type { AppConfig } from './config.js';
import type { Database } from './db/database.js';
import type { GroupCommit } from './db/groupCommit.js';
import type { CommerceGateways } from './gateways/commerce.js';
import type { MailGateway } from './gateways/mail.js';
import type { MediaStorage } from './gateways/mediaStorage.js';
import type { PushGateway } from './gateways/push.js';
import type { Realtime } from './gateways/realtime.js';
import type { WorkerPool } from './gateways/workerPool.js';
import type { JobQueue } from './jobs/jobQueue.js';
import type { MediaCache } from './services/media/mediaCache.js';
import type { MediaSigner } from './services/media/mediaSigner.js';

/** What an entry point passes to `createApp`. */
export interface Dependencies {
  config: AppConfig;
  clock: Clock;
  database: Database;
  mail: MailGateway;
  mediaStorage: MediaStorage;
  push: PushGateway;
  realtime: Realtime;
  workers: WorkerPool;
  commerce: CommerceGateways;
  /** The default is standard output. */
  logStream?: { write(line: string): void };
}

/** The first argument of every service function. */
export interface Context extends Dependencies {
  jobs: JobQueue;
  groupCommit: GroupCommit;
  mediaSigner: MediaSigner;
  mediaCache: MediaCache;
  logger: FastifyBaseLogger;
}

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
}
