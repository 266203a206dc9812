import { format } from 'date-fns';
import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatDay, parseCalendarDate, toCalendarDate } from '../../utils/dates';
import { listWeeks } from '../../utils/monthGrid';
import { isWithinRange } from '../../utils/schedule';
import { Row, Text, Touchable } from '../ui';
import { getEntryTitle, isAnniversary } from './describeEntry';
import { EntryAvatar } from './EntryList';

type Entry = Schemas['CalendarEntry'];

const MARK_SIZE = 36;
const MAX_DOT_COUNT = 3;
const SUNDAY = 1;

function DayCell({ date, entries, onPress }: { date: string; entries: Entry[]; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const directory = useDirectory();
  const day = parseCalendarDate(date);
  const isToday = date === toCalendarDate(new Date());
  const anniversary = entries.find(isAnniversary);
  const trips = entries.filter((entry) => entry.kind === 'trip');
  const dottedEntries = entries.filter((entry) => entry !== anniversary && entry.kind !== 'trip' && !entry.isCancelled);
  const titles = entries.map((entry) => getEntryTitle(t, entry, directory));

  return (
    <Touchable
      label={[formatDay(day), isToday && t('common.today'), ...titles].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      {trips.length > 0 && (
        <View
          style={[
            styles.tripBand,
            trips.every((trip) => trip.startDate === date) && styles.tripStart,
            trips.every((trip) => trip.endDate === date) && styles.tripEnd,
          ]}
        />
      )}
      <View style={[styles.mark, isToday && styles.today]}>
        {anniversary ? (
          <EntryAvatar entry={anniversary} size={isToday ? MARK_SIZE - 6 : MARK_SIZE} />
        ) : (
          <Text
            variant="label"
            color={isToday ? 'onPrimary' : trips.length > 0 ? 'accent' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {day.getDate()}
          </Text>
        )}
      </View>
      <View style={styles.dots}>
        {dottedEntries.slice(0, MAX_DOT_COUNT).map((entry) => (
          <View key={entry.id} style={styles.dot} />
        ))}
      </View>
    </Touchable>
  );
}

interface MonthGridProps {
  month: string;
  entries: Entry[];
  onSelectDate(date: string): void;
}

export function MonthGrid({ month, entries, onSelectDate }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const weeks = listWeeks(month, getCalendars()[0]?.firstWeekday ?? SUNDAY);
  return (
    <View style={styles.grid}>
      <Row aria-hidden gap="none" style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" color="textMuted" align="center" style={styles.column}>
            {format(parseCalendarDate(date), 'EEEEE')}
          </Text>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row key={dates[0]} gap="none">
          {dates.map((date) =>
            date.startsWith(month) ? (
              <DayCell
                key={date}
                date={date}
                entries={entries.filter((entry) => isWithinRange(date, entry))}
                onPress={() => onSelectDate(date)}
              />
            ) : (
              <View key={date} style={styles.column} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { padding: spacing.xs },
  weekdays: { paddingVertical: spacing.xs },
  column: { flex: 1 },
  cell: { flex: 1, height: 44, alignItems: 'center' },
  mark: { width: MARK_SIZE, height: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
  today: { borderRadius: radii.pill, backgroundColor: colors.primary },
  tripBand: { position: 'absolute', left: 0, right: 0, height: MARK_SIZE, backgroundColor: colors.accentTint },
  tripStart: { left: 3, borderTopLeftRadius: radii.pill, borderBottomLeftRadius: radii.pill },
  tripEnd: { right: 3, borderTopRightRadius: radii.pill, borderBottomRightRadius: radii.pill },
  dots: { position: 'absolute', top: MARK_SIZE - 8, flexDirection: 'row', gap: 1 },
  dot: {
    width: 9,
    height: 9,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
