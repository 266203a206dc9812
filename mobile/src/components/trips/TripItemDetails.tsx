import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import { formatDay, formatTime } from '../../utils/dates';
import { parseLocalTime } from '../../utils/itinerary';
import { DetailLine } from '../shared/DetailLine';
import { ConfirmationCode } from './ConfirmationCode';

function formatLocalTime(localTime: string): string {
  const date = parseLocalTime(localTime);
  return `${formatDay(date)}, ${formatTime(date)}`;
}

/** The facts of a lodging or an activity. */
export function TripItemDetails({ item }: { item: Schemas['TripItem'] }): ReactNode {
  const { t } = useTranslation();
  const formatNames = useShortNames();
  const start = formatLocalTime(item.localStart);
  return (
    <>
      {item.kind === 'lodging' ? (
        <>
          <DetailLine icon="log-in" text={t('trips.checkInAt', { time: start })} />
          {item.localEnd && (
            <DetailLine icon="log-out" text={t('trips.checkOutAt', { time: formatLocalTime(item.localEnd) })} />
          )}
        </>
      ) : (
        <DetailLine icon="clock" text={start} />
      )}
      <DetailLine icon="map-pin" text={item.address} />
      <DetailLine icon="users" text={formatNames(...item.personIds)} />
      <DetailLine icon="align-left" text={item.detail} />
      <ConfirmationCode code={item.confirmationCode} />
    </>
  );
}
