import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { useRecipient } from '../../hooks/cards/useCards';
import { spacing } from '../../theme';
import { Avatar } from '../people/Avatar';
import { Card, Stack, Tag, Text } from '../ui';
import { describeBirthday, getCardPalette, isCelebration } from './cardStyle';
import { ScatteredConfetti } from './Confetti';

type BirthdayCard = Schemas['BirthdayCard'];

function describeOccasion(t: TFunction, card: BirthdayCard, name: string): string {
  if (card.isPaused) return t('cards.cardOf', { name });
  if (!isCelebration(card)) return t('cards.remembering', { name });
  return card.age === null ? t('cards.birthdayOf', { name }) : t('cards.turns', { name, age: card.age });
}

function describeDelivery(t: TFunction, card: BirthdayCard): string {
  if (card.isPaused) return t('cards.paused');
  return t(isCelebration(card) ? 'cards.arrives' : 'cards.reachesFamily', { when: describeBirthday(t, card) });
}

/** Renders the recipient and the delivery date of an open `card`. */
export function CardHero({ card }: { card: BirthdayCard }): ReactNode {
  const { t } = useTranslation();
  const { recipient, name } = useRecipient(card.recipientPersonId);
  const { tone, tint, text } = getCardPalette(card);
  const isFestive = isCelebration(card);
  return (
    <Card background={tint} style={styles.hero}>
      {isFestive && <ScatteredConfetti height={110} />}
      <Avatar person={recipient} size={92} ring="surface" />
      <Stack gap="xs" align="center">
        <Text variant="heading" color={text} align="center">
          {describeOccasion(t, card, name)}
        </Text>
        <Text variant="caption" color={text} align="center">
          {describeDelivery(t, card)}
        </Text>
      </Stack>
      {isFestive && recipient?.userId && (
        <Tag icon="eye-off" tone={tone} background="surface" label={t('cards.hiddenFrom', { name })} />
      )}
    </Card>
  );
}

/** `CardHero` in one row, above a form. */
export function CompactCardHero({ card }: { card: BirthdayCard }): ReactNode {
  const { t } = useTranslation();
  const { recipient, name } = useRecipient(card.recipientPersonId);
  const { tint, text } = getCardPalette(card);
  return (
    <Card background={tint} style={styles.compactHero}>
      <Avatar person={recipient} size={56} ring="surface" />
      <Stack gap="none" grow>
        <Text variant="title" color={text}>
          {describeOccasion(t, card, name)}
        </Text>
        <Text variant="caption" color={text}>
          {describeDelivery(t, card)}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  compactHero: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
});
