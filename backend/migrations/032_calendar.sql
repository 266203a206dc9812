-- An uploaded photo is attached to this row. A photo from a post is not, so that it goes when the post does.
CREATE TABLE month_photos (
  id TEXT PRIMARY KEY,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  month TEXT NOT NULL,
  author_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  media_id TEXT NOT NULL REFERENCES media (id) ON DELETE CASCADE,
  UNIQUE (family_id, month)
) STRICT;
CREATE INDEX month_photos_by_author ON month_photos (author_id);
CREATE INDEX month_photos_by_media ON month_photos (media_id);

CREATE TRIGGER month_photos_detach_media AFTER DELETE ON month_photos BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'monthPhoto' AND resource_id = old.id;
END;

-- The URL is this id plus its signature, so the table holds no credential.
CREATE TABLE calendar_subscriptions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  UNIQUE (user_id, family_id)
) STRICT;
CREATE INDEX calendar_subscriptions_by_family ON calendar_subscriptions (family_id);
