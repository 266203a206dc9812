import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useServices } from '../../hooks/useRuntime';
import { useIsTextLarge } from '../../theme';
import { Button, Card, IconTile, Row, Stack, Text } from '../ui';

/** Explains the notification permission before the system prompt. Returns null once it is granted. */
export function NotificationPermissionCard({ isShownWhenDenied }: { isShownWhenDenied?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const isTextLarge = useIsTextLarge();
  const isDenied = permission === 'denied';
  if (permission !== 'undetermined' && !(isDenied && isShownWhenDenied)) return null;
  return (
    <Card>
      <Row gap="md">
        {!isTextLarge && <IconTile name={isDenied ? 'bell-off' : 'bell'} tone="celebration" />}
        <Stack gap="none" grow>
          <Text variant="rowTitle">{t('notifications.permission.title')}</Text>
          <Text variant="caption" color="textMuted">
            {t(isDenied ? 'notifications.permission.denied' : 'notifications.permission.message')}
          </Text>
        </Stack>
      </Row>
      <Button
        label={t(isDenied ? 'notifications.permission.openSettings' : 'notifications.permission.allow')}
        variant="secondary"
        size="small"
        onPress={isDenied ? system.openSettings : requestPermission}
      />
    </Card>
  );
}
