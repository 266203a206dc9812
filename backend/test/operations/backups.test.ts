import { cpSync, existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { openDatabase } from '../../src/db/database.js';
import { applyMigrations, listAppliedMigrations } from '../../src/db/migrations.js';
import { createDiskMediaStorage } from '../../src/gateways/mediaStorage.js';
import { openMigratedDatabase } from '../../src/productionDependencies.js';
import { createBackup, restoreBackup } from '../../src/services/operations/backups.js';
import { createDemoApp } from '../support/demoApp.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { createTestApp, createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

function createBackupConfig(dataDirectory) {
  return { dataDirectory, backupDirectory: createTemporaryDirectory(), backupRetentionCount: 2 };
}

async function createDailyBackups(app, count) {
  const config = createBackupConfig(app.dataDirectory);
  const paths = [];
  for (let day = 1; day <= count; day++) paths.push(await createBackup(app.database, config, new Date(2027, 0, day)));
  return paths;
}

describe('backups', () => {
  it('restore into an empty directory, where a member signs in and opens a photo and a vault file', async () => {
    const { app: original, emma } = await createDemoApp();
    const directory = createTemporaryDirectory();
    await restoreBackup((await createDailyBackups(original, 1))[0], directory);
    const overrides = {
      database: openDatabase(join(directory, 'linden.sqlite')),
      mediaStorage: createDiskMediaStorage(directory),
    };
    const app = await createTestApp({ now: null, overrides });

    const { body: session } = await app.anonymous.post('/api/auth/sign-in', {
      email: emma.email,
      password: DEMO_PASSWORD,
    });
    const client = app.createClient(session.token);
    const { body: feed } = await client.get(`${emma.familyPath}/posts?filter=photos`);
    const photo = await client.get(feed.items[0].media[0].url);
    await client.post('/api/account/identity-confirmations', { password: DEMO_PASSWORD });
    const { body: vault } = await client.get('/api/vault-items');
    const vaultFile = await client.get(`/api/vault-items/${vault.items[0].id}/file`);

    expect(photo.headers['content-type']).toBe('image/jpeg');
    expect([vaultFile.status, vaultFile.bytes.length]).toEqual([200, vault.items[0].bytes]);
  });

  it('keep only the newest ones', async () => {
    const paths = await createDailyBackups(await createTestApp(), 3);

    expect(paths.map((path) => existsSync(path))).toEqual([false, true, true]);
  });

  it('store an unchanged file once', async () => {
    const { app, ann } = await createTestFamily();
    const mediaId = await uploadPhoto(app, ann);

    const [, secondPath] = await createDailyBackups(app, 2);

    expect(statSync(createDiskMediaStorage(secondPath).getPath(mediaId, 'full')).nlink).toBe(2);
  });

  it('remove the directory of a backup that was interrupted two days earlier', async () => {
    const app = await createTestApp();
    const config = createBackupConfig(app.dataDirectory);
    mkdirSync(join(config.backupDirectory, 'unfinished-2027-01-01T03-00-00-000Z'));

    await createBackup(app.database, config, new Date('2027-01-03T03:00:00Z'));

    expect(readdirSync(config.backupDirectory)).toEqual(['2027-01-03T03-00-00-000Z']);
  });

  it('are not restored over existing data', async () => {
    const app = await createTestApp();
    const [path] = await createDailyBackups(app, 1);

    await expect(restoreBackup(path, app.dataDirectory)).rejects.toThrow('is not empty');
  });

  it('are made before a migration', async () => {
    const config = createBackupConfig(createTemporaryDirectory());
    const firstMigrationOnly = createTemporaryDirectory();
    cpSync(new URL('../../migrations/001_core.sql', import.meta.url), join(firstMigrationOnly, '001_core.sql'));
    applyMigrations(openDatabase(join(config.dataDirectory, 'linden.sqlite')), firstMigrationOnly);

    await openMigratedDatabase(config);

    const [backupName] = readdirSync(config.backupDirectory);
    expect(listAppliedMigrations(openDatabase(join(config.backupDirectory, backupName, 'linden.sqlite')))).toEqual([
      '001_core.sql',
    ]);
  });
});
