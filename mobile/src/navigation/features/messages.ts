import type { LocalFile } from '../../api/upload';
import { ConversationScreen } from '../../screens/messages/ConversationScreen';
import type { FeatureModule } from '../feature';

export type MessageRoutes = {
  /** With `userId`, opens the direct conversation with that member, starting it if needed. */
  Conversation: { conversationId: string } | { userId: string; draftText?: string; draftMedia?: LocalFile };
};

export const messageFeature: FeatureModule<MessageRoutes> = {
  screens: { Conversation: ConversationScreen },
};
