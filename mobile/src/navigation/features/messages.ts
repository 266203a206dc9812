import type { LocalFile } from '../../api/upload';
import type { MessageAnchor } from '../../hooks/messages/useThread';
import { ConversationScreen } from '../../screens/messages/ConversationScreen';
import type { FeatureModule } from '../feature';

export type MessageRoutes = {
  /** With `userId`, opens the direct conversation with that member, starting it if needed. `anchor` opens it at that message. */
  Conversation:
    { conversationId: string; anchor?: MessageAnchor } | { userId: string; draftText?: string; draftMedia?: LocalFile };
};

export const messageFeature: FeatureModule<MessageRoutes> = {
  screens: { Conversation: ConversationScreen },
};
