import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import type { PagedQuery } from '../../hooks/useApiQuery';
import { radii, spacing } from '../../theme';
import { describeMediaPosition } from '../../utils/media';
import { buildCaptions } from '../media/MediaCaption';
import { MediaTile } from '../media/MediaTile';
import { GridSkeleton, PagedList, Row, Text, Touchable } from '../ui';
import { buildPhotoRows, PHOTO_COLUMN_COUNT, type PhotoRow } from './photoRows';

const COLUMNS = Array.from({ length: PHOTO_COLUMN_COUNT }, (_column, index) => index);

function GridRow({ row, onOpen }: { row: PhotoRow; onOpen(index: number): void }): ReactNode {
  const { monthTitle, monthMedia, startIndex } = row;
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {monthTitle && (
        <Text role="heading" variant="title" style={styles.month}>
          {monthTitle}
        </Text>
      )}
      <Row gap="xs">
        {COLUMNS.map((column) => {
          const index = startIndex + column;
          const item = monthMedia[index];
          if (!item) return <View key={column} style={styles.cell} />;
          return (
            <Touchable
              key={column}
              label={describeMediaPosition(t, monthMedia, index)}
              onPress={() => onOpen(index)}
              style={styles.cell}
            >
              <MediaTile media={item} style={styles.tile} />
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

interface PhotoGridProps {
  feed: PagedQuery<Schemas['Post']>;
  header: ReactNode;
  empty: ReactElement;
}

export function PhotoGrid({ feed, header, empty }: PhotoGridProps): ReactNode {
  const navigation = useNavigation();
  const list = useRef<FlashListRef<PhotoRow>>(null);
  useScrollToTop(list);
  const rows = useMemo(() => feed.data && buildPhotoRows(feed.data), [feed.data]);

  function openViewer({ monthMedia }: PhotoRow, initialIndex: number): void {
    const captions = buildCaptions(feed.data ?? []);
    navigation.navigate('MediaViewer', { media: monthMedia, initialIndex, captions, hasPostLink: true });
  }

  return (
    <PagedList
      ref={list}
      query={feed}
      items={rows}
      header={header}
      empty={empty}
      skeleton={<GridSkeleton />}
      ItemSeparatorComponent={null}
      getItemType={(row) => (row.monthTitle ? 'month' : 'row')}
      renderItem={({ item }) => <GridRow row={item} onOpen={(index) => openViewer(item, index)} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
  month: { margin: spacing.xs, marginVertical: spacing.sm },
  cell: { flex: 1 },
  tile: { aspectRatio: 1, borderRadius: radii.thumbnail },
});
