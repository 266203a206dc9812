import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createApp } from './app.js';
import { systemClock } from './clock.js';
import { loadProductionConfig } from './config.js';
import { openDatabase } from './db/database.js';
import { applyMigrations } from './db/migrations.js';
import { createCommerceGateways } from './gateways/commerce.js';
import { createSmtpMailGateway } from './gateways/mail.js';
import { createDiskMediaStorage } from './gateways/mediaStorage.js';
import { createSocketPushGateway } from './gateways/push.js';
import { createRealtime } from './gateways/realtime.js';
import { createWorkerPool } from './gateways/workerPool.js';

async function startServer(): Promise<void> {
  const config = loadProductionConfig(process.env);
  mkdirSync(config.dataDirectory, { recursive: true });
  const database = openDatabase(join(config.dataDirectory, 'linden.sqlite'));
  applyMigrations(database);

  const realtime = createRealtime();
  const app = await createApp({
    config,
    database,
    realtime,
    clock: systemClock,
    mail: createSmtpMailGateway(config.smtpUrl, config.mailFrom),
    mediaStorage: createDiskMediaStorage(config.dataDirectory),
    push: createSocketPushGateway(realtime),
    workers: createWorkerPool(),
    commerce: createCommerceGateways(process.env),
  });
  await app.listen({ host: config.host, port: config.port });
  app.context.jobs.start();

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(() => database.connection.close()));
  }
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
