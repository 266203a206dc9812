import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/useApiQuery';
import { sizes, spacing } from '../../theme';
import { Stack } from './Layout';
import { QueryView } from './QueryView';
import { ListSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<unknown>;
  /** The rows: `query.data`, or rows derived from it. */
  items: Item[] | undefined;
  ref?: Ref<FlashListRef<Item>>;
  header?: ReactNode;
  empty: ReactElement;
  skeleton?: ReactNode;
}

function ItemGap(): ReactNode {
  return <View style={styles.gap} />;
}

/**
 * A virtualized list with pagination, pull to refresh and the query's states. Requires a `Screen` with
 * `layout="fixed"`.
 */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  header,
  empty,
  skeleton,
  ...props
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ItemSeparatorComponent={ItemGap}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <View style={styles.footer}>
            <ListSkeleton rowCount={1} />
          </View>
        ) : null
      }
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.page, paddingBottom: sizes.fabClearance },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
  gap: { height: spacing.md },
});
