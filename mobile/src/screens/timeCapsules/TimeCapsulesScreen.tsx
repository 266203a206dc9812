import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PremiumPrompt } from '../../components/premium/PremiumPrompt';
import { CapsuleRow } from '../../components/timeCapsules/CapsuleRow';
import { CardListSkeleton, EmptyState, FloatingButton, PagedList, Screen } from '../../components/ui';
import { useTimeCapsules } from '../../hooks/timeCapsules/useTimeCapsules';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function TimeCapsulesScreen({ navigation }: ScreenProps<'TimeCapsules'>): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = useAccount();
  const capsules = useTimeCapsules();
  const startCapsule = (): void => navigation.navigate(isPremium ? 'TimeCapsuleForm' : 'Premium');

  return (
    <Screen
      title={t('timeCapsules.title')}
      layout="fixed"
      floatingButton={
        Boolean(capsules.data?.length) && (
          <FloatingButton icon="plus" label={t('timeCapsules.new')} onPress={startCapsule} />
        )
      }
    >
      <PagedList
        query={capsules}
        skeleton={<CardListSkeleton />}
        items={capsules.data}
        renderItem={({ item }) => <CapsuleRow capsule={item} />}
        empty={
          isPremium ? (
            <EmptyState
              icon="clock"
              backIcon="mail"
              title={t('timeCapsules.emptyTitle')}
              message={t('premium.benefits.timeCapsules.description')}
              action={{ label: t('timeCapsules.new'), onPress: startCapsule }}
            />
          ) : (
            <PremiumPrompt benefit="timeCapsules" />
          )
        }
      />
    </Screen>
  );
}
