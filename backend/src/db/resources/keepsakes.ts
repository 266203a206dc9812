import { IS_ORDER_VISIBLE } from '../access/keepsakes.js';
import type { ResourceDefinitions } from './definition.js';
import { BY_OWNER } from './fragments.js';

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
        columns:
          'title, created_at AS date, product, status, subtotal_cents AS subtotalCents, discount_cents AS discountCents, address, tracking_number AS tracking',
      },
    },
    mediaTrigger: null,
  },
} satisfies ResourceDefinitions;
