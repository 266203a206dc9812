import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessRequestsLink } from '../../components/accessGrants/AccessRequestsLink';
import { PremiumPrompt } from '../../components/premium/PremiumPrompt';
import { CapsuleRow } from '../../components/timeCapsules/CapsuleRow';
import { CardListSkeleton, EmptyState, FloatingButton, PagedList, Screen, Stack } from '../../components/ui';
import { PendingTag } from '../../components/writes/PendingTag';
import { useAccessRequests } from '../../hooks/accessGrants/useAccessGrants';
import { useTimeCapsules } from '../../hooks/timeCapsules/useTimeCapsules';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function TimeCapsulesScreen({ navigation }: ScreenProps<'TimeCapsules'>): ReactNode {
  const { t } = useTranslation();
  const { isPremium } = useAccount();
  const capsules = useTimeCapsules();
  const requests = useAccessRequests().data?.filter(({ secretType }) => secretType === 'timeCapsule') ?? [];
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
        header={requests.length > 0 && <AccessRequestsLink requests={requests} />}
        renderItem={({ item }) => (
          <Stack gap="xs">
            <CapsuleRow capsule={item} />
            <PendingTag resourceId={item.id} />
          </Stack>
        )}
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
