export const IS_USER_VISIBLE = 'users.id = :viewerId';
