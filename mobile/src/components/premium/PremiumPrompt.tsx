import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, HeroCard, Stack, Tag, Text } from '../ui';
import { BENEFIT_ARTWORK } from './BenefitArtwork';

/** Describes `benefit` to a user without premium, and links to the `Premium` route. */
export function PremiumPrompt({ benefit }: { benefit: keyof typeof BENEFIT_ARTWORK }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard gradient={['celebrationTint', 'surface']}>
      <Stack align="center">{BENEFIT_ARTWORK[benefit]}</Stack>
      <Stack gap="sm" align="center">
        <Text variant="heading" align="center">
          {t(`premium.benefits.${benefit}.title`)}
        </Text>
        <Text color="textMuted" align="center">
          {t(`premium.benefits.${benefit}.description`)}
        </Text>
        <Tag label={t('premium.partOfPremium')} tone="celebration" icon="star-filled" />
      </Stack>
      <Button label={t('premium.seePremium')} variant="celebration" onPress={() => navigation.navigate('Premium')} />
    </HeroCard>
  );
}
