import type { AppConfig } from '../src/config.js';
import type { Dependencies } from '../src/context.js';
import { openDatabase } from '../src/db/database.js';
import { applyMigrations } from '../src/db/migrations.js';
import { createDiskMediaStorage } from '../src/gateways/mediaStorage.js';
import { createSocketPushGateway } from '../src/gateways/push.js';
import { createRealtime } from '../src/gateways/realtime.js';
import { createWorkerPool } from '../src/gateways/workerPool.js';
import { GIGABYTE } from '../src/limits.js';
import { createFakeCommerceGateways } from './commerce.js';
import {
  createAdjustableClock,
  createFakeMailGateway,
  createFakePushGateway,
  type AdjustableClock,
  type FakeMailGateway,
  type FakePushGateway,
} from './fakes.js';

// Autoload does not detect every way of starting tsx.
process.env.FASTIFY_AUTOLOAD_TYPESCRIPT = '1';

export interface DevDependencies extends Dependencies {
  clock: AdjustableClock;
  mail: FakeMailGateway;
  push: FakePushGateway;
  commerce: ReturnType<typeof createFakeCommerceGateways>;
}

const DEV_RELEASE = { minimumBuild: 1, latestBuild: 1, storeUrl: null };

const DEV_CONFIG: AppConfig = {
  publicUrl: 'http://localhost:4000',
  signingSecret: 'development-signing-secret-not-for-production',
  masterKey: 'development-master-key-not-for-production',
  supportEmail: 'support@linden.example',
  trustedProxies: 'loopback',
  areRateLimitsEnabled: false,
  logLevel: 'warn',
  storageLimitBytes: 100 * GIGABYTE,
  backupDirectory: null,
  appleAppId: null,
  androidPackageName: 'family.linden.app',
  androidCertificateFingerprint: null,
  releases: { ios: DEV_RELEASE, android: DEV_RELEASE },
};

/** The real database, storage and sockets, with fakes for the clock and the external services. */
export function createDevDependencies(options: {
  databasePath: string;
  dataDirectory: string;
  config?: Partial<AppConfig>;
}): DevDependencies {
  const config = { ...DEV_CONFIG, ...options.config };
  const mediaStorage = createDiskMediaStorage(options.dataDirectory);
  const database = openDatabase(options.databasePath);
  applyMigrations(database);
  const clock = createAdjustableClock();
  const realtime = createRealtime();
  return {
    config,
    database,
    clock,
    realtime,
    mediaStorage,
    mail: createFakeMailGateway(),
    push: createFakePushGateway(createSocketPushGateway(realtime)),
    workers: createWorkerPool(new URL('./workerEntry.js', import.meta.url)),
    commerce: createFakeCommerceGateways(config, clock),
  };
}
