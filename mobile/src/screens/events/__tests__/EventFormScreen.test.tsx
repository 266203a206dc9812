import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

describe('EventFormScreen', () => {
  it('keeps a title and notes that another host changed while the form was open', async () => {
    const ann = await createMember('Ann');
    const ben = await createMember('Ben', { familyId: ann.familyId });
    const times = { startsAt: '2031-06-20T16:00:00Z', endsAt: '2031-06-20T19:00:00Z' };
    const { data: event } = await ann.api.post(`${ann.familyPath}/events`, {
      title: 'Picnic',
      ...times,
      coHostIds: [ben.userId],
    });
    await renderApp({ member: ben, route: 'EventForm', params: { event } });
    await ann.api.patch(`/api/events/${event.id}`, { title: 'Barbecue', notes: 'Bring a hat' });

    await userEvent.type(await screen.findByLabelText('Where'), 'Park');
    await pressButton('Save');

    await waitFor(async () =>
      expect((await ann.api.get(`/api/events/${event.id}`)).data).toMatchObject({
        title: 'Barbecue',
        notes: 'Bring a hat',
        place: 'Park',
        hostIds: [ann.userId, ben.userId],
      }),
    );
  });

  it('asks before it sends invitations for a past date', async () => {
    await renderApp({ member: await createMember('Ann'), route: 'EventForm', params: { date: '2020-03-01' } });
    await userEvent.type(await screen.findByLabelText('What’s the occasion?'), 'Tea');

    await pressButton('Send invitations');

    expect(await screen.findByText('That time has already passed')).toBeOnTheScreen();
  });
});
