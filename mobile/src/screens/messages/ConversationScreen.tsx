import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Thread } from '../../components/messages/Thread';
import { QueryView, Screen } from '../../components/ui';
import { useDirectConversationId } from '../../hooks/messages/useConversations';
import type { ScreenProps } from '../../navigation/routes';

function DirectThread({ userId, draftText }: { userId: string; draftText?: string }): ReactNode {
  const { t } = useTranslation();
  const conversationId = useDirectConversationId(userId);
  if (conversationId.data) return <Thread conversationId={conversationId.data} draftText={draftText} />;
  return (
    <Screen title={t('common.tabs.Messages')}>
      <QueryView query={conversationId}>{() => null}</QueryView>
    </Screen>
  );
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>): ReactNode {
  return 'conversationId' in params ? (
    <Thread key={params.conversationId} conversationId={params.conversationId} />
  ) : (
    <DirectThread key={params.userId} {...params} />
  );
}
