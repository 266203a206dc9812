import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useUpcomingEntries } from '../../hooks/calendar/useCalendar';
import { toCalendarDate } from '../../utils/dates';
import { formatMonth } from '../../utils/monthGrid';
import { EmptyState, SectionHeading } from '../ui';
import { EntryList } from './EntryList';

type Entry = Schemas['CalendarEntry'];

/**
 * Lists upcoming `entries`, including later months', if `month` is the current month; otherwise only those in `month`.
 */
export function Agenda({ month, entries }: { month: string; entries: Entry[] }): ReactNode {
  const { t } = useTranslation();
  const today = toCalendarDate(new Date());
  const upcomingEntries = useUpcomingEntries().data?.items ?? entries.filter((entry) => entry.endDate >= today);
  const sections = today.startsWith(month)
    ? [
        { title: t('calendar.comingUp'), entries: upcomingEntries },
        { title: t('calendar.earlierThisMonth'), entries: entries.filter((entry) => entry.endDate < today) },
      ]
    : [{ title: formatMonth(month), entries }];
  const filledSections = sections.filter((section) => section.entries.length > 0);

  if (filledSections.length === 0) {
    return (
      <EmptyState icon="calendar" isCompact title={t('calendar.emptyTitle')} message={t('calendar.emptyMessage')} />
    );
  }
  return filledSections.flatMap((section) => [
    <SectionHeading key={`${section.title} heading`} title={section.title} />,
    <EntryList key={section.title} entries={section.entries} />,
  ]);
}
