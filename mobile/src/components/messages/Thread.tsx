import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorCode } from '../../api/errors';
import { useConversation } from '../../hooks/messages/useConversations';
import type { MessageDraft } from '../../stores/messageDrafts';
import { useReadMarker } from '../../hooks/messages/useReadMarker';
import { useThread, type MessageAnchor } from '../../hooks/messages/useThread';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useAccount, useMembership } from '../../hooks/useSession';
import { createThemedStyles, spacing } from '../../theme';
import { Notice, QueryView, Screen, ThreadSkeleton } from '../ui';
import { ConversationMenu } from './ConversationMenu';
import { findOtherPerson } from './describeMessage';
import { EmptyThread } from './EmptyThread';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { TypingIndicator } from './TypingIndicator';

export function Thread({
  conversationId,
  initialAnchor,
  draftAddition,
}: {
  conversationId: string;
  initialAnchor?: MessageAnchor;
  draftAddition?: MessageDraft;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { familyName } = useMembership();
  const accountId = useAccount().id;
  const directory = useDirectory();
  const { data: conversation, error } = useConversation(conversationId);
  const thread = useThread(conversationId, initialAnchor);
  const { messages, olderQuery, anchored } = thread;
  useReadMarker(conversationId, anchored ? undefined : messages.find(({ senderId }) => senderId !== accountId));

  const isGone = [error, olderQuery.error].some((failure) => getErrorCode(failure) === 'NOT_FOUND');
  const isFamily = conversation?.kind === 'family';
  const title = isFamily ? familyName : (findOtherPerson(directory, conversation)?.name ?? t('common.tabs.Messages'));

  return (
    <Screen
      title={title}
      layout="fixed"
      headerRight={conversation && !isGone && <ConversationMenu conversation={conversation} title={title} />}
    >
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        {messages.length > 0 && !isGone ? (
          <MessageList key={anchored?.anchorId} thread={thread} conversation={conversation} />
        ) : (
          <ScrollView contentContainerStyle={styles.placeholder}>
            <QueryView query={olderQuery} skeleton={<ThreadSkeleton />}>
              {() => <EmptyThread conversation={conversation} />}
            </QueryView>
          </ScrollView>
        )}
        <TypingIndicator conversationId={conversationId} />
        {!isGone && (
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}>
            {conversation?.isClosed ? (
              <Notice tone="neutral" icon="lock" message={t('messages.errors.CONVERSATION_CLOSED')} />
            ) : (
              <MessageComposer
                conversationId={conversationId}
                draftAddition={draftAddition}
                onSend={anchored?.showLatest}
              />
            )}
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  placeholder: { flexGrow: 1, padding: spacing.page },
  footer: { padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
