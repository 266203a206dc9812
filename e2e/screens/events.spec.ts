import { createEvent, createMembers, openCalendar, pickValue } from '../support/planning';
import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures Event', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await openCalendar(page);
  await tapButton(page, /^Family gift exchange/);
  await findText(page, 'Names are drawn').waitFor();
  await tapButton(page, 'More options');
  await captureScreen(page, 'events-menu');
  await tapButton(page, 'Close');
  await tapButton(page, /^Tom Whitfield/);
  await captureScreen(page, 'events-override');
  await tapButton(page, 'Close');
  await tapButton(page, /Manage the draw/);
  await captureScreen(page, 'events-draw-locked');
  await tapButton(page, 'Back');
  await tapButton(page, 'Unwrap');
  await tapButton(page, 'Unwrap it');
  await findText(page, 'Suggest a gift').waitFor();
  await captureScreen(page, 'events-match');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapButton(page, /^Surprise dinner/);
  await captureScreen(page, 'events-surprise');
});

test('captures EventForm', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'EventForm');
  await pickValue(page, 'End time', '09:00');
  await page.getByRole('switch', { name: /Invite the whole family/ }).click();
  await tapButton(page, 'Send invitations');
  await captureScreen(page, 'events-form-error');
  await tapButton(page, /^Time zone/);
  await page.getByLabel('Type a city or country').click();
  await page.keyboard.type('USA');
  await captureScreen(page, 'events-time-zone');
});

test('captures a cancelled Event', async ({ server, openApp }) => {
  const [ann] = await createMembers(server, ['Ann', 'Ben']);
  const event = await createEvent(ann);
  const { page } = await openApp(ann);
  await navigateTo(page, 'Event', { eventId: event.id });
  await tapButton(page, 'More options');
  await tapButton(page, 'Cancel this event');
  await findText(page, 'Every guest will be told.').waitFor();
  await tapButton(page, 'Cancel this event');
  await findText(page, 'Cancelled').waitFor();
  await captureScreen(page, 'events-cancelled');
});

test('captures the not-found state of Event', async ({ openApp }) => {
  const { page } = await openApp('walter');
  await navigateTo(page, 'Event', { eventId: 'unknown' });
  await findText(page, 'This isn’t here any more').waitFor();
  await captureScreen(page, 'events-gone');
});

test('captures an unsent event', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await openCalendar(page);
  await tapButton(page, 'Add to the calendar');
  await tapButton(page, /New event/);
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'What’s the occasion?' }).pressSequentially('Pancakes');
  await tapButton(page, 'Send invitations');
  await captureScreen(page, 'events-unsent');
  await tapButton(page, 'Back');
  await captureScreen(page, 'calendar-unsent');
});
