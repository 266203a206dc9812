import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionCard } from '../../components/notifications/NotificationPermissionCard';
import { ListGroup, Notice, QueryView, Screen, SectionHeading, SwitchRow } from '../../components/ui';
import { useNotificationSettings, useSaveNotificationSettings } from '../../hooks/notifications/useNotifications';

const GROUPS = [
  { name: 'family', icon: 'heart', tone: 'accent' },
  { name: 'events', icon: 'calendar', tone: 'primary' },
  { name: 'messages', icon: 'message-circle', tone: 'success' },
  { name: 'reminders', icon: 'clock', tone: 'celebration' },
  { name: 'account', icon: 'user', tone: 'memorial' },
] as const;

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotificationSettings();
  const saveSettings = useSaveNotificationSettings();

  return (
    <Screen title={t('notifications.title')}>
      <NotificationPermissionCard isShownWhenDenied />
      <QueryView query={query}>
        {(settings) => (
          <>
            <SectionHeading title={t('notifications.settings.groupsHeading')} />
            <ListGroup>
              {GROUPS.map(({ name, icon, tone }) => (
                <SwitchRow
                  key={name}
                  icon={icon}
                  tone={tone}
                  title={t(`notifications.settings.groups.${name}.title`)}
                  subtitle={t(`notifications.settings.groups.${name}.subtitle`)}
                  value={settings.groups[name]}
                  onChange={(isEnabled) => saveSettings({ groups: { [name]: isEnabled } })}
                />
              ))}
            </ListGroup>
            <SectionHeading title={t('notifications.settings.digestHeading')} />
            <ListGroup>
              <SwitchRow
                icon="inbox"
                tone="celebration"
                title={t('notifications.settings.digest')}
                subtitle={t('notifications.settings.digestHint')}
                value={settings.digestMode}
                onChange={(digestMode) => saveSettings({ digestMode })}
              />
              {settings.digestMode && (
                <SwitchRow
                  icon="mail"
                  title={t('notifications.settings.digestMail')}
                  value={settings.isDigestMailEnabled}
                  onChange={(isDigestMailEnabled) => saveSettings({ isDigestMailEnabled })}
                />
              )}
            </ListGroup>
            <Notice message={t('notifications.settings.closedAppHint')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
