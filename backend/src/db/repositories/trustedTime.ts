import type { Database } from '../database.js';

export function findTrustedTime(database: Database): string | undefined {
  return database.pluck<string>('SELECT recorded_at FROM trusted_time')[0];
}

export function recordTrustedTime(database: Database, recordedAt: string): void {
  database.run('INSERT OR REPLACE INTO trusted_time (id, recorded_at) VALUES (1, :recordedAt)', { recordedAt });
}
