import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/families/TabHeader';
import { ConversationRow } from '../../components/messages/ConversationRow';
import { PeoplePicker } from '../../components/people/PeoplePicker';
import { CardListSkeleton, EmptyState, FloatingButton, PagedList, Screen } from '../../components/ui';
import { useConversations } from '../../hooks/messages/useConversations';
import { useDirectory } from '../../hooks/people/useDirectory';
import { useBlocking } from '../../hooks/settings/useBlocking';

export function ConversationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversations = useConversations();
  const listedConversations = conversations.data?.filter(({ kind, lastMessage }) => kind === 'family' || lastMessage);
  const { members, me, findPerson } = useDirectory();
  const { isBlocked } = useBlocking();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const relatives = members.filter((member) => member.id !== me?.id && !isBlocked(member.userId));
  const hasRelatives = relatives.length > 0;
  const newMessage = { label: t('messages.newMessage'), onPress: () => setIsPickerOpen(true) };
  const invite = { label: t('messages.invite'), onPress: () => navigation.navigate('Invite') };

  function openDirectConversation([personId]: string[]): void {
    const userId = findPerson(personId)?.userId;
    if (userId) navigation.navigate('Conversation', { userId });
  }

  const empty = (
    <EmptyState
      icon="message-circle"
      title={t(hasRelatives ? 'messages.emptyTitle' : 'messages.aloneTitle')}
      message={t(hasRelatives ? 'messages.emptyMessage' : 'messages.aloneMessage')}
      action={hasRelatives ? { ...newMessage, label: t('messages.emptyAction') } : invite}
    />
  );
  return (
    <Screen
      layout="fixed"
      header={<TabHeader title={t('common.tabs.Messages')} />}
      floatingButton={hasRelatives && <FloatingButton icon="edit" {...newMessage} />}
    >
      <PagedList
        query={conversations}
        items={listedConversations}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        empty={empty}
        skeleton={<CardListSkeleton />}
        ListFooterComponent={listedConversations?.length === 1 ? empty : null}
      />
      <PeoplePicker
        title={t('messages.pickerTitle')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        people={relatives}
        selectedIds={[]}
        isSingleChoice
        onChange={openDirectConversation}
      />
    </Screen>
  );
}
