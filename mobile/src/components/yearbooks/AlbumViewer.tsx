import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { createThemedStyles, shadows, spacing } from '../../theme';
import { Pager } from '../media/Pager';
import { IconButton, Row, Text } from '../ui';
import { AlbumPageView, type AlbumOptions } from './AlbumPageView';

/** Pages to swipe or step through. It fills its parent. */
export function AlbumViewer({ pages, ...options }: AlbumOptions & { pages: Schemas['AlbumPage'][] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosenIndex, setIndex] = useState(0);
  const lastIndex = pages.length - 1;
  const index = Math.min(chosenIndex, lastIndex);

  return (
    <>
      <Pager
        items={pages.map((page, pageIndex) => ({ id: String(pageIndex), page }))}
        index={index}
        onIndexChange={setIndex}
        renderPage={({ page }, _index, { width }) => (
          <ScrollView contentContainerStyle={styles.frame}>
            <View style={[styles.sheet, { minHeight: width }, page.layout === 'cover' && styles.cover]}>
              <AlbumPageView page={page} {...options} />
            </View>
          </ScrollView>
        )}
      />
      <Row justify="center" gap="lg" style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label={t('yearbooks.previousPage')}
          color="primary"
          background="surface"
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <Text variant="label" color="textMuted">
          {t('yearbooks.pagePosition', { number: index + 1, total: pages.length })}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('yearbooks.nextPage')}
          color="primary"
          background="surface"
          isDisabled={index === lastIndex}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  sheet: { overflow: 'hidden', borderRadius: 6, backgroundColor: colors.surface, boxShadow: shadows.raised },
  cover: { backgroundColor: colors.celebrationTint },
  controls: { padding: spacing.sm },
}));
