import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { createEvent, createMembers, fillField, openCalendar, pickPeople, pickValue } from '../support/planning';

test('a guest’s RSVP reaches the host of a new event', async ({ server, openApp }) => {
  const [ann, ben] = await createMembers(server, ['Ann', 'Ben']);
  const annPage = await openApp(ann);

  await openCalendar(annPage);
  await tapButton(annPage, 'Add to the calendar');
  await tapButton(annPage, /New event/);
  await fillField(annPage, 'What’s the occasion?', 'Sunday lunch');
  await fillField(annPage, 'Where', 'Our garden');
  await pickValue(annPage, 'Start time', '12:30');
  await pickPeople(annPage, 'Co-hosts', ['Ben']);
  await tapButton(annPage, 'Send invitations');
  await expect(findText(annPage, '12:30 PM – 2:30 PM')).toBeVisible();

  const benPage = await openApp(ben);
  await openCalendar(benPage);
  await tapButton(benPage, /^Sunday lunch/);
  await benPage.getByRole('radio', { name: 'Going' }).click();

  await expect(findText(benPage, 'Going · 1')).toBeVisible();
  await expect(findText(benPage, 'Co-host')).toBeVisible();
});

test('an RSVP overridden by a co-host shows the co-host’s name to the guest', async ({ server, openApp }) => {
  const [ann, ben, cleo] = await createMembers(server, ['Ann', 'Ben', 'Cleo']);
  const event = await createEvent(ann, { coHostIds: [ben.userId] });
  const benPage = await openApp(ben);

  await navigateTo(benPage, 'Event', { eventId: event.id });
  await tapButton(benPage, /^Cleo/);
  await benPage.getByRole('dialog').getByRole('radio', { name: 'Maybe' }).click();
  await findText(benPage, 'Set by Ben').waitFor();

  const cleoPage = await openApp(cleo);
  await navigateTo(cleoPage, 'Event', { eventId: event.id });
  await expect(cleoPage.getByRole('radio', { name: 'Maybe' })).toBeChecked();
  await expect(findText(cleoPage, 'Set by Ben')).toBeVisible();
});

test('an event at 23:30 in Los Angeles is on the next day in London', async ({ server, openApp }) => {
  const [ann] = await createMembers(server, ['Ann']);
  const year = new Date().getFullYear() + 1;
  const startsAt = `${year}-06-14T23:30:00-07:00`;
  await createEvent(ann, { startsAt, endsAt: startsAt, timeZone: 'America/Los_Angeles' });
  const page = await openApp(ann, { timezoneId: 'Europe/London' });

  await openCalendar(page);
  for (let monthIndex = new Date().getMonth(); monthIndex < 17; monthIndex++) await tapButton(page, 'Next month');

  await expect(page.getByRole('button', { name: `15 June ${year}, Picnic` })).toBeVisible();
  await expect(findText(page, `15 June ${year} · 7:30 AM · 11:30 PM in Los Angeles`)).toBeVisible();
});

test('a swipe changes the month', async ({ server, openApp }) => {
  const [ann] = await createMembers(server, ['Ann']);
  const page = await openApp(ann);
  await openCalendar(page);
  await page.getByRole('button', { name: 'Next month' }).waitFor();

  await page.mouse.move(320, 130);
  await page.mouse.down();
  await page.mouse.move(80, 130, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Back to today' })).toBeVisible();
});
