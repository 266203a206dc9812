import type { Context } from '../../context.js';
import { notifyUsers, type NotificationRequest } from '../notifications/notify.js';

/**
 * Its `source` is the family, so it outlives the event, trip or item; `recipientIds` must be users who could see that.
 * It has no `actorId`, so a block or a deleted account does not withhold it.
 */
export function notifyPlanRemoval(
  context: Context,
  familyId: string,
  request: Pick<NotificationRequest, 'kind' | 'recipientIds' | 'parameters' | 'personId'>,
): void {
  notifyUsers(context, {
    group: 'events',
    familyId,
    source: { type: 'family', id: familyId },
    target: { type: 'calendar', id: familyId },
    ...request,
  });
}
