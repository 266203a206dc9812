import { captureScreen, findText, navigateTo, test } from '../support/screenshots';

test('captures Reports with an open report', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann Oak');
  const ben = await server.createMember('Ben Oak', { familyId: ann.familyId });
  const post = await ben.api.post(`${ben.familyPath}/posts`, {
    text: 'Here is everyone’s home address, for the raffle.',
    audience: 'all',
  });
  await ann.api.post('/api/reports', { resource: { type: 'post', id: post.id }, reason: 'Shares private details' });
  const { page } = await openApp(ann);
  await navigateTo(page, 'Reports');
  await findText(page, 'Shares private details').waitFor();
  await captureScreen(page, 'reports-open');
});
