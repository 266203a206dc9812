import { differenceInCalendarDays } from 'date-fns';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import { formatDay, formatTime, parseCalendarDate } from '../../utils/dates';
import { listItinerarySteps, parseLocalTime, type ItineraryStep } from '../../utils/itinerary';
import { isWithinRange } from '../../utils/schedule';
import { ListGroup, ListRow, SectionHeading } from '../ui';
import { FlightCard } from './FlightCard';

interface ItineraryProps {
  trip: Schemas['Trip'];
  onOpenItem(item: Schemas['TripItem']): void;
}

function StepRow({
  step: { item, localTime, isCheckOut },
  onPress,
}: {
  step: ItineraryStep;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const formatNames = useShortNames();
  const isLodging = item.kind === 'lodging';
  const time = formatTime(parseLocalTime(localTime));
  return (
    <ListGroup>
      <ListRow
        icon={isLodging ? 'home' : 'compass'}
        tone={isLodging ? 'success' : 'celebration'}
        title={isLodging ? t(isCheckOut ? 'trips.checkOutOf' : 'trips.checkInTo', { title: item.title }) : item.title}
        subtitle={`${time} · ${isLodging ? formatNames(...item.personIds) : t('trips.everyone')}`}
        onPress={onPress}
      />
    </ListGroup>
  );
}

export function Itinerary({ trip, onOpenItem }: ItineraryProps): ReactNode {
  const { t } = useTranslation();
  const steps = listItinerarySteps(trip.items);

  function formatHeading(date: string): string {
    const day = parseCalendarDate(date);
    const dayNumber = differenceInCalendarDays(day, parseCalendarDate(trip.startDate)) + 1;
    return t(isWithinRange(date, trip) ? 'trips.dayHeading' : 'trips.outsideHeading', {
      dayNumber,
      day: formatDay(day),
    });
  }

  return steps.map((step, index) => (
    <Fragment key={`${step.item.id}:${step.isCheckOut}`}>
      {step.date !== steps[index - 1]?.date && <SectionHeading title={formatHeading(step.date)} />}
      {step.item.kind === 'flight' ? (
        <FlightCard flight={step.item} onPress={() => onOpenItem(step.item)} />
      ) : (
        <StepRow step={step} onPress={() => onOpenItem(step.item)} />
      )}
    </Fragment>
  ));
}
