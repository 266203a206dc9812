import { getCalledName } from '../../shared/names.js';
import { getTimestamp } from '../../clock.js';
import type { Context } from '../../context.js';
import { toPage, toPageParameters, type Page, type PageRequest } from '../../db/pagination.js';
import { listMemberships } from '../../db/repositories/families.js';
import {
  countUnreadInFamily,
  countUnreadNotifications,
  listNotificationPeople,
  listVisibleNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type NotificationRow,
} from '../../db/repositories/notifications.js';
import { createNotFoundError } from '../../errors.js';
import type { Notification, UnreadCounts } from '../../schemas/notifications.js';
import { announceNotificationChange } from './withdrawal.js';

/** The badge shows "99+" from here on. */
const UNREAD_COUNT_LIMIT = 100;

function loadPeople(context: Context, rows: NotificationRow[]): Map<string | null, Notification['person']> {
  const personIds = [...new Set(rows.map((row) => row.personId))].filter((id) => id !== null);
  return new Map(
    listNotificationPeople(context.database, personIds).map(({ id, photoId, ...person }) => [
      id,
      {
        name: person.name,
        calledName: getCalledName(person),
        photo: photoId === null ? null : context.mediaCache.getMedia(photoId),
      },
    ]),
  );
}

export function listNotifications(
  context: Context,
  userId: string,
  request: PageRequest & { filter: 'all' | 'memories'; familyId?: string },
): Page<Notification> {
  const rows = listVisibleNotifications(context.database, request.filter, {
    viewerId: userId,
    familyId: request.familyId ?? null,
    ...toPageParameters(request),
  });
  const page = toPage(rows, request, (row) => row.createdAt);
  const people = loadPeople(context, page.items);
  const items = page.items.map((row) => ({
    id: row.id,
    familyId: row.familyId,
    kind: row.kind,
    group: row.group,
    parameters: JSON.parse(row.parameters),
    actorId: row.actorId,
    person: people.get(row.personId) ?? null,
    previewText: row.previewText,
    previewMedia: row.previewMediaId === null ? null : context.mediaCache.getMedia(row.previewMediaId),
    target: { type: row.targetType, id: row.targetId },
    count: row.count,
    createdAt: row.createdAt,
    readAt: row.readAt,
  }));
  return { items, nextCursor: page.nextCursor };
}

/** With `familyId`, `count` covers that family and the account, and the user's other families are counted apart. */
export function getUnreadCounts({ database }: Context, userId: string, familyId?: string): UnreadCounts {
  const parameters = { viewerId: userId, rowLimit: UNREAD_COUNT_LIMIT };
  const otherFamilies = familyId ? listMemberships(database, userId).filter((each) => each.familyId !== familyId) : [];
  return {
    count: countUnreadNotifications(database, { ...parameters, familyId: familyId ?? null }),
    otherFamilies: otherFamilies.map((other) => ({
      familyId: other.familyId,
      count: countUnreadInFamily(database, { ...parameters, familyId: other.familyId }),
    })),
  };
}

export function readNotification(context: Context, userId: string, id: string): void {
  if (!markNotificationRead(context.database, { userId, id, readAt: getTimestamp(context.clock) }))
    throw createNotFoundError('notification', id);
  announceNotificationChange(context, [userId]);
}

export function readAllNotifications(context: Context, userId: string, familyId: string | null = null): void {
  markAllNotificationsRead(context.database, { viewerId: userId, familyId, readAt: getTimestamp(context.clock) });
  announceNotificationChange(context, [userId]);
}
