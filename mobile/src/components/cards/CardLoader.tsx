import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { useCard } from '../../hooks/cards/useCards';
import { CardSkeleton, QueryView, Screen } from '../ui';

interface CardLoaderProps {
  cardId: string;
  /** Renders the whole screen. */
  children(card: Schemas['BirthdayCard'], refresh: () => Promise<unknown>): ReactNode;
}

/** A screen with the loading, offline, error or gone state, until the card is there. */
export function CardLoader({ cardId, children }: CardLoaderProps): ReactNode {
  const { t } = useTranslation();
  const query = useCard(cardId);
  if (query.data && getErrorCode(query.error) !== 'NOT_FOUND') return children(query.data, query.refetch);
  return (
    <Screen title={t('cards.card')}>
      <QueryView query={query} skeleton={<CardSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
