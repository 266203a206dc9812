import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDevDependencies } from '../dev/dependencies.js';
import { createApp } from '../src/app.js';

function sortByKey<Value>(record: Record<string, Value>): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).sort(([first], [second]) => first.localeCompare(second, 'en')));
}

const dataDirectory = mkdtempSync(join(tmpdir(), 'linden-'));
const app = await createApp(createDevDependencies({ databasePath: ':memory:', dataDirectory }));
await app.ready();
const document = app.swagger();
// Route modules load concurrently, so schemas register in a different order on each run.
if ('components' in document && document.components?.schemas) {
  document.components.schemas = sortByKey<object>(document.components.schemas);
}
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
await app.close();
rmSync(dataDirectory, { recursive: true });
