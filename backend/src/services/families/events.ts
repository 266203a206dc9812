import { defineEvent } from '../../jobs/definitions.js';

interface MembershipChange {
  familyId: string;
  userId: string;
  personId: string;
}

export const familyCreated = defineEvent<{ familyId: string }>('family.created');
export const memberJoined = defineEvent<MembershipChange>('member.joined');
/** The reversal of a death report returned its holder, or a member who was removed because of it. */
export const memberRestored = defineEvent<MembershipChange>('member.restored');
/** The member left, was removed or deleted their account. The Person stays, without a user id. */
export const memberLeft = defineEvent<MembershipChange>('member.left');

/** A profile was created, or its kind, dates, guardians, time zone, death report or pet-card setting changed. */
export const personChanged = defineEvent<{ personId: string }>('person.changed');

/** The guardians `userIds` of `personId` are no longer provisional. */
export const provisionalPeriodEnded = defineEvent<{ personId: string; userIds: string[] }>(
  'guardian.provisionalPeriodEnded',
);
