import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

/** Creates Ann's trip with Ben and his pet, and renders it signed in as Ben. */
async function openTrip(input = {}) {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben', { familyId: ann.familyId });
  const { data: pet } = await ben.api.post(`${ben.familyPath}/people`, { name: 'Rex', kind: 'pet' });
  const { data: trip } = await ann.api.post(`${ann.familyPath}/trips`, {
    title: 'Lisbon',
    startDate: '2031-05-01',
    endDate: '2031-05-05',
    travellerPersonIds: [ann.personId, ben.personId, ...(input.isTravellersOnly ? [] : [pet.id])],
    ...input,
  });
  const app = await renderApp({ member: ben, route: 'Trip', params: { tripId: trip.id } });

  const listTravellerIds = async () => (await ann.api.get(`/api/trips/${trip.id}`)).data.travellerPersonIds;
  return { ...app, ann, ben, pet, listTravellerIds };
}

describe('TripScreen', () => {
  it('lets a traveller leave', async () => {
    const { ann, pet, listTravellerIds } = await openTrip();

    for (const name of ['More options', 'Leave this trip', 'Leave the trip']) await pressButton(name);

    await waitFor(async () => expect(await listTravellerIds()).toEqual([ann.personId, pet.id]));
  });

  it('lets a guardian remove their managed profile', async () => {
    const { ann, ben, listTravellerIds } = await openTrip();

    for (const name of ['3 going', 'Remove Rex from this trip', 'Remove Rex']) await pressButton(name);

    await waitFor(async () => expect(await listTravellerIds()).toEqual([ann.personId, ben.personId]));
  });

  it('renders no control to remove another member', async () => {
    await openTrip();

    await pressButton('3 going');

    await screen.findByRole('button', { name: 'Leave this trip' });
    expect(screen.queryByRole('button', { name: 'Remove Ann from this trip' })).toBeNull();
  });

  it('closes a travellers-only trip after leaving it', async () => {
    const { navigationRef } = await openTrip({ isTravellersOnly: true });

    for (const name of ['More options', 'Leave this trip', 'Leave the trip']) await pressButton(name);

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Home'));
  });
});
