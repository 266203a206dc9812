import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { getCardPalette, isCelebration } from '../../components/cards/cardStyle';
import { EmptyState, ListGroup, ListRow, PagedList, Screen, Tag } from '../../components/ui';
import { usePersonCards, useRecipient } from '../../hooks/cards/useCards';
import type { ScreenProps } from '../../navigation/routes';
import { formatPartialDate } from '../../utils/dates';

export function PersonCardsScreen({ route, navigation }: ScreenProps<'PersonCards'>): ReactNode {
  const { personId } = route.params;
  const { t } = useTranslation();
  const { name } = useRecipient(personId);
  const cards = usePersonCards(personId);

  function renderCard(card: Schemas['CardSummary']): ReactNode {
    const isFestive = isCelebration(card);
    const signers = card.signerCount > 0 && t('cards.signedCount', { count: card.signerCount });
    const birthdayTitle = card.age === null ? t('cards.titles.birthday') : t('cards.turning', { age: card.age });
    return (
      <ListGroup>
        <ListRow
          title={isFestive ? birthdayTitle : t('cards.remembering', { name })}
          subtitle={[formatPartialDate(card.birthday), signers].filter(Boolean).join(' · ')}
          icon={isFestive ? 'gift' : 'sunset'}
          tone={getCardPalette(card).tone}
          trailing={card.status === 'open' ? <Tag tone="success" label={t('cards.openForSigning')} /> : undefined}
          onPress={() => navigation.navigate('BirthdayCard', { cardId: card.id })}
        />
      </ListGroup>
    );
  }

  return (
    <Screen title={t('cards.personCards', { name })} layout="fixed">
      <PagedList
        query={cards}
        items={cards.data}
        renderItem={({ item }) => <>{renderCard(item)}</>}
        empty={
          <EmptyState icon="gift" backIcon="mail" title={t('cards.emptyTitle')} message={t('cards.emptyMessage')} />
        }
      />
    </Screen>
  );
}
