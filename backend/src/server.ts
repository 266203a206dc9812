import { createApp } from './app.js';
import { DAY_MS } from './clock.js';
import { loadProductionConfig } from './config.js';
import { createProductionDependencies } from './productionDependencies.js';
import { createBackup } from './services/operations/backups.js';

async function startServer(): Promise<void> {
  const config = loadProductionConfig(process.env);
  const app = await createApp(await createProductionDependencies(config, process.env));
  const { database, jobs, clock } = app.context;
  jobs.repeat('backups.create', DAY_MS, async () => void (await createBackup(database, config, clock.now())));
  await app.listen({ host: config.host, port: config.port });
  jobs.start();

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void app.close().then(() => database.connection.close()));
  }
}

startServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
