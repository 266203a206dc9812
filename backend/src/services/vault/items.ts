import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import type { SessionRow } from '../../db/repositories/sessions.js';
import {
  countVaultItems,
  deleteVaultItemRow,
  findVisibleVaultItem,
  insertVaultItem,
  listVisibleVaultItems,
  updateVaultItemTitle,
  type VaultItemRow,
} from '../../db/repositories/vault.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import type { VaultItem, VaultItemInput } from '../../schemas/vault.js';
import { attachMedia } from '../media/attachments.js';
import { requirePremium } from '../accounts/requirePremium.js';
import { announceChange } from '../writes/announceChange.js';
import { requireUnlockedVault } from './unlocking.js';
import { readVaultFile } from '../media/encryptedFiles.js';

function presentItem({ id, title, extension, mimeType, bytes, createdAt }: VaultItemRow): VaultItem {
  const hasExtension = extension === '' || title.toLowerCase().endsWith(`.${extension}`);
  return { id, title, fileName: hasExtension ? title : `${title}.${extension}`, mimeType, bytes, createdAt };
}

function requireItem({ database }: Context, viewerId: string, id: string): VaultItemRow {
  const item = findVisibleVaultItem(database, { viewerId, id });
  if (!item) throw createNotFoundError('vaultItem', id);
  return item;
}

function requireUnlockedItem(context: Context, session: SessionRow, id: string): VaultItemRow {
  const item = requireItem(context, session.userId, id);
  requireUnlockedVault(context, session);
  return item;
}

export function getVaultItem(context: Context, session: SessionRow, id: string): VaultItem {
  return presentItem(requireUnlockedItem(context, session, id));
}

export function listVaultItems(context: Context, session: SessionRow, request: PageRequest): Page<VaultItem> {
  requireUnlockedVault(context, session);
  const rows = listVisibleVaultItems(context.database, { viewerId: session.userId, ...toPageParameters(request) });
  return toPage(rows.map(presentItem), request, (item) => item.createdAt);
}

/** Does not call `requireUnlockedVault`: it returns no stored content, and an upload can outlast `unlockedUntil`. */
export function createVaultItem(context: Context, userId: string, input: VaultItemInput): VaultItem {
  const { database } = context;
  return database.transaction(() => {
    requirePremium(context, userId);
    if (countVaultItems(database, userId) >= LIMITS.vaultItemCount) {
      throw new ApiError(400, 'VAULT_FULL', `The vault has reached the limit of ${LIMITS.vaultItemCount} items.`);
    }
    const id = randomUUID();
    insertVaultItem(database, {
      id,
      ownerId: userId,
      title: input.title,
      extension: input.extension.toLowerCase(),
      createdAt: getTimestamp(context.clock),
    });
    attachMedia(context, {
      userId,
      resource: { type: 'vaultItem', id },
      mediaIds: [input.mediaId],
      allowedKinds: ['document'],
    });
    announceChange(context, { type: 'vaultItem', id });
    return presentItem(requireItem(context, userId, id));
  });
}

export function renameVaultItem(context: Context, session: SessionRow, id: string, title: string): VaultItem {
  const item = requireUnlockedItem(context, session, id);
  announceChange(context, { type: 'vaultItem', id });
  updateVaultItemTitle(context.database, { id, title });
  return presentItem({ ...item, title });
}

export function deleteVaultItem(context: Context, session: SessionRow, id: string): void {
  requireUnlockedItem(context, session, id);
  announceChange(context, { type: 'vaultItem', id });
  deleteVaultItemRow(context.database, id);
}

export async function openVaultItem(
  context: Context,
  session: SessionRow,
  id: string,
): Promise<{ item: VaultItem; content: Readable }> {
  const item = requireUnlockedItem(context, session, id);
  return { item: presentItem(item), content: await readVaultFile(context, session.userId, item.mediaId) };
}
