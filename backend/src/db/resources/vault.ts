import { IS_VAULT_ITEM_VISIBLE } from '../access/vault.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_OWNER } from './fragments.js';

export const VAULT_RESOURCES = {
  vaultItem: {
    table: 'vault_items',
    scope: { userId: 'vault_items.owner_id' },
    parentId: null,
    visibility: IS_VAULT_ITEM_VISIBLE,
    blockedAuthorId: null,
    previewText: null,
    search: null,
    report: null,
    archive: {
      vault: {
        condition: BY_OWNER,
        columns: 'title, created_at AS date, extension',
      },
    },
    mediaTrigger: 'vault_items_detach_media',
  },
} satisfies ResourceDefinitions;
