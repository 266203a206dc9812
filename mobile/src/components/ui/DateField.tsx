import { parse } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { formatDay, formatTime, parseCalendarDate, toCalendarDate } from '../../utils/dates';
import { Stack } from './Layout';
import { FieldButton } from './SelectField';

interface DateFieldProps {
  label: string;
  mode: 'date' | 'time';
  /** "YYYY-MM-DD" or "HH:mm", in no time zone. */
  value: string | null;
  onChange(value: string): void;
  hint?: string;
  error?: string;
}

function formatValue(mode: DateFieldProps['mode'], value: string): string {
  return mode === 'date' ? formatDay(parseCalendarDate(value)) : formatTime(parse(value, 'HH:mm', new Date()));
}

/** Opens the platform's picker. Give it the full width: iOS shows a wheel below the field. */
export function DateField({ label, mode, value, onChange, hint, error }: DateFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const pickerValue = value ?? (mode === 'date' ? toCalendarDate(new Date()) : '12:00');

  function togglePicker(): void {
    Keyboard.dismiss();
    // A wheel reports no change for the value that it opens on.
    if (value === null) onChange(pickerValue);
    setIsOpen(!isOpen);
  }

  return (
    <Stack gap="xs">
      <FieldButton
        label={label}
        text={value ? formatValue(mode, value) : undefined}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        hint={hint}
        error={error}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          label={label}
          mode={mode}
          value={pickerValue}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Stack>
  );
}
