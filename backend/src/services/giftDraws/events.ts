import { defineEvent } from '../../jobs/definitions.js';

/** These givers have a new receiver. The payload never names one. */
export const matchesAssigned = defineEvent<{
  eventId: string;
  giverIds: string[];
  kind: 'giftDrawDone' | 'giftMatchChanged';
}>('giftDraw.matchesAssigned');
