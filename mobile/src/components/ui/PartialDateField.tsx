import { format, isExists } from 'date-fns';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLaterDate } from '../../shared/partialDates.generated';
import { useIsTextLarge } from '../../theme';
import { getMonthName, parsePartialDate } from '../../utils/dates';
import { Row } from './Layout';
import { SelectField } from './SelectField';
import { Field, TextField } from './TextField';

interface PartialDateFieldProps {
  label: string;
  /** The initial value only: "1955-01-15", "1955-01", "1955", "--01-15" or null. */
  value: string | null;
  /** Also reports unfinished dates; check with `describeDateProblem` before saving. */
  onChange(value: string | null): void;
  hint?: string;
  error?: string;
}

interface TypedParts {
  year: string;
  month: number | null;
  day: string;
}

const LEAP_YEAR = 2000;
const MONTHS = Array.from({ length: 12 }, (_item, index) => index + 1);

function joinParts({ year, month, day }: TypedParts): string | null {
  if (!month && !day) return year || null;
  const yearAndMonth = `${year || '-'}-${String(month ?? 0).padStart(2, '0')}`;
  return day ? `${yearAndMonth}-${day.padStart(2, '0')}` : yearAndMonth;
}

/** Returns the message for a `date` that is unfinished, does not exist or is in the future, and otherwise undefined. */
export function describeDateProblem(t: TFunction, date: string | null): string | undefined {
  if (date === null) return undefined;
  if (!/^(\d{4}(-\d\d(-\d+)?)?|--\d\d-\d+)$/.test(date) || /^(\d{4}|-)-00/.test(date)) return t('common.invalidDate');
  const { year = LEAP_YEAR, month = 1, day = 1 } = parsePartialDate(date);
  if (isLaterDate(date, format(new Date(), 'yyyy-MM-dd'))) return t('common.futureDate');
  return isExists(year, month - 1, day) && !date.endsWith('-00')
    ? undefined
    : t('common.nonexistentDate', { month: getMonthName(month) });
}

/** A birth or death date, of which any part may be unknown. */
export function PartialDateField({ label, value, onChange, hint, error }: PartialDateFieldProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const [parts, setParts] = useState<TypedParts>(() => {
    const { year, month, day } = parsePartialDate(value ?? '');
    return { year: year ? String(year).padStart(4, '0') : '', month: month ?? null, day: String(day ?? '') };
  });
  const monthOptions = [
    ...MONTHS.map((month) => ({ value: month, label: getMonthName(month) })),
    { value: 0, label: t('common.unknown') },
  ];

  function updateParts(changes: Partial<TypedParts>): void {
    setParts({ ...parts, ...changes });
    onChange(joinParts({ ...parts, ...changes }));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row wrap align="flex-start" role="group" aria-label={label}>
        <View style={isTextLarge ? styles.fullWidth : styles.day}>
          <TextField
            label={t('common.day')}
            isGrouped
            inputMode="numeric"
            value={parts.day}
            onChangeText={(day) => updateParts({ day: day.replace(/\D/g, '') })}
          />
        </View>
        <View style={isTextLarge ? styles.fullWidth : styles.month}>
          <SelectField
            label={t('common.month')}
            isGrouped
            options={monthOptions}
            value={parts.month ?? undefined}
            onChange={(month) => updateParts({ month: month || null })}
          />
        </View>
        <View style={isTextLarge ? styles.fullWidth : styles.year}>
          <TextField
            label={t('common.year')}
            isGrouped
            inputMode="numeric"
            value={parts.year}
            onChangeText={(year) => updateParts({ year: year.replace(/\D/g, '') })}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { flex: 2 },
  month: { flex: 5 },
  year: { flex: 3 },
  fullWidth: { width: '100%' },
});
