import { act, screen, userEvent } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

describe('HomeScreen', () => {
  it('shows a relative’s post', async () => {
    const ann = await createMember('Ann');
    const ben = await createMember('Ben', { familyId: ann.familyId });
    await ben.api.post(`${ben.familyPath}/posts`, { text: 'Hello from Ben', audience: 'all' });

    await renderApp({ member: ann });

    expect(await screen.findByText('Hello from Ben')).toBeOnTheScreen();
  });

  it('publishes a post that was written offline after reconnection', async () => {
    const { services } = await renderApp({ member: await createMember('Ann'), route: 'Composer' });
    act(() => services.network.setOnline(false));
    await userEvent.paste(await screen.findByLabelText('What’s new?'), 'Written on the train');
    await userEvent.press(screen.getByRole('button', { name: 'Share with family' }));

    act(() => services.network.setOnline(true));

    expect(await screen.findByText('Just now')).toBeOnTheScreen();
  });
});
