import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useYearbooks } from '../../hooks/yearbooks/useYearbooks';
import { spacing } from '../../theme';
import { GridSkeleton, QueryView, Row, Touchable } from '../ui';
import { BookCover } from './BookCover';

export function YearbookShelf({ onChoose }: { onChoose(year: number): void }): ReactNode {
  const { t } = useTranslation();
  const coverWidth = (useWindowDimensions().width - 2 * spacing.page - 3 * spacing.sm) / 2;
  return (
    <QueryView query={useYearbooks()} skeleton={<GridSkeleton columnCount={2} tileHeight={coverWidth} />}>
      {({ items }) => (
        <Row
          wrap
          gap="none"
          justify="space-between"
          align="flex-start"
          style={{ padding: spacing.xs, rowGap: spacing.xl }}
        >
          {items.map(({ year, cover }) => (
            <Touchable key={year} label={t('yearbooks.titleOfYear', { year })} onPress={() => onChoose(year)}>
              <BookCover
                title={t('yearbooks.titleOfYear', { year })}
                photo={cover}
                width={coverWidth}
                icon="book-open"
              />
            </Touchable>
          ))}
        </Row>
      )}
    </QueryView>
  );
}
