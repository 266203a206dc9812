import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { systemClock, type Clock } from './clock.js';
import type { ProductionConfig } from './config.js';
import type { Dependencies } from './context.js';
import { openDatabase, type Database } from './db/database.js';
import { applyMigrations, listAppliedMigrations, listPendingMigrations } from './db/migrations.js';
import { createCommerceGateways } from './gateways/commerce.js';
import { createSmtpMailGateway } from './gateways/mail.js';
import { createDiskMediaStorage } from './gateways/mediaStorage.js';
import { createSocketPushGateway } from './gateways/push.js';
import { createRealtime } from './gateways/realtime.js';
import { createWorkerPool } from './gateways/workerPool.js';
import { createBackup, DATABASE_FILE_NAME } from './services/operations/backups.js';

/** Creates `dataDirectory` if it is missing, and returns the path of the database in it. */
export function prepareDatabasePath({ dataDirectory }: ProductionConfig): string {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  return join(dataDirectory, DATABASE_FILE_NAME);
}

/** Backs an existing database up before migrating it. */
export async function openMigratedDatabase(config: ProductionConfig): Promise<Database> {
  const database = openDatabase(prepareDatabasePath(config));
  if (listPendingMigrations(database).length > 0 && listAppliedMigrations(database).length > 0) {
    await createBackup(database, config, systemClock.now());
  }
  applyMigrations(database);
  return database;
}

export async function createProductionDependencies(
  config: ProductionConfig,
  environment: NodeJS.ProcessEnv,
  clock: Clock = systemClock,
): Promise<Dependencies> {
  const realtime = createRealtime();
  return {
    config,
    realtime,
    commerce: createCommerceGateways(environment),
    database: await openMigratedDatabase(config),
    clock,
    mail: createSmtpMailGateway(config.smtpUrl, config.mailFrom),
    mediaStorage: createDiskMediaStorage(config.dataDirectory),
    push: createSocketPushGateway(realtime),
    workers: createWorkerPool(),
  };
}
