import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

async function openDirectConversation(params = {}) {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben', { familyId: ann.familyId });
  const { data } = await ben.api.post(`${ben.familyPath}/conversations`, { userId: ann.userId });
  const app = await renderApp({ member: ann, route: 'Conversation', params: { userId: ben.userId, ...params } });
  await screen.findByText('Say hello to Ben');
  return { ...app, ann, ben, path: `/api/conversations/${data.id}` };
}

async function sendText(text) {
  await userEvent.paste(screen.getByLabelText('Message'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

describe('ConversationScreen', () => {
  it('shows an incoming message without a refresh', async () => {
    const { ben, path } = await openDirectConversation();

    await ben.api.post(`${path}/messages`, { text: 'Hello Ann' });

    expect(await screen.findByText('Hello Ann')).toBeOnTheScreen();
  });

  it('marks a message as read once the relative has seen it', async () => {
    const { ben, path } = await openDirectConversation();
    await sendText('Hello Ben');
    await screen.findByText('Sent');

    const { data } = await ben.api.get(path);
    await ben.api.put(`${path}/read-marker`, { messageId: data.lastMessage.id });

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  it('sends messages that were written offline in order', async () => {
    const { services, ben, path } = await openDirectConversation();
    act(() => services.network.setOnline(false));
    await sendText('First');
    await sendText('Second');

    act(() => services.network.setOnline(true));

    await waitFor(async () => {
      const { data } = await ben.api.get(`${path}/messages`);
      expect(data.items.map(({ text }) => text)).toEqual(['Second', 'First']);
    });
  });

  it('fetches what it missed while the socket was down', async () => {
    const { runtime, ben, path } = await openDirectConversation();
    act(() => void runtime.socket.disconnect());
    await ben.api.post(`${path}/messages`, { text: 'Missed' });

    act(() => void runtime.socket.connect());

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  it('drops a message that was deleted while the socket was down', async () => {
    const { runtime, ben, path } = await openDirectConversation();
    const { data: message } = await ben.api.post(`${path}/messages`, { text: 'Regretted' });
    await screen.findByText('Regretted');
    act(() => void runtime.socket.disconnect());
    await ben.api.delete(`/api/messages/${message.id}`);

    act(() => void runtime.socket.connect());

    await waitFor(() => expect(screen.queryByText('Regretted')).not.toBeOnTheScreen());
  });

  it('keeps the draft after leaving the conversation', async () => {
    const { navigationRef, ben } = await openDirectConversation();
    await userEvent.paste(screen.getByLabelText('Message'), 'Half a thought');

    act(() => navigationRef.goBack());
    act(() => navigationRef.navigate('Conversation', { userId: ben.userId }));

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  it('empties the field after sending a suggested text', async () => {
    await openDirectConversation({ draftText: 'Thank you!' });

    await userEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('gets Wren’s reply to a suggested question', async () => {
    await openDirectConversation();

    await userEvent.press(screen.getByRole('button', { name: 'Ask Wren' }));
    await userEvent.press(await screen.findByRole('button', { name: 'What can you do?' }));

    expect(await screen.findByText('Wren · assistant')).toBeOnTheScreen();
  });

  it('keeps a refused message, with the reason', async () => {
    const { ann, ben, services } = await openDirectConversation();
    act(() => services.network.setOnline(false));
    await sendText('Are you there?');
    await ann.api.delete(`${ann.familyPath}/members/${ben.userId}`);

    act(() => services.network.setOnline(true));

    expect(await screen.findByRole('button', { name: /^Not sent, .*can’t take new messages/ })).toBeOnTheScreen();
  });

  it('raises no toast over a refused message in the open thread', async () => {
    const { ann, ben, services } = await openDirectConversation();
    act(() => services.network.setOnline(false));
    await sendText('Are you there?');
    await ann.api.delete(`${ann.familyPath}/members/${ben.userId}`);

    act(() => services.network.setOnline(true));
    await screen.findByText('Not sent');

    expect(screen.queryByText(/couldn’t be sent/)).not.toBeOnTheScreen();
  });

  it('raises a toast for a message that is refused after the thread was left', async () => {
    const { ann, ben, services, navigationRef } = await openDirectConversation();
    act(() => services.network.setOnline(false));
    await sendText('Are you there?');
    await ann.api.delete(`${ann.familyPath}/members/${ben.userId}`);

    act(() => navigationRef.goBack());
    act(() => services.network.setOnline(true));

    expect(await screen.findByText(/couldn’t be sent/)).toBeOnTheScreen();
  });

  it('deletes an own message after confirmation', async () => {
    await openDirectConversation();
    await sendText('Oops');
    await screen.findByText('Sent');

    await userEvent.press(screen.getByRole('button', { name: 'You: Oops' }));
    await userEvent.press(screen.getByRole('button', { name: 'Delete for everyone' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('Say hello to Ben')).toBeOnTheScreen();
  });
});
