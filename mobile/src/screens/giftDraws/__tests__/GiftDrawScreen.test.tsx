import { screen } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

describe('GiftDrawScreen', () => {
  it('disables the draw with fewer than three attending guests', async () => {
    const host = await createMember('Ann');
    const { data: event } = await host.api.post(`${host.familyPath}/events`, {
      title: 'Gift night',
      startsAt: '2031-12-20T18:00:00Z',
      endsAt: '2031-12-20T21:00:00Z',
      isGiftExchange: true,
    });

    await renderApp({ member: host, route: 'GiftDraw', params: { eventId: event.id } });

    expect(await screen.findByText('A draw needs at least three people who are going.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Draw the names now' })).toBeDisabled();
  });
});
