-- The parsed file as gzipped JSON, until the import is committed.
ALTER TABLE gedcom_imports ADD COLUMN content_gzip BLOB;
UPDATE gedcom_imports SET content_gzip = compress_gzip(content) WHERE content IS NOT NULL;
ALTER TABLE gedcom_imports DROP COLUMN content;
ALTER TABLE gedcom_imports RENAME COLUMN content_gzip TO content;
