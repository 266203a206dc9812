import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../api/upload';
import { Thread } from '../../components/messages/Thread';
import { QueryScreen, ThreadSkeleton } from '../../components/ui';
import { useDirectConversationId } from '../../hooks/messages/useConversations';
import { useServerId } from '../../hooks/writes/useUnsentWrites';
import type { ScreenProps } from '../../navigation/routes';

function DirectThread({
  userId,
  draftText,
  draftMedia,
}: {
  userId: string;
  draftText?: string;
  draftMedia?: LocalFile;
}): ReactNode {
  const { t } = useTranslation();
  const localId = useDirectConversationId(userId);
  const conversationId = useServerId(localId.data ?? '');
  const navigation = useNavigation<ScreenProps<'Conversation'>['navigation']>();
  // Alerts and toasts about the open conversation are suppressed by its id in the route's parameters.
  useEffect(() => {
    if (conversationId) navigation.setParams({ conversationId });
  }, [navigation, conversationId]);
  const addition =
    draftText || draftMedia ? { text: draftText ?? '', media: draftMedia ? [draftMedia] : [] } : undefined;
  return (
    <QueryScreen title={t('common.tabs.Messages')} query={localId} skeleton={<ThreadSkeleton />}>
      {() => <Thread conversationId={conversationId} draftAddition={addition} />}
    </QueryScreen>
  );
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>): ReactNode {
  return 'userId' in params ? (
    <DirectThread key={params.userId} {...params} />
  ) : (
    <Thread key={params.conversationId} conversationId={params.conversationId} initialAnchor={params.anchor} />
  );
}
