import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from './types';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** A wheel in the page on iOS, and a dialog that closes after one choice on Android. */
export function DateTimePicker({ label, mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const pattern = VALUE_PATTERNS[mode];
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      value={parse(value, pattern, new Date())}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') onClose();
        onChange(format(date, pattern));
      }}
    />
  );
}
