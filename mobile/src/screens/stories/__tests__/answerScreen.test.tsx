import { waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

it('leaves the screen of an answer that was deleted there', async () => {
  const ann = await createMember('Ann');
  const input = { promptId: 'childhood-kitchen', subjectPersonId: ann.personId, text: 'Bread' };
  const { data: answer } = await ann.api.post(`${ann.familyPath}/answers`, input);
  const { navigationRef } = await renderApp({ member: ann, route: 'Answer', params: { answerId: answer.id } });

  await pressButton('More options');
  await pressButton('Delete');
  await pressButton('Delete');

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Home'));
});
