import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { useShortNames } from '../../hooks/people/useShortNames';
import type { PagedQuery } from '../../hooks/useApiQuery';
import { useAccount } from '../../hooks/useSession';
import { usePendingWrite } from '../../hooks/writes/useUnsentWrites';
import { shadows, spacing, useTheme } from '../../theme';
import { IconButton } from '../ui';
import { MessageMenu } from './MessageMenu';
import { MessageRow, type DeliveryStatusProps } from './MessageRow';
import type { ThreadRow } from './threadRows';

interface MessageListProps {
  query: PagedQuery<Schemas['Message']>;
  rows: ThreadRow[];
  conversation: Schemas['ConversationDetail'] | undefined;
}

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
const NAMED_READER_COUNT = 3;

export function MessageList({ query, rows, conversation }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatNames = useShortNames();
  const accountId = useAccount().id;
  const list = useRef<FlatList<ThreadRow>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [menuMessage, setMenuMessage] = useState<Schemas['Message'] | null>(null);
  const latestOwnId = query.data?.find(({ senderId }) => senderId === accountId)?.id;
  const latestQueuedId = usePendingWrite(latestOwnId ?? '')?.id;

  useEffect(() => {
    if (latestQueuedId) list.current?.scrollToOffset({ offset: 0 });
  }, [latestQueuedId]);

  function getDeliveryStatus(): DeliveryStatusProps {
    const names = (conversation?.readReceipts ?? [])
      .filter(({ messageId }) => messageId === latestOwnId)
      .map(({ personId }) => formatNames(personId));
    if (names.length === 0) return { icon: 'check', text: t('messages.sent') };
    if (conversation?.kind === 'direct') return { icon: 'eye', text: t('messages.read') };
    const values = { names: names.slice(0, NAMED_READER_COUNT).join(', '), count: names.length - NAMED_READER_COUNT };
    return { icon: 'eye', text: t(values.count > 0 ? 'messages.readByMany' : 'messages.readBy', values) };
  }

  function renderRow({ item }: { item: ThreadRow }): ReactNode {
    return (
      <MessageRow
        row={item}
        isFamilyConversation={conversation?.kind !== 'direct'}
        deliveryStatus={item.id === latestOwnId ? getDeliveryStatus() : undefined}
        onOpenMenu={() => setMenuMessage(item.message)}
      />
    );
  }

  // An inverted list is anchored at the latest message, so it follows the keyboard and the composer as they grow.
  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        testID="messageList"
        inverted
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={(info) => <>{renderRow(info)}</>}
        initialNumToRender={20}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={isScrolledBack ? { minIndexForVisible: 0 } : undefined}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        scrollEventThrottle={100}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : null
        }
      />
      {isScrolledBack && (
        <IconButton
          icon="arrow-down"
          label={t('messages.jumpToLatest')}
          color="primary"
          background="surface"
          style={styles.jumpButton}
          onPress={() => list.current?.scrollToOffset({ offset: 0 })}
        />
      )}
      {menuMessage && <MessageMenu message={menuMessage} onClose={() => setMenuMessage(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  jumpButton: { position: 'absolute', right: spacing.page, bottom: spacing.md, boxShadow: shadows.raised },
});
