import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useCard } from '../../hooks/cards/useCards';
import { PortraitSkeleton, QueryScreen } from '../ui';

interface CardLoaderProps {
  cardId: string;
  /** Renders the whole screen. */
  children(card: Schemas['BirthdayCard'], refresh: () => Promise<unknown>): ReactNode;
}

/** A screen with the loading, offline, error or gone state, until the card is there. */
export function CardLoader({ cardId, children }: CardLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useCard(cardId);
  return (
    <QueryScreen title={t('cards.card')} query={query} skeleton={<PortraitSkeleton />}>
      {(card) => children(card, query.refetch)}
    </QueryScreen>
  );
}
