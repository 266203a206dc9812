import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useCapsuleNames } from '../../hooks/timeCapsules/useCapsuleNames';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { AvatarStack } from '../people/Avatar';
import { HeroCard, Stack, Tag, Text } from '../ui';

export function CapsuleHeader({
  capsule,
  artwork,
}: {
  capsule: Schemas['TimeCapsule'];
  artwork?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { description, recipients } = useCapsuleNames(capsule);
  const dateLabel =
    capsule.status === 'open' && capsule.sealedAt
      ? t('timeCapsules.sealedOn', { date: formatDate(new Date(capsule.sealedAt)) })
      : t('timeCapsules.statuses.sealed', { date: formatDate(parseCalendarDate(capsule.unlockDate)) });
  return (
    <HeroCard gradient={['celebrationTint', 'surface']}>
      <Stack gap="sm" align="center">
        {artwork ?? <AvatarStack people={recipients} size={56} />}
        <Text variant="heading" align="center">
          {capsule.title}
        </Text>
        <Text color="textMuted" align="center">
          {description}
        </Text>
        <Tag icon="clock" tone="celebration" label={dateLabel} />
      </Stack>
    </HeroCard>
  );
}
