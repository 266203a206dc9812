import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { Card, Stack } from '../ui';
import { useRefreshControl } from '../ui/useRefreshControl';
import { PendingTag } from '../writes/PendingTag';
import { EntryContent } from './EntryContent';
import { EntrySignature } from './EntrySignature';

const TWO_COLUMN_WIDTH = 350;
const HALF_GAP = 5;

interface EntryGridProps {
  card: Schemas['BirthdayCard'];
  header?: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** Renders the entries of `card` in two columns from `TWO_COLUMN_WIDTH`, and otherwise in one. */
export function EntryGrid({ card, header, onRefresh }: EntryGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const columnCount = width / fontScale >= TWO_COLUMN_WIDTH ? 2 : 1;
  return (
    <FlashList
      data={card.entries}
      masonry
      numColumns={columnCount}
      keyExtractor={(entry) => entry.id}
      getItemType={(entry) => entry.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header ? <Stack style={styles.cell}>{header}</Stack> : null}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <Card style={styles.tile}>
            <EntryContent entry={item} isLarge={false} />
            <EntrySignature cardId={card.id} entry={item} avatarSize={30} />
            <PendingTag resourceId={item.id} />
          </Card>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.page - HALF_GAP },
  cell: { padding: HALF_GAP },
  tile: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
});
