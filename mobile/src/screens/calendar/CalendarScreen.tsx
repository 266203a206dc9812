import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Agenda } from '../../components/calendar/Agenda';
import { DaySheet } from '../../components/calendar/DaySheet';
import { MonthCard } from '../../components/calendar/MonthCard';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { PendingTag } from '../../components/writes/PendingTag';
import { TabHeader } from '../../components/families/TabHeader';
import {
  ActionSheet,
  Button,
  FloatingButton,
  ListGroup,
  ListRow,
  ListSkeleton,
  QueryView,
  Screen,
} from '../../components/ui';
import { useCalendarEntries, useHasUnsentMonthPhoto, useRefreshCalendar } from '../../hooks/calendar/useCalendar';
import { toCalendarDate } from '../../utils/dates';
import { getMonthRange } from '../../utils/monthGrid';

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentMonth = toCalendarDate(new Date()).slice(0, 7);
  const [month, setMonth] = useState(currentMonth);
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const query = useCalendarEntries(getMonthRange(month));
  const refreshCalendar = useRefreshCalendar();
  const hasUnsentPhoto = useHasUnsentMonthPhoto(month);
  const entries = query.data?.items ?? [];
  const date = month === currentMonth ? undefined : `${month}-01`;

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Calendar')} />}
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t('calendar.add')}
          shortLabel={t('common.add')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      onRefresh={refreshCalendar}
    >
      <MonthCard month={month} onMonthChange={setMonth}>
        <MonthGrid month={month} entries={entries} onSelectDate={setSelectedDate} />
      </MonthCard>
      {month !== currentMonth && (
        <Button
          label={t('calendar.backToToday')}
          variant="outline"
          size="small"
          onPress={() => setMonth(currentMonth)}
        />
      )}
      {hasUnsentPhoto && <PendingTag resourceId={month} />}
      <QueryView isCompact query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ items }) => <Agenda month={month} entries={items} />}
      </QueryView>
      <ListGroup>
        <ListRow
          icon="smartphone"
          title={t('calendar.subscription.rowTitle')}
          subtitle={t('calendar.subscription.rowSubtitle')}
          onPress={() => navigation.navigate('CalendarSubscription')}
        />
      </ListGroup>
      {selectedDate && <DaySheet date={selectedDate} entries={entries} onClose={() => setSelectedDate(undefined)} />}
      <ActionSheet
        title={t('calendar.add')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: t('events.newEvent'),
            description: t('calendar.eventHint'),
            icon: 'calendar',
            onPress: () => navigation.navigate('EventForm', { date }),
          },
          {
            label: t('trips.newTrip'),
            description: t('calendar.tripHint'),
            icon: 'send',
            tone: 'accent',
            onPress: () => navigation.navigate('TripForm', { date }),
          },
        ]}
      />
    </Screen>
  );
}
