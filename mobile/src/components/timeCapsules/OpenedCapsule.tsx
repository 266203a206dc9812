import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import type { Schemas } from '../../api/types';
import { FallingConfetti } from '../cards/Confetti';
import { Button, Card, Screen, Stack } from '../ui';
import { CapsuleHeader } from './CapsuleHeader';
import { CapsuleItemContent } from './CapsuleItemContent';
import { Chest, OPENING_DURATION_MS } from './Chest';
import { DeleteCapsuleButton } from './DeleteCapsuleButton';

export function OpenedCapsule({ capsule }: { capsule: Schemas['TimeCapsule'] }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [phase, setPhase] = useState<'closed' | 'opening' | 'revealed'>('closed');

  useEffect(() => {
    if (phase !== 'opening') return undefined;
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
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
        {phase === 'revealed' && (
          <>
            {capsule.items.map((item) => (
              <Card key={item.id}>
                <CapsuleItemContent item={item} />
              </Card>
            ))}
            <DeleteCapsuleButton capsule={capsule} />
          </>
        )}
      </Screen>
      {phase !== 'closed' && <FallingConfetti />}
    </Stack>
  );
}
