import { isFamilyMember, isUserVisible } from './conditions.js';

export const IS_MONTH_PHOTO_VISIBLE = `${isFamilyMember('month_photos.family_id')} AND ${isUserVisible('month_photos.author_id')}`;
