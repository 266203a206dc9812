import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useUpdateConversation } from '../../hooks/messages/useConversations';
import { useFeedback } from '../../hooks/useFeedback';
import { MenuButton } from '../shared/MenuButton';

export function ConversationMenu({
  conversation,
  title,
}: {
  conversation: Schemas['Conversation'];
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showError } = useFeedback();
  const update = useUpdateConversation();

  const { id, isMuted, otherPersonId } = conversation;

  function toggleMuted(): void {
    const summary = t(isMuted ? 'messages.unmute' : 'messages.mute');
    update
      .submit({ path: { conversationId: id }, body: { isMuted: !isMuted } }, { summary })
      .then(() => showToast(t(isMuted ? 'messages.unmutedToast' : 'messages.mutedToast')), showError);
  }

  return (
    <MenuButton
      title={title}
      actions={[
        otherPersonId !== null && {
          label: t('messages.viewProfile'),
          icon: 'user',
          onPress: () => navigation.navigate('PersonProfile', { personId: otherPersonId }),
        },
        {
          label: t(isMuted ? 'messages.unmute' : 'messages.mute'),
          description: isMuted ? undefined : t('messages.muteHint'),
          icon: isMuted ? 'bell' : 'bell-off',
          onPress: toggleMuted,
        },
      ]}
    />
  );
}
