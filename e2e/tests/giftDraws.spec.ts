import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { createEvent, createMembers } from '../support/planning';

test('acceptance 8: a draw reveals one other guest to each participant only', async ({ server, openApp }) => {
  const guestNames = ['Ben', 'Cleo', 'Dan', 'Eve'];
  const [host, ...guests] = await createMembers(server, ['Ann', ...guestNames]);
  const event = await createEvent(host, { isGiftExchange: true, budgetNote: 'up to $30' });
  for (const guest of guests) await guest.api.put(`/api/events/${event.id}/rsvps/${guest.personId}`, { answer: 'yes' });
  const hostPage = await openApp(host);

  await navigateTo(hostPage, 'Event', { eventId: event.id });
  await tapButton(hostPage, 'Draw names');
  await tapButton(hostPage, 'Draw the names now');

  await expect(findText(hostPage, 'You aren’t in this draw')).toBeVisible();
  await expect(hostPage.getByRole('button', { name: 'Unwrap', exact: true })).toHaveCount(0);
  await expect(host.api.post(`/api/events/${event.id}/reveal`)).rejects.toThrow('404');
  const receiverNames = [];
  for (const guest of guests) {
    const page = await openApp(guest);
    await navigateTo(page, 'Event', { eventId: event.id });
    await tapButton(page, 'Unwrap');
    await tapButton(page, 'Unwrap it');
    const receiverName = (await findText(page, /You’re giving to/).innerText()).split(' ').at(-1);
    expect(receiverName).not.toBe(guest.name);
    receiverNames.push(receiverName);
    await page.context().close();
  }
  expect(receiverNames.sort()).toEqual(guestNames);
});
