// SQL conditions that visibility rules are made of. Each reads the viewer's user id from `:viewerId`.

export function isFamilyMember(familyIdColumn: string): string {
  return `EXISTS (SELECT 1 FROM people AS membership
    WHERE membership.user_id = :viewerId AND membership.family_id = ${familyIdColumn})`;
}

// It names no row, so SQLite evaluates it once for a whole page.
const HAS_NO_BLOCKS = `(NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = :viewerId)
  AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocked_id = :viewerId))`;

/** True unless the viewer blocked that user or was blocked by them. A NULL user id is never blocked. */
export function isNotBlocked(userIdColumn: string): string {
  return `(${HAS_NO_BLOCKS} OR NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = :viewerId AND blocked_id = ${userIdColumn})
    AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocked_id = :viewerId AND blocker_id = ${userIdColumn}))`;
}

/** True if that Person is the viewer's own. */
export function isOwnPerson(personIdColumn: string): string {
  return `${personIdColumn} IN (SELECT id FROM people WHERE user_id = :viewerId)`;
}

export function isGuardianOf(personIdColumn: string): string {
  return `${personIdColumn} IN (SELECT person_id FROM guardians WHERE user_id = :viewerId)`;
}

export function canActFor(personIdColumn: string): string {
  return `(${isOwnPerson(personIdColumn)} OR ${isGuardianOf(personIdColumn)})`;
}
