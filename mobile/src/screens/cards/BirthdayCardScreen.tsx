import type { ReactNode } from 'react';
import { CardLoader } from '../../components/cards/CardLoader';
import { KeepsakeCard } from '../../components/cards/KeepsakeCard';
import { OpenCard } from '../../components/cards/OpenCard';
import type { ScreenProps } from '../../navigation/routes';

export function BirthdayCardScreen({ route }: ScreenProps<'BirthdayCard'>): ReactNode {
  return (
    <CardLoader cardId={route.params.cardId}>
      {(card, refresh) =>
        card.status === 'open' ? (
          <OpenCard card={card} onRefresh={refresh} />
        ) : (
          <KeepsakeCard key={card.id} card={card} />
        )
      }
    </CardLoader>
  );
}
