import type { TFunction } from 'i18next';
import type { Schemas } from '../api/types';
import type { Runtime } from '../runtime';
import { createTargetLink } from '../utils/links';
import { formatNotificationBody, formatNotificationTitle } from '../utils/notificationText';

/**
 * Raises a system notification for each unread one that this phone has not handled yet. Socket pushes
 * and the background task both call it. `isShown` can leave out what the user is already looking at.
 */
export async function collectNotifications(
  { api, services, session }: Runtime,
  t: TFunction,
  isShown: (notification: Schemas['Notification']) => boolean = () => true,
): Promise<void> {
  const { items } = await api.call('listNotifications', {});
  // A merged notification keeps its id, and a higher count makes it new again.
  const getKey = ({ id, count }: Schemas['Notification']): string => `${id}:${count}`;
  const { handledNotificationKeys, account } = session.getState();
  if (!account) return;
  session.setState({ handledNotificationKeys: items.map(getKey) });

  const newItems = items.filter(
    (item) => !item.readAt && !handledNotificationKeys.includes(getKey(item)) && isShown(item),
  );
  for (const item of newItems.reverse()) {
    const title = formatNotificationTitle(t, item);
    const family =
      account.memberships.length > 1 && account.memberships.find(({ familyId }) => familyId === item.familyId);
    await services.notifications.present({
      id: item.id,
      title: family ? t('notifications.titleInFamily', { title, familyName: family.familyName }) : title,
      body: formatNotificationBody(t, item),
      link: createTargetLink(item.target, item.familyId, item.id),
    });
  }
}
