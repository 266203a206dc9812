import type { Context } from '../../context.js';
import { listVisibleNotifications } from '../../db/repositories/notifications.js';
import type { Target } from '../../schemas/targets.js';

export function listNotifications(
  context: Context,
  userId: string,
): { id: string; kind: string; count: number; target: Target }[] {
  return listVisibleNotifications(context.database, userId).map((row) => ({
    ...row,
    target: { type: row.targetType, id: row.targetId },
  }));
}
