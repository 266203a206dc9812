import { describe, expect, it, vi } from 'vitest';
import { defineEvent, defineJob } from '../../src/jobs/definitions.js';
import { createTestApp } from '../support/testApp.js';

const testJob = defineJob('test.job');

async function createQueue(handler) {
  const app = await createTestApp({ config: { logLevel: 'silent' } });
  app.context.jobs.handleInTransaction(testJob, handler);
  return { app, jobs: app.context.jobs };
}

function failTransaction(database, work) {
  const runAndFail = () => {
    work();
    throw new Error('Rolled back.');
  };
  expect(() => database.transaction(runAndFail)).toThrow('Rolled back.');
}

describe('the job queue', () => {
  it('drops a job whose transaction rolls back', async () => {
    const handler = vi.fn();
    const { app, jobs } = await createQueue(handler);

    failTransaction(app.database, () => jobs.enqueue(testJob, 1));
    await jobs.runDueJobs();

    expect(handler).not.toHaveBeenCalled();
  });

  it('drops an after-commit callback whose savepoint rolls back', async () => {
    const { database } = await createTestApp();
    const calls = [];

    database.transaction(() => {
      database.afterCommit(() => calls.push('kept'));
      failTransaction(database, () => database.afterCommit(() => calls.push('dropped')));
    });

    expect(calls).toEqual(['kept']);
  });

  it('retries a failed job after its backoff', async () => {
    const handler = vi.fn().mockImplementationOnce(() => expect.unreachable('First attempt.'));
    const { app, jobs } = await createQueue(handler);
    jobs.enqueue(testJob, 1);
    await jobs.runDueJobs();
    expect(handler).toHaveBeenCalledTimes(1);

    await app.setTime('2027-06-01T12:00:05Z');

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('keeps the job of a handleInTransaction handler that returns a promise', async () => {
    const { app, jobs } = await createQueue(() => Promise.reject(new Error('Asynchronous failure.')));
    jobs.enqueue(testJob, 1);

    await jobs.runDueJobs();

    expect(app.database.pluck(`SELECT attempt_count FROM jobs WHERE type = 'test.job'`)).toEqual([1]);
  });

  it('retries a handleAsync handler that returns a rejected promise without the async keyword', async () => {
    const app = await createTestApp({ config: { logLevel: 'silent' } });
    const handler = vi.fn(() => Promise.resolve()).mockRejectedValueOnce(new Error('First attempt.'));
    app.context.jobs.handleAsync(testJob, handler);
    app.context.jobs.enqueue(testJob, 1);
    await app.context.jobs.runDueJobs();

    await app.setTime('2027-06-01T12:00:05Z');

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('replaces a job that has the same key', async () => {
    const handler = vi.fn();
    const { jobs } = await createQueue(handler);

    jobs.enqueue(testJob, 'first', { key: 'key' });
    jobs.enqueue(testJob, 'second', { key: 'key' });
    await jobs.runDueJobs();

    expect(handler.mock.calls).toEqual([['second']]);
  });

  it('runs one subscriber although another fails', async () => {
    const { jobs } = await createQueue(vi.fn());
    const event = defineEvent('test.event');
    const handler = vi.fn();
    jobs.subscribe(event, 'failing', () => expect.unreachable('Always fails.'));
    jobs.subscribe(event, 'working', handler);

    jobs.raise(event, 1);
    await jobs.runDueJobs();

    expect(handler).toHaveBeenCalledOnce();
  });
});
