import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import type { Schemas } from '../../api/types';
import { useReportAction } from '../../hooks/reports/useReportAction';
import { useAccount } from '../../hooks/useSession';
import { spacing } from '../../theme';
import { playHaptic } from '../../utils/haptics';
import { FallingConfetti } from '../cards/Confetti';
import { MenuButton } from '../shared/MenuButton';
import { Button, Card, Notice, Row, Screen, Stack } from '../ui';
import { CapsuleHeader } from './CapsuleHeader';
import { CapsuleItemContent } from './CapsuleItemContent';
import { Chest, OPENING_DURATION_MS } from './Chest';
import { DeleteCapsuleButton } from './DeleteCapsuleButton';

function OpenedItem({
  capsule,
  item,
}: {
  capsule: Schemas['TimeCapsule'];
  item: Schemas['TimeCapsuleItem'];
}): ReactNode {
  const reportAction = useReportAction('timeCapsuleItem', item.id);
  const isOwn = useAccount().id === capsule.ownerId;
  return (
    <Card>
      <CapsuleItemContent item={item} />
      {!isOwn && (
        <Row justify="flex-end" style={{ marginVertical: -spacing.sm }}>
          <MenuButton title={capsule.title} color="textMuted" actions={[reportAction]} />
        </Row>
      )}
    </Card>
  );
}

export function OpenedCapsule({ capsule }: { capsule: Schemas['TimeCapsule'] }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [phase, setPhase] = useState<'closed' | 'opening' | 'revealed'>('closed');

  useEffect(() => {
    if (phase !== 'opening') return undefined;
    playHaptic('success');
    const timer = setTimeout(() => setPhase('revealed'), isMotionReduced ? 0 : OPENING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [phase, isMotionReduced]);

  return (
    <Stack grow gap="none">
      <Screen
        title={t('timeCapsules.singular')}
        footer={
          phase !== 'revealed' && (
            <Button label={t('timeCapsules.open')} icon="unlock" onPress={() => setPhase('opening')} />
          )
        }
      >
        <CapsuleHeader capsule={capsule} artwork={<Chest isOpen={phase !== 'closed'} />} />
        {phase === 'revealed' ? (
          <>
            {capsule.items.map((item) => (
              <OpenedItem key={item.id} capsule={capsule} item={item} />
            ))}
            <DeleteCapsuleButton capsule={capsule} />
          </>
        ) : (
          <Notice icon="gift" message={t('timeCapsules.waiting', { count: capsule.items.length })} />
        )}
      </Screen>
      {phase !== 'closed' && <FallingConfetti />}
    </Stack>
  );
}
