import {
  getConversation,
  listConversations,
  markConversationRead,
  startConversation,
} from '../../../src/services/messages/conversations.js';
import { sendMessage } from '../../../src/services/messages/messages.js';
import type { DevUser } from '../../users.js';
import type { DemoSeed } from '../demo.js';

type DemoMessage = [hoursAgo: number, sender: DevUser, text: string, pictureName?: string];

const seedMessages: DemoSeed = async ({ context, familyId, members, uploadPhoto, runInPast }) => {
  const { emma, daniel, helen, walter, claire, tom } = members;

  /** Sends the messages, after which `readers` have read them all. */
  async function sendMessages(conversationId: string, readers: DevUser[], messages: DemoMessage[]): Promise<void> {
    for (const [hoursAgo, sender, text, pictureName] of messages) {
      const mediaId = pictureName ? await uploadPhoto(sender, pictureName) : undefined;
      await runInPast(hoursAgo, () => sendMessage(context, sender.userId, conversationId, { text, mediaId }));
    }
    for (const { userId } of readers) {
      const messageId = getConversation(context, userId, conversationId).lastMessage?.id;
      if (messageId) markConversationRead(context, userId, { conversationId, messageId });
    }
  }

  const familyConversationId = listConversations(context, emma.userId, familyId)[0]?.id ?? '';
  await sendMessages(familyConversationId, Object.values(members), [
    [27, helen, 'Has everyone found their warm socks? The cabin is beautiful but it is not warm.'],
    [26.9, daniel, 'Packed. The children have packed six books and no trousers.'],
    [26.8, walter, 'I’m bringing the good coffee.'],
    [26.7, tom, 'Then I’m definitely coming.'],
  ]);
  await sendMessages(
    familyConversationId,
    [helen, walter],
    [
      [0.6, claire, 'Biscuit has packed nothing.', 'dog-dachshund-on-sofa'],
      [0.5, emma, '@Wren when does Tom land?'],
      [0.4, emma, 'I’ll pick him up.'],
    ],
  );

  const startWithEmma = ({ userId }: DevUser): string => startConversation(context, emma.userId, familyId, userId).id;
  await sendMessages(
    startWithEmma(claire),
    [emma, claire],
    [
      [75, claire, 'Have you signed Dad’s card yet?'],
      [74.8, emma, 'Tonight! Lily wants to sing.'],
    ],
  );
  await sendMessages(startWithEmma(daniel), [emma, daniel], [[22, daniel, 'Home by six. Shall I get bread?']]);
  await sendMessages(
    startWithEmma(helen),
    [helen],
    [
      [3, helen, 'I found your grandmother’s pie recipe.', 'pumpkin-pie'],
      [2.9, helen, 'Come on Sunday and we’ll make it together.'],
    ],
  );
};

export default seedMessages;
