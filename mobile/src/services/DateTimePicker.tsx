import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from './types';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function WheelPicker({ label, mode, value, onChange }: DateTimePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="spinner"
      value={parse(value, VALUE_PATTERNS[mode], new Date())}
      onValueChange={(_event, date) => onChange(format(date, VALUE_PATTERNS[mode]))}
    />
  );
}

/** Opened once: the library's component resets an open dialog to `value` whenever its callbacks change. */
function DialogPicker({ mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const getInitialDate = useEffectEvent(() => parse(value, VALUE_PATTERNS[mode], new Date()));
  const closeDialog = useEffectEvent((date?: Date) => {
    onClose();
    if (date) onChange(format(date, VALUE_PATTERNS[mode]));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      onValueChange: (_event, date) => closeDialog(date),
      onDismiss: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** An inline picker on iOS, and on Android a dialog that closes after one selection. */
export const DateTimePicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;
