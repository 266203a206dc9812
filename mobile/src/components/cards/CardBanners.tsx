import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useCurrentCards, useRecipient } from '../../hooks/cards/useCards';
import { radii, spacing, useIsTextLarge, useTheme } from '../../theme';
import { Avatar } from '../people/Avatar';
import { Button, Stack, Tag, Text, Touchable } from '../ui';
import { describeBirthday, getCardPalette, isCelebration } from './cardStyle';
import { LateEntries } from './LateEntries';

type CardSummary = Schemas['CardSummary'];

const FIRST_SHOWN_COUNT = 3;

function getTitle(t: TFunction, card: CardSummary, name: string, isOwn: boolean): string {
  if (card.kind === 'remembrance') return t('cards.remembering', { name });
  if (card.status === 'open') return t('cards.bannerOpen', { name });
  return isOwn ? t('cards.bannerOwn') : t('cards.bannerDelivered', { name });
}

function getSubtitle(t: TFunction, card: CardSummary): string {
  const signers = card.signerCount > 0 ? t('cards.signedCount', { count: card.signerCount }) : '';
  if (card.status !== 'open') return signers || t('cards.messageInside');
  const when = describeBirthday(t, card);
  const age = card.kind === 'birthday' ? card.age : null;
  const occasion = age === null ? t('cards.birthdayOn', { when }) : t('cards.turnsOn', { age, when });
  // With `hasSigned`, `signers` is omitted because the "Signed" tag would repeat its word.
  return [occasion, !card.hasSigned && signers].filter(Boolean).join(' · ');
}

function CardBanner({ card }: { card: CardSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { recipient, name } = useRecipient(card.recipientPersonId);
  const { tint, accent, text } = getCardPalette(card);
  const title = getTitle(t, card, name, recipient?.relation === 'self');
  const subtitle = getSubtitle(t, card);
  const isTextLarge = useIsTextLarge();
  const isOpen = card.status === 'open';

  return (
    <Touchable
      label={`${title}, ${subtitle}`}
      onPress={() => navigation.navigate('BirthdayCard', { cardId: card.id })}
      style={[styles.banner, { backgroundColor: colors[tint], borderColor: colors[accent] }]}
    >
      <Avatar person={recipient} size={50} ring="surface" />
      <Stack gap="none" style={[styles.text, isTextLarge && styles.wideText]}>
        <Text variant="title" color={text}>
          {title}
        </Text>
        <Text variant="caption" color={text}>
          {subtitle}
        </Text>
      </Stack>
      {isOpen && card.hasSigned ? (
        <Tag icon="check" tone="success" background="surface" label={t('cards.signed')} />
      ) : (
        <View style={[styles.action, isTextLarge && styles.wideAction, { backgroundColor: colors[accent] }]}>
          <Text variant="label" color={isCelebration(card) ? 'onCelebration' : 'onPrimary'}>
            {t(isOpen ? 'cards.sign' : 'cards.open')}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** Renders a banner for each card from `useCurrentCards`, at the top of the feed. */
export function CardBanners(): ReactNode {
  const { t } = useTranslation();
  const cards = useCurrentCards();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCards = isExpanded ? cards : cards.slice(0, FIRST_SHOWN_COUNT);
  const hiddenCount = cards.length - shownCards.length;
  return (
    <>
      {shownCards.map((card) => (
        <CardBanner key={card.id} card={card} />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={t('cards.showMore', { count: hiddenCount })}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <LateEntries />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  // `minWidth` wraps the action onto its own line.
  wideText: { minWidth: '75%' },
  wideAction: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.sm },
  action: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.pill },
});
