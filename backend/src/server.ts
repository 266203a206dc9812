import { createApp } from './app.js';
import { DAY_MS, getTimestamp, HOUR_MS, systemClock } from './clock.js';
import { loadProductionConfig } from './config.js';
import { recordTrustedTime } from './db/repositories/trustedTime.js';
import { createProductionDependencies, prepareDatabasePath } from './productionDependencies.js';
import { createBackup } from './services/operations/backups.js';
import { assertPlausibleTime, createGuardedClock } from './services/operations/guardedClock.js';
import { acquireServerLock } from './services/operations/serverLock.js';
import { registerShutdown } from './shutdown.js';

async function startServer(): Promise<void> {
  const config = loadProductionConfig(process.env);
  acquireServerLock(prepareDatabasePath(config));
  const clock = createGuardedClock(systemClock, () => performance.now());
  const dependencies = await createProductionDependencies(config, process.env, clock);
  const { database } = dependencies;
  assertPlausibleTime(database, clock);
  const recordTime = (): void => recordTrustedTime(database, getTimestamp(clock));
  recordTime();

  const app = await createApp(dependencies);
  const { jobs } = app.context;
  jobs.repeat('clock.recordTime', HOUR_MS, recordTime);
  jobs.repeat('backups.create', DAY_MS, async () => void (await createBackup(database, config, clock.now())));
  registerShutdown(app);
  await app.listen({ host: config.host, port: config.port });
  jobs.start();
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
