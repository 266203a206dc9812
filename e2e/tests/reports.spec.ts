import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { createEvent, createMembers, fillField } from '../support/planning';

test('an admin removes an event that a member reported', async ({ server, openApp }) => {
  const [ann, ben, cleo] = await createMembers(server, ['Ann', 'Ben', 'Cleo']);
  const event = await createEvent(ben);
  const cleoPage = await openApp(cleo);
  await navigateTo(cleoPage, 'Event', { eventId: event.id });
  await tapButton(cleoPage, 'More options');
  await tapButton(cleoPage, 'Report to the admins');
  await fillField(cleoPage, 'What’s wrong?', 'Unkind');
  await tapButton(cleoPage, 'Send report');
  await findText(cleoPage, 'Your report is sent.').waitFor();

  const annPage = await openApp(ann);
  await tapButton(annPage, /^Notifications/);
  await tapButton(annPage, /^A member reported something/);
  await tapButton(annPage, 'Remove');
  await annPage.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();

  await findText(annPage, 'Nothing to review').waitFor();
  await expect(ben.api.get(`/api/events/${event.id}`)).rejects.toThrow('404');
});
