import { isFamilyMember, isUserVisible } from './conditions.js';
import { IS_JOURNAL_UNLOCKED, IS_JOURNAL_VISIBLE } from './journals.js';
import { IS_RECIPIENT_APPROVED, IS_TIME_CAPSULE_VISIBLE } from './timeCapsules.js';

const IS_OWNER = 'access_grants.owner_id = :viewerId';

const IS_ADMIN = `EXISTS (SELECT 1 FROM people AS admin
  WHERE admin.user_id = :viewerId AND admin.family_id = access_grants.family_id AND admin.is_admin)`;

/** A journal's owner has died, or the owner of a capsule that is no draft has died or left. Their refusal stays final. */
const ARE_OTHERS_DECIDING = `(NOT (access_grants.status = 'declined' AND access_grants.decider_id IS access_grants.owner_id)
  AND (EXISTS (SELECT 1 FROM journals WHERE journals.id = access_grants.journal_id AND ${IS_JOURNAL_UNLOCKED})
    OR EXISTS (SELECT 1 FROM time_capsules
      WHERE time_capsules.id = access_grants.time_capsule_id AND time_capsules.status <> 'draft'
        AND NOT EXISTS (SELECT 1 FROM people AS owner WHERE owner.user_id = time_capsules.owner_id
          AND owner.family_id = time_capsules.family_id AND owner.kind = 'member'))))`;

/** The viewer can see the journal or the capsule of the grant. */
export const IS_SECRET_VISIBLE = `(
  EXISTS (SELECT 1 FROM journals WHERE journals.id = access_grants.journal_id AND ${IS_JOURNAL_VISIBLE})
  OR EXISTS (SELECT 1 FROM time_capsules
    WHERE time_capsules.id = access_grants.time_capsule_id AND ${IS_TIME_CAPSULE_VISIBLE}))`;

/**
 * It counts former members, so that an admin gains nothing by removing the readers. It skips a reader who has a block
 * with the owner, because they can decide nothing.
 */
const HAS_READER_WITH_ACCOUNT = `EXISTS (SELECT 1 FROM people AS holder
  WHERE holder.id IN (
      SELECT other.person_id FROM access_grants AS other
      WHERE other.journal_id = access_grants.journal_id AND other.status = 'approved'
      UNION ALL SELECT recipient.person_id FROM time_capsule_recipients AS recipient
      WHERE recipient.time_capsule_id = access_grants.time_capsule_id AND ${IS_RECIPIENT_APPROVED})
    AND +holder.kind = 'member'
    AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = access_grants.owner_id AND blocked_id = holder.user_id)
    AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = holder.user_id AND blocked_id = access_grants.owner_id))`;

/** The viewer's decision takes effect at once. */
export const CAN_DECIDE_GRANT = `(${IS_OWNER} OR (${ARE_OTHERS_DECIDING} AND ${IS_SECRET_VISIBLE}))`;

/** The viewer's approval takes effect after an objection period. */
export const CAN_SCHEDULE_GRANT = `(access_grants.status <> 'approved' AND ${IS_ADMIN} AND ${ARE_OTHERS_DECIDING}
  AND NOT ${HAS_READER_WITH_ACCOUNT})`;

/** Every member sees a scheduled grant, in order to object to it. */
export const IS_ACCESS_GRANT_VISIBLE = `${isFamilyMember('access_grants.family_id')}
  AND ${isUserVisible('access_grants.owner_id')}
  AND (${CAN_DECIDE_GRANT} OR ${CAN_SCHEDULE_GRANT} OR access_grants.status = 'scheduled')`;
