import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

it('does not offer a new message to a blocked member', async () => {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben', { familyId: ann.familyId });
  await createMember('Cat', { familyId: ann.familyId });
  await ann.api.put(`/api/blocks/${ben.userId}`, {});
  await renderApp({ member: ann, route: 'Tabs', params: { screen: 'Messages' } });

  await pressButton('New message');

  expect(await screen.findByLabelText(/^Cat/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText(/^Ben/)).toBeNull());
});
