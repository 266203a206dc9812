import { isFamilyMember, isGuardianOf, isUserVisible } from './conditions.js';

export const IS_ANSWER_VISIBLE = `${isFamilyMember('answers.family_id')} AND ${isUserVisible('answers.author_id')}`;

export const IS_BIOGRAPHY_VISIBLE = `${isFamilyMember('people.family_id')}
  AND (${isUserVisible('people.user_id')} OR ${isGuardianOf('people.id')})`;
