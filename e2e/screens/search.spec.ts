import { failRequests } from '../support/routeStates';
import { captureScreen, findText, tapButton, test } from '../support/screenshots';

test('captures Search', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await tapButton(page, 'Search');
  await page.getByLabel('Search your family').fill('lake');
  await findText(page, 'Lake week').waitFor();
  await captureScreen(page, 'search-results');
  await page.getByLabel('Search your family').fill('hart');
  await findText(page, 'More in People').waitFor();
  await captureScreen(page, 'search-people');
  await page.getByLabel('Search your family').fill('zeppelin');
  await findText(page, 'Nothing found').waitFor();
  await captureScreen(page, 'search-empty');
  await failRequests(page, '**/search?*');
  await page.getByLabel('Search your family').fill('picnic');
  await findText(page, 'That didn’t load').waitFor();
  await captureScreen(page, 'search-error');
});

test('captures a message that is opened from Search', async ({ openApp, server }) => {
  const ann = await server.createMember('Ann Lindqvist');
  const ben = await server.createMember('Ben Lindqvist', { familyId: ann.familyId });
  const [conversation] = (await ann.api.get(`${ann.familyPath}/conversations`)).items;
  for (let number = 1; number <= 70; number += 1) {
    const text = number === 20 ? 'The spare key is under the blue flowerpot.' : `Note ${number}`;
    await (number % 3 === 0 ? ann : ben).api.post(`/api/conversations/${conversation.id}/messages`, { text });
  }
  const { page } = await openApp(ann);
  await tapButton(page, 'Search');
  await page.getByLabel('Search your family').pressSequentially('flowerpot');
  await tapButton(page, /spare key/);
  await findText(page, 'Note 21').waitFor();
  await captureScreen(page, 'search-message');
  await tapButton(page, 'Back');
  await page.context().setOffline(true);
  await captureScreen(page, 'search-offline');
});
