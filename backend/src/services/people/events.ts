import { defineEvent } from '../../jobs/definitions.js';

/** A profile was created, or its kind, dates, guardians, time zone, death report or pet-card setting changed. */
export const personChanged = defineEvent<{ personId: string }>('person.changed');
