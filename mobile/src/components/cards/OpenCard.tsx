import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useRecipient } from '../../hooks/cards/useCards';
import { NotificationPermissionCard } from '../notifications/NotificationPermissionCard';
import { RoundButtonRow } from '../shared/RoundButtonRow';
import { Button, ButtonRow, IconButton, Notice, Screen } from '../ui';
import { CardHero } from './CardHero';
import { isCelebration } from './cardStyle';
import { ENTRY_KINDS } from './EntryFields';
import { EntryGrid } from './EntryGrid';
import { GuestLinkSheet } from './GuestLinkSheet';

type BirthdayCard = Schemas['BirthdayCard'];

function SignButtons({ cardId }: { cardId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttons = ENTRY_KINDS.map(({ kind, icon }) => ({
    icon,
    label: t(`cards.kinds.${kind}`),
    isMain: kind === 'text',
    onPress: () => navigation.navigate('SignCard', { cardId, kind }),
  }));
  return <RoundButtonRow buttons={buttons} />;
}

/** A `card` that still accepts entries. */
export function OpenCard({ card, onRefresh }: { card: BirthdayCard; onRefresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const openLinkSheet = (): void => setIsLinkSheetOpen(true);

  const header = (
    <>
      <CardHero card={card} />
      <ButtonRow>
        <Button grow size="small" variant="outline" icon="link" label={t('cards.guestLink')} onPress={openLinkSheet} />
        {isCelebration(card) && (
          <Button
            grow
            size="small"
            variant="outline"
            icon="gift"
            label={t('cards.wishList')}
            onPress={() => navigation.navigate('WishLists', { personId: card.recipientPersonId })}
          />
        )}
      </ButtonRow>
      {card.hasSigned && <NotificationPermissionCard />}
    </>
  );

  return (
    <Screen
      title={t(`cards.titles.${card.kind}`)}
      layout="fixed"
      headerRight={<IconButton icon="share" label={t('cards.inviteGuests')} color="primary" onPress={openLinkSheet} />}
      footer={<SignButtons cardId={card.id} />}
    >
      <EntryGrid card={card} header={header} onRefresh={onRefresh} />
      <GuestLinkSheet card={card} isOpen={isLinkSheetOpen} onClose={() => setIsLinkSheetOpen(false)} />
    </Screen>
  );
}

/** An open `card` while a report of its recipient's death is pending. It keeps its entries and accepts none. */
export function PausedCard({ card, onRefresh }: { card: BirthdayCard; onRefresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { name } = useRecipient(card.recipientPersonId);
  const header = (
    <>
      <CardHero card={card} />
      <Notice icon="pause" message={t('cards.pausedNote', { name })} />
    </>
  );
  return (
    <Screen title={t('cards.card')} layout="fixed">
      <EntryGrid
        card={{ ...card, entries: card.entries.filter(({ kind }) => kind !== 'assistant') }}
        header={header}
        onRefresh={onRefresh}
      />
    </Screen>
  );
}
