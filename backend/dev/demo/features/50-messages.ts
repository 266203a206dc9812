import { HOUR_MS } from '../../../src/clock.js';
import {
  getConversation,
  listConversations,
  markConversationRead,
  startConversation,
} from '../../../src/services/messages/conversations.js';
import { sendMessage } from '../../../src/services/messages/messages.js';
import type { DevUser } from '../../users.js';
import { DEMO_TIME_ZONE, type DemoSeed } from '../demo.js';

type DemoMessage = [daysAgo: number, localTime: string, sender: DevUser, text: string, pictureName?: string];

const seedMessages: DemoSeed = async ({ context, familyId, members, today, uploadPhoto, runInPast }) => {
  const { emma, daniel, helen, walter, claire, tom } = members;

  /** Sends `messages`, then marks the conversation read for each of `readers`. */
  async function sendMessages(conversationId: string, readers: DevUser[], messages: DemoMessage[]): Promise<void> {
    for (const [daysAgo, plainTime, sender, text, pictureName] of messages) {
      const sentAt = today.subtract({ days: daysAgo }).toZonedDateTime({ timeZone: DEMO_TIME_ZONE, plainTime });
      const hoursAgo = (Date.now() - sentAt.epochMilliseconds) / HOUR_MS;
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
    [2, '18:04', helen, 'Has everyone found their warm socks? The cabin is beautiful but it is not warm.'],
    [2, '18:09', daniel, 'Packed. The children have packed six books and no trousers.'],
    [2, '18:15', walter, 'I’m bringing the good coffee.'],
    [2, '18:21', tom, 'Then I’m definitely coming.'],
  ]);
  await sendMessages(
    familyConversationId,
    [emma, helen, walter],
    [
      [1, '19:32', claire, 'Biscuit has packed nothing.', 'dog-dachshund-on-sofa'],
      [1, '19:40', emma, '@Wren when does Tom land?'],
      [1, '19:41', emma, 'I’ll pick him up.'],
    ],
  );

  const startWithEmma = ({ userId }: DevUser): string => startConversation(context, emma.userId, familyId, userId).id;
  await sendMessages(
    startWithEmma(claire),
    [emma, claire],
    [
      [2, '12:30', claire, 'Have you signed Dad’s card yet?'],
      [2, '12:44', emma, 'Tonight! Lily wants to sing.'],
    ],
  );
  await sendMessages(startWithEmma(daniel), [emma, daniel], [[1, '16:50', daniel, 'Home by six. Shall I get bread?']]);
  await sendMessages(
    startWithEmma(helen),
    [helen],
    [
      [1, '20:05', helen, 'I found your grandmother’s pie recipe.', 'pumpkin-pie'],
      [1, '20:07', helen, 'Come on Sunday and we’ll make it together.'],
    ],
  );
};

export default seedMessages;
