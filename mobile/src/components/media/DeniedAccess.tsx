import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { Button, IconTile, Stack, Text } from '../ui';

interface DeniedAccessProps {
  access: 'camera' | 'microphone';
  onRetry(): void;
  onWriteInstead?(): void;
}

export function DeniedAccess({ access, onRetry, onWriteInstead }: DeniedAccessProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Stack>
      <Stack gap="sm" align="center">
        <IconTile name={access === 'camera' ? 'camera-off' : 'mic-off'} tone="accent" size={56} />
        <Text role="alert" variant="title" align="center">
          {t(`media.denied.${access}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`media.denied.${access}.message`)}
        </Text>
      </Stack>
      <Button label={t('media.openSettings')} icon="settings" variant="secondary" onPress={system.openSettings} />
      {onWriteInstead && (
        <Button label={t('media.selectTextKind')} icon="edit-3" variant="outline" onPress={onWriteInstead} />
      )}
      <Button label={t('common.retry')} variant="text" onPress={onRetry} />
    </Stack>
  );
}
