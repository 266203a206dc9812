import { describe, expect, it } from 'vitest';
import { createFamilyWithConversation, listConversations, startDirectConversation } from './support.js';

describe('conversations', () => {
  it('creates a conversation for a new family', async () => {
    const { ben } = await createFamilyWithConversation();

    expect(await listConversations(ben)).toMatchObject([{ kind: 'family', lastMessage: null, unreadCount: 0 }]);
  });

  it('returns the same conversation id to either member of a pair', async () => {
    const { ann, ben } = await createFamilyWithConversation();

    expect(await startDirectConversation(ann, ben)).toBe(await startDirectConversation(ben, ann));
  });

  it('does not list a direct conversation that has no message', async () => {
    const { ann, ben } = await createFamilyWithConversation();

    await startDirectConversation(ann, ben);

    expect(await listConversations(ben)).toHaveLength(1);
  });

  it('lists direct conversations after the family’s, the latest first', async () => {
    const { ann, ben, cleo } = await createFamilyWithConversation();
    await ben.post(`${await startDirectConversation(ben, ann)}/messages`, { text: 'First' });
    await cleo.post(`${await startDirectConversation(cleo, ann)}/messages`, { text: 'Second' });

    expect(await listConversations(ann)).toMatchObject([
      { kind: 'family' },
      { otherPersonId: cleo.personId, lastMessage: { text: 'Second' }, unreadCount: 1 },
      { otherPersonId: ben.personId, lastMessage: { text: 'First' }, unreadCount: 1 },
    ]);
  });

  it('hides a direct conversation from the admin', async () => {
    const { ann, ben, cleo } = await createFamilyWithConversation();
    const path = await startDirectConversation(ben, cleo);

    expect((await ann.get(`${path}/messages`)).status).toBe(404);
  });

  it('refuses to start a conversation with someone from another family', async () => {
    const { ann, outsider, familyPath } = await createFamilyWithConversation();

    expect((await ann.post(`${familyPath}/conversations`, { userId: outsider.userId })).status).toBe(404);
  });

  it('hides a direct conversation from both sides of a block', async () => {
    const { app, ann, ben } = await createFamilyWithConversation();
    const path = await startDirectConversation(ann, ben);

    app.block(ann, ben);

    expect([(await ann.get(path)).status, (await ben.get(path)).status]).toEqual([404, 404]);
  });

  it('excludes a blocked member’s messages from the conversation summary', async () => {
    const { app, ann, ben, cleo, messagesPath } = await createFamilyWithConversation();
    await cleo.post(messagesPath, { text: 'Visible' });
    await ben.post(messagesPath, { text: 'Hidden' });

    app.block(ann, ben);

    expect(await listConversations(ann)).toMatchObject([{ lastMessage: { text: 'Visible' }, unreadCount: 1 }]);
  });

  it('counts only the messages after the read marker as unread', async () => {
    const { ann, ben, conversationPath, messagesPath } = await createFamilyWithConversation();
    const first = await ben.post(messagesPath, { text: 'One' });
    await ben.post(messagesPath, { text: 'Two' });

    await ann.put(`${conversationPath}/read-marker`, { messageId: first.body.id });

    expect((await ann.get(conversationPath)).body.unreadCount).toBe(1);
  });

  it('marks only the read conversation’s notifications as read', async () => {
    const { ann, ben, conversationPath, messagesPath } = await createFamilyWithConversation();
    const directPath = await startDirectConversation(ben, ann);
    await ben.post(`${directPath}/messages`, { text: 'Just for you' });
    const { body: message } = await ben.post(messagesPath, { text: 'For everyone' });

    await ann.put(`${conversationPath}/read-marker`, { messageId: message.id });

    const { items } = (await ann.get('/api/notifications')).body;
    const unreadItems = items.filter(({ group, readAt }) => group === 'messages' && readAt === null);
    expect(unreadItems).toMatchObject([{ previewText: 'Just for you' }]);
  });

  it('never moves a read marker back', async () => {
    const { ann, ben, conversationPath, messagesPath } = await createFamilyWithConversation();
    const first = await ben.post(messagesPath, { text: 'One' });
    const second = await ben.post(messagesPath, { text: 'Two' });
    await ann.put(`${conversationPath}/read-marker`, { messageId: second.body.id });

    await ann.put(`${conversationPath}/read-marker`, { messageId: first.body.id });

    expect((await ann.get(conversationPath)).body.unreadCount).toBe(0);
  });

  it('counts a message as unread when it follows a deleted one that was read', async () => {
    const { ann, ben, conversationPath, messagesPath } = await createFamilyWithConversation();
    const deleted = await ben.post(messagesPath, { text: 'One' });
    await ann.put(`${conversationPath}/read-marker`, { messageId: deleted.body.id });
    await ben.delete(`/api/messages/${deleted.body.id}`);

    await ben.post(messagesPath, { text: 'Two' });

    expect((await ann.get(conversationPath)).body.unreadCount).toBe(1);
  });

  it('sets the read marker by sentAt when its message was deleted first', async () => {
    const { app, ann, ben, conversationPath, messagesPath } = await createFamilyWithConversation();
    await ben.post(messagesPath, { text: 'One' });
    const { body: deleted } = await ben.post(messagesPath, { text: 'Two' });
    await ben.delete(`/api/messages/${deleted.id}`);
    await app.setTime(new Date(Date.parse(deleted.sentAt) + 1000).toISOString());
    await ben.post(messagesPath, { text: 'Three' });

    await ann.put(`${conversationPath}/read-marker`, { messageId: deleted.id, sentAt: deleted.sentAt });

    expect((await ann.get(conversationPath)).body.unreadCount).toBe(1);
  });

  it('returns read receipts for the sender’s latest message', async () => {
    const { ann, ben, conversationPath, messagesPath } = await createFamilyWithConversation();
    const { body: message } = await ann.post(messagesPath, { text: 'Hello' });

    await ben.put(`${conversationPath}/read-marker`, { messageId: message.id });

    expect((await ann.get(conversationPath)).body.readReceipts).toEqual([
      { messageId: message.id, personId: ben.personId },
    ]);
  });

  it('returns unreadCount 0 for a new member', async () => {
    const { app, ann, familyId, messagesPath } = await createFamilyWithConversation();
    await ann.post(messagesPath, { text: 'Before' });

    const eve = await app.addMember('Eve', { familyId });

    expect(await listConversations(eve)).toMatchObject([{ lastMessage: { text: 'Before' }, unreadCount: 0 }]);
  });

  it('notifies the members who have not muted the conversation', async () => {
    const { ann, ben, cleo, conversationId, conversationPath, messagesPath } = await createFamilyWithConversation();
    await cleo.patch(conversationPath, { isMuted: true });

    await ann.post(messagesPath, { text: 'Hello' });

    const notification = expect.objectContaining({ target: { type: 'conversation', id: conversationId } });
    expect((await ben.get('/api/notifications')).body.items).toContainEqual(notification);
    expect((await cleo.get('/api/notifications')).body.items).not.toContainEqual(notification);
  });
});
