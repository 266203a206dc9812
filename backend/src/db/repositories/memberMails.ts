import type { Database } from '../database.js';

export function deleteMemberMailsBefore(database: Database, parameters: { senderId: string; sentAt: string }): void {
  database.run('DELETE FROM member_mails WHERE sender_id = :senderId AND sent_at <= :sentAt', parameters);
}

export function listRecipientHashes(database: Database, senderId: string): string[] {
  return database.pluck('SELECT recipient_hash FROM member_mails WHERE sender_id = :senderId', { senderId });
}

export function insertMemberMail(
  database: Database,
  mail: { senderId: string; recipientHash: string; sentAt: string },
): void {
  database.run(
    'INSERT INTO member_mails (sender_id, recipient_hash, sent_at) VALUES (:senderId, :recipientHash, :sentAt)',
    mail,
  );
}
