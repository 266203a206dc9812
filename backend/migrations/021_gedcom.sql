CREATE TABLE gedcom_imports (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  family_id TEXT NOT NULL REFERENCES families (id) ON DELETE CASCADE,
  created_by TEXT REFERENCES users (id) ON DELETE SET NULL,
  committed_at TEXT,
  added_person_count INTEGER NOT NULL DEFAULT 0,
  -- The parsed file as JSON, until the import is committed.
  content TEXT
) STRICT;
CREATE INDEX gedcom_imports_by_family ON gedcom_imports (family_id);
CREATE INDEX gedcom_imports_by_creator ON gedcom_imports (created_by);

-- The Person that each record of a file became, for undoing the import and for recognizing the file again.
CREATE TABLE gedcom_records (
  import_id TEXT NOT NULL REFERENCES gedcom_imports (id) ON DELETE CASCADE,
  record_key TEXT NOT NULL,
  person_id TEXT NOT NULL REFERENCES people (id) ON DELETE CASCADE,
  is_added INTEGER NOT NULL
) STRICT;
CREATE INDEX gedcom_records_by_import ON gedcom_records (import_id);
CREATE INDEX gedcom_records_by_person ON gedcom_records (person_id);

CREATE TABLE gedcom_edges (
  relationship_id TEXT PRIMARY KEY REFERENCES relationships (id) ON DELETE CASCADE,
  import_id TEXT NOT NULL REFERENCES gedcom_imports (id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX gedcom_edges_by_import ON gedcom_edges (import_id);
