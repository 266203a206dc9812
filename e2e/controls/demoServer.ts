import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../support/server';

const Sqlite = createRequire(join(__dirname, '../../backend/package.json'))('better-sqlite3');

/** Starts a server with the demo family, whose database and media can be saved and restored while it runs. */
export async function startDemoServer() {
  const directory = mkdtempSync(join(tmpdir(), 'linden-controls-'));
  const databasePath = join(directory, 'linden.sqlite');
  const snapshotPath = join(directory, 'snapshot.sqlite');
  const mediaDirectory = join(directory, 'media');
  const mediaSnapshotDirectory = join(directory, 'media-snapshot');
  const server = await startServer({ DEMO_SEED_ENABLED: 'true', DATABASE_PATH: databasePath });
  const database = new Sqlite(databasePath);
  const runDueJobs = () => server.setClock(null);
  const getDataVersion = () => database.pragma('data_version', { simple: true });
  let restoredVersion;

  return {
    ...server,
    hasChanges: () => getDataVersion() !== restoredVersion,
    async saveSnapshot() {
      await runDueJobs();
      await database.backup(snapshotPath);
      cpSync(mediaDirectory, mediaSnapshotDirectory, { recursive: true });
    },
    async restoreSnapshot() {
      await runDueJobs();
      const snapshot = new Sqlite(snapshotPath);
      await snapshot.backup(databasePath);
      snapshot.close();
      restoredVersion = getDataVersion();
      cpSync(mediaSnapshotDirectory, mediaDirectory, { recursive: true, force: false });
    },
    async stop() {
      database.close();
      await server.stop();
      rmSync(directory, { recursive: true });
    },
  };
}
