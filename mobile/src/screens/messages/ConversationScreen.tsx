import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../api/upload';
import { Thread } from '../../components/messages/Thread';
import { QueryScreen } from '../../components/ui';
import { useDirectConversationId } from '../../hooks/messages/useConversations';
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
  const conversationId = useDirectConversationId(userId);
  const addition =
    draftText || draftMedia ? { text: draftText ?? '', media: draftMedia ? [draftMedia] : [] } : undefined;
  return (
    <QueryScreen title={t('common.tabs.Messages')} query={conversationId}>
      {(id) => <Thread conversationId={id} draftAddition={addition} />}
    </QueryScreen>
  );
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>): ReactNode {
  return 'conversationId' in params ? (
    <Thread key={params.conversationId} conversationId={params.conversationId} />
  ) : (
    <DirectThread key={params.userId} {...params} />
  );
}
