import type { Temporal } from 'temporal-polyfill';
import type { Context } from '../../src/context.js';
import type { DevUser } from '../users.js';

export type DemoMemberName = 'emma' | 'daniel' | 'helen' | 'walter' | 'claire' | 'tom' | 'marcus';
export type DemoProfileName = 'lily' | 'noah' | 'rose' | 'biscuit' | 'june';

export const DEMO_TIME_ZONE = 'America/Toronto';

/** The argument of a `DemoSeed`. Each file in dev/demo/features default-exports one; they run in name order. */
export interface Demo {
  context: Context;
  familyId: string;
  members: Record<DemoMemberName, DevUser>;
  /** The person ids of the children, the memorial, the pet and a former partner. */
  profileIds: Record<DemoProfileName, string>;
  today: Temporal.PlainDate;
  /** Uploads the named picture as `owner` and returns its media id. */
  uploadPhoto(owner: DevUser, pictureName: string): Promise<string>;
  /** Runs `work`, and the jobs that it raises, with the clock set back by `hoursAgo`. */
  runInPast<Result>(hoursAgo: number, work: () => Result): Promise<Awaited<Result>>;
}

export type DemoSeed = (demo: Demo) => Promise<void>;
