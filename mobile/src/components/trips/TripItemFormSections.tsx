import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits.generated';
import { formatDuration } from '../../utils/itinerary';
import { moveEndWithStart, toInstant, type ZonedTime } from '../../utils/schedule';
import { DateTimeFields } from '../calendar/DateTimeFields';
import { TimeZoneField } from '../calendar/TimeZoneField';
import { Card, FormTextField, Notice, SectionHeading } from '../ui';
import { AirportField } from './AirportField';
import type { TripItemFormValues } from './tripItemFormValues';

interface SectionProps {
  control: Control<TripItemFormValues>;
}

interface TimeField {
  value: ZonedTime;
  onChange(value: ZonedTime): void;
  error?: string;
}

function useSpanFields(control: SectionProps['control']): { start: TimeField; end: TimeField } {
  const { t } = useTranslation();
  const isInOrder = (end: ZonedTime, { start }: { start: ZonedTime }): boolean => toInstant(start) <= toInstant(end);
  const start = useController({ control, name: 'start', rules: { deps: 'end' } }).field;
  const end = useController({ control, name: 'end', rules: { validate: isInOrder } }).field;
  const error = isInOrder(end.value, { start: start.value }) ? undefined : t('calendar.errors.END_BEFORE_START');
  return {
    start: { value: start.value, onChange: start.onChange },
    end: { value: end.value, onChange: end.onChange, error },
  };
}

function FlightEndFields({
  control,
  side,
  time,
}: SectionProps & { side: 'departure' | 'arrival'; time: TimeField }): ReactNode {
  const { t } = useTranslation();
  const setTimeZone = (timeZone: string): void => time.onChange({ ...time.value, timeZone });
  return (
    <>
      <SectionHeading title={t(`trips.form.${side}.heading`)} />
      <Card>
        <AirportField control={control} side={side} onTimeZoneChange={setTimeZone} />
        <TimeZoneField label={t(`trips.form.${side}.timeZone`)} value={time.value.timeZone} onChange={setTimeZone} />
        <DateTimeFields dateLabel={t(`trips.form.${side}.date`)} timeLabel={t(`trips.form.${side}.time`)} {...time} />
      </Card>
    </>
  );
}

export function FlightSections({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { start, end } = useSpanFields(control);

  function changeDeparture(value: ZonedTime): void {
    start.onChange(value);
    if (value.date !== start.value.date) end.onChange(moveEndWithStart(start.value, value, end.value));
  }

  return (
    <>
      <FlightEndFields control={control} side="departure" time={{ ...start, onChange: changeDeparture }} />
      <FlightEndFields control={control} side="arrival" time={end} />
      {!end.error && (
        <Notice
          icon="clock"
          message={t('trips.form.flightTime', {
            duration: formatDuration(t, toInstant(start.value), toInstant(end.value)),
          })}
        />
      )}
    </>
  );
}

export function LodgingSections({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { start, end } = useSpanFields(control);

  function changeTimeZone(timeZone: string): void {
    start.onChange({ ...start.value, timeZone });
    end.onChange({ ...end.value, timeZone });
  }

  return (
    <Card>
      <FormTextField control={control} name="address" label={t('trips.form.address')} limit={LIMITS.shortTextLength} />
      <DateTimeFields dateLabel={t('trips.form.checkInDate')} timeLabel={t('trips.form.checkInTime')} {...start} />
      <DateTimeFields dateLabel={t('trips.form.checkOutDate')} timeLabel={t('trips.form.checkOutTime')} {...end} />
      <TimeZoneField label={t('calendar.timeZone')} value={start.value.timeZone} onChange={changeTimeZone} />
    </Card>
  );
}

export function ActivitySections({ control }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'start' }).field;
  return (
    <Card>
      <DateTimeFields
        dateLabel={t('trips.form.date')}
        timeLabel={t('trips.form.time')}
        value={value}
        onChange={onChange}
      />
      <TimeZoneField
        label={t('calendar.timeZone')}
        value={value.timeZone}
        onChange={(timeZone) => onChange({ ...value, timeZone })}
      />
    </Card>
  );
}
