import { describe, expect, it } from 'vitest';
import { connectSocket, createFamilyWithConversation, listTexts } from './support.js';

async function createConnectedFamily() {
  const family = await createFamilyWithConversation();
  const baseUrl = await family.app.listen();
  const [annSocket, benSocket, outsiderSocket] = await Promise.all(
    [family.ann, family.ben, family.outsider].map((member) => connectSocket(baseUrl, member)),
  );
  return { ...family, annSocket, benSocket, outsiderSocket };
}

describe('message sockets', () => {
  it('delivers a message to the family and to nobody else', async () => {
    const { conversationId, annSocket, benSocket, outsiderSocket } = await createConnectedFamily();

    const { message } = await annSocket.send({ conversationId, text: 'Hello' });

    expect(await benSocket.listEvents('message:new')).toEqual([message]);
    expect(await outsiderSocket.listEvents('message:new')).toEqual([]);
  });

  it('delivers a message that was sent over HTTP', async () => {
    const { ann, messagesPath, benSocket } = await createConnectedFamily();

    await ann.post(messagesPath, { text: 'Hello' });

    expect(await benSocket.listEvents('message:new')).toMatchObject([{ text: 'Hello' }]);
  });

  it('stores one message when a clientId is sent twice', async () => {
    const { ben, conversationId, messagesPath, annSocket } = await createConnectedFamily();
    const payload = { conversationId, text: 'Once', clientId: 'client-1' };
    const first = await annSocket.send(payload);

    expect(await annSocket.send(payload)).toEqual(first);
    expect(await listTexts(ben, messagesPath)).toEqual(['Once']);
  });

  it.each([
    ['null', null, 'INVALID_INPUT'],
    ['text past the limit', { conversationId: 'any', text: 'a'.repeat(5001) }, 'LIMIT_EXCEEDED'],
    ['an unknown conversation', { conversationId: 'unknown', text: 'Hello' }, 'NOT_FOUND'],
  ])('acknowledges %s with an error', async (_description, payload, code) => {
    const { annSocket } = await createConnectedFamily();

    expect((await annSocket.send(payload)).error.code).toBe(code);
  });

  it('emits "typing" to the other participants', async () => {
    const { ann, conversationId, annSocket, benSocket } = await createConnectedFamily();

    annSocket.socket.emit('typing', { conversationId });

    expect(await annSocket.listEvents('typing')).toEqual([]);
    expect(await benSocket.listEvents('typing')).toEqual([{ conversationId, personId: ann.personId }]);
  });

  it('applies a block to open sockets at once', async () => {
    const { app, ann, ben, conversationId, annSocket, benSocket } = await createConnectedFamily();
    app.block(ben, ann);

    annSocket.socket.emit('typing', { conversationId });
    await annSocket.send({ conversationId, text: 'Hello' });

    expect(await benSocket.listEvents('typing')).toEqual([]);
    expect(await benSocket.listEvents('message:new')).toEqual([]);
  });

  it('applies a removal from the family to open sockets at once', async () => {
    const { app, ben, conversationId, annSocket, benSocket } = await createConnectedFamily();
    app.database.run('UPDATE people SET user_id = NULL WHERE id = :personId', ben);

    await annSocket.send({ conversationId, text: 'Hello' });

    expect(await benSocket.listEvents('message:new')).toEqual([]);
    expect((await benSocket.send({ conversationId, text: 'Hello' })).error.code).toBe('NOT_FOUND');
  });

  it('closes the socket at sign-out', async () => {
    const { ben, benSocket } = await createConnectedFamily();
    const disconnection = new Promise((resolve) => benSocket.socket.once('disconnect', resolve));

    await ben.post('/api/auth/sign-out');

    expect(await disconnection).toBe('io server disconnect');
  });

  it('keeps the order of messages that are sent without waiting', async () => {
    const { conversationId, annSocket, benSocket } = await createConnectedFamily();
    const texts = ['1', '2', '3', '4', '5'];

    await Promise.all(texts.map((text) => annSocket.send({ conversationId, text })));

    expect((await benSocket.listEvents('message:new')).map(({ text }) => text)).toEqual(texts);
  });

  it('emits an event when a message is deleted', async () => {
    const { ann, conversationId, annSocket, benSocket } = await createConnectedFamily();
    const { message } = await annSocket.send({ conversationId, text: 'Oops' });

    await ann.delete(`/api/messages/${message.id}`);

    expect(await benSocket.listEvents('resource:changed')).toMatchObject([
      { type: 'message', id: message.id, parentId: conversationId, isRemoved: true },
    ]);
  });
});
