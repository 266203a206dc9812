import { DAY_MS, getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  clearProvisionalPeriods,
  findGuardian,
  insertGuardian,
  type Guardian,
  type GuardianRow,
} from '../../db/repositories/guardians.js';
import { findPerson } from '../../db/repositories/people.js';
import { ApiError } from '../../errors.js';
import { defineJob } from '../../jobs/definitions.js';
import { LIMITS } from '../../limits.js';
import { announceChange } from '../writes/announceChange.js';
import { personChanged, provisionalPeriodEnded } from './events.js';

export const endProvisionalPeriodJob = defineJob<{ personId: string }>('guardians.endProvisionalPeriod');

/** The `provisionalUntil` of a guardian who gains the role now, through a death or a removal. */
export function computeProvisionalUntil({ clock }: Context): string {
  return getTimestamp(clock, LIMITS.provisionalGuardianDays * DAY_MS);
}

export function appointGuardian(context: Context, guardian: GuardianRow): void {
  const { personId, provisionalUntil } = guardian;
  insertGuardian(context.database, guardian);
  if (provisionalUntil) context.jobs.enqueue(endProvisionalPeriodJob, { personId }, { runAt: provisionalUntil });
  context.jobs.raise(personChanged, { personId });
}

export function endProvisionalPeriod(context: Context, personId: string): void {
  const userIds = clearProvisionalPeriods(context.database, { personId, now: getTimestamp(context.clock) });
  const person = findPerson(context.database, personId);
  if (!person) return;
  announceChange(context, { type: 'family', id: person.familyId }, { isRecipient: (id) => userIds.includes(id) });
  context.jobs.raise(provisionalPeriodEnded, { personId, userIds });
}

export function assertGuardianIsNotProvisional({ database }: Context, guardian: Guardian): void {
  const provisionalUntil = findGuardian(database, guardian)?.provisionalUntil;
  if (!provisionalUntil) return;
  const message = `The guardianship of person "${guardian.personId}" is provisional until ${provisionalUntil}.`;
  throw new ApiError(409, 'GUARDIAN_PROVISIONAL', message);
}
