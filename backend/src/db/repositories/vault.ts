import { IS_VAULT_ITEM_VISIBLE } from '../access/vault.js';
import type { Database } from '../database.js';
import { isBeforeCursor, type PageParameters, LIMIT_CLAUSE } from '../pagination.js';

export interface VaultItemRow {
  id: string;
  title: string;
  extension: string;
  mediaId: string;
  mimeType: string;
  bytes: number;
  createdAt: string;
}

interface VaultSessionRow {
  deviceKeyHash: string;
  unlockedUntil: string;
}

const SELECT_VISIBLE_ITEMS = `SELECT vault_items.id, title, extension, media.id AS mediaId, mime_type AS mimeType, bytes,
    vault_items.created_at AS createdAt
  FROM vault_items
  CROSS JOIN media_attachments ON resource_type = 'vaultItem' AND resource_id = vault_items.id
  JOIN media ON media.id = media_id
  WHERE ${IS_VAULT_ITEM_VISIBLE}`;

export function listVisibleVaultItems(
  database: Database,
  parameters: PageParameters & { viewerId: string },
): VaultItemRow[] {
  return database.all(
    `${SELECT_VISIBLE_ITEMS} AND ${isBeforeCursor('vault_items')}
     ORDER BY vault_items.created_at DESC, vault_items.seq DESC ${LIMIT_CLAUSE}`,
    parameters,
  );
}

export function findVisibleVaultItem(
  database: Database,
  parameters: { viewerId: string; id: string },
): VaultItemRow | undefined {
  return database.get(`${SELECT_VISIBLE_ITEMS} AND vault_items.id = :id`, parameters);
}

export function countVaultItems(database: Database, ownerId: string): number {
  return database.pluck<number>('SELECT count(*) FROM vault_items WHERE owner_id = :ownerId', { ownerId })[0] ?? 0;
}

export function insertVaultItem(
  database: Database,
  item: { id: string; ownerId: string; title: string; extension: string; createdAt: string },
): void {
  database.run(
    `INSERT INTO vault_items (id, owner_id, title, extension, created_at)
     VALUES (:id, :ownerId, :title, :extension, :createdAt)`,
    item,
  );
}

export function updateVaultItemTitle(database: Database, item: { id: string; title: string }): void {
  database.run('UPDATE vault_items SET title = :title WHERE id = :id', item);
}

export function deleteVaultItemRow(database: Database, id: string): void {
  database.run('DELETE FROM vault_items WHERE id = :id', { id });
}

export function findVaultSession(database: Database, sessionId: string): VaultSessionRow | undefined {
  return database.get(
    `SELECT device_key_hash AS deviceKeyHash, unlocked_until AS unlockedUntil
     FROM vault_sessions WHERE session_id = :sessionId`,
    { sessionId },
  );
}

export function upsertVaultSession(database: Database, session: VaultSessionRow & { sessionId: string }): void {
  database.run(
    `INSERT OR REPLACE INTO vault_sessions (session_id, device_key_hash, unlocked_until)
     VALUES (:sessionId, :deviceKeyHash, :unlockedUntil)`,
    session,
  );
}

export function hasVaultItems(database: Database, ownerId: string): boolean {
  return database.get('SELECT 1 FROM vault_items WHERE owner_id = :ownerId LIMIT 1', { ownerId }) !== undefined;
}
