import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useCard } from '../../hooks/cards/useCards';
import { QueryScreen } from '../ui';

interface CardLoaderProps {
  cardId: string;
  skeleton: ReactNode;
  /** Renders the whole screen. */
  children(card: Schemas['BirthdayCard'], refresh: () => Promise<unknown>): ReactNode;
}

/** A screen with the loading, offline, error or gone state, until the card is there. */
export function CardLoader({ cardId, skeleton, children }: CardLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useCard(cardId);
  return (
    <QueryScreen title={t('cards.card')} query={query} skeleton={skeleton}>
      {(card) => children(card, query.refetch)}
    </QueryScreen>
  );
}
