import { act, screen } from '@testing-library/react-native';
import { createMember, renderApp, waitUntilSynchronized } from '../../../../test/renderApp';
import { AxiosError } from 'axios';

describe('Screen', () => {
  it('shows a banner when the phone has a network and the server does not answer', async () => {
    const { runtime } = await renderApp({ member: await createMember('Ann') });
    await waitUntilSynchronized(runtime);

    runtime.api.http.defaults.adapter = () => Promise.reject(new AxiosError('Connection refused.'));
    act(() => runtime.synchronize());

    expect(await screen.findByText('Linden can’t be reached. Showing what’s saved.')).toBeOnTheScreen();
  });
});
