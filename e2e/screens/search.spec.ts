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
