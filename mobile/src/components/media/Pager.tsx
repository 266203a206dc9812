import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

export interface PageSize {
  width: number;
  height: number;
}

interface PagerProps<Item> {
  items: Item[];
  index: number;
  onIndexChange(index: number): void;
  renderPage(item: Item, index: number, size: PageSize): ReactNode;
  isScrollEnabled?: boolean;
}

function PageList<Item extends { id: string }>(props: PagerProps<Item> & { size: PageSize }): ReactNode {
  const { items, index, onIndexChange, renderPage, isScrollEnabled, size } = props;
  const list = useRef<FlatList<Item>>(null);
  const [initialIndex] = useState(index);
  const scrolledIndex = useRef(index);

  useEffect(() => {
    if (index === scrolledIndex.current) return;
    scrolledIndex.current = index;
    list.current?.scrollToOffset({ offset: index * size.width, animated: false });
  }, [index, size.width]);

  return (
    <FlatList
      ref={list}
      data={items}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEnabled={isScrollEnabled}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_items, itemIndex) => ({ index: itemIndex, length: size.width, offset: itemIndex * size.width })}
      keyExtractor={(item) => item.id}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        const nearestIndex = Math.round(nativeEvent.contentOffset.x / size.width);
        if (nearestIndex === scrolledIndex.current || !items[nearestIndex]) return;
        scrolledIndex.current = nearestIndex;
        onIndexChange(nearestIndex);
      }}
      renderItem={({ item, index: itemIndex }) => <View style={size}>{renderPage(item, itemIndex, size)}</View>}
    />
  );
}

/** A horizontal pager with full-width pages. Fills its parent. */
export function Pager<Item extends { id: string }>(props: PagerProps<Item>): ReactNode {
  const [size, setSize] = useState<PageSize>();
  return (
    <View
      testID="pager"
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && <PageList key={size.width} {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
