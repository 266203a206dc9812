import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useYearbooks } from '../../hooks/yearbooks/useYearbooks';
import { spacing } from '../../theme';
import { CardSkeleton, QueryView, Row, Touchable } from '../ui';
import { BookCover } from './BookCover';

const COVER_WIDTH = 164;

export function YearbookShelf({ onChoose }: { onChoose(year: number): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useYearbooks()} skeleton={<CardSkeleton cardCount={1} />}>
      {({ items }) => (
        <Row wrap gap="xl" justify="center" align="flex-start" style={{ paddingVertical: spacing.md }}>
          {items.map(({ year, cover }) => (
            <Touchable key={year} label={t('yearbooks.titleOfYear', { year })} onPress={() => onChoose(year)}>
              <BookCover
                title={t('yearbooks.titleOfYear', { year })}
                photo={cover}
                width={COVER_WIDTH}
                icon="book-open"
              />
            </Touchable>
          ))}
        </Row>
      )}
    </QueryView>
  );
}
