import { isFamilyMember, isGuardianOf, isNotBlocked } from './conditions.js';

export const IS_ANSWER_VISIBLE = `${isFamilyMember('answers.family_id')} AND ${isNotBlocked('answers.author_id')}`;

export const IS_BIOGRAPHY_VISIBLE = `${isFamilyMember('people.family_id')}
  AND (${isNotBlocked('people.user_id')} OR ${isGuardianOf('people.id')})`;
