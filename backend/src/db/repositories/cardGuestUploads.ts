import type { Database } from '../database.js';

interface GuestUpload {
  mediaId: string;
  guestTokenHash: string;
}

export function insertGuestUpload(database: Database, upload: GuestUpload): void {
  database.run(
    'INSERT INTO card_guest_uploads (media_id, guest_token_hash) VALUES (:mediaId, :guestTokenHash)',
    upload,
  );
}

export function hasGuestUpload(database: Database, upload: GuestUpload): boolean {
  const sql = 'SELECT 1 FROM card_guest_uploads WHERE media_id = :mediaId AND guest_token_hash = :guestTokenHash';
  return database.get(sql, upload) !== undefined;
}

/** Includes the declared length of unfinished uploads. */
export function sumGuestUploadBytes(database: Database, guestTokenHash: string): number {
  const sql = `SELECT total(max(bytes, upload_bytes)) FROM card_guest_uploads JOIN media ON media.id = media_id
    WHERE guest_token_hash = :guestTokenHash`;
  return database.pluck<number>(sql, { guestTokenHash })[0] ?? 0;
}
