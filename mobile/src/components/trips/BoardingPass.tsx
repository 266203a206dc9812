import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useDirectory } from '../../hooks/people/useDirectory';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { parseLocalTime } from '../../utils/itinerary';
import { Avatar } from '../people/Avatar';
import { DetailLine } from '../shared/DetailLine';
import { Card, Icon, Row, Stack, Text } from '../ui';
import { ConfirmationCode } from './ConfirmationCode';
import { FlightRoute } from './FlightCard';

const NOTCH_SIZE = 24;
const PERFORATION_COUNT = 22;

function Perforation(): ReactNode {
  const styles = useStyles();
  return (
    <Row justify="space-between" gap="none" style={styles.perforation}>
      <View style={styles.notch} />
      {Array.from({ length: PERFORATION_COUNT }, (_item, index) => (
        <View key={index} style={styles.dash} />
      ))}
      <View style={styles.notch} />
    </Row>
  );
}

export function BoardingPass({ flight }: { flight: Schemas['TripItem'] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { findPerson } = useDirectory();
  return (
    <Card isFlush>
      <Row wrap gap="md" style={styles.header}>
        <Icon name="send" color="onPrimary" />
        <Text variant="title" color="onPrimary" style={styles.airline}>
          {flight.title}
        </Text>
        <Text variant="title" color="onPrimary">
          {flight.flightNumber}
        </Text>
      </Row>
      <Stack style={styles.section}>
        <Text variant="rowTitle">{formatDay(parseLocalTime(flight.localStart))}</Text>
        <FlightRoute flight={flight} />
        <Text variant="caption" color="textMuted" align="center">
          {t('trips.localTimes')}
        </Text>
      </Stack>
      <Perforation />
      <Stack style={styles.section}>
        <Text variant="overline" color="textMuted">
          {t('trips.passengers', { count: flight.personIds.length })}
        </Text>
        {flight.personIds.map((personId) => (
          <Row key={personId} gap="md">
            <Avatar person={findPerson(personId)} size={40} />
            <Text variant="rowTitle">{findPerson(personId)?.name ?? t('common.someone')}</Text>
          </Row>
        ))}
        <DetailLine icon="align-left" text={flight.detail} />
        <ConfirmationCode code={flight.confirmationCode} />
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { padding: spacing.lg, backgroundColor: colors.accent },
  airline: { flexGrow: 1 },
  section: { padding: spacing.lg },
  perforation: { marginHorizontal: -NOTCH_SIZE / 2, marginVertical: -spacing.sm },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.pill, backgroundColor: colors.background },
  dash: { width: 6, height: 2, backgroundColor: colors.border },
}));
