import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, shadows, spacing } from '../../theme';
import { Pager } from '../media/Pager';
import { GridSkeleton, IconButton, Row, Screen, Text } from '../ui';
import { PrintedPageView, type PrintedPageOptions } from './PrintedPageView';

interface PrintedPagesScreenProps extends PrintedPageOptions {
  title: string;
  headerRight?: ReactNode;
  pages: Schemas['PrintedPage'][];
  /** Shown above the first page. */
  notice?: ReactNode;
  /** Shown in the footer, below the page controls. */
  actions: ReactNode;
}

interface PageControlsProps {
  index: number;
  pageCount: number;
  onChange(index: number): void;
}

const BUTTON_COLORS = { color: 'primary', background: 'primaryTint' } as const;

function PageControls({ index, pageCount, onChange }: PageControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        label={t('yearbooks.previousPage')}
        {...BUTTON_COLORS}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="label" color="textMuted" maxFontSizeMultiplier={1.5}>
        {t('yearbooks.pagePosition', { number: index + 1, total: pageCount })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('yearbooks.nextPage')}
        {...BUTTON_COLORS}
        isDisabled={index === pageCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}

/** Renders `pages` in a `Pager` with `PagerControls`. */
export function PrintedPagesScreen({
  title,
  headerRight,
  pages,
  notice,
  actions,
  ...options
}: PrintedPagesScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosenIndex, setIndex] = useState(0);
  const index = Math.min(chosenIndex, pages.length - 1);

  return (
    <Screen
      title={title}
      headerRight={headerRight}
      layout="fixed"
      footer={
        <>
          <PageControls index={index} pageCount={pages.length} onChange={setIndex} />
          {actions}
        </>
      }
    >
      <Pager
        items={pages.map((page, pageIndex) => ({ id: String(pageIndex), page }))}
        index={index}
        onIndexChange={setIndex}
        renderPage={({ page }, pageIndex, { width }) => (
          <ScrollView contentContainerStyle={styles.frame}>
            {pageIndex === 0 && notice}
            <View
              style={[styles.sheet, { minHeight: width - 2 * spacing.xl }, page.layout === 'cover' && styles.cover]}
            >
              <PrintedPageView page={page} {...options} />
            </View>
            {options.onPressItem && 'items' in page && (
              <Text variant="caption" color="textMuted" align="center">
                {t('yearbooks.editHint')}
              </Text>
            )}
          </ScrollView>
        )}
      />
    </Screen>
  );
}

/** A square page, for a scrolling `Screen`. */
export function PrintedPagesSkeleton(): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <View style={useStyles().skeleton}>
      <GridSkeleton columnCount={1} tileHeight={width - 2 * spacing.xl} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
  sheet: { overflow: 'hidden', borderRadius: 6, backgroundColor: colors.surface, boxShadow: shadows.raised },
  cover: { backgroundColor: colors.celebrationTint },
  skeleton: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, paddingBottom: 112 },
}));
