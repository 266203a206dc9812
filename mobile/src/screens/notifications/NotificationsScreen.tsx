import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { NotificationPermissionCard } from '../../components/notifications/NotificationPermissionCard';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { ChipRow, EmptyState, HeaderAction, PagedList, Screen, SectionHeading, Stack } from '../../components/ui';
import {
  useNotifications,
  useOpenNotification,
  useReadAllNotifications,
  useUnreadCounts,
  type NotificationFilter,
} from '../../hooks/notifications/useNotifications';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';

interface SectionRow {
  id: string;
  notification: Schemas['Notification'];
  isFirst: boolean;
  isLast: boolean;
}

const FILTERS: NotificationFilter[] = ['all', 'memories'];

/** Returns the unread `notifications` first, then the read ones. */
function createSectionRows(notifications: Schemas['Notification'][]): SectionRow[] {
  return [notifications.filter(({ readAt }) => !readAt), notifications.filter(({ readAt }) => readAt)].flatMap(
    (section) =>
      section.map((notification, index) => ({
        id: notification.id,
        notification,
        isFirst: index === 0,
        isLast: index === section.length - 1,
      })),
  );
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const [filter, setFilter] = useState<NotificationFilter>('all');
  const notifications = useNotifications(filter);
  const hasUnread = Boolean(useUnreadCounts()?.count);
  const readAll = useReadAllNotifications();
  const openNotification = useOpenNotification();

  const renderRow = ({ item }: { item: SectionRow }): ReactElement => (
    <Stack gap="sm">
      {item.isFirst && (
        <SectionHeading title={t(`notifications.sections.${item.notification.readAt ? 'earlier' : 'new'}`)} />
      )}
      <NotificationRow {...item} onPress={() => openNotification(item.notification)} />
    </Stack>
  );

  return (
    <Screen
      title={t('notifications.title')}
      layout="fixed"
      headerRight={
        hasUnread && <HeaderAction label={t('notifications.readAll')} onPress={() => void readAll().catch(showError)} />
      }
    >
      <PagedList
        query={notifications}
        items={notifications.data && createSectionRows(notifications.data)}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        header={
          <>
            <ChipRow
              options={FILTERS.map((value) => ({ value, label: t(`notifications.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
            <NotificationPermissionCard />
          </>
        }
        empty={
          <EmptyState
            icon={filter === 'all' ? 'bell' : 'book-open'}
            title={t(`notifications.empty.${filter}.title`)}
            message={t(`notifications.empty.${filter}.message`)}
            action={{
              label: t('notifications.empty.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
