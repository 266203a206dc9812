import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

async function createFamilyWithPost(fields = {}) {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben', { familyId: ann.familyId });
  const { data: post } = await ben.api.post(`${ben.familyPath}/posts`, {
    text: 'Hello from Ben',
    audience: 'all',
    ...fields,
  });
  return { ann, ben, post };
}

describe('HomeScreen', () => {
  it('shows a relative’s post', async () => {
    const { ann } = await createFamilyWithPost();

    await renderApp({ member: ann });

    expect(await screen.findByText('Hello from Ben')).toBeOnTheScreen();
  });

  it('shows a new post as it arrives', async () => {
    const { ann, ben } = await createFamilyWithPost();
    const { runtime } = await renderApp({ member: ann });
    await screen.findByText('Hello from Ben');
    await waitFor(() => expect(runtime.socket.connected).toBe(true));

    await ben.api.post(`${ben.familyPath}/posts`, { text: 'One more thing', audience: 'all' });

    expect(await screen.findByText('One more thing')).toBeOnTheScreen();
  });

  it('shows a new family its first steps', async () => {
    await renderApp({ member: await createMember('Ann') });

    expect(await screen.findByRole('button', { name: /^Add your parents/ })).toBeOnTheScreen();
  });

  it('leaves an ordinary post out of Memories', async () => {
    await renderApp({ member: (await createFamilyWithPost()).ann });

    await userEvent.press(await screen.findByRole('radio', { name: 'Memories' }));

    expect(await screen.findByText('No memories yet')).toBeOnTheScreen();
  });

  it('shows an offline like at once and sends it on reconnection', async () => {
    const { ann, post } = await createFamilyWithPost();
    const { services } = await renderApp({ member: ann });
    const likeButton = await screen.findByRole('button', { name: 'Like' });
    act(() => services.network.setOnline(false));

    await userEvent.press(likeButton);
    await screen.findByRole('button', { name: 'Remove your like' });
    act(() => services.network.setOnline(true));

    await waitFor(async () =>
      expect((await ann.api.get(`/api/posts/${post.id}`)).data.likerPersonIds).toEqual([ann.personId]),
    );
  });

  it('lists a person’s posts', async () => {
    const { ann, ben } = await createFamilyWithPost();

    await renderApp({ member: ben, route: 'PersonPosts', params: { personId: ann.personId } });

    expect(await screen.findByText('What Ann shares with you will be here.')).toBeOnTheScreen();
  });
});
