-- A commit or an undo takes many transactions. A row here means that one has begun and is not finished.
CREATE TABLE gedcom_changes (
  import_id TEXT PRIMARY KEY REFERENCES gedcom_imports (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('commit', 'undo'))
) STRICT, WITHOUT ROWID;
