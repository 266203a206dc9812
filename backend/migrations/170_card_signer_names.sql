-- The name of the profile that the entry was signed for, once that profile is deleted.
ALTER TABLE card_entries ADD COLUMN signer_name TEXT;

CREATE TRIGGER people_keep_card_signer_name BEFORE DELETE ON people BEGIN
  UPDATE card_entries SET signer_name = old.name WHERE author_person_id = old.id;
END;
