import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import { createTestFamily } from '../support/testApp.js';

/** The test family, with the paths of its own conversation. */
export async function createFamilyWithConversation() {
  const family = await createTestFamily();
  const [conversation] = await listConversations(family.ann);
  const conversationPath = `/api/conversations/${conversation.id}`;
  return { ...family, conversationId: conversation.id, conversationPath, messagesPath: `${conversationPath}/messages` };
}

export async function listConversations(member) {
  return (await member.get(`${member.familyPath}/conversations`)).body.items;
}

/** Resolves to the path of the pair's direct conversation. */
export async function startDirectConversation(member, otherMember) {
  const { body } = await member.post(`${member.familyPath}/conversations`, { userId: otherMember.userId });
  return `/api/conversations/${body.id}`;
}

export async function listTexts(member, path) {
  return (await member.get(path)).body.items.map((message) => message.text);
}

/** `listEvents(name)` resolves to the payloads of everything that the server had emitted before the call. */
export async function connectSocket(baseUrl, member) {
  const socket = io(baseUrl, { transports: ['websocket'], auth: { token: member.token }, reconnection: false });
  onTestFinished(() => void socket.disconnect());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve) => socket.once('connect', resolve));
  return {
    socket,
    send: (payload) => socket.emitWithAck('message:send', payload),
    async listEvents(name) {
      // Delivery is ordered, so the error acknowledgement of an empty payload arrives after every earlier event.
      await socket.emitWithAck('message:send', {});
      return events.filter((event) => event.name === name).map((event) => event.payload);
    },
  };
}
