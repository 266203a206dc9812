import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakeServices';
import { createMember, renderApp } from '../../../../test/renderApp';
import { THEMES } from '../../../theme';

describe('appearance', () => {
  it('applies a selected theme immediately', async () => {
    await renderApp({ member: await createMember('Ann'), route: 'Appearance' });

    await userEvent.press(await screen.findByRole('radio', { name: 'Warm' }));

    expect(screen.getByText('Back')).toHaveStyle({ color: THEMES.warm.colors.primary });
  });

  it('retains a queued theme change after refreshAccount', async () => {
    const { runtime, services } = await renderApp({ member: await createMember('Ann'), route: 'Appearance' });
    services.network.setOnline(false);
    await userEvent.press(await screen.findByRole('radio', { name: 'Warm' }));

    await runtime.refreshAccount();

    expect(runtime.session.getState().account.theme).toBe('warm');
  });

  it('saves the theme to the account', async () => {
    const ann = await createMember('Ann');
    await renderApp({ member: ann, route: 'Appearance' });

    await userEvent.press(await screen.findByRole('radio', { name: 'Warm' }));

    await waitFor(async () => expect((await ann.api.get('/api/account')).data.theme).toBe('warm'));
  });
});

describe('privacy', () => {
  it('lists a member after blocking them', async () => {
    const ann = await createMember('Ann');
    await createMember('Ben', { familyId: ann.familyId });
    await renderApp({ member: ann, route: 'Privacy' });

    await userEvent.press(await screen.findByRole('button', { name: /^Block a member/ }));
    await userEvent.press(await screen.findByRole('radio', { name: /^Ben/ }));
    await userEvent.press(await screen.findByRole('button', { name: 'Block' }));

    expect(await screen.findByRole('button', { name: 'Unblock Ben' })).toBeOnTheScreen();
  });
});

describe('the update prompt', () => {
  /** Renders the app with `buildNumber` 9, and returns a function that sets the release in `getAppInfo`. */
  async function renderBuildNine() {
    const services = createFakeServices();
    services.system.buildNumber = 9;
    const { runtime } = await renderApp({ services });
    await waitFor(() => expect(runtime.queryClient.getQueryData(['getAppInfo', {}])).toBeDefined());
    return (builds) => {
      const release = { ...builds, storeUrl: 'https://store.example' };
      runtime.queryClient.setQueryData(['getAppInfo', {}], { ios: release, android: release });
    };
  }

  it('replaces the app below the minimum build', async () => {
    const announceRelease = await renderBuildNine();

    announceRelease({ minimumBuild: 10, latestBuild: 10 });

    expect(await screen.findByText('Time to update Linden')).toBeOnTheScreen();
    expect(screen.queryByText('Start your family')).toBeNull();
  });

  it('can be dismissed below the latest build', async () => {
    const announceRelease = await renderBuildNine();
    announceRelease({ minimumBuild: 1, latestBuild: 10 });

    await userEvent.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(screen.queryByText('A new version is ready')).toBeNull();
  });
});
