import type { ReactNode } from 'react';
import type { ZonedTime } from '../../utils/schedule';
import { DateFieldGroup } from '../ui';

interface DateTimeFieldsProps {
  dateLabel: string;
  /** If undefined, no time field is rendered. */
  timeLabel?: string;
  value: ZonedTime;
  onChange(value: ZonedTime): void;
  error?: string;
}

export function DateTimeFields({ dateLabel, timeLabel, value, onChange, error }: DateTimeFieldsProps): ReactNode {
  const datePart = {
    label: dateLabel,
    mode: 'date',
    value: value.date,
    onChange: (date: string) => onChange({ ...value, date }),
  } as const;
  const timePart = {
    mode: 'time',
    value: value.time,
    onChange: (time: string) => onChange({ ...value, time }),
  } as const;
  return (
    <DateFieldGroup parts={timeLabel ? [datePart, { ...timePart, label: timeLabel }] : [datePart]} error={error} />
  );
}
