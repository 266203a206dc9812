import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { parseEnvironment } from '../src/config.js';
import { acquireServerLock } from '../src/services/operations/serverLock.js';
import { registerShutdown } from '../src/shutdown.js';
import { createDevApp } from './createDevApp.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins.js';
import { seedDemo } from './demo/seedDemo.js';
import { createDevDependencies } from './dependencies.js';

const variables = parseEnvironment(
  z.object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().default(4000),
    PUBLIC_HOST: z.string().default('localhost'),
    DATABASE_PATH: z.string().default(fileURLToPath(new URL('../.dev-data/linden.sqlite', import.meta.url))),
    DEMO_SEED_ENABLED: z.stringbool().default(true),
    DEMO_PHOTO_DIRECTORY: z.string().optional(),
    RATE_LIMITS_ENABLED: z.stringbool().default(true),
  }),
  process.env,
);

const isInMemory = variables.DATABASE_PATH === ':memory:';
const dataDirectory = isInMemory ? mkdtempSync(join(tmpdir(), 'linden-')) : dirname(variables.DATABASE_PATH);
if (isInMemory) {
  process.once('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));
} else {
  mkdirSync(dataDirectory, { recursive: true });
  acquireServerLock(variables.DATABASE_PATH);
}

const dependencies = createDevDependencies({
  databasePath: variables.DATABASE_PATH,
  dataDirectory,
  config: { areRateLimitsEnabled: variables.RATE_LIMITS_ENABLED },
});
const app = await createDevApp(dependencies);
await app.listen({ host: variables.HOST, port: variables.PORT }).catch((error: NodeJS.ErrnoException) => {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(`Port ${variables.PORT} is in use: stop the program that holds it, or set PORT.`);
  process.exit(1);
});
// With PORT=0 the port is known only after listening.
const publicUrl = `http://${variables.PUBLIC_HOST}:${(app.server.address() as AddressInfo).port}`;
dependencies.config.publicUrl = publicUrl;
if (variables.DEMO_SEED_ENABLED) await seedDemo(app.context, dependencies.clock, variables.DEMO_PHOTO_DIRECTORY);
app.context.jobs.start();

console.log(`Linden server: ${publicUrl}`);
console.log(`Sent mail:     ${publicUrl}/dev/mail`);
if (variables.DEMO_SEED_ENABLED) {
  console.log(`Test logins:   ${DEMO_LOGINS.map(({ email }) => email).join(', ')} (password: ${DEMO_PASSWORD})`);
}

registerShutdown(app);
