import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumPrompt } from '../../components/premium/PremiumPrompt';
import { Notice, Screen } from '../../components/ui';
import { YearbookShelf } from '../../components/yearbooks/YearbookShelf';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function YearbooksScreen({ navigation }: ScreenProps<'Yearbooks'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('yearbooks.title')}>
      {useAccount().isPremium ? (
        <>
          <YearbookShelf onChoose={(year) => navigation.navigate('Yearbook', { year })} />
          <Notice icon="book-open" message={t('yearbooks.intro')} />
        </>
      ) : (
        <PremiumPrompt benefit="yearbook" />
      )}
    </Screen>
  );
}
