// SQL conditions that visibility rules are made of. Each reads the viewer's user id from `:viewerId`.

export function isFamilyMember(familyIdColumn: string): string {
  return `EXISTS (SELECT 1 FROM people AS membership
    WHERE membership.user_id = :viewerId AND membership.family_id = ${familyIdColumn})`;
}

// A user has `is_deleted = 1` from `deleteAccount` until `purgeAccount` has removed their rows.
const DELETED_USER_IDS = 'SELECT id FROM users WHERE is_deleted = 1';

// It references no column of the outer query, so SQLite evaluates it once per statement.
const HAS_NO_HIDDEN_USERS = `(NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = :viewerId)
  AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocked_id = :viewerId)
  AND NOT EXISTS (${DELETED_USER_IDS}))`;

/** False if `userIdColumn` is a deleted account, or has a block with `:viewerId` in either direction. True for NULL. */
export function isUserVisible(userIdColumn: string): string {
  return `(${HAS_NO_HIDDEN_USERS} OR ${userIdColumn} IS NULL OR (${userIdColumn} NOT IN (${DELETED_USER_IDS})
    AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = :viewerId AND blocked_id = ${userIdColumn})
    AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocked_id = :viewerId AND blocker_id = ${userIdColumn})))`;
}

/** True if `personIdColumn` is a Person whose `user_id` is `:viewerId`. */
export function isOwnPerson(personIdColumn: string): string {
  return `${personIdColumn} IN (SELECT id FROM people WHERE user_id = :viewerId)`;
}

export function isGuardianOf(personIdColumn: string): string {
  return `${personIdColumn} IN (SELECT person_id FROM guardians WHERE user_id = :viewerId)`;
}

export function canActFor(personIdColumn: string): string {
  return `(${isOwnPerson(personIdColumn)} OR ${isGuardianOf(personIdColumn)})`;
}

/** The `guardians` rows of `:viewerId`, without those for an account holder's memorial, whose secrets stay closed. */
const MANAGED_PERSON_IDS = `SELECT guardians.person_id FROM guardians JOIN people AS ward ON ward.id = guardians.person_id
  WHERE guardians.user_id = :viewerId AND coalesce(ward.user_id, ward.former_user_id) IS NULL`;

/** Includes a provisional guardian, because a child's gift still needs a buyer. */
export function canSeeGiftMatchOf(personIdColumn: string): string {
  return `(${isOwnPerson(personIdColumn)} OR ${personIdColumn} IN (${MANAGED_PERSON_IDS}))`;
}

/** Excludes a provisional guardian, so that a death report or a removal reveals nothing that others shared with the Person. */
export function canSeeSecretsOf(personIdColumn: string): string {
  return `(${isOwnPerson(personIdColumn)}
    OR ${personIdColumn} IN (${MANAGED_PERSON_IDS} AND guardians.provisional_until IS NULL))`;
}
