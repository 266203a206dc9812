import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { getCardPalette, isCelebration } from '../../components/cards/cardStyle';
import { ScatteredConfetti } from '../../components/cards/Confetti';
import { Avatar } from '../../components/people/Avatar';
import { CardSkeleton, EmptyState, HeroCard, PagedList, Screen, Tag, Text, Touchable } from '../../components/ui';
import { usePersonCards, useRecipient } from '../../hooks/cards/useCards';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { formatPartialDate } from '../../utils/dates';

export function PersonCardsScreen({ route, navigation }: ScreenProps<'PersonCards'>): ReactNode {
  const { personId } = route.params;
  const { t } = useTranslation();
  const { name, recipient } = useRecipient(personId);
  const cards = usePersonCards(personId);

  function renderCard(card: Schemas['CardSummary']): ReactNode {
    const isFestive = isCelebration(card);
    const signers = card.signerCount > 0 && t('cards.signedCount', { count: card.signerCount });
    const birthdayTitle = card.age === null ? t('cards.titles.birthday') : t('cards.turning', { age: card.age });
    const title = isFestive ? birthdayTitle : t('cards.remembering', { name });
    const subtitle = [formatPartialDate(card.birthday), signers].filter(Boolean).join(' · ');
    const { tone, tint, text } = getCardPalette(card);
    const isOpen = card.status === 'open';
    return (
      <Touchable
        label={`${title}, ${subtitle}`}
        onPress={() => navigation.navigate('BirthdayCard', { cardId: card.id })}
      >
        <HeroCard gradient={[tint, tint]} style={styles.cover}>
          {isFestive && <ScatteredConfetti height={110} />}
          <Avatar person={recipient} size={72} ring="surface" />
          <Text variant="heading" color={text} align="center">
            {title}
          </Text>
          <Text variant="label" color={text} align="center">
            {subtitle}
          </Text>
          <Tag
            tone={tone}
            background="surface"
            icon={isOpen ? 'edit-3' : 'mail'}
            label={t(isOpen ? 'cards.openForSigning' : 'cards.readCard')}
          />
        </HeroCard>
      </Touchable>
    );
  }

  return (
    <Screen title={cards.data ? t('cards.personCards', { name }) : t('cards.birthdayCards')} layout="fixed">
      <PagedList
        query={cards}
        items={cards.data}
        skeleton={<CardSkeleton />}
        renderItem={({ item }) => <>{renderCard(item)}</>}
        empty={
          <EmptyState icon="gift" backIcon="mail" title={t('cards.emptyTitle')} message={t('cards.emptyMessage')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: 'center', gap: spacing.sm } });
