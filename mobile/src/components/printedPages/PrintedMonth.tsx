import { addDays, format, getDaysInMonth, startOfWeek } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii } from '../../theme';
import { formatDate, parseCalendarDate } from '../../utils/dates';
import { Row, Text } from '../ui';

const DAYS_PER_WEEK = 7;

/** A month grid of the printed calendar. Weeks begin on Sunday, as in the PDF. */
export function PrintedMonth({
  month,
  birthdays,
}: {
  month: string;
  birthdays: { day: number; name: string }[];
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const firstDay = parseCalendarDate(`${month}-01`);
  const weekdays = Array.from({ length: DAYS_PER_WEEK }, (_day, index) =>
    format(addDays(startOfWeek(firstDay), index), 'EEEEE'),
  );
  const days = Array.from({ length: getDaysInMonth(firstDay) }, (_day, index) => index + 1);
  const cells = [...weekdays, ...Array<string>(firstDay.getDay()).fill(''), ...days];

  return (
    <>
      <Row aria-hidden wrap gap="none">
        {cells.map((cell, index) => (
          <View key={index} style={[styles.cell, birthdays.some(({ day }) => day === cell) && styles.birthdayCell]}>
            <Text variant="caption" color={index < DAYS_PER_WEEK ? 'textMuted' : 'text'} maxFontSizeMultiplier={1.3}>
              {cell}
            </Text>
          </View>
        ))}
      </Row>
      {birthdays.map(({ day, name }, index) => (
        <Text key={index} variant="caption" color="primary">
          {t('yearbooks.birthday', { name, date: formatDate(addDays(firstDay, day - 1)) })}
        </Text>
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { width: '14.28%', minHeight: 28, alignItems: 'center', justifyContent: 'center' },
  birthdayCell: { borderRadius: radii.pill, backgroundColor: colors.celebration },
}));
