import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

const openStories = (page) => navigateTo(page, 'Tabs', { screen: 'Stories' });
const selectTab = (page, name) => page.getByRole('radio', { name }).click();

test('captures the journal routes', async ({ openApp }) => {
  const { page } = await openApp('helen');
  await openStories(page);
  await selectTab(page, 'Journals');
  await findText(page, 'Rose’s pumpkin pie').waitFor();
  await captureScreen(page, 'journals-list');
  await tapButton(page, 'New journal');
  await captureScreen(page, 'journals-templates');
  await tapButton(page, 'Close');
  await tapButton(page, 'Rose’s pumpkin pie');
  await findText(page, 'Ingredients').waitFor();
  await captureScreen(page, 'journals-reader');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'journals-editor');
  await tapButton(page, /Who can read this/);
  await selectTab(page, /^Descendants/);
  await captureScreen(page, 'journals-visibility');
});

test('captures the readers of a descendants journal', async ({ openApp }) => {
  const { page } = await openApp('helen');
  await openStories(page);
  await selectTab(page, 'Journals');
  await tapButton(page, /^Someone needs your answer/);
  await findText(page, 'Let Noah read it').waitFor();
  await captureScreen(page, 'journals-requests');
  await tapButton(page, 'Back');
  await tapButton(page, 'What my mother told me');
  await findText(page, 'Who will read it').waitFor();
  await captureScreen(page, 'journals-descendants');
  await tapButton(page, /^Who will read it/);
  await findText(page, 'A reader, on Linden').first().waitFor();
  await captureScreen(page, 'journals-readers');
});
