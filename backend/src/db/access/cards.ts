import { isFamilyMember, isUserVisible, isOwnPerson } from './conditions.js';

const RECIPIENT_USER_ID = '(SELECT user_id FROM people AS recipient WHERE recipient.id = cards.recipient_person_id)';
const HAS_ENTRIES = 'EXISTS (SELECT 1 FROM card_entries AS any_entry WHERE any_entry.card_id = cards.id)';

/** The recipient sees a card only once it is delivered. Everyone else in the family sees it from its opening. */
export const IS_CARD_VISIBLE = `${isFamilyMember('cards.family_id')}
  AND (cards.status = 'delivered'
    OR ((cards.status = 'open' OR (cards.status = 'closed' AND ${HAS_ENTRIES}))
      AND NOT ${isOwnPerson('cards.recipient_person_id')}))
  AND ${isUserVisible(RECIPIENT_USER_ID)}`;

export const IS_CARD_ENTRY_VISIBLE = `${isUserVisible('card_entries.author_id')}
  AND EXISTS (SELECT 1 FROM cards WHERE cards.id = card_entries.card_id AND ${IS_CARD_VISIBLE})`;
