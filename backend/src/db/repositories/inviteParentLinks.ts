import type { Database } from '../database.js';

/** Exactly one of the two is set. */
export interface LinkEnd {
  personId: string | null;
  inviteId: string | null;
}

export function insertInviteLink(database: Database, parent: LinkEnd, child: LinkEnd): void {
  database.run(
    `INSERT INTO invite_parent_links (parent_person_id, parent_invite_id, child_person_id, child_invite_id)
     VALUES (:parentPersonId, :parentInviteId, :childPersonId, :childInviteId)`,
    {
      parentPersonId: parent.personId,
      parentInviteId: parent.inviteId,
      childPersonId: child.personId,
      childInviteId: child.inviteId,
    },
  );
}

/** Deletes the links that have `inviteId` at either end, and returns their ends. */
export function takeInviteLinks(database: Database, inviteId: string): [parent: LinkEnd, child: LinkEnd][] {
  const rows = database.all<
    Record<'parentPersonId' | 'parentInviteId' | 'childPersonId' | 'childInviteId', string | null>
  >(
    `DELETE FROM invite_parent_links WHERE parent_invite_id = :inviteId OR child_invite_id = :inviteId
     RETURNING parent_person_id AS parentPersonId, parent_invite_id AS parentInviteId,
       child_person_id AS childPersonId, child_invite_id AS childInviteId`,
    { inviteId },
  );
  return rows.map((row) => [
    { personId: row.parentPersonId, inviteId: row.parentInviteId },
    { personId: row.childPersonId, inviteId: row.childInviteId },
  ]);
}
