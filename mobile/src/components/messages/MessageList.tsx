import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import type { MessageThread } from '../../hooks/messages/useThread';
import { useShortNames } from '../../hooks/people/useShortNames';
import { useAccount } from '../../hooks/useSession';
import { usePendingWrite } from '../../hooks/writes/useUnsentWrites';
import { shadows, spacing, useTheme } from '../../theme';
import { Button, IconButton } from '../ui';
import { MessageMenu } from './MessageMenu';
import { MessageRow, type DeliveryStatusProps } from './MessageRow';
import { buildThreadRows, type ThreadRow } from './threadRows';

interface MessageListProps {
  thread: MessageThread;
  conversation: Schemas['ConversationDetail'] | undefined;
}

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
/** The rows around the anchor are laid out within this time. Afterwards the list stays where the user scrolls it. */
const ANCHOR_FOLLOW_DURATION_MS = 1500;
const ANCHOR_RETRY_DELAY_MS = 100;
const NAMED_READER_COUNT = 3;

export function MessageList({ thread, conversation }: MessageListProps): ReactNode {
  const { messages, olderQuery: query, anchored } = thread;
  const rows = buildThreadRows(messages);
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatNames = useShortNames();
  const accountId = useAccount().id;
  const list = useRef<FlatList<ThreadRow>>(null);
  const isAnchorFollowed = useRef(true);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [menuMessage, setMenuMessage] = useState<Schemas['Message'] | null>(null);
  const latestOwnId = anchored ? undefined : messages.find(({ senderId }) => senderId === accountId)?.id;
  const latestQueuedId = usePendingWrite(latestOwnId ?? '')?.id;

  useEffect(() => {
    if (latestQueuedId) list.current?.scrollToOffset({ offset: 0 });
  }, [latestQueuedId]);

  /** `scrollToIndex` fails until the anchor's row is measured, so this runs at each change of the content's size. */
  function scrollToAnchor(): void {
    const index = rows.findIndex(({ id }) => id === anchored?.anchorId);
    if (index >= 0 && isAnchorFollowed.current)
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function loadNewerMessages(): void {
    void anchored?.newerQuery.fetchNextPage();
  }

  useEffect(() => {
    const timer = setTimeout(() => (isAnchorFollowed.current = false), ANCHOR_FOLLOW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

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
        isHighlighted={item.id === anchored?.anchorId}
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
        maintainVisibleContentPosition={isScrolledBack || anchored ? { minIndexForVisible: 0 } : undefined}
        onScroll={({ nativeEvent }) => setIsScrolledBack(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        scrollEventThrottle={100}
        onEndReached={loadOlderMessages}
        onContentSizeChange={scrollToAnchor}
        onScrollToIndexFailed={() => setTimeout(scrollToAnchor, ANCHOR_RETRY_DELAY_MS)}
        ListHeaderComponent={
          anchored?.newerQuery.hasNextPage ? (
            <Button
              label={t('messages.showNewer')}
              variant="text"
              isLoading={anchored.newerQuery.isFetchingNextPage}
              onPress={loadNewerMessages}
            />
          ) : null
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          ) : null
        }
      />
      {(isScrolledBack || anchored) && (
        <IconButton
          icon="arrow-down"
          label={t('messages.jumpToLatest')}
          color="primary"
          background="surface"
          style={styles.jumpButton}
          onPress={anchored?.showLatest ?? (() => list.current?.scrollToOffset({ offset: 0 }))}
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
