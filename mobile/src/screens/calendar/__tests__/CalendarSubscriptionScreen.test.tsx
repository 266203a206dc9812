import { screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

it('shows the webcal: row only on iOS', async () => {
  await renderApp({ member: await createMember('Ann'), route: 'CalendarSubscription' });

  await userEvent.press(await screen.findByRole('button', { name: 'Create my private link' }));

  await screen.findByText('Add to Google Calendar');
  expect(screen.queryAllByText('Add to Apple Calendar')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
