import { defineEvent } from '../../jobs/definitions.js';

export const travellersAdded = defineEvent<{ tripId: string; actorId: string; personIds: string[] }>(
  'trip.travellersAdded',
);
export const tripDatesChanged = defineEvent<{ tripId: string; actorId: string; personIds: string[] }>(
  'trip.datesChanged',
);
export const tripRenamed = defineEvent<{ tripId: string; actorId: string; personIds: string[] }>('trip.renamed');
/** With `isNew` false, the item's times changed. */
export const tripItemSaved = defineEvent<{ tripItemId: string; actorId: string; isNew: boolean }>('trip.itemSaved');
/** A flight's airline, number or airports changed, or a lodging's name or address. */
export const bookingChanged = defineEvent<{ tripItemId: string; actorId: string }>('trip.bookingChanged');
export const travellerLeft = defineEvent<{ tripId: string; familyId: string; actorId?: string; personId: string }>(
  'trip.travellerLeft',
);
