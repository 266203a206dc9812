import { screen } from '@testing-library/react-native';
import { act } from 'react';
import { createMember, renderApp } from '../../../../test/renderApp';

async function openSettings() {
  const { runtime } = await renderApp({ member: await createMember('Ann'), route: 'FamilySettings' });
  await screen.findByText(/of 100 GB used/);
  return runtime;
}

describe('StorageCard', () => {
  it('shows usedGigabytes 0 as less than 1 GB', async () => {
    await openSettings();

    expect(screen.getByText('Less than 1 GB of 100 GB used')).toBeOnTheScreen();
  });

  it.each([
    [89, /^Photos, videos and recordings/],
    [90, /nearly full/],
  ])('with usedGigabytes %i of 100 shows %s', async (usedGigabytes, expected) => {
    const { queryClient } = await openSettings();
    const predicate = ({ state }) => state.data?.limitGigabytes !== undefined;

    await act(async () => queryClient.setQueriesData({ predicate }, { usedGigabytes, limitGigabytes: 100 }));

    await screen.findByText(`${usedGigabytes} GB of 100 GB used`);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
