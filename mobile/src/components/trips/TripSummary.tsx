import { differenceInCalendarDays } from 'date-fns';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useFirstNames } from '../../hooks/people/useFirstNames';
import { parseCalendarDate, toCalendarDate } from '../../utils/dates';
import { formatDateRange } from '../../utils/schedule';
import { CoverCard } from '../calendar/CoverCard';
import { AvatarStack } from '../people/Avatar';
import { Row, Tag, Text } from '../ui';

type Trip = Schemas['Trip'];

function formatCountdown(t: TFunction, { startDate, endDate }: Trip): string {
  const dayCount = differenceInCalendarDays(parseCalendarDate(startDate), new Date());
  if (dayCount > 0) return t('trips.startsIn', { count: dayCount });
  return t(endDate < toCalendarDate(new Date()) ? 'trips.isOver' : 'trips.isUnderWay');
}

export function TripSummary({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { findPerson } = useDirectory();
  const formatNames = useFirstNames();
  return (
    <CoverCard cover={trip.cover} startDate={trip.startDate}>
      <Row wrap>
        <Tag tone="accent" label={formatCountdown(t, trip)} />
        {trip.isTravellersOnly && <Tag icon="eye-off" label={t('trips.travellersOnly')} />}
      </Row>
      <Text variant="heading">{trip.title}</Text>
      <Row wrap justify="space-between">
        <Text color="textMuted">{formatDateRange(trip)}</Text>
        <View accessible role="img" aria-label={formatNames(...trip.travellerPersonIds)}>
          <AvatarStack people={trip.travellerPersonIds.map(findPerson)} size={32} limit={6} />
        </View>
      </Row>
    </CoverCard>
  );
}
