import { IS_ORDER_VISIBLE } from '../access/keepsakes.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_OWNER } from './fragments.js';

const ADDRESS = `(SELECT group_concat(value, ', ') FROM json_each(keepsake_orders.address) WHERE value <> '')`;

export const KEEPSAKE_RESOURCES = {
  keepsakeOrder: {
    table: 'keepsake_orders',
    scope: { userId: 'keepsake_orders.owner_id' },
    parentId: null,
    visibility: IS_ORDER_VISIBLE,
    blockedAuthorId: null,
    previewText: 'keepsake_orders.title',
    search: null,
    report: null,
    archive: {
      orders: {
        condition: BY_OWNER,
        columns: `title, created_at AS date, product, status, subtotal_cents AS subtotalCents, discount_cents AS discountCents,
          ${ADDRESS} AS address, tracking_number AS tracking, receipt_url AS receipt`,
      },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
