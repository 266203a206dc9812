import { describe, expect, it, vi } from 'vitest';
import { operationCommands } from '../../src/cli/operationCommands.js';
import { DAY_MS, getTimestamp, HOUR_MS } from '../../src/clock.js';
import { defineJob } from '../../src/jobs/definitions.js';
import { createBackup } from '../../src/services/operations/backups.js';
import { createTemporaryDirectory } from '../support/directories.js';
import { createTestApp, createTestFamily, TEST_START_TIME } from '../support/testApp.js';

const testJob = defineJob('test.job');

/** Returns the printed lines. */
async function runCommand(app, name, ...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  await operationCommands.find((command) => command.name === name).run(app.context, args, undefined);
  const lines = log.mock.calls.flat();
  log.mockRestore();
  await app.context.jobs.runDueJobs();
  return lines;
}

async function createFailedJob() {
  const app = await createTestApp({ config: { logLevel: 'silent' } });
  const handler = vi.fn().mockRejectedValue(new Error('Refused.'));
  app.context.jobs.handleAsync(testJob, handler);
  app.context.jobs.enqueue(testJob, null);
  for (let hour = 0; hour < 100; hour++) await app.setTime(getTimestamp(app.clock, HOUR_MS));
  return { app, handler };
}

describe('a job that keeps failing', () => {
  it('has a last attempt, which ends the alarm and is counted', async () => {
    const { app, handler } = await createFailedJob();

    expect(handler).toHaveBeenCalledTimes(80);
    expect((await app.anonymous.get('/api/health')).body).toMatchObject({ hasFailingJobs: false, failedJobCount: 1 });
  });

  it('is listed with its error', async () => {
    const { app } = await createFailedJob();

    expect(await runCommand(app, 'list-failed-jobs')).toEqual([
      expect.stringMatching(/^\d+\ttest.job\tError: Refused/),
    ]);
  });

  it('runs again when the operator retries it', async () => {
    const { app, handler } = await createFailedJob();
    handler.mockReset();

    await runCommand(app, 'retry-failed-jobs');

    expect(handler).toHaveBeenCalledOnce();
  });

  it('can be discarded', async () => {
    const { app } = await createFailedJob();
    const [line] = await runCommand(app, 'list-failed-jobs');

    await runCommand(app, 'discard-failed-job', line.split('\t')[0]);

    expect(await runCommand(app, 'list-failed-jobs')).toEqual(['No job has failed.']);
  });
});

describe('a repeating job', () => {
  it('runs within its interval after the time was a year ahead', async () => {
    const app = await createTestApp();
    const handler = vi.fn();
    app.context.jobs.repeat('test.repeat', DAY_MS, handler);
    await app.setTime(getTimestamp(app.clock, 365 * DAY_MS));
    handler.mockClear();

    await app.setTime(TEST_START_TIME);
    app.context.jobs.start();
    await app.setTime(getTimestamp(app.clock, DAY_MS));

    expect(handler).toHaveBeenCalledOnce();
  });
});

describe('health', () => {
  it('reports the age of the last backup and the free disk space', async () => {
    const config = { backupDirectory: createTemporaryDirectory(), backupRetentionCount: 1 };
    const app = await createTestApp({ config });
    await createBackup(app.database, { ...config, dataDirectory: app.dataDirectory }, app.clock.now());

    await app.setTime(getTimestamp(app.clock, 30 * HOUR_MS));

    const { body } = await app.anonymous.get('/api/health');
    expect(body).toMatchObject({ lastBackupAgeHours: 30, freeDiskGigabytes: expect.any(Number) });
  });

  it('ignores a backup that is dated in the future', async () => {
    const config = { backupDirectory: createTemporaryDirectory(), backupRetentionCount: 1 };
    const app = await createTestApp({ config });
    const futureTime = new Date(getTimestamp(app.clock, 365 * DAY_MS));

    await createBackup(app.database, { ...config, dataDirectory: app.dataDirectory }, futureTime);

    expect((await app.anonymous.get('/api/health')).body.lastBackupAgeHours).toBeNull();
  });
});

describe('delete-account', () => {
  it('ends the account and removes its posts', async () => {
    const { app, ann, ben } = await createTestFamily();
    await ben.post(`${ben.familyPath}/posts`, { text: 'Hello' });

    await runCommand(app, 'delete-account', ben.email);

    expect((await ben.get('/api/account')).status).toBe(401);
    expect((await ann.get(`${ann.familyPath}/posts`)).body.items).toEqual([]);
  });
});
