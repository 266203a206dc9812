import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { formatDay, parseCalendarDate } from '../../utils/dates';
import { isWithinRange } from '../../utils/schedule';
import { Button, Sheet, Text } from '../ui';
import { EntryList } from './EntryList';

interface DaySheetProps {
  date: string;
  entries: Schemas['CalendarEntry'][];
  onClose(): void;
}

export function DaySheet({ date, entries, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayEntries = entries.filter((entry) => isWithinRange(date, entry));

  function planEvent(): void {
    onClose();
    navigation.navigate('EventForm', { date });
  }

  return (
    <Sheet title={formatDay(parseCalendarDate(date))} isOpen onClose={onClose}>
      {dayEntries.length > 0 ? (
        <EntryList entries={dayEntries} onOpen={onClose} />
      ) : (
        <Text color="textMuted" align="center">
          {t('calendar.emptyDay')}
        </Text>
      )}
      <Button label={t('calendar.planThisDay')} icon="plus" variant="secondary" onPress={planEvent} />
    </Sheet>
  );
}
