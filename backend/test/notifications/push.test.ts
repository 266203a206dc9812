import { once } from 'node:events';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestFamily } from '../support/testApp.js';

async function connectSocket(app, member) {
  const socket = io(await app.listen(), {
    auth: { token: member.token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.disconnect());
  await once(socket, 'connect');
  return socket;
}

describe('the socket', () => {
  it('delivers a push to a registered installation', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const socket = await connectSocket(app, ben);
    socket.emit('push:register', 'installation-1');
    await vi.waitFor(() => expect(app.push.registeredTokens).toEqual(['installation-1']));
    const push = once(socket, 'push:new');

    const { body: post } = await ann.post(`${familyPath}/posts`, { text: 'Hello', audience: 'all' });

    expect((await push)[0].target).toEqual({ type: 'post', id: post.id });
  });

  it('announces a new notification without any registration', async () => {
    const { app, ann, ben, familyPath } = await createTestFamily();
    const event = once(await connectSocket(app, ben), 'notification:new');

    await ann.post(`${familyPath}/posts`, { text: 'Hello', audience: 'all' });

    expect((await event)[0].target.type).toBe('post');
  });

  it('is closed at sign-out', async () => {
    const { app, ben } = await createTestFamily();
    const disconnection = once(await connectSocket(app, ben), 'disconnect');

    await ben.post('/api/auth/sign-out');

    expect((await disconnection)[0]).toBe('io server disconnect');
  });
});
