import { differenceInCalendarDays } from 'date-fns';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { sizes } from '../../theme';
import { parseCalendarDate, toCalendarDate } from '../../utils/dates';
import { formatDateRange } from '../../utils/schedule';
import { CoverCard } from '../calendar/CoverCard';
import { AvatarStack } from '../people/Avatar';
import { Row, Tag, Text, Touchable } from '../ui';
import { PendingTag } from '../writes/PendingTag';
import { TravellerSheet } from './TravellerSheet';

type Trip = Schemas['Trip'];

const MAX_COUNTED_DAYS = 90;
const MAX_COUNTED_MONTHS = 23;
const DAYS_PER_MONTH = 30.4;

function formatCountdown(t: TFunction, { startDate, endDate }: Trip): string {
  const dayCount = differenceInCalendarDays(parseCalendarDate(startDate), new Date());
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  if (monthCount > MAX_COUNTED_MONTHS) return t('trips.startsInYears', { count: Math.round(monthCount / 12) });
  if (dayCount > MAX_COUNTED_DAYS) return t('trips.startsInMonths', { count: monthCount });
  if (dayCount > 0) return t('trips.startsIn', { count: dayCount });
  return t(endDate < toCalendarDate(new Date()) ? 'trips.isOver' : 'trips.isUnderWay');
}

export function TripSummary({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  const [isListOpen, setIsListOpen] = useState(false);
  const goingCount = t('calendar.travellerCount', { count: trip.travellerPersonIds.length });

  return (
    <CoverCard cover={trip.cover} startDate={trip.startDate}>
      <Row wrap>
        <Tag tone="accent" label={formatCountdown(t, trip)} />
        {trip.isTravellersOnly && <Tag icon="eye-off" label={t('trips.travellersOnly')} />}
      </Row>
      <Text variant="heading">{trip.title}</Text>
      <Row wrap justify="space-between">
        <Text color="textMuted">{formatDateRange(trip)}</Text>
        <Touchable label={goingCount} onPress={() => setIsListOpen(true)} style={styles.travellers}>
          <Row>
            <AvatarStack people={trip.travellerPersonIds.map(findPerson)} size={32} limit={4} />
            <Text variant="label" color="primary">
              {goingCount}
            </Text>
          </Row>
        </Touchable>
      </Row>
      <PendingTag resourceId={trip.id} />
      <TravellerSheet trip={trip} isOpen={isListOpen} onClose={() => setIsListOpen(false)} />
    </CoverCard>
  );
}

const styles = StyleSheet.create({
  travellers: { minHeight: sizes.touchTarget, marginVertical: -6, justifyContent: 'center' },
});
