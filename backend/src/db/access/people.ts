import { isFamilyMember } from './conditions.js';

/** It has no `isUserVisible`, because the tree keeps the card of a blocked member. */
export const IS_PERSON_VISIBLE = isFamilyMember('people.family_id');

export const IS_PROFILE_OFFER_VISIBLE = `(
  EXISTS (SELECT 1 FROM people AS subject WHERE subject.id = profile_offers.person_id AND subject.user_id = :viewerId)
  OR EXISTS (SELECT 1 FROM guardians WHERE guardians.person_id = profile_offers.person_id AND guardians.user_id = :viewerId))`;
