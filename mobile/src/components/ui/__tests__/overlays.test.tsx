import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { createFakeServices } from '../../../../test/fakeServices';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

describe('Sheet', () => {
  async function openCalendarMenu() {
    const app = await renderApp({ member: await createMember('Ann'), route: 'Tabs', params: { screen: 'Calendar' } });
    KeyboardController.dismiss.mockClear();
    await pressButton('Add to the calendar');
    await screen.findByText('New trip');
    return app;
  }

  it('calls KeyboardController.dismiss on opening', async () => {
    await openCalendarMenu();

    expect(KeyboardController.dismiss).toHaveBeenCalled();
  });

  it('closes when pendingTarget opens another route', async () => {
    const { runtime } = await openCalendarMenu();

    act(
      () =>
        void runtime.session.setState({
          pendingTarget: { target: { type: 'giving', id: 'id' }, familyId: null },
        }),
    );

    await waitFor(() => expect(screen.queryByText('New trip')).toBeNull());
  });
});

describe('the confirmation dialog', () => {
  it('calls KeyboardController.dismiss on opening', async () => {
    await renderApp({ member: await createMember('Ann'), route: 'TripForm' });
    await userEvent.paste(await screen.findByLabelText('Name of the trip'), 'Lisbon');
    KeyboardController.dismiss.mockClear();

    await pressButton('Back');

    await screen.findByText('Discard your changes?');
    expect(KeyboardController.dismiss).toHaveBeenCalled();
  });
});

describe('useOpenUrl, when openUrl rejects', () => {
  async function pressBrokenLink() {
    const services = createFakeServices();
    services.system.openUrl.mockRejectedValue(new Error('No activity found.'));
    await renderApp({ member: await createMember('Ann'), route: 'About', services });
    await pressButton(/^Terms/);
    return screen.findByText('No app on this phone can open that link.');
  }

  it('shows an error toast', async () => {
    expect(await pressBrokenLink()).toBeOnTheScreen();
  });

  it('positions the toast above an open keyboard', async () => {
    useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));

    await pressBrokenLink();

    expect(StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).bottom).toBeGreaterThan(300);
  });
});
