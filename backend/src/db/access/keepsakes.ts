import type { AccessRules } from './accessRule.js';

export const IS_ORDER_VISIBLE = 'keepsake_orders.owner_id = :viewerId';

export const keepsakeAccessRules = {
  keepsakeOrder: { table: 'keepsake_orders', condition: IS_ORDER_VISIBLE, previewText: 'keepsake_orders.title' },
} satisfies AccessRules;
