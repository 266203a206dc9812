import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assistantAsked } from '../../src/services/messages/events.js';
import { postAssistantReply } from '../../src/services/messages/messages.js';
import { uploadPhoto } from '../support/uploads.js';
import { createFamilyWithConversation, listTexts, startDirectConversation } from './support.js';

describe('messages', () => {
  it('returns every message once, newest first, for any page size', async () => {
    const { ann, messagesPath } = await createFamilyWithConversation();
    const texts = ['1', '2', '3', '4', '5', '6', '7'];
    for (const text of texts) await ann.post(messagesPath, { text });

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 8 }), async (limit) => {
        const items = [];
        for (let cursor = ''; cursor !== null;) {
          const { body } = await ann.get(`${messagesPath}?limit=${limit}${cursor && `&cursor=${cursor}`}`);
          items.push(...body.items);
          cursor = body.nextCursor;
        }
        expect(items.map((message) => message.text)).toEqual(texts.toReversed());
      }),
      { numRuns: 15 },
    );
  });

  it('returns what was missed after a message with the same timestamp', async () => {
    const { ann, ben, messagesPath } = await createFamilyWithConversation();
    await ann.post(messagesPath, { text: 'Seen earlier' });
    const { body: seen } = await ann.post(messagesPath, { text: 'Seen last' });
    await ann.post(messagesPath, { text: 'Missed 1' });
    await ann.post(messagesPath, { text: 'Missed 2' });

    const texts = await listTexts(ben, `${messagesPath}?order=oldestFirst&cursor=${seen.sentAt}_${seen.id}`);

    expect(texts).toEqual(['Missed 1', 'Missed 2']);
  });

  it('keeps the order when the clock moves backward', async () => {
    const { app, ann, messagesPath } = await createFamilyWithConversation();
    await ann.post(messagesPath, { text: 'First' });
    await app.setTime('2027-06-01T11:59:00.000Z');

    await ann.post(messagesPath, { text: 'Second' });

    expect(await listTexts(ann, messagesPath)).toEqual(['Second', 'First']);
  });

  it('hides a blocked member’s messages in the family conversation', async () => {
    const { app, ann, ben, cleo, messagesPath } = await createFamilyWithConversation();
    await ben.post(messagesPath, { text: 'From Ben' });

    app.block(ben, ann);

    expect(await listTexts(ann, messagesPath)).toEqual([]);
    expect(await listTexts(cleo, messagesPath)).toEqual(['From Ben']);
  });

  it('serves a direct message’s photo to its two members only', async () => {
    const { app, ann, ben, cleo } = await createFamilyWithConversation();
    const mediaId = await uploadPhoto(app, ben);

    await ben.post(`${await startDirectConversation(ben, cleo)}/messages`, { mediaId });

    expect((await cleo.get(`/api/media/${mediaId}`)).status).toBe(200);
    expect((await ann.get(`/api/media/${mediaId}`)).status).toBe(404);
  });

  it.each([
    ['blank text', '  ', 'INVALID_INPUT'],
    ['5,001 characters', 'a'.repeat(5001), 'LIMIT_EXCEEDED'],
  ])('rejects %s', async (_description, text, code) => {
    const { ann, messagesPath } = await createFamilyWithConversation();

    expect((await ann.post(messagesPath, { text })).body.code).toBe(code);
  });

  it('rejects a message to someone who has left with CONVERSATION_CLOSED', async () => {
    const { app, ann, ben } = await createFamilyWithConversation();
    const path = await startDirectConversation(ann, ben);
    app.database.run('UPDATE people SET user_id = NULL WHERE id = :personId', ben);

    expect((await ann.post(`${path}/messages`, { text: 'Hello?' })).body.code).toBe('CONVERSATION_CLOSED');
  });

  it.each([
    ['the sender', 'ben', 200],
    ['an admin', 'ann', 200],
    ['another member', 'cleo', 403],
    ['an outsider', 'outsider', 404],
  ])('answers a deletion by %s (%s) with %i', async (_description, name, status) => {
    const family = await createFamilyWithConversation();
    const { body: message } = await family.ben.post(family.messagesPath, { text: 'Oops' });

    expect((await family[name].delete(`/api/messages/${message.id}`)).status).toBe(status);
  });
});

describe('asking the assistant', () => {
  it.each([
    ['@Wren who is next?', ['who is next?']],
    ['@wren, help', ['help']],
    ['@Wrenna hello', []],
    ['Ask @Wren', []],
  ])('for "%s" raises the questions %j', async (text, expectedQuestions) => {
    const { app, ann, messagesPath } = await createFamilyWithConversation();
    const questions = [];
    app.context.jobs.subscribe(assistantAsked, 'recordQuestion', (event) => void questions.push(event.text));

    await ann.post(messagesPath, { text });

    expect(questions).toEqual(expectedQuestions);
  });

  it('lists a reply under the sender "assistant", with its link', async () => {
    const { app, ann, ben, conversationId, messagesPath } = await createFamilyWithConversation();
    const link = { target: { type: 'person', id: ben.personId }, title: 'Ben' };

    postAssistantReply(app.context, { conversationId, askerId: ann.userId, text: 'Ben is next.', link });

    expect((await ben.get(messagesPath)).body.items).toMatchObject([{ senderId: 'assistant', link }]);
  });

  it('hides a reply from someone who blocked the asker', async () => {
    const { app, ann, ben, conversationId, messagesPath } = await createFamilyWithConversation();
    app.block(ben, ann);

    postAssistantReply(app.context, { conversationId, askerId: ann.userId, text: 'Ben is next.' });

    expect(await listTexts(ben, messagesPath)).toEqual([]);
  });
});
