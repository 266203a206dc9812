import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import { DraftCapsule } from '../../components/timeCapsules/DraftCapsule';
import { OpenedCapsule } from '../../components/timeCapsules/OpenedCapsule';
import { SealedCapsule } from '../../components/timeCapsules/SealedCapsule';
import { PortraitSkeleton, QueryView, Screen } from '../../components/ui';
import { useTimeCapsule } from '../../hooks/timeCapsules/useTimeCapsules';
import type { ScreenProps } from '../../navigation/routes';

export function TimeCapsuleScreen({ route }: ScreenProps<'TimeCapsule'>): ReactNode {
  const { t } = useTranslation();
  const query = useTimeCapsule(route.params.timeCapsuleId);
  const capsule = getErrorCode(query.error) === 'NOT_FOUND' ? undefined : query.data;

  if (capsule?.status === 'draft') return <DraftCapsule capsule={capsule} />;
  if (capsule?.status === 'sealed') return <SealedCapsule capsule={capsule} onDue={query.refetch} />;
  if (capsule?.status === 'open') return <OpenedCapsule key={capsule.id} capsule={capsule} />;
  return (
    <Screen title={t('timeCapsules.singular')}>
      <QueryView query={query} skeleton={<PortraitSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
