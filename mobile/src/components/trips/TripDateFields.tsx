import { differenceInCalendarDays } from 'date-fns';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { parseCalendarDate } from '../../utils/dates';
import { listItinerarySteps } from '../../utils/itinerary';
import { addCalendarDays, isWithinRange } from '../../utils/schedule';
import { DateField, Notice } from '../ui';
import type { TripFormValues } from './tripFormValues';

export function TripDateFields({
  control,
  items,
}: {
  control: Control<TripFormValues>;
  items: Schemas['TripItem'][];
}): ReactNode {
  const { t } = useTranslation();
  const start = useController({ control, name: 'startDate' }).field;
  const end = useController({
    control,
    name: 'endDate',
    rules: { validate: (endDate, { startDate }) => endDate >= startDate },
  }).field;
  const range = { startDate: start.value, endDate: end.value };
  const outsideSteps = listItinerarySteps(items).filter((step) => !isWithinRange(step.date, range));
  const outsideCount = new Set(outsideSteps.map((step) => step.item.id)).size;

  function changeStartDate(startDate: string): void {
    const nightCount = differenceInCalendarDays(parseCalendarDate(end.value), parseCalendarDate(start.value));
    start.onChange(startDate);
    if (startDate > end.value) end.onChange(addCalendarDays(startDate, Math.max(nightCount, 0)));
  }

  return (
    <>
      <DateField label={t('trips.form.startDate')} mode="date" value={start.value} onChange={changeStartDate} />
      <DateField
        label={t('trips.form.endDate')}
        mode="date"
        value={end.value}
        onChange={end.onChange}
        error={end.value < start.value ? t('calendar.errors.END_BEFORE_START') : undefined}
      />
      {outsideCount > 0 && (
        <Notice
          tone="celebration"
          icon="alert-triangle"
          message={t('trips.form.itemsOutside', { count: outsideCount })}
        />
      )}
    </>
  );
}
