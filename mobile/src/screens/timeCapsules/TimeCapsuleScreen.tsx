import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { DraftCapsule } from '../../components/timeCapsules/DraftCapsule';
import { OpenedCapsule } from '../../components/timeCapsules/OpenedCapsule';
import { SealedCapsule } from '../../components/timeCapsules/SealedCapsule';
import { PortraitSkeleton, QueryScreen } from '../../components/ui';
import { useTimeCapsule } from '../../hooks/timeCapsules/useTimeCapsules';
import type { ScreenProps } from '../../navigation/routes';

export function TimeCapsuleScreen({ route }: ScreenProps<'TimeCapsule'>): ReactNode {
  const { t } = useTranslation();
  const query = useTimeCapsule(route.params.timeCapsuleId);

  function renderCapsule(capsule: Schemas['TimeCapsule']): ReactNode {
    if (capsule.status === 'draft') return <DraftCapsule capsule={capsule} />;
    if (capsule.status === 'sealed') return <SealedCapsule capsule={capsule} onDue={query.refetch} />;
    return <OpenedCapsule key={capsule.id} capsule={capsule} />;
  }

  return (
    <QueryScreen title={t('timeCapsules.singular')} query={query} skeleton={<PortraitSkeleton />}>
      {renderCapsule}
    </QueryScreen>
  );
}
