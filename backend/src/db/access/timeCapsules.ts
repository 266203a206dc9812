import { canSeeSecretsOf, isFamilyMember, isUserVisible } from './conditions.js';

/** For `time_capsule_recipients AS recipient`: no handover of that Person lacks approval. */
export const IS_RECIPIENT_APPROVED = `NOT EXISTS (SELECT 1 FROM access_grants AS handover
  WHERE handover.time_capsule_id = recipient.time_capsule_id AND handover.person_id = recipient.person_id
    AND handover.status <> 'approved')`;

/** The envelope: title, date and people. Recipients, or their guardians, see it once it is sealed. */
export const IS_TIME_CAPSULE_VISIBLE = `${isFamilyMember('time_capsules.family_id')}
  AND (time_capsules.owner_id = :viewerId
    OR (time_capsules.status <> 'draft' AND ${isUserVisible('time_capsules.owner_id')}
      AND EXISTS (SELECT 1 FROM time_capsule_recipients AS recipient
        WHERE recipient.time_capsule_id = time_capsules.id
          AND ${canSeeSecretsOf('recipient.person_id')} AND ${IS_RECIPIENT_APPROVED})))`;

/** While a capsule is sealed its contents are hidden from everyone, the author included. */
export const IS_TIME_CAPSULE_ITEM_VISIBLE = `EXISTS (SELECT 1 FROM time_capsules
  WHERE time_capsules.id = time_capsule_items.time_capsule_id AND time_capsules.status <> 'sealed'
    AND ${IS_TIME_CAPSULE_VISIBLE})`;

export const IS_TIME_CAPSULE_ITEM_OPENED = `EXISTS (SELECT 1 FROM time_capsules
  WHERE time_capsules.id = time_capsule_items.time_capsule_id AND time_capsules.status = 'open')`;
