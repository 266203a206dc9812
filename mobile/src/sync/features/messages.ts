import type { Query } from '@tanstack/react-query';
import type { Schemas } from '../../api/types';
import { readResponse, writeResponse, type Page } from '../cachedPages';
import { addItem, changeItem, changeItems, EMPTY_PAGE, findMedia, replaceItems } from '../items';
import type { QueryDefinitions, RefreshTools, ResourceChange, ShownWrite, WriteDefinitions } from '../types';

type Message = Schemas['Message'];
type Conversation = Schemas['Conversation'];

export const MESSAGE_WRITES = {
  startConversation: { type: 'conversation', action: 'create', isSilent: true },
  updateConversation: { type: 'conversation', action: 'update', combine: (_earlier, later) => later },
  markConversationRead: { type: 'conversation', action: 'update', isSilent: true, combine: (_earlier, later) => later },
  sendMessage: {
    type: 'message',
    action: 'create',
    deletedBy: { operationId: 'deleteMessage', parameter: 'messageId' },
  },
  deleteMessage: { type: 'message', action: 'delete' },
} satisfies WriteDefinitions;

function buildMessage(write: ShownWrite<'sendMessage'>): Message {
  const { path, body } = write.request;
  return (
    write.response ?? {
      id: write.createdId,
      conversationId: path.conversationId,
      senderId: write.accountId,
      senderPersonId: write.personId,
      clientId: write.id,
      text: body.text ?? '',
      media: findMedia(write, body.mediaId),
      link: null,
      sentAt: write.createdAt,
    }
  );
}

function buildConversation(write: ShownWrite<'startConversation'>): Schemas['ConversationDetail'] {
  return (
    write.response ?? {
      id: write.createdId,
      familyId: write.request.path.familyId,
      kind: 'direct',
      otherUserId: write.request.body.userId,
      otherPersonId: null,
      lastMessage: null,
      unreadCount: 0,
      isMuted: false,
      isClosed: false,
      readReceipts: [],
    }
  );
}

function applyToConversation<Each extends Conversation>(conversation: Each, write: ShownWrite): Each {
  const { lastMessage } = conversation;
  switch (write.operationId) {
    case 'updateConversation':
      return { ...conversation, isMuted: write.request.body.isMuted };
    case 'sendMessage':
      return { ...conversation, lastMessage: buildMessage(write) };
    case 'markConversationRead': {
      const isLatestRead =
        lastMessage?.id === write.request.body.messageId || lastMessage?.senderId === write.accountId;
      return isLatestRead ? { ...conversation, unreadCount: 0 } : conversation;
    }
    default:
      return conversation;
  }
}

function applyToConversations(conversations: Conversation[], write: ShownWrite): Conversation[] {
  if (write.operationId === 'startConversation')
    return addItem<Conversation>(conversations, buildConversation(write), 'last');
  if (write.operationId !== 'deleteMessage') return changeItems(conversations, write, applyToConversation);
  const { messageId } = write.request.path;
  return conversations.map((each) => (each.lastMessage?.id === messageId ? { ...each, lastMessage: null } : each));
}

function applyToMessage(message: Message, write: ShownWrite): Message | undefined {
  return write.operationId === 'deleteMessage' ? undefined : message;
}

/** `message:new` adds the messages, so a change is either a removal or needs nothing. */
async function refreshThread({ queryClient }: RefreshTools, query: Query, change: ResourceChange): Promise<void> {
  const thread = readResponse<Page<Message>>(query) ?? EMPTY_PAGE;
  const items = thread.items.filter(({ id }) => id !== change.id);
  if (change.isRemoved && items.length < thread.items.length) writeResponse(queryClient, query, { ...thread, items });
}

export const MESSAGE_QUERIES = {
  listConversations: {
    follows: ['conversation', 'message'],
    applyWrite: (list, write) => replaceItems(list, applyToConversations(list.items, write)),
  },
  getConversation: {
    follows: ['conversation'],
    applyWrite: (conversation, write) => changeItem(conversation, write, applyToConversation),
    buildUnsentData: (write) => (write.operationId === 'startConversation' ? buildConversation(write) : undefined),
  },
  listMessages: {
    follows: ['message'],
    refreshItem: refreshThread,
    applyWrite(thread, write, { path, query }) {
      const isAdded =
        !query?.cursor &&
        write.operationId === 'sendMessage' &&
        write.request.path.conversationId === path.conversationId;
      const messages = isAdded
        ? addItem(thread.items, buildMessage(write), 'first')
        : changeItems(thread.items, write, applyToMessage);
      return replaceItems(thread, messages);
    },
    buildUnsentData: () => EMPTY_PAGE,
  },
  listAssistantSuggestions: { follows: [] },
} satisfies QueryDefinitions;
