import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { HeroCard, IconTile, ProgressBar, Stack, Tag, Text } from '../ui';

interface DrawSummaryProps {
  draw: Schemas['Event']['draw'];
  hasEnoughGuests: boolean;
}

/** For a host: explains `draw`, and counts the givers who have revealed their match. */
export function DrawSummary({ draw, hasEnoughGuests }: DrawSummaryProps): ReactNode {
  const { t } = useTranslation();
  const progress = draw && { count: draw.revealedCount ?? 0, total: draw.participantIds.length };
  const heading = progress
    ? t('giftDraws.revealedCount', progress)
    : t(hasEnoughGuests ? 'giftDraws.ready' : 'giftDraws.notReady');
  const openExplanation = hasEnoughGuests ? 'giftDraws.explanation' : 'giftDraws.errors.NOT_ENOUGH_PARTICIPANTS';
  return (
    <HeroCard gradient={['celebrationTint', 'surface']}>
      <Stack gap="sm" align="center">
        <IconTile name={draw ? 'gift' : 'shuffle'} tone="celebration" background="celebration" size={56} />
        <Text variant="heading" align="center">
          {heading}
        </Text>
      </Stack>
      {progress && <ProgressBar fraction={progress.count / progress.total} label={heading} />}
      <Stack align="center">
        <Text color="textMuted" align="center">
          {t(draw?.canRedraw === false ? 'giftDraws.lockedExplanation' : openExplanation)}
        </Text>
        <Tag icon="eye-off" tone="celebration" label={t('giftDraws.hostNotice')} />
      </Stack>
    </HeroCard>
  );
}
