import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createApp } from '../../src/app.js';
import { emptySchema, errorSchema } from '../../src/schemas/common.js';
import { deriveResourceId } from '../../src/shared/ids.js';
import { connectSocket, createFamilyWithConversation, listTexts } from '../messages/support.js';
import { listFeedTexts } from '../posts/support.js';
import { dumpRows } from '../support/demoApp.js';
import { createTestApp, createTestFamily } from '../support/testApp.js';

const KEY = randomUUID();
const HEADERS = { 'idempotency-key': KEY };

const sendPost = (member) => member.post(`${member.familyPath}/posts`, { text: 'Secret', audience: 'all' }, HEADERS);
const cancelWrite = (member) => member.post('/api/write-cancellations', { idempotencyKey: KEY });

describe('a write with an Idempotency-Key', () => {
  it('creates its resource under deriveResourceId', async () => {
    const { ann } = await createTestFamily();

    expect((await sendPost(ann)).body.id).toBe(deriveResourceId(ann.userId, KEY));
  });

  it('returns the first result when it is repeated', async () => {
    const { ann } = await createTestFamily();
    const first = await sendPost(ann);

    expect((await sendPost(ann)).body).toEqual(first.body);
  });

  it('answers RESULT_UNAVAILABLE when it is repeated after its result was deleted', async () => {
    const { ann } = await createTestFamily();
    await ann.delete(`/api/posts/${(await sendPost(ann)).body.id}`);

    expect(await sendPost(ann)).toMatchObject({ status: 410, body: { code: 'RESULT_UNAVAILABLE' } });
  });

  it('leaves no content in the database once its result is deleted', async () => {
    const { app, ann } = await createTestFamily();

    await ann.delete(`/api/posts/${(await sendPost(ann)).body.id}`);

    expect(dumpRows(app.database).filter((row) => row.includes('Secret'))).toEqual([]);
  });

  it('does not return another member’s deleted message when it is repeated', async () => {
    const { ann, ben, conversationPath, messagesPath } = await createFamilyWithConversation();
    const { body: message } = await ben.post(messagesPath, { text: 'Secret' });
    await ann.patch(conversationPath, { isMuted: true }, HEADERS);
    await ben.delete(`/api/messages/${message.id}`);

    expect((await ann.patch(conversationPath, { isMuted: true }, HEADERS)).body.lastMessage).toBeNull();
  });

  it('creates one family when createFamily is repeated', async () => {
    const { ann } = await createTestFamily();
    const first = await ann.post('/api/families', { name: 'In-laws' }, HEADERS);

    expect((await ann.post('/api/families', { name: 'In-laws' }, HEADERS)).body).toEqual(first.body);
  });
});

describe('cancelWrite', () => {
  it('returns wasApplied for a write that arrived', async () => {
    const { ann } = await createTestFamily();
    await sendPost(ann);

    expect((await cancelWrite(ann)).body).toEqual({ wasApplied: true });
  });

  it('makes the server refuse a request that arrives afterwards', async () => {
    const { ann } = await createTestFamily();
    await cancelWrite(ann);

    expect((await sendPost(ann)).body.code).toBe('WRITE_CANCELLED');
    expect(await listFeedTexts(ann)).toEqual([]);
  });

  it('makes the server refuse a message:send with that clientId', async () => {
    const { app, ann, conversationId, messagesPath } = await createFamilyWithConversation();
    const socket = await connectSocket(await app.listen(), ann);
    await cancelWrite(ann);

    await socket.send({ conversationId, text: 'Late', clientId: KEY });

    expect(await listTexts(ann, messagesPath)).toEqual([]);
  });

  it('does not affect another user’s key', async () => {
    const { ann, ben } = await createTestFamily();
    await cancelWrite(ben);

    expect((await sendPost(ann)).status).toBe(200);
  });
});

describe('a write route', () => {
  it('cannot be registered with a response but without readResult or isRepeatable', async () => {
    const server = await createApp((await createTestApp()).context);

    expect(() => server.post('/api/test', { schema: { response: { 200: errorSchema } } }, () => ({}))).toThrow(
      'readResult',
    );
  });

  it('answers 500 if its handler returns a promise without isAsync', async () => {
    const app = await createTestApp({ config: { logLevel: 'silent' } });
    const { token } = await app.addMember('Ann');
    const server = await createApp(app.context);
    server.post('/api/test', { schema: { response: { 200: emptySchema } } }, () => Promise.resolve({}));

    const response = await server.inject({
      method: 'POST',
      url: '/api/test',
      headers: { authorization: `Bearer ${token}` },
    });

    expect(response.statusCode).toBe(500);
  });
});
