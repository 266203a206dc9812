import { canActFor, canSeeSecretsOf, isFamilyMember, isUserVisible } from './conditions.js';

/** True for a traveller, and for the guardian of one. */
export const IS_TRAVELLER = `EXISTS (SELECT 1 FROM trip_travellers
  WHERE trip_id = trips.id AND ${canSeeSecretsOf('trip_travellers.person_id')})`;

const HAS_UNBLOCKED_TRAVELLER = `EXISTS (SELECT 1 FROM trip_travellers
  JOIN people AS traveller ON traveller.id = trip_travellers.person_id
  WHERE trip_id = trips.id AND ${isUserVisible('coalesce(traveller.user_id, traveller.former_user_id, trips.author_id)')})`;

export const IS_TRIP_VISIBLE = `${isFamilyMember('trips.family_id')}
  AND ((NOT trips.is_travellers_only AND ${HAS_UNBLOCKED_TRAVELLER}) OR ${IS_TRAVELLER})`;

/** True for a booking of the viewer, or of a profile that they manage. */
export const IS_OWN_TRIP_ITEM = `EXISTS (SELECT 1 FROM trip_item_people
  WHERE trip_item_id = trip_items.id AND ${canActFor('trip_item_people.person_id')})`;

/** A block with its author does not hide a booking from the people on it. */
export const IS_TRIP_ITEM_UNBLOCKED = `(${isUserVisible('trip_items.author_id')} OR ${IS_OWN_TRIP_ITEM})`;

export const IS_TRIP_ITEM_VISIBLE = `${IS_TRIP_ITEM_UNBLOCKED}
  AND EXISTS (SELECT 1 FROM trips WHERE trips.id = trip_items.trip_id AND ${IS_TRIP_VISIBLE})`;
