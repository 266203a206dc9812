export const IS_ARCHIVE_VISIBLE = 'archives.owner_id = :viewerId';
