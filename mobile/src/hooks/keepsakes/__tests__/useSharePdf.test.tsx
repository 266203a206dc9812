import { screen, userEvent } from '@testing-library/react-native';
import { createMember, renderApp } from '../../../../test/renderApp';

describe('useSharePdf', () => {
  it('shows the unprintable characters of printCheck', async () => {
    const ann = await createMember('Ann');
    const answer = { promptId: 'school-walk', subjectPersonId: ann.personId, text: 'With ก and Zoë' };
    await ann.api.post(`${ann.familyPath}/answers`, answer);
    const { services } = await renderApp({ member: ann, route: 'Biography', params: { personId: ann.personId } });

    await userEvent.press(await screen.findByRole('button', { name: 'Download as a PDF' }));

    expect(await screen.findByText('Some characters can’t be printed: ก')).toBeOnTheScreen();
    expect(services.sharing.shareDownload).toHaveBeenCalledTimes(1);
  });
});
