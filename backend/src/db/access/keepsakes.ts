export const IS_ORDER_VISIBLE = 'keepsake_orders.owner_id = :viewerId';
