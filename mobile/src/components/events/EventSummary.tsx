import { TZDate } from '@date-fns/tz';
import { isSameDay } from 'date-fns';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { formatDay, formatTime, getDeviceTimeZone } from '../../utils/dates';
import { formatDateRange } from '../../utils/schedule';
import { describeTimeElsewhere } from '../calendar/describeEntry';
import { DetailLine } from '../calendar/DetailLine';
import { Row, Tag, Text } from '../ui';

type Event = Schemas['Event'];

function formatEventTime(t: TFunction, event: Event): string {
  if (event.isAllDay) return `${formatDateRange(event)} · ${t('events.allDay')}`;
  const start = new TZDate(event.startsAt, getDeviceTimeZone());
  const end = new TZDate(event.endsAt, getDeviceTimeZone());
  const endText = isSameDay(start, end) ? formatTime(end) : `${formatDay(end)}, ${formatTime(end)}`;
  return `${formatDay(start)}, ${formatTime(start)} – ${endText}`;
}

export function EventSummary({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const giftLabel = [t('events.form.giftExchange'), event.budgetNote].filter(Boolean).join(' · ');
  return (
    <>
      {(event.isCancelled || event.isGiftExchange) && (
        <Row>
          {event.isCancelled ? (
            <Tag tone="danger" icon="slash" label={t('events.cancelled')} />
          ) : (
            <Tag icon="gift" label={giftLabel} />
          )}
        </Row>
      )}
      <Text variant="heading">{event.title}</Text>
      <DetailLine icon="clock" text={formatEventTime(t, event)} />
      {!event.isAllDay && <DetailLine icon="globe" text={describeTimeElsewhere(t, event.startsAt, event.timeZone)} />}
      <DetailLine icon="map-pin" text={event.place} />
      <DetailLine icon="align-left" text={event.notes} />
    </>
  );
}
