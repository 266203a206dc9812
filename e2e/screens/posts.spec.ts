import { captureScreen, findText, tapButton, test } from '../support/screenshots';

test('home', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await findText(page, 'Biscuit has claimed').waitFor();
  await captureScreen(page, 'posts-home');
  await tapButton(page, 'New post');
  await captureScreen(page, 'posts-composer');
});
