import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useOpenTarget } from '../../navigation/targets';
import { Avatar } from '../people/Avatar';
import { IconTile, ListGroup, ListRow } from '../ui';
import { getEntrySubtitle, getEntryTitle, isAnniversary } from './describeEntry';

type Entry = Schemas['CalendarEntry'];

/** The face of a birthday or remembrance day. */
export function EntryAvatar({ entry, size }: { entry: Entry; size?: number }): ReactNode {
  const person = useDirectory().findPerson(entry.target.id) ?? { name: entry.title };
  return <Avatar person={person} size={size} ring={entry.kind === 'birthday' ? 'celebration' : 'memorial'} />;
}

function EntryPicture({ entry }: { entry: Entry }): ReactNode {
  if (isAnniversary(entry)) return <EntryAvatar entry={entry} />;
  if (entry.kind === 'trip') return <IconTile name="send" tone="accent" />;
  if (entry.isCancelled) return <IconTile name="slash" tone="neutral" />;
  return <IconTile name={entry.isGiftExchange ? 'gift' : 'calendar'} />;
}

export function EntryList({ entries, onOpen }: { entries: Entry[]; onOpen?(): void }): ReactNode {
  const { t } = useTranslation();
  const directory = useDirectory();
  const openTarget = useOpenTarget();
  return (
    <ListGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={getEntryTitle(t, entry, directory)}
          subtitle={getEntrySubtitle(t, entry)}
          leading={<EntryPicture entry={entry} />}
          onPress={() => {
            onOpen?.();
            openTarget(entry.target);
          }}
        />
      ))}
    </ListGroup>
  );
}
