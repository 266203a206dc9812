import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpcomingEntries } from '../../hooks/calendar/useCalendar';
import { useLivingPeople } from '../../hooks/people/useLivingPeople';
import { useMembership } from '../../hooks/useSession';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { formatRelation } from '../../utils/relations';
import { Avatar } from '../people/Avatar';
import { ListGroup, ListRow, SectionHeading } from '../ui';

/** Lists the user's claims and the possible recipients, upcoming birthdays first. */
export function GiftRecipients(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { personId } = useMembership();
  const relatives = useLivingPeople().filter((person) => person.id !== personId);
  const birthdays = (useUpcomingEntries().data?.items ?? []).filter(({ kind }) => kind === 'birthday');
  const celebrants = birthdays.flatMap(({ target }) => relatives.filter(({ id }) => id === target.id));

  function renderRelative(person: (typeof relatives)[number]): ReactNode {
    const date = birthdays.find(({ target }) => target.id === person.id)?.startDate;
    return (
      <ListRow
        key={person.id}
        title={person.name}
        subtitle={
          date
            ? t('wishLists.birthdayOn', { date: formatDate(parseCalendarDate(date)) })
            : formatRelation(t, person.relation)
        }
        leading={<Avatar person={person} ring={date ? 'celebration' : undefined} />}
        onPress={() => navigation.dispatch(StackActions.push('WishLists', { personId: person.id }))}
      />
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="shopping-bag"
          title={t('wishLists.giving')}
          subtitle={t('wishLists.givingHint')}
          onPress={() => navigation.navigate('Giving')}
        />
      </ListGroup>
      {relatives.length > 0 && (
        <>
          <SectionHeading title={t('wishLists.forOthers')} />
          <ListGroup>{[...new Set([...celebrants, ...relatives])].map(renderRelative)}</ListGroup>
        </>
      )}
    </>
  );
}
