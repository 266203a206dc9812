import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

async function openBensApp() {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben', { familyId: ann.familyId });
  await renderApp({ member: ben });
  return { ann, ben };
}

describe('an open app', () => {
  it('asks its holder about a death report, and cancels it with one press', async () => {
    const { ann, ben } = await openBensApp();
    await ann.api.post(`/api/people/${ben.personId}/death-report`, { deathDate: '2020' });

    await pressButton('I’m here. Cancel the report');

    await waitFor(() => expect(screen.queryByText('Is this a mistake?')).not.toBeOnTheScreen());
    expect((await ann.api.get(`/api/people/${ben.personId}`)).data.deathReport).toBeNull();
  });

  it('tells a former member who is reported dead how to come back', async () => {
    const { ann, ben } = await openBensApp();
    await ann.api.delete(`${ann.familyPath}/members/${ben.userId}`);

    await ann.api.post(`/api/people/${ben.personId}/death-report`, { deathDate: '2020' });

    expect(await screen.findByText(/ask any relative in it to invite you/)).toBeOnTheScreen();
  });

  it('tells a member who is removed from their only family', async () => {
    const { ann, ben } = await openBensApp();

    await ann.api.delete(`${ann.familyPath}/members/${ben.userId}`);

    expect(await screen.findByText(/^You’re no longer in/)).toBeOnTheScreen();
  });
});
