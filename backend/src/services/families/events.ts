import { defineEvent } from '../../jobs/definitions.js';

interface MembershipChange {
  familyId: string;
  userId: string;
  personId: string;
}

export const familyCreated = defineEvent<{ familyId: string }>('family.created');
export const memberJoined = defineEvent<MembershipChange>('member.joined');
/** The member left, was removed or deleted their account. The Person stays, without a user id. */
export const memberLeft = defineEvent<MembershipChange>('member.left');

/** A profile was created, or its kind, dates, guardians, time zone, death report or pet-card setting changed. */
export const personChanged = defineEvent<{ personId: string }>('person.changed');
