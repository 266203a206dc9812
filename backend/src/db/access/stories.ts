import type { AccessRules } from './accessRule.js';
import { isFamilyMember, isGuardianOf, isNotBlocked } from './conditions.js';

export const IS_ANSWER_VISIBLE = `${isFamilyMember('answers.family_id')} AND ${isNotBlocked('answers.author_id')}`;

export const IS_BIOGRAPHY_VISIBLE = `${isFamilyMember('people.family_id')}
  AND (${isNotBlocked('people.user_id')} OR ${isGuardianOf('people.id')})`;

export const storyAccessRules = {
  answer: { table: 'answers', condition: IS_ANSWER_VISIBLE, previewText: 'answers.text' },
  // A biography has its subject's id.
  biography: { table: 'people', condition: IS_BIOGRAPHY_VISIBLE },
} satisfies AccessRules;
