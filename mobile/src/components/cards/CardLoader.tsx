import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useCard } from '../../hooks/cards/useCards';
import { QueryScreen } from '../ui';

interface CardLoaderProps {
  cardId: string;
  skeleton: ReactNode;
  /** Returns a complete `Screen`. */
  children(card: Schemas['BirthdayCard'], refresh: () => Promise<unknown>): ReactNode;
}

/** Renders the loading, offline, error or not-found state of `cardId` until its query has data. */
export function CardLoader({ cardId, skeleton, children }: CardLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useCard(cardId);
  return (
    <QueryScreen title={t('cards.card')} query={query} skeleton={skeleton}>
      {(card) => children(card, query.refetch)}
    </QueryScreen>
  );
}
