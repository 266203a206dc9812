import { isFamilyMember } from './conditions.js';

/** It has no `isUserVisible`, because the tree keeps the card of a blocked member. */
export const IS_PERSON_VISIBLE = isFamilyMember('people.family_id');
