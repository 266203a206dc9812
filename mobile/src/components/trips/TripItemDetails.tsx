import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import { formatDay, formatTime } from '../../utils/dates';
import { parseLocalTime } from '../../utils/itinerary';
import { DetailLine } from '../shared/DetailLine';
import { Divider, Row, Stack, Text } from '../ui';
import { ConfirmationCode } from './ConfirmationCode';

function StayEnd({ label, localTime }: { label: string; localTime: string }): ReactNode {
  const date = parseLocalTime(localTime);
  return (
    <Stack accessible gap="none" style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="title">{formatTime(date)}</Text>
      <Text variant="caption" color="textMuted">
        {formatDay(date)}
      </Text>
    </Stack>
  );
}

/** The fields of a lodging or activity `item`. */
export function TripItemDetails({ item }: { item: Schemas['TripItem'] }): ReactNode {
  const { t } = useTranslation();
  const formatNames = useShortNames();
  const start = parseLocalTime(item.localStart);
  return (
    <>
      {item.kind === 'lodging' ? (
        <>
          <Row wrap align="flex-start">
            <StayEnd label={t('trips.checkIn')} localTime={item.localStart} />
            {item.localEnd && <StayEnd label={t('trips.checkOut')} localTime={item.localEnd} />}
          </Row>
          <Divider />
        </>
      ) : (
        <DetailLine icon="clock" text={`${formatDay(start)}, ${formatTime(start)}`} />
      )}
      <DetailLine icon="map-pin" text={item.address} />
      <DetailLine icon="users" text={formatNames(...item.personIds)} />
      <DetailLine icon="align-left" text={item.detail} />
      <ConfirmationCode code={item.confirmationCode} />
    </>
  );
}
