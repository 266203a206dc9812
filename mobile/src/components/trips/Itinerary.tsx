import { differenceInCalendarDays } from 'date-fns';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import { formatDay, formatTime, parseCalendarDate } from '../../utils/dates';
import { groupItinerarySteps, listItinerarySteps, parseLocalTime, type ItineraryStep } from '../../utils/itinerary';
import { isWithinRange } from '../../utils/schedule';
import { ListGroup, ListRow, SectionHeading } from '../ui';
import { FlightCard } from './FlightCard';
import { TRIP_ITEM_APPEARANCES } from './tripItemAppearances';

interface ItineraryProps {
  trip: Schemas['Trip'];
  onOpenItem(item: Schemas['TripItem']): void;
}

const getStepKey = ({ item, isCheckOut }: ItineraryStep): string => `${item.id}:${isCheckOut}`;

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
    <ListRow
      {...TRIP_ITEM_APPEARANCES[item.kind]}
      title={isLodging ? t(isCheckOut ? 'trips.checkOutOf' : 'trips.checkInTo', { title: item.title }) : item.title}
      subtitle={`${time} · ${isLodging ? formatNames(...item.personIds) : t('trips.everyone')}`}
      onPress={onPress}
    />
  );
}

export function Itinerary({ trip, onOpenItem }: ItineraryProps): ReactNode {
  const { t } = useTranslation();
  const groups = groupItinerarySteps(listItinerarySteps(trip.items));

  function formatHeading(date: string): string {
    const day = parseCalendarDate(date);
    const dayNumber = differenceInCalendarDays(day, parseCalendarDate(trip.startDate)) + 1;
    return t(isWithinRange(date, trip) ? 'trips.dayHeading' : 'trips.outsideHeading', {
      dayNumber,
      day: formatDay(day),
    });
  }

  return groups.map((steps, index) => {
    const [{ date, item: firstItem }] = steps;
    return (
      <Fragment key={getStepKey(steps[0])}>
        {date !== groups[index - 1]?.[0].date && <SectionHeading title={formatHeading(date)} />}
        {firstItem.kind === 'flight' ? (
          <FlightCard flight={firstItem} onPress={() => onOpenItem(firstItem)} />
        ) : (
          <ListGroup>
            {steps.map((step) => (
              <StepRow key={getStepKey(step)} step={step} onPress={() => onOpenItem(step.item)} />
            ))}
          </ListGroup>
        )}
      </Fragment>
    );
  });
}
