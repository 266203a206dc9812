import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

async function createTripWithActivity() {
  const member = await createMember('Ann');
  const dates = { startDate: '2031-05-01', endDate: '2031-05-05' };
  const {
    data: { id },
  } = await member.api.post(`${member.familyPath}/trips`, { title: 'Lisbon', ...dates });
  const activity = {
    kind: 'activity',
    title: 'Tram ride',
    localStart: '2031-05-05T10:00',
    startTimeZone: 'Europe/Lisbon',
  };
  await member.api.post(`/api/trips/${id}/items`, activity);
  return { member, trip: (await member.api.get(`/api/trips/${id}`)).data };
}

async function untickTraveller() {
  const { member, trip } = await createTripWithActivity();
  const ben = await createMember('Ben', { familyId: member.familyId });
  await renderApp({
    member,
    route: 'TripForm',
    params: { trip: { ...trip, travellerPersonIds: [member.personId, ben.personId] } },
  });
  await pressButton('Who’s going, Ann, Ben');
  await userEvent.press(await screen.findByRole('checkbox', { name: /Ben/ }));
  await pressButton(/^Done/);
}

describe('TripFormScreen', () => {
  it('warns when the new dates exclude a trip item', async () => {
    const { member, trip } = await createTripWithActivity();

    await renderApp({ member, route: 'TripForm', params: { trip: { ...trip, endDate: '2031-05-03' } } });

    expect(await screen.findByText('One plan falls outside these dates. It will be kept.')).toBeOnTheScreen();
  });

  it('selects every person of a large family with one press', async () => {
    const member = await createMember('Ann');
    await Promise.all(
      Array.from({ length: 13 }, (_item, index) => createMember(`Cousin ${index}`, { familyId: member.familyId })),
    );
    await renderApp({ member, route: 'TripForm' });

    await pressButton('Who’s going, Ann');
    await pressButton('Select everyone');

    expect(await screen.findByRole('button', { name: 'Done (14)' })).toBeOnTheScreen();
  });

  it('asks before it removes a traveller', async () => {
    await untickTraveller();

    await pressButton('Save');

    expect(await screen.findByText('Remove Ben from this trip?')).toBeOnTheScreen();
  });

  it('asks about both a past date and a removed traveller', async () => {
    await untickTraveller();
    for (const label of ['First day', 'Last day']) {
      await pressButton(new RegExp(`^${label}`));
      fireEvent.changeText(await screen.findByLabelText(`${label} picker`), '2020-03-01');
    }

    await pressButton('Save');
    await pressButton('Keep this date');

    expect(await screen.findByText('Remove Ben from this trip?')).toBeOnTheScreen();
  });

  it('shows an inline error for a last day before the first', async () => {
    const { member, trip } = await createTripWithActivity();

    await renderApp({ member, route: 'TripForm', params: { trip: { ...trip, endDate: '2031-04-30' } } });

    expect(await screen.findByText('The end can’t be before the start.')).toBeOnTheScreen();
  });
});
