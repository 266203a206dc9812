import { act, screen, userEvent } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

describe('SearchScreen', () => {
  it('opens the result of a prefix query', async () => {
    const ann = await createMember('Ann');
    await ann.api.post(`${ann.familyPath}/trips`, {
      title: 'Île d’Orléans',
      startDate: '2031-05-01',
      endDate: '2031-05-03',
    });
    await renderApp({ member: ann, route: 'Search' });

    await userEvent.paste(await screen.findByLabelText('Search your family'), 'orlea');
    await userEvent.press(await screen.findByRole('button', { name: /Île d’Orléans/ }));

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });

  it('says that it needs a connection while offline', async () => {
    const { services } = await renderApp({ member: await createMember('Ann Oakes'), route: 'Search' });
    await userEvent.paste(await screen.findByLabelText('Search your family'), 'oakes');
    await screen.findByRole('button', { name: /^Ann Oakes/ });

    act(() => services.network.setOnline(false));

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  it('opens a thread at the message that was found', async () => {
    const ann = await createMember('Ann');
    const [{ id }] = (await ann.api.get(`${ann.familyPath}/conversations`)).data.items;
    for (const text of ['Before', 'Walnuts', ...Array.from({ length: 40 }, (_text, index) => `Later ${index}`)]) {
      await ann.api.post(`/api/conversations/${id}/messages`, { text });
    }
    await renderApp({ member: ann, route: 'Search' });
    await userEvent.paste(await screen.findByLabelText('Search your family'), 'walnuts');

    await userEvent.press(await screen.findByRole('button', { name: /^Walnuts/ }));

    expect(await screen.findByRole('button', { name: 'You: Walnuts' })).toBeOnTheScreen();
  });

  it('offers to search all types when a filter has no results', async () => {
    await renderApp({ member: await createMember('Ann Oakes'), route: 'Search' });
    await userEvent.press(await screen.findByRole('radio', { name: 'Trips' }));
    await userEvent.paste(screen.getByLabelText('Search your family'), 'oakes');

    await userEvent.press(await screen.findByRole('button', { name: 'Search everything' }));

    expect(await screen.findByRole('button', { name: /^Ann Oakes/ })).toBeOnTheScreen();
  });
});
