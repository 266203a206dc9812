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

describe('offline, before the family’s people have loaded', () => {
  it('does not say that the user manages no profile', async () => {
    await openOffline('ManagedProfiles');

    expect(screen.queryByText('Everyone belongs here')).toBeNull();
  });

  it('does not count the members as zero', async () => {
    await openOffline('FamilySettings');

    expect(screen.queryByText('0 members')).toBeNull();
  });

  it('calls the user “You” in a form', async () => {
    await openOffline('TripForm', 'New trip');

    expect(screen.getByText('You')).toBeOnTheScreen();
  });

  it('does not offer to report the death of an unnamed person', async () => {
    await openOffline('ReportDeath');

    expect(screen.queryByRole('button', { name: 'Tell the family' })).toBeNull();
  });
});
