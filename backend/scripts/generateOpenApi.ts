import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDevDependencies } from '../dev/dependencies.js';
import { createApp } from '../src/app.js';

const dataDirectory = mkdtempSync(join(tmpdir(), 'linden-'));
const app = await createApp(createDevDependencies({ databasePath: ':memory:', dataDirectory }));
await app.ready();
writeFileSync(new URL('../openapi.json', import.meta.url), `${JSON.stringify(app.swagger(), null, 2)}\n`);
await app.close();
rmSync(dataDirectory, { recursive: true });
