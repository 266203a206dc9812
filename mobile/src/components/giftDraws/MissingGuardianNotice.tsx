import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import { Button, Notice } from '../ui';

/** Tells a host of the `guestIdsWithoutGuardian` of `event`, and leads to its guest list. */
export function MissingGuardianNotice({ event }: { event: Schemas['Event'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatNames = useShortNames();
  if (event.guestIdsWithoutGuardian.length === 0) return null;
  const names = formatNames(...event.guestIdsWithoutGuardian);
  return (
    <>
      <Notice tone="celebration" icon="alert-triangle" message={t('giftDraws.noGuardian', { names })} />
      <Button
        label={t('giftDraws.editGuests')}
        icon="users"
        variant="outline"
        onPress={() => navigation.navigate('EventForm', { event })}
      />
    </>
  );
}
