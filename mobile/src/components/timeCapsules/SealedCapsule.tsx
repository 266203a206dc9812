import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Card, Notice, Row, Screen, Stack, Text } from '../ui';
import { CapsuleHeader } from './CapsuleHeader';
import { Chest } from './Chest';
import { computeCountdown } from './countdown';
import { DeleteCapsuleButton } from './DeleteCapsuleButton';
import { ItemDraftList } from './ItemDraftList';

const TICK_INTERVAL_MS = 10_000;

/** `onDue` is called at every tick once the unlock time has passed. */
export function SealedCapsule({ capsule, onDue }: { capsule: Schemas['TimeCapsule']; onDue(): void }): ReactNode {
  const { t } = useTranslation();
  const [now, setNow] = useState(() => new Date());
  const unlockAt = new Date(capsule.unlockAt);

  const handleTick = useEffectEvent(() => {
    setNow(new Date());
    if (new Date() >= unlockAt) onDue();
  });
  useEffect(() => {
    const timer = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Screen title={t('timeCapsules.singular')}>
      <CapsuleHeader capsule={capsule} artwork={<Chest isOpen={false} />} />
      <Card>
        <Row align="flex-start">
          {computeCountdown(now, unlockAt).map(({ unit, count }) => (
            <Stack key={unit} accessible gap="none" align="center" grow>
              <Text role="none" variant="display" color="primary">
                {count}
              </Text>
              <Text variant="caption" color="textMuted">
                {t(`timeCapsules.units.${unit}`, { count })}
              </Text>
            </Stack>
          ))}
        </Row>
      </Card>
      <Notice icon="lock" message={t('timeCapsules.sealedNotice')} />
      <ItemDraftList capsule={capsule} />
      <DeleteCapsuleButton capsule={capsule} />
    </Screen>
  );
}
