import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Temporal } from 'temporal-polyfill';
import { HOUR_MS } from '../../src/clock.js';
import type { Context } from '../../src/context.js';
import { findUserByEmail } from '../../src/db/repositories/users.js';
import { finishUpload, startUpload } from '../../src/services/media/uploads.js';
import type { AdjustableClock } from '../fakes.js';
import type { DevUser } from '../users.js';
import { DEMO_TIME_ZONE, type DemoSeed } from './demo.js';
import { seedFamily } from './family.js';
import { DEMO_LOGINS } from './logins.js';
import { loadPicture } from './pictures.js';

const FEATURES_URL = new URL('./features/', import.meta.url);
const FAMILY_AGE_HOURS = 45 * 24;

/** Creates the demo family, unless the database already has it. */
export async function seedDemo(context: Context, clock: AdjustableClock, photoDirectory?: string): Promise<void> {
  if (DEMO_LOGINS.some(({ email }) => findUserByEmail(context.database, email))) return;

  async function uploadPhoto(owner: DevUser, pictureName: string): Promise<string> {
    const picture = await loadPicture(pictureName, photoDirectory);
    const mediaId = startUpload(context, { ownerId: owner.userId, kind: 'photo', bytes: picture.length });
    const sourcePath = join(context.mediaStorage.uploadDirectory, mediaId);
    await writeFile(sourcePath, picture);
    await finishUpload(context, mediaId, sourcePath);
    await rm(sourcePath, { force: true });
    return mediaId;
  }

  async function runInPast<Result>(hoursAgo: number, work: () => Result): Promise<Awaited<Result>> {
    clock.freeze(new Date(Date.now() - hoursAgo * HOUR_MS).toISOString());
    const result = await work();
    await context.jobs.runDueJobs();
    clock.freeze(null);
    return result;
  }

  const today = Temporal.Now.plainDateISO(DEMO_TIME_ZONE);
  const demo = await runInPast(FAMILY_AGE_HOURS, () => seedFamily({ context, today, uploadPhoto, runInPast }));
  for (const fileName of (await readdir(FEATURES_URL)).sort()) {
    const feature: { default: DemoSeed } = await import(new URL(fileName, FEATURES_URL).href);
    await feature.default(demo);
  }
  await context.jobs.runDueJobs();
}
