import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import { spacing } from '../../theme';
import { Card, IconButton, IconTile, Notice, Row, SectionHeading, Text } from '../ui';
import { PendingTag } from '../writes/PendingTag';
import { FlightCard } from './FlightCard';
import { TripItemDetails } from './TripItemDetails';

type TripItem = Schemas['TripItem'];

interface BookingsProps {
  trip: Schemas['Trip'];
  kind: 'flight' | 'lodging';
  onOpenItem(item: TripItem): void;
}

function LodgingCard({ lodging, onOpen }: { lodging: TripItem; onOpen(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={{ gap: spacing.sm }}>
      <Row gap="md">
        <IconTile name="home" tone="success" />
        <Text variant="title" style={{ flex: 1 }}>
          {lodging.title}
        </Text>
        <IconButton icon="more-horizontal" label={t('common.more')} color="textMuted" onPress={onOpen} />
      </Row>
      <TripItemDetails item={{ ...lodging, personIds: [] }} />
      <PendingTag resourceId={lodging.id} />
    </Card>
  );
}

/** Lists the items of `kind` by person. People with identical bookings share a heading. */
export function Bookings({ trip, kind, onOpenItem }: BookingsProps): ReactNode {
  const { t } = useTranslation();
  const formatNames = useShortNames();
  const bookings = trip.items.filter((item) => item.kind === kind);
  const groups = new Map<string, { personIds: string[]; items: TripItem[] }>();
  for (const personId of new Set([...trip.travellerPersonIds, ...bookings.flatMap((item) => item.personIds)])) {
    const items = bookings.filter((item) => item.personIds.includes(personId));
    const key = items.map((item) => item.id).join();
    groups.set(key, { items, personIds: [...(groups.get(key)?.personIds ?? []), personId] });
  }
  const unbookedIds = groups.get('')?.personIds;
  groups.delete('');

  return (
    <>
      {[...groups].map(([key, { personIds, items }]) => (
        <Fragment key={key}>
          <SectionHeading title={formatNames(...personIds)} />
          {items.map((item) =>
            kind === 'flight' ? (
              <FlightCard key={item.id} flight={item} showsDate onPress={() => onOpenItem(item)} />
            ) : (
              <LodgingCard key={item.id} lodging={item} onOpen={() => onOpenItem(item)} />
            ),
          )}
        </Fragment>
      ))}
      {unbookedIds && <Notice message={t('trips.unbooked', { names: formatNames(...unbookedIds) })} />}
    </>
  );
}
