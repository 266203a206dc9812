import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/clock.js';
import { createGuardedClock } from '../../src/services/operations/guardedClock.js';

const START_MS = Date.parse('2027-06-01T12:00:00Z');

/** `readErrorMs` advances the true time, and returns how far the guarded clock is from it. */
function createMachine() {
  const machine = { elapsedMs: 0, stepMs: 0 };
  const systemClock = { now: () => new Date(START_MS + machine.elapsedMs + machine.stepMs) };
  const clock = createGuardedClock(systemClock, () => machine.elapsedMs);
  function readErrorMs(afterMs = 0) {
    machine.elapsedMs += afterMs;
    return clock.now().getTime() - START_MS - machine.elapsedMs;
  }
  return { machine, clock, readErrorMs };
}

describe('the guarded clock', () => {
  it('follows a small correction immediately', () => {
    const { machine, readErrorMs } = createMachine();

    machine.stepMs = MINUTE_MS;

    expect(readErrorMs()).toBe(MINUTE_MS);
  });

  it('follows a step of two days after an hour', () => {
    const { machine, readErrorMs } = createMachine();

    machine.stepMs = 2 * DAY_MS;

    expect([readErrorMs(), readErrorMs(HOUR_MS - 1), readErrorMs(1)]).toEqual([0, 0, 2 * DAY_MS]);
  });

  it.each([365, -365])('never follows a step of %i days', (dayCount) => {
    const { machine, readErrorMs } = createMachine();

    machine.stepMs = dayCount * DAY_MS;

    expect([readErrorMs(), readErrorMs(7 * DAY_MS)]).toEqual([0, 0]);
  });

  it('stops reporting a step once the system time is right again', () => {
    const { machine, clock, readErrorMs } = createMachine();
    machine.stepMs = 365 * DAY_MS;
    readErrorMs();
    expect(clock.isSystemTimeIgnored()).toBe(true);

    machine.stepMs = 0;
    readErrorMs(6000);

    expect(clock.isSystemTimeIgnored()).toBe(false);
  });
});
