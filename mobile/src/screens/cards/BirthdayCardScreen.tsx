import type { ReactNode } from 'react';
import { CardLoader } from '../../components/cards/CardLoader';
import { KeepsakeCard } from '../../components/cards/KeepsakeCard';
import { OpenCard, PausedCard } from '../../components/cards/OpenCard';
import { Card, PortraitSkeleton, Row, SkeletonBlock, Stack } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';

const SKELETON_COLUMNS = [
  [90, 160],
  [160, 90],
];

function BirthdayCardSkeleton(): ReactNode {
  return (
    <PortraitSkeleton>
      <Row>
        {SKELETON_COLUMNS.map((heights, column) => (
          <Stack key={column} grow gap="sm">
            {heights.map((height) => (
              <Card key={height}>
                <SkeletonBlock height={height} />
                <SkeletonBlock width="55%" height={12} />
              </Card>
            ))}
          </Stack>
        ))}
      </Row>
    </PortraitSkeleton>
  );
}

export function BirthdayCardScreen({ route }: ScreenProps<'BirthdayCard'>): ReactNode {
  return (
    <CardLoader cardId={route.params.cardId} skeleton={<BirthdayCardSkeleton />}>
      {(card, refresh) => {
        if (card.status !== 'open') return <KeepsakeCard key={card.id} card={card} />;
        return card.isPaused ? (
          <PausedCard card={card} onRefresh={refresh} />
        ) : (
          <OpenCard card={card} onRefresh={refresh} />
        );
      }}
    </CardLoader>
  );
}
