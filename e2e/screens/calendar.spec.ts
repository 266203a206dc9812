import { openCalendar } from '../support/planning';
import { captureScreen, findText, tapButton, test } from '../support/screenshots';

test('captures the Calendar tab', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await openCalendar(page);
  await findText(page, 'Lake week').waitFor();
  await page.getByRole('button', { name: /, Today/ }).click();
  await captureScreen(page, 'calendar-day');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add to the calendar');
  await captureScreen(page, 'calendar-add');
  await tapButton(page, 'Close');
  await tapButton(page, 'Next month');
  await captureScreen(page, 'calendar-next-month');
});

test('captures the calendar states of a new family', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createMember('Ann'));
  await openCalendar(page);
  await findText(page, 'Nothing planned yet').waitFor();
  await tapButton(page, /See this in your own calendar/);
  await tapButton(page, 'Create my private link');
  await findText(page, 'Copy the link').waitFor();
  await captureScreen(page, 'calendar-subscription');
});
