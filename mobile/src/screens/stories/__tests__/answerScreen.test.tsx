import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

async function openOwnAnswer() {
  const ann = await createMember('Ann');
  const input = { promptId: 'childhood-kitchen', subjectPersonId: ann.personId, text: 'Bread' };
  const { data: answer } = await ann.api.post(`${ann.familyPath}/answers`, input);
  return renderApp({ member: ann, route: 'Answer', params: { answerId: answer.id } });
}

it('shows the new text of an edited answer', async () => {
  await openOwnAnswer();

  await pressButton('More options');
  await pressButton('Edit');
  await userEvent.paste(await screen.findByDisplayValue('Bread'), 'Rye bread');
  await pressButton('Save answer');

  expect(await screen.findByText('Rye bread')).toBeOnTheScreen();
});

it('closes the Answer route after deleting its answer', async () => {
  const { navigationRef } = await openOwnAnswer();

  await pressButton('More options');
  await pressButton('Delete');
  await pressButton('Delete');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Home'));
});
