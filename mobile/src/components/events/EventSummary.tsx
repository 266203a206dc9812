import { isSameDay } from 'date-fns';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { formatDay, formatTime } from '../../utils/dates';
import { formatDateRange, toZonedDate } from '../../utils/schedule';
import { describeZonedTime } from '../calendar/describeEntry';
import { DetailLine } from '../shared/DetailLine';
import { Row, Tag, Text } from '../ui';

type Event = Schemas['Event'];

function formatEventTime(t: TFunction, event: Event): { day: string; time: string } {
  if (event.isAllDay) return { day: formatDateRange(event), time: t('events.allDay') };
  const start = toZonedDate(event.startsAt);
  const end = toZonedDate(event.endsAt);
  if (event.startsAt === event.endsAt) return { day: formatDay(start), time: formatTime(start) };
  const endText = isSameDay(start, end) ? formatTime(end) : `${formatDay(end)}, ${formatTime(end)}`;
  return { day: formatDay(start), time: `${formatTime(start)} – ${endText}` };
}

export function EventSummary({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation();
  const { day, time } = formatEventTime(t, event);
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
      <DetailLine icon="calendar" text={day} />
      <DetailLine icon="clock" text={time} />
      {!event.isAllDay && <DetailLine icon="globe" text={describeZonedTime(t, event.startsAt, event.timeZone)} />}
      <DetailLine icon="map-pin" text={event.place} />
      <DetailLine icon="align-left" text={event.notes} />
    </>
  );
}
