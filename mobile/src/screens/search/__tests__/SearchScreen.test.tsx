import { screen, userEvent } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

describe('SearchScreen', () => {
  it('opens the result of a prefix', async () => {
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
});
