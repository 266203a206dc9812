import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useSession';
import { Button, Card, Text } from '../ui';

/** Tells an account without a family that an admin removed it from its last one. */
export function RemovalNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const familyName = useAccount().removedFromFamilyName;
  if (!familyName) return null;
  return (
    <Card>
      <Text role="heading" variant="title">
        {t('families.removal.title', { familyName })}
      </Text>
      <Text>{t('families.removal.message')}</Text>
      <Button
        label={t('families.removal.archive')}
        icon="download"
        variant="secondary"
        onPress={() => navigation.navigate('Archive')}
      />
    </Card>
  );
}
