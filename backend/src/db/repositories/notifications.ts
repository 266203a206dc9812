import type { Target } from '../../schemas/targets.js';
import { isResourceVisible } from '../access/index.js';
import type { Database } from '../database.js';

export interface NewNotification {
  id: string;
  userId: string;
  familyId: string | null;
  kind: string;
  group: string;
  actorId: string | null;
  personId: string | null;
  sourceType: string;
  sourceId: string;
  targetType: string;
  targetId: string;
  parameters: string;
  isMemory: number;
  mergeKey: string | null;
  createdAt: string;
}

export function insertNotification(database: Database, notification: NewNotification): void {
  database.run(
    `INSERT INTO notifications (id, user_id, family_id, kind, notification_group, actor_id, person_id, source_type,
       source_id, target_type, target_id, parameters, is_memory, merge_key, created_at)
     VALUES (:id, :userId, :familyId, :kind, :group, :actorId, :personId, :sourceType,
       :sourceId, :targetType, :targetId, :parameters, :isMemory, :mergeKey, :createdAt)`,
    notification,
  );
}

export function listVisibleNotifications(
  database: Database,
  viewerId: string,
): { id: string; kind: string; count: number; targetType: Target['type']; targetId: string }[] {
  return database.all(
    `SELECT id, kind, count, target_type AS targetType, target_id AS targetId FROM notifications
     WHERE user_id = :viewerId AND ${isResourceVisible('notifications.source_type', 'notifications.source_id')}
     ORDER BY created_at DESC, seq DESC`,
    { viewerId },
  );
}
