import { isFamilyMember } from './conditions.js';

export const IS_FAMILY_VISIBLE = isFamilyMember('families.id');
