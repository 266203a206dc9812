import type { ReactNode } from 'react';
import type { ZonedTime } from '../../utils/schedule';
import { DateField } from '../ui';

interface DateTimeFieldsProps {
  dateLabel: string;
  /** Leave it out to ask for the date alone. */
  timeLabel?: string;
  value: ZonedTime;
  onChange(value: ZonedTime): void;
  error?: string;
}

export function DateTimeFields({ dateLabel, timeLabel, value, onChange, error }: DateTimeFieldsProps): ReactNode {
  return (
    <>
      <DateField
        label={dateLabel}
        mode="date"
        value={value.date}
        onChange={(date) => onChange({ ...value, date })}
        error={timeLabel ? undefined : error}
      />
      {timeLabel ? (
        <DateField
          label={timeLabel}
          mode="time"
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
          error={error}
        />
      ) : null}
    </>
  );
}
