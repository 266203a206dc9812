import type { PersonKind } from '../../schemas/people.js';
import { IS_MONTH_PHOTO_VISIBLE } from '../access/calendar.js';
import { IS_POST_VISIBLE } from '../access/posts.js';
import type { Database } from '../database.js';
import type { MediaRow } from './media.js';

export interface DatedPersonRow {
  id: string;
  name: string;
  kind: PersonKind;
  birthDate: string | null;
  deathDate: string | null;
  isDeceased: number;
}

/** Current members, managed profiles and memorials, except a member with a pending death report. */
export function listCalendarPeople(database: Database, familyId: string): DatedPersonRow[] {
  return database.all(
    `SELECT id, name, kind, birth_date AS birthDate, death_date AS deathDate, is_deceased AS isDeceased FROM people
     WHERE family_id = :familyId AND kind IN ('member', 'child', 'pet', 'memorial')
       AND (kind <> 'member' OR (user_id IS NOT NULL AND death_reported_at IS NULL))
     ORDER BY seq`,
    { familyId },
  );
}

const MEDIA_COLUMNS = 'media.id, media.kind, width, height, thumbhash, duration_sec AS durationSec';

function isInWholeFamilyPost(mediaIdColumn: string): string {
  return `EXISTS (SELECT 1 FROM media_attachments JOIN posts ON posts.id = resource_id
    WHERE media_attachments.media_id = ${mediaIdColumn} AND resource_type = 'post'
      AND posts.family_id = :familyId AND posts.audience = 'all' AND ${IS_POST_VISIBLE})`;
}

export function isWholeFamilyPhoto(
  database: Database,
  parameters: { viewerId: string; familyId: string; mediaId: string },
): boolean {
  const sql = `SELECT 1 FROM media WHERE id = :mediaId AND kind = 'photo' AND ${isInWholeFamilyPost('media.id')}`;
  return database.get(sql, parameters) !== undefined;
}

export function findChosenMonthPhoto(
  database: Database,
  parameters: { viewerId: string; familyId: string; month: string },
): MediaRow | undefined {
  return database.get(
    `SELECT ${MEDIA_COLUMNS} FROM month_photos JOIN media ON media.id = month_photos.media_id
     WHERE family_id = :familyId AND month = :month AND ${IS_MONTH_PHOTO_VISIBLE}
       AND (EXISTS (SELECT 1 FROM media_attachments WHERE resource_type = 'monthPhoto' AND resource_id = month_photos.id)
         OR ${isInWholeFamilyPost('media.id')})`,
    parameters,
  );
}

export function findNewestWholeFamilyPhoto(
  database: Database,
  parameters: { viewerId: string; familyId: string; startsAt: string; endsAt: string },
): MediaRow | undefined {
  return database.get(
    `SELECT ${MEDIA_COLUMNS} FROM posts
     CROSS JOIN media_attachments ON resource_type = 'post' AND resource_id = posts.id
     CROSS JOIN media ON media.id = media_attachments.media_id
     WHERE posts.family_id = :familyId AND posts.created_at >= :startsAt AND posts.created_at < :endsAt
       AND posts.audience = 'all' AND media.kind = 'photo' AND ${IS_POST_VISIBLE}
     ORDER BY posts.created_at DESC, posts.seq DESC, position LIMIT 1`,
    parameters,
  );
}

export function insertMonthPhoto(
  database: Database,
  photo: { id: string; familyId: string; month: string; authorId: string; mediaId: string },
): void {
  database.run(
    `INSERT INTO month_photos (id, family_id, month, author_id, media_id)
     VALUES (:id, :familyId, :month, :authorId, :mediaId)`,
    photo,
  );
}

export function findMonthPhotoId(
  database: Database,
  parameters: { familyId: string; month: string },
): string | undefined {
  return database.pluck<string>(
    'SELECT id FROM month_photos WHERE family_id = :familyId AND month = :month',
    parameters,
  )[0];
}

export function deleteMonthPhoto(database: Database, parameters: { familyId: string; month: string }): void {
  database.run('DELETE FROM month_photos WHERE family_id = :familyId AND month = :month', parameters);
}

interface Subscriber {
  userId: string;
  familyId: string;
}

export function findSubscriptionId(database: Database, subscriber: Subscriber): string | undefined {
  const sql = 'SELECT id FROM calendar_subscriptions WHERE user_id = :userId AND family_id = :familyId';
  return database.pluck<string>(sql, subscriber)[0];
}

export function findSubscriber(database: Database, id: string): Subscriber | undefined {
  return database.get('SELECT user_id AS userId, family_id AS familyId FROM calendar_subscriptions WHERE id = :id', {
    id,
  });
}

export function insertSubscription(database: Database, subscription: Subscriber & { id: string }): void {
  database.run(
    'INSERT OR IGNORE INTO calendar_subscriptions (id, user_id, family_id) VALUES (:id, :userId, :familyId)',
    subscription,
  );
}

export function deleteSubscription(database: Database, subscriber: Subscriber): void {
  database.run('DELETE FROM calendar_subscriptions WHERE user_id = :userId AND family_id = :familyId', subscriber);
}
