import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Database } from './database.js';

/** Long work as a generator. It yields after each short step, at a point where it is safe to commit. */
export type Steps<Result = void> = Generator<void, Result>;

const SLICE_MS = 8;

function runSlice<Result>(steps: Steps<Result>): IteratorResult<void, Result> {
  const deadline = performance.now() + SLICE_MS;
  let step = steps.next();
  while (!step.done && performance.now() < deadline) step = steps.next();
  return step;
}

/** Runs `steps` in transactions of a few milliseconds, and lets other requests run between them. */
export async function runInTimeSlices<Result>(database: Database, steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await yieldToEventLoop();
    const step = database.transaction(() => runSlice(steps));
    if (step.done) return step.value;
  }
}

/** Calls `changeRows` until it returns a row count of 0. */
export function* repeatUntilUnchanged(changeRows: () => number): Steps {
  while (changeRows() > 0) yield;
}
