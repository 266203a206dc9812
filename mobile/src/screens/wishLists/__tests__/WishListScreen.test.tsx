import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp, waitUntilSynchronized } from '../../../../test/renderApp';

async function createWishList() {
  const owner = await createMember('Ann');
  const relative = await createMember('Ben', { familyId: owner.familyId });
  const { data: list } = await owner.api.post(`${owner.familyPath}/wish-lists`, { title: 'Birthday' });
  const { data: item } = await owner.api.post(`/api/wish-lists/${list.id}/items`, { title: 'Tulip bulbs' });
  return { owner, relative, item, params: { wishListId: list.id } };
}

describe('WishListScreen', () => {
  it('shows an offline message for a claim without a connection', async () => {
    const { relative, params } = await createWishList();
    const { services } = await renderApp({ member: relative, route: 'WishList', params });
    const claimButton = await screen.findByRole('button', { name: 'Claim Tulip bulbs' });
    act(() => services.network.setOnline(false));

    await userEvent.press(claimButton);

    expect(await screen.findByText(/needs an internet connection/)).toBeOnTheScreen();
  });

  it('explains a claim that another relative made first', async () => {
    const { owner, relative, item, params } = await createWishList();
    const otherRelative = await createMember('Cleo', { familyId: owner.familyId });
    const { runtime } = await renderApp({ member: relative, route: 'WishList', params });
    const claimButton = await screen.findByRole('button', { name: 'Claim Tulip bulbs' });
    await waitUntilSynchronized(runtime);
    runtime.socket.off('resource:changed');
    await otherRelative.api.put(`/api/wish-items/${item.id}/claim`, {});

    await userEvent.press(claimButton);

    expect(await screen.findByText('That gift is already taken.')).toBeOnTheScreen();
  });

  it('lets the claimer mark a gift idea as given', async () => {
    const { owner, relative, params } = await createWishList();
    const { data: idea } = await relative.api.post(`${relative.familyPath}/gift-ideas`, {
      personId: owner.personId,
      title: 'Kite',
    });
    await relative.api.put(`/api/gift-ideas/${idea.id}/claim`, {});
    await renderApp({ member: relative, route: 'WishList', params });

    for (const name of [/^Kite/, 'Mark as given']) await pressButton(name);

    expect(await screen.findByText('Given')).toBeOnTheScreen();
  });

  it('sends the owner’s thanks to the claimer', async () => {
    const { owner, relative, item, params } = await createWishList();
    await relative.api.put(`/api/wish-items/${item.id}/claim`, {});
    await renderApp({ member: owner, route: 'WishList', params });

    await userEvent.press(await screen.findByRole('button', { name: 'Tulip bulbs' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Say thanks' }));
    await userEvent.paste(await screen.findByLabelText('Your message'), 'They are planted!');
    await userEvent.press(screen.getByRole('button', { name: 'Send my thanks' }));

    expect(await screen.findByText('Thanked')).toBeOnTheScreen();
    expect((await relative.api.get(`${relative.familyPath}/claimed-gifts`)).data.items[0].thanksMessage).toBe(
      'They are planted!',
    );
  });

  it('lets the author edit a gift idea', async () => {
    const { owner, relative, params } = await createWishList();
    await relative.api.post(`${relative.familyPath}/gift-ideas`, { personId: owner.personId, title: 'Framed photo' });
    await renderApp({ member: relative, route: 'WishList', params });

    await pressButton(/^Framed photo/);
    await pressButton('Edit');
    await userEvent.paste(await screen.findByLabelText('What is it?'), 'Framed map');
    await pressButton('Save');

    expect(await screen.findByText('Framed map')).toBeOnTheScreen();
  });

  it('shares a gift idea with a typed price and link', async () => {
    const { relative, params } = await createWishList();
    await renderApp({ member: relative, route: 'WishList', params });

    await userEvent.press(await screen.findByRole('button', { name: 'Suggest a gift' }));
    await userEvent.paste(await screen.findByLabelText('What is it?'), 'Framed photo');
    await userEvent.paste(screen.getByLabelText('Price in dollars (optional)'), '12,50');
    await userEvent.paste(screen.getByLabelText('Link (optional)'), 'www.frames.example/oak');
    await userEvent.press(screen.getByRole('button', { name: 'Share the idea' }));

    expect(await screen.findByText('Your idea · $12.50 · frames.example')).toBeOnTheScreen();
  });
});
