-- A parent link that is made once both ends are in the tree. Each end is a Person, or an invite until it is accepted.
CREATE TABLE invite_parent_links (
  parent_person_id TEXT REFERENCES people (id) ON DELETE CASCADE,
  parent_invite_id TEXT REFERENCES invites (id) ON DELETE CASCADE,
  child_person_id TEXT REFERENCES people (id) ON DELETE CASCADE,
  child_invite_id TEXT REFERENCES invites (id) ON DELETE CASCADE,
  CHECK ((parent_person_id IS NULL) <> (parent_invite_id IS NULL)),
  CHECK ((child_person_id IS NULL) <> (child_invite_id IS NULL))
) STRICT;
CREATE INDEX invite_parent_links_by_parent_person ON invite_parent_links (parent_person_id);
CREATE INDEX invite_parent_links_by_parent_invite ON invite_parent_links (parent_invite_id);
CREATE INDEX invite_parent_links_by_child_person ON invite_parent_links (child_person_id);
CREATE INDEX invite_parent_links_by_child_invite ON invite_parent_links (child_invite_id);
