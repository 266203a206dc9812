import { screen } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

/** Renders Ann's match in a draw of four, which she has already revealed. */
async function openRevealedMatch() {
  const ann = await createMember('Ann');
  const others = await Promise.all(
    ['Ben', 'Cleo', 'Dan'].map((name) => createMember(name, { familyId: ann.familyId })),
  );
  const times = { startsAt: '2031-12-20T18:00:00Z', endsAt: '2031-12-20T21:00:00Z' };
  const { data: event } = await ann.api.post(`${ann.familyPath}/events`, {
    title: 'Gift night',
    ...times,
    isGiftExchange: true,
  });
  const eventPath = `/api/events/${event.id}`;
  for (const { personId } of [ann, ...others]) await ann.api.put(`${eventPath}/rsvps/${personId}`, { answer: 'yes' });
  await ann.api.post(`${eventPath}/draw`, {});
  const { data: match } = await ann.api.post(`${eventPath}/reveal`, {});
  await renderApp({ member: ann, route: 'GiftMatch', params: { eventId: event.id, personId: ann.personId } });
  return { removeReceiver: () => ann.api.delete(`${eventPath}/draw/participants/${match.receiverPersonId}`) };
}

describe('GiftMatchScreen', () => {
  it('shows a revealed match without a press', async () => {
    await openRevealedMatch();

    expect(await screen.findByText(/^You’re giving to/)).toBeOnTheScreen();
  });

  it('wraps the match again when its receiver drops out', async () => {
    const { removeReceiver } = await openRevealedMatch();
    await screen.findByText(/^You’re giving to/);

    await removeReceiver();

    expect(await screen.findByRole('button', { name: 'Unwrap it' })).toBeOnTheScreen();
    expect(screen.getByText('This match has changed')).toBeOnTheScreen();
  });
});
