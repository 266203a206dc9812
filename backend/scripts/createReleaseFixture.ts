// Usage: npx tsx scripts/createReleaseFixture.ts <version>. Saves the demo family's database for the upgrade test.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { seedDemo } from '../dev/demo/seedDemo.js';
import { createDevDependencies } from '../dev/dependencies.js';
import { createApp } from '../src/app.js';

const [version] = process.argv.slice(2);
if (!version) throw new Error('The first argument, the version, is missing.');

const dataDirectory = mkdtempSync(join(tmpdir(), 'linden-'));
const dependencies = createDevDependencies({ databasePath: ':memory:', dataDirectory });
const app = await createApp(dependencies);
await app.ready();
await seedDemo(app.context, dependencies.clock);
await app.close();

const { connection } = dependencies.database;
connection.exec('VACUUM');
writeFileSync(
  new URL(`../test/operations/releases/${version}.sqlite.gz`, import.meta.url),
  gzipSync(connection.serialize()),
);
rmSync(dataDirectory, { recursive: true });
