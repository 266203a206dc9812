import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

async function createPicnic() {
  const host = await createMember('Ann');
  const guest = await createMember('Ben', { familyId: host.familyId });
  const times = { startsAt: '2031-06-20T16:00:00Z', endsAt: '2031-06-20T19:00:00Z' };
  const { data: event } = await host.api.post(`${host.familyPath}/events`, { title: 'Picnic', ...times });
  return { host, guest, params: { eventId: event.id } };
}

describe('EventScreen', () => {
  it('shows an RSVP immediately while offline', async () => {
    const { guest, params } = await createPicnic();
    const { services } = await renderApp({ member: guest, route: 'Event', params });
    const goingChoice = await screen.findByRole('radio', { name: 'Going' });
    act(() => services.network.setOnline(false));

    await userEvent.press(goingChoice);
    expect(await screen.findByText('Going · 1')).toBeOnTheScreen();
  });

  it('sends a queued RSVP after reconnection', async () => {
    const { host, guest, params } = await createPicnic();
    const { services } = await renderApp({ member: guest, route: 'Event', params });
    const goingChoice = await screen.findByRole('radio', { name: 'Going' });
    act(() => services.network.setOnline(false));

    await userEvent.press(goingChoice);
    await screen.findByText('Going · 1');
    act(() => services.network.setOnline(true));

    await waitFor(async () =>
      expect((await host.api.get(`/api/events/${params.eventId}`)).data.guests[1].answer).toBe('yes'),
    );
  });

  it('renders no control for a guest to change another guest’s RSVP', async () => {
    const { guest, params } = await createPicnic();

    await renderApp({ member: guest, route: 'Event', params });

    expect(await screen.findByText('Host')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Ann/ })).toBeNull();
  });

  it('lets a host cancel the event after confirming', async () => {
    const { host, params } = await createPicnic();
    await renderApp({ member: host, route: 'Event', params });

    await userEvent.press(await screen.findByRole('button', { name: 'More options' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Cancel this event' }));
    await screen.findByText('Cancel this event?');
    await userEvent.press(screen.getByRole('button', { name: 'Cancel this event' }));

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('shows the edited place after saving', async () => {
    const { host, params } = await createPicnic();
    await renderApp({ member: host, route: 'Event', params });

    await userEvent.press(await screen.findByRole('button', { name: 'Edit' }));
    await userEvent.paste(await screen.findByLabelText('Where'), 'High Park');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('High Park')).toBeOnTheScreen();
  });

  it('preserves startsAt when only the place is edited', async () => {
    const { host, params } = await createPicnic();
    await renderApp({ member: host, route: 'Event', params });

    await userEvent.press(await screen.findByRole('button', { name: 'Edit' }));
    await userEvent.paste(await screen.findByLabelText('Where'), 'High Park');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByText('High Park');
    expect((await host.api.get(`/api/events/${params.eventId}`)).data.startsAt).toBe('2031-06-20T16:00:00.000Z');
  });
});
