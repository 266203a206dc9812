import { isFamilyMember, isOwnPerson, isUserVisible } from './conditions.js';

export const IS_JOURNAL_UNLOCKED = `journals.visibility = 'descendants'
  AND EXISTS (SELECT 1 FROM people AS owner WHERE owner.id = journals.owner_person_id AND owner.death_date IS NOT NULL)`;

export const IS_JOURNAL_OPEN_TO_OTHERS = `(journals.visibility = 'shared' OR (${IS_JOURNAL_UNLOCKED}))`;

export const IS_JOURNAL_VISIBLE = `${isFamilyMember('journals.family_id')}
  AND ${isUserVisible('journals.owner_id')}
  AND (journals.owner_id = :viewerId OR journals.visibility = 'shared' OR (
    ${IS_JOURNAL_UNLOCKED}
    AND EXISTS (SELECT 1 FROM access_grants AS reader
      WHERE reader.journal_id = journals.id AND ${isOwnPerson('reader.person_id')} AND reader.status = 'approved')))`;
