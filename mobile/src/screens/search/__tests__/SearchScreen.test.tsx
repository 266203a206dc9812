import { screen, userEvent } from '@testing-library/react-native';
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

  it('offers to search all types when a filter has no results', async () => {
    await renderApp({ member: await createMember('Ann Oakes'), route: 'Search' });
    await userEvent.press(await screen.findByRole('radio', { name: 'Trips' }));
    await userEvent.paste(screen.getByLabelText('Search your family'), 'oakes');

    await userEvent.press(await screen.findByRole('button', { name: 'Search everything' }));

    expect(await screen.findByRole('button', { name: /^Ann Oakes/ })).toBeOnTheScreen();
  });
});
