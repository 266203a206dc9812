import { differenceInCalendarDays } from 'date-fns';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useShortNames } from '../../hooks/people/useShortNames';
import { createThemedStyles, useIsTextLarge } from '../../theme';
import { formatDay, formatTime } from '../../utils/dates';
import { formatDuration, parseLocalTime } from '../../utils/itinerary';
import { AvatarStack } from '../people/Avatar';
import { Card, Icon, Row, Stack, Text, Touchable } from '../ui';
import { PendingTag } from '../writes/PendingTag';

type TripItem = Schemas['TripItem'];

/** Formats `localEnd`, with a marker if its date differs from that of `localStart`. */
function formatArrivalTime(t: TFunction, { localStart, localEnd }: TripItem): string {
  if (!localEnd) return '';
  const dayCount = differenceInCalendarDays(parseLocalTime(localEnd), parseLocalTime(localStart));
  const time = formatTime(parseLocalTime(localEnd));
  if (dayCount === 0) return time;
  return `${time}\n${dayCount > 0 ? t('trips.daysLater', { count: dayCount }) : t('trips.dayBefore')}`;
}

function FlightEnd(props: { airport: string; city: string; time: string; align: 'left' | 'right' }): ReactNode {
  const { airport, city, time, align } = props;
  return (
    <Stack gap="none" grow>
      <Text role="none" variant="heading" align={align}>
        {airport}
      </Text>
      <Text variant="label" align={align} maxFontSizeMultiplier={1.4}>
        {time}
      </Text>
      <Text variant="caption" color="textMuted" align={align}>
        {city}
      </Text>
    </Stack>
  );
}

export function FlightRoute({ flight }: { flight: TripItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const departureTime = formatTime(parseLocalTime(flight.localStart));
  return (
    <Row align="flex-start">
      <FlightEnd airport={flight.departureAirport} city={flight.departureCity} time={departureTime} align="left" />
      <Stack gap="xs" align="center" grow style={styles.path}>
        <Row gap="xs">
          <View style={styles.line} />
          <Icon name="send" size={16} color="accent" />
          <View style={styles.line} />
        </Row>
        <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.4}>
          {flight.endsAt && formatDuration(t, flight.startsAt, flight.endsAt)}
        </Text>
      </Stack>
      <FlightEnd
        airport={flight.arrivalAirport}
        city={flight.arrivalCity}
        time={formatArrivalTime(t, flight)}
        align="right"
      />
    </Row>
  );
}

interface FlightCardProps {
  flight: TripItem;
  /** If true, the card's heading is the date, for a list that is grouped by person. */
  showsDate?: boolean;
  onPress(): void;
}

export function FlightCard({ flight, showsDate, onPress }: FlightCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { findPerson } = useDirectory();
  const names = useShortNames()(...flight.personIds);
  const isTextLarge = useIsTextLarge();
  const departure = parseLocalTime(flight.localStart);
  const owners = flight.personIds.length === 1 ? t('trips.flightOf', { name: names }) : names;
  const title = showsDate ? formatDay(departure) : owners;
  const route = t('trips.route', {
    from: flight.departureAirport,
    to: flight.arrivalAirport,
    time: formatTime(departure),
  });
  return (
    <Card>
      <Touchable label={`${title}, ${route}`} onPress={onPress}>
        <Stack>
          <Row>
            {!showsDate && !isTextLarge && (
              <AvatarStack people={flight.personIds.map(findPerson)} size={32} limit={3} />
            )}
            <Text variant="rowTitle" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
              {flight.flightNumber}
            </Text>
          </Row>
          <FlightRoute flight={flight} />
        </Stack>
      </Touchable>
      <PendingTag resourceId={flight.id} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { flex: 1 },
  path: { marginTop: 7 },
  line: { width: 26, height: 2, borderRadius: 1, backgroundColor: colors.border },
}));
