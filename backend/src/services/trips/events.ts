import { defineEvent } from '../../jobs/definitions.js';

export const travellersAdded = defineEvent<{ tripId: string; actorId: string; personIds: string[] }>(
  'trip.travellersAdded',
);
export const tripDatesChanged = defineEvent<{ tripId: string; actorId: string; personIds: string[] }>(
  'trip.datesChanged',
);
export const tripItemSaved = defineEvent<{ tripItemId: string; actorId: string; isNew: boolean }>('trip.itemSaved');
export const travellerLeft = defineEvent<{ tripId: string; familyId: string; actorId: string; personId: string }>(
  'trip.travellerLeft',
);
