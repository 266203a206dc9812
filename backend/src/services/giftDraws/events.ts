import { defineEvent } from '../../jobs/definitions.js';

/** Each of `giverIds` has a new receiver. The payload contains no receiver id. */
export const matchesAssigned = defineEvent<{
  eventId: string;
  giverIds: string[];
  kind: 'giftDrawDone' | 'giftDrawJoined' | 'giftMatchChanged';
}>('giftDraw.matchesAssigned');
