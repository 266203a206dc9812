-- The details of a merged duplicate that its merger could not apply. NULL means that the field has nothing new.
CREATE TABLE profile_offers (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  name TEXT,
  called_name TEXT,
  birth_date TEXT,
  death_date TEXT,
  bio TEXT
) STRICT;
CREATE INDEX profile_offers_by_person ON profile_offers (person_id);

CREATE TRIGGER profile_offers_detach_media AFTER DELETE ON profile_offers BEGIN
  DELETE FROM media_attachments WHERE resource_type = 'profileOffer' AND resource_id = old.id;
END;

-- A placeholder has nobody to decide, and the card of a deleted account keeps only its name.
CREATE TRIGGER profile_offers_follow_kind AFTER UPDATE OF kind ON people WHEN new.kind = 'placeholder' BEGIN
  DELETE FROM profile_offers WHERE person_id = new.id;
END;
