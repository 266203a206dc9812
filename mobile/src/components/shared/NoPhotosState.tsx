import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

/** The empty state of a section that requires family photos. */
export function NoPhotosState({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      isCompact
      icon="image"
      title={t('keepsakes.noPhotosTitle')}
      message={message}
      action={{ label: t('keepsakes.sharePhoto'), onPress: () => navigation.navigate('Composer') }}
    />
  );
}
