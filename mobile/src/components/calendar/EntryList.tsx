import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useCurrentCards } from '../../hooks/cards/useCards';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import type { Tone } from '../../theme';
import type { IconName } from '../../theme/icons';
import { Avatar } from '../people/Avatar';
import { ListGroup, ListRow } from '../ui';
import { PendingRow } from '../writes/PendingRow';
import { getEntrySubtitle, getEntryTitle, isAnniversary } from './describeEntry';

type Entry = Schemas['CalendarEntry'];

/** The avatar of the person whom a birthday or remembrance `entry` refers to. */
export function EntryAvatar({ entry, size }: { entry: Entry; size?: number }): ReactNode {
  const person = useDirectory().findPerson(entry.target.id) ?? { name: entry.title };
  return <Avatar person={person} size={size} ring={entry.kind === 'birthday' ? 'celebration' : 'memorial'} />;
}

function getEntryMark(entry: Entry): { icon: IconName; tone: Tone } {
  if (entry.kind === 'trip') return { icon: 'send', tone: 'accent' };
  if (entry.isCancelled) return { icon: 'slash', tone: 'neutral' };
  return { icon: entry.isGiftExchange ? 'gift' : 'calendar', tone: 'primary' };
}

/** Pressing a birthday entry that has an open card navigates to `BirthdayCard`. */
export function EntryList({ entries, onOpen }: { entries: Entry[]; onOpen?(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const directory = useDirectory();
  const openTarget = useOpenTarget();
  const openCards = useCurrentCards().filter(({ status }) => status === 'open');

  function renderEntry(entry: Entry): ReactNode {
    const card = openCards.find(
      ({ recipientPersonId, birthday }) => recipientPersonId === entry.target.id && birthday === entry.startDate,
    );
    return (
      <PendingRow key={entry.id} resourceId={entry.id}>
        <ListRow
          {...getEntryMark(entry)}
          title={getEntryTitle(t, entry, directory)}
          subtitle={getEntrySubtitle(t, entry, card !== undefined)}
          leading={isAnniversary(entry) ? <EntryAvatar entry={entry} /> : undefined}
          onPress={() => {
            onOpen?.();
            if (card) navigation.navigate('BirthdayCard', { cardId: card.id });
            else openTarget(entry.target);
          }}
        />
      </PendingRow>
    );
  }

  return <ListGroup>{entries.map(renderEntry)}</ListGroup>;
}
