import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';
import type { Database } from './database.js';
import { formatAuthorTerm, formatSearchTerms } from './searchTerms.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function listAppliedMigrations(database: Database): string[] {
  database.connection.exec('CREATE TABLE IF NOT EXISTS schema_migrations (name TEXT PRIMARY KEY) STRICT');
  return database.pluck<string>('SELECT name FROM schema_migrations ORDER BY name');
}

/** Throws if the database has a migration that this release does not know. */
export function listPendingMigrations(database: Database, directory = MIGRATIONS_DIRECTORY): string[] {
  const knownNames = readdirSync(directory)
    .filter((name) => name.endsWith('.sql'))
    .sort();
  const appliedNames = listAppliedMigrations(database);
  const unknownName = appliedNames.find((name) => !knownNames.includes(name));
  if (unknownName) {
    throw new Error(`The database is newer than this server: it has migration "${unknownName}".`);
  }
  return knownNames.filter((name) => !appliedNames.includes(name));
}

function assertForeignKeysHold(database: Database, migrationName: string): void {
  const violation = database.get<{ table: string; parent: string }>('SELECT * FROM pragma_foreign_key_check');
  if (violation) {
    throw new Error(
      `Migration "${migrationName}" leaves a row of "${violation.table}" without its row in "${violation.parent}".`,
    );
  }
}

/**
 * Follows the procedure of SQLite's "ALTER TABLE" page, so that a migration can rebuild a parent table: foreign keys
 * are off, and are checked before the commit. No `ON DELETE` action runs in a migration.
 */
function applyMigration(database: Database, directory: string, name: string): void {
  // The pragma has no effect inside a transaction.
  database.connection.pragma('foreign_keys = OFF');
  try {
    database.transaction(() => {
      database.connection.exec(readFileSync(join(directory, name), 'utf8'));
      assertForeignKeysHold(database, name);
      database.run('INSERT INTO schema_migrations (name) VALUES (:name)', { name });
    });
  } finally {
    database.connection.pragma('foreign_keys = ON');
  }
}

/** Also defines the SQL functions that triggers and migrations call, so a connection runs this before it writes. */
export function applyMigrations(database: Database, directory = MIGRATIONS_DIRECTORY): void {
  database.connection.function('format_search_terms', { deterministic: true, varargs: true }, formatSearchTerms);
  database.connection.function('format_author_term', { deterministic: true }, formatAuthorTerm);
  database.connection.function('compress_gzip', (text: string) => gzipSync(text));
  for (const name of listPendingMigrations(database, directory)) applyMigration(database, directory, name);
}
