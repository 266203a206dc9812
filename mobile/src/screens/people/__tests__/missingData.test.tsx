import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../../test/fakeServices';
import { createMember, renderApp } from '../../../../test/renderApp';

async function openOffline(route, expectedText = 'You’re offline') {
  const member = await createMember('Ann Oak');
  const services = createFakeServices();
  services.network.setOnline(false);
  // The first queries start before `useConnection` subscribes to the network service.
  onlineManager.setOnline(false);
  await renderApp({ member, services, route, params: { personId: member.personId } });
  await screen.findByText(expectedText);
}

describe('offline, with no cached listPeople', () => {
  it('does not render the empty state of ManagedProfiles', async () => {
    await openOffline('ManagedProfiles');

    expect(screen.queryByText('Everyone belongs here')).toBeNull();
  });

  it('does not render “0 members” in FamilySettings', async () => {
    await openOffline('FamilySettings');

    expect(screen.queryByText('0 members')).toBeNull();
  });

  it('labels the user “You” in TripForm', async () => {
    await openOffline('TripForm', 'New trip');

    expect(screen.getByText('You')).toBeOnTheScreen();
  });

  it('does not render the submit button of ReportDeath', async () => {
    await openOffline('ReportDeath');

    expect(screen.queryByRole('button', { name: 'Tell the family' })).toBeNull();
  });
});
