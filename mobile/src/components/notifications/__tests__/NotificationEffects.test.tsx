import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

async function createConversation() {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben', { familyId: ann.familyId });
  const { data } = await ben.api.post(`${ben.familyPath}/conversations`, { userId: ann.userId });
  const sendMessage = () => ben.api.post(`/api/conversations/${data.id}/messages`, { text: 'Are you there?' });
  return { ann, ben, conversationId: data.id, sendMessage };
}

const expectAlert = ({ notifications }) =>
  waitFor(() =>
    expect(notifications.present).toHaveBeenCalledWith(expect.objectContaining({ body: 'Are you there?' })),
  );

afterEach(() => {
  AppState.currentState = 'active';
});

describe('NotificationEffects, in the background', () => {
  it('presents a message notification although its Conversation is the current route', async () => {
    const { ann, conversationId, sendMessage } = await createConversation();
    const { services, runtime } = await renderApp({ member: ann, route: 'Conversation', params: { conversationId } });
    await screen.findByText('Say hello to Ben');
    await waitFor(() => expect(runtime.socket.connected).toBe(true));
    act(() => focusManager.setFocused(false));

    await sendMessage();

    await expectAlert(services);
  });

  it('presents the unread notifications on launch', async () => {
    const { ann, ben, sendMessage } = await createConversation();
    await sendMessage();
    await ben.api.get('/dev/push');
    AppState.currentState = 'background';

    const { services } = await renderApp({ member: ann });

    await expectAlert(services);
  });
});

it('does not set the badge count to 0 while the unread count loads', async () => {
  const { ann, ben } = await createConversation();
  await ben.api.post(`${ben.familyPath}/posts`, { text: 'Hello', audience: 'all' });
  await ben.api.get('/dev/push');

  const { services } = await renderApp({ member: ann });

  await waitFor(() => expect(services.notifications.setBadgeCount).toHaveBeenCalled());
  expect(services.notifications.setBadgeCount).not.toHaveBeenCalledWith(0);
});
