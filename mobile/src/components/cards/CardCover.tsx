import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { useRecipient } from '../../hooks/cards/useCards';
import { spacing } from '../../theme';
import { formatPartialDate } from '../../utils/dates';
import { Avatar } from '../people/Avatar';
import { Card, Tag, Text, Touchable } from '../ui';
import { getCardPalette, isCelebration } from './cardStyle';
import { ScatteredConfetti } from './Confetti';

/** A `card` in `PersonCardsScreen`. Pressing it navigates to `BirthdayCard`. */
export function CardCover({ card }: { card: Schemas['CardSummary'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, recipient } = useRecipient(card.recipientPersonId);
  const isFestive = isCelebration(card);
  const signers = card.signerCount > 0 && t('cards.signedCount', { count: card.signerCount });
  const birthdayTitle = card.age === null ? t('cards.titles.birthday') : t('cards.turning', { age: card.age });
  const title = isFestive ? birthdayTitle : t(card.isPaused ? 'cards.cardOf' : 'cards.remembering', { name });
  const subtitle = [formatPartialDate(card.birthday), signers].filter(Boolean).join(' · ');
  const { tone, tint, text } = getCardPalette(card);
  const isOpen = card.status === 'open' && !card.isPaused;
  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={() => navigation.navigate('BirthdayCard', { cardId: card.id })}>
      <Card background={tint} style={styles.cover}>
        {isFestive && <ScatteredConfetti height={96} />}
        <Avatar person={recipient} size={72} ring="surface" />
        <Text variant="heading" color={text} align="center">
          {title}
        </Text>
        <Text variant="label" color={text} align="center" maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
        {card.isPaused ? (
          <Tag tone={tone} icon="pause" label={t('cards.paused')} />
        ) : (
          <Tag
            tone={tone}
            background="surface"
            icon={isOpen ? 'edit-3' : 'mail'}
            label={t(isOpen ? 'cards.openForSigning' : 'cards.readCard')}
          />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg } });
