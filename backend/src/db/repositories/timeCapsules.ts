import { IS_TIME_CAPSULE_ITEM_VISIBLE, IS_TIME_CAPSULE_VISIBLE } from '../access/timeCapsules.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

export interface TimeCapsuleRow {
  id: string;
  familyId: string;
  ownerId: string;
  ownerPersonId: string | null;
  title: string;
  status: 'draft' | 'sealed' | 'open';
  unlockDate: string;
  unlockAt: string;
  sealedAt: string | null;
  createdAt: string;
}

export interface TimeCapsuleItemRow {
  id: string;
  timeCapsuleId: string;
  text: string;
}

const SELECT_CAPSULES = `SELECT id, family_id AS familyId, owner_id AS ownerId, owner_person_id AS ownerPersonId, title,
    status, unlock_date AS unlockDate, unlock_at AS unlockAt, sealed_at AS sealedAt, created_at AS createdAt
  FROM time_capsules`;

const SELECT_VISIBLE_ITEMS = `SELECT id, time_capsule_id AS timeCapsuleId, text FROM time_capsule_items
  WHERE ${IS_TIME_CAPSULE_ITEM_VISIBLE}`;

export function listVisibleCapsules(
  database: Database,
  parameters: PageParameters & { viewerId: string; familyId: string },
): TimeCapsuleRow[] {
  return database.all(
    `${SELECT_CAPSULES} WHERE family_id = :familyId AND ${isBeforeCursor('time_capsules')} AND ${IS_TIME_CAPSULE_VISIBLE}
     ORDER BY created_at DESC, seq DESC ${LIMIT_CLAUSE}`,
    parameters,
  );
}

export function findVisibleCapsule(
  database: Database,
  parameters: { viewerId: string; id: string },
): TimeCapsuleRow | undefined {
  return database.get(`${SELECT_CAPSULES} WHERE id = :id AND ${IS_TIME_CAPSULE_VISIBLE}`, parameters);
}

export function findCapsule(database: Database, id: string): TimeCapsuleRow | undefined {
  return database.get(`${SELECT_CAPSULES} WHERE id = :id`, { id });
}

export function countOwnCapsules(database: Database, ownerId: string): number {
  return database.pluck<number>('SELECT count(*) FROM time_capsules WHERE owner_id = :ownerId', { ownerId })[0] ?? 0;
}

export function upsertCapsule(database: Database, capsule: TimeCapsuleRow): void {
  database.run(
    `INSERT INTO time_capsules (id, family_id, owner_id, owner_person_id, title, status, unlock_date, unlock_at,
       sealed_at, created_at)
     VALUES (:id, :familyId, :ownerId, :ownerPersonId, :title, :status, :unlockDate, :unlockAt, :sealedAt, :createdAt)
     ON CONFLICT (id) DO UPDATE SET title = :title, status = :status, unlock_date = :unlockDate, unlock_at = :unlockAt,
       sealed_at = :sealedAt`,
    capsule,
  );
}

export function deleteCapsuleRow(database: Database, id: string): void {
  database.run('DELETE FROM time_capsules WHERE id = :id', { id });
}

export function listRecipientIds(database: Database, timeCapsuleId: string): string[] {
  return database.pluck(
    'SELECT person_id FROM time_capsule_recipients WHERE time_capsule_id = :timeCapsuleId ORDER BY rowid',
    { timeCapsuleId },
  );
}

export function replaceRecipients(database: Database, timeCapsuleId: string, personIds: string[]): void {
  database.run('DELETE FROM time_capsule_recipients WHERE time_capsule_id = :timeCapsuleId', { timeCapsuleId });
  database.run(
    `INSERT OR IGNORE INTO time_capsule_recipients (time_capsule_id, person_id)
     SELECT :timeCapsuleId, value FROM json_each(:personIds)`,
    { timeCapsuleId, personIds: JSON.stringify(personIds) },
  );
}

export function listVisibleCapsuleItems(
  database: Database,
  parameters: { viewerId: string; timeCapsuleId: string },
): TimeCapsuleItemRow[] {
  return database.all(`${SELECT_VISIBLE_ITEMS} AND time_capsule_id = :timeCapsuleId ORDER BY seq`, parameters);
}

export function findVisibleCapsuleItem(
  database: Database,
  parameters: { viewerId: string; id: string },
): TimeCapsuleItemRow | undefined {
  return database.get(`${SELECT_VISIBLE_ITEMS} AND id = :id`, parameters);
}

export function upsertCapsuleItem(database: Database, item: TimeCapsuleItemRow & { ownerId: string }): void {
  database.run(
    `INSERT INTO time_capsule_items (id, time_capsule_id, owner_id, text) VALUES (:id, :timeCapsuleId, :ownerId, :text)
     ON CONFLICT (id) DO UPDATE SET text = :text`,
    item,
  );
}

export function deleteCapsuleItemRow(database: Database, id: string): void {
  database.run('DELETE FROM time_capsule_items WHERE id = :id', { id });
}

/** True if the media is attached, and only to items of sealed capsules. */
export function isOnlyInSealedCapsules(database: Database, mediaId: string): boolean {
  const [result] = database.pluck<number | null>(
    `SELECT min(resource_type = 'timeCapsuleItem' AND EXISTS (
       SELECT 1 FROM time_capsule_items JOIN time_capsules ON time_capsules.id = time_capsule_id
       WHERE time_capsule_items.id = resource_id AND status = 'sealed'))
     FROM media_attachments WHERE media_id = :mediaId`,
    { mediaId },
  );
  return result === 1;
}
