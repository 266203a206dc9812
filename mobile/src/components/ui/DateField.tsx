import { format, parse } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { formatDate, formatDay, formatTime, parseCalendarDate, toCalendarDate } from '../../utils/dates';
import { Row, Stack } from './Layout';
import { FieldButton } from './SelectField';
import { Field } from './TextField';

type Mode = 'date' | 'time';

interface DatePart {
  label: string;
  mode: Mode;
  /** "YYYY-MM-DD" or "HH:mm", in no time zone. */
  value: string | null;
  onChange(value: string): void;
}

interface FieldMessages {
  hint?: string;
  error?: string;
}

const MIN_SIDE_BY_SIDE_WIDTH = 375;

function formatValue(mode: Mode, value: string, isAbbreviated: boolean): string {
  if (mode === 'time') return formatTime(parse(value, 'HH:mm', new Date()));
  const date = parseCalendarDate(value);
  return isAbbreviated ? `${format(date, 'EEE')} ${formatDate(date)}` : formatDay(date);
}

function getPickerValue({ mode, value }: DatePart): string {
  return value ?? (mode === 'date' ? toCalendarDate(new Date()) : '12:00');
}

/** Renders the date and time `parts`. Requires the full width, because iOS renders its picker below the fields. */
export function DateFieldGroup({ parts, hint, error }: { parts: DatePart[] } & FieldMessages): ReactNode {
  const { DateTimePicker } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const [openMode, setOpenMode] = useState<Mode>();
  const openPart = parts.find(({ mode }) => mode === openMode);
  const isSideBySide = parts.length > 1 && width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;

  function togglePicker(part: DatePart): void {
    Keyboard.dismiss();
    // The picker emits no change for its initial value, so a null `value` is set on opening.
    if (part.value === null) part.onChange(getPickerValue(part));
    setOpenMode(part.mode === openMode ? undefined : part.mode);
  }

  const buttons = parts.map((part) => (
    <View key={part.mode} style={isSideBySide && styles[part.mode]}>
      <FieldButton
        label={part.label}
        text={part.value ? formatValue(part.mode, part.value, isSideBySide) : undefined}
        icon={part.mode === 'date' ? 'calendar' : 'clock'}
        isInvalid={Boolean(error)}
        onPress={() => togglePicker(part)}
      />
    </View>
  ));

  return (
    <Field hint={hint} error={error}>
      {isSideBySide ? <Row align="flex-start">{buttons}</Row> : <Stack>{buttons}</Stack>}
      {openPart && (
        <DateTimePicker
          key={openPart.mode}
          {...openPart}
          value={getPickerValue(openPart)}
          onClose={() => setOpenMode(undefined)}
        />
      )}
    </Field>
  );
}

export function DateField({ hint, error, ...part }: DatePart & FieldMessages): ReactNode {
  return <DateFieldGroup parts={[part]} hint={hint} error={error} />;
}

const styles = StyleSheet.create({ date: { flex: 5 }, time: { flex: 3 } });
