export const IS_VAULT_ITEM_VISIBLE = 'vault_items.owner_id = :viewerId';
