import { differenceInCalendarDays } from 'date-fns';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import { formatDay, formatTime, parseCalendarDate } from '../../utils/dates';
import {
  groupItinerarySteps,
  isDeparture,
  listItinerarySteps,
  parseLocalTime,
  type ItineraryStep,
} from '../../utils/itinerary';
import { isWithinRange } from '../../utils/schedule';
import { ListGroup, ListRow, SectionHeading } from '../ui';
import { PendingRow } from '../writes/PendingRow';
import { FlightCard } from './FlightCard';
import { TRIP_ITEM_APPEARANCES } from './tripItemAppearances';

interface ItineraryProps {
  trip: Schemas['Trip'];
  onOpenItem(item: Schemas['TripItem']): void;
}

const getStepKey = ({ item, isEnd }: ItineraryStep): string => `${item.id}:${isEnd}`;

function StepRow({ step: { item, localTime, isEnd }, onPress }: { step: ItineraryStep; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const formatNames = useShortNames();
  const time = formatTime(parseLocalTime(localTime));
  const titles = {
    flight: t('trips.landIn', { place: item.arrivalCity || item.arrivalAirport }),
    lodging: t(isEnd ? 'trips.checkOutOf' : 'trips.checkInTo', { title: item.title }),
    activity: item.title,
  };
  return (
    <PendingRow resourceId={item.id}>
      <ListRow
        {...TRIP_ITEM_APPEARANCES[item.kind]}
        title={titles[item.kind]}
        subtitle={`${time} · ${item.kind === 'activity' ? t('trips.everyone') : formatNames(...item.personIds)}`}
        onPress={onPress}
      />
    </PendingRow>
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
        {isDeparture(steps[0]) ? (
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
