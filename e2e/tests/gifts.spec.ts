import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { createEvent, createMembers, fillField } from '../support/planning';

test('acceptance 7: a second claim reads "already taken" and the owner sees no claim', async ({ server, openApp }) => {
  const [ben, cleo, dan] = await createMembers(server, ['Ben', 'Cleo', 'Dan']);
  const benPage = await openApp(ben);
  await navigateTo(benPage, 'WishLists');
  await tapButton(benPage, 'Start a list');
  await fillField(benPage, 'Name of the list', 'Garden things');
  await tapButton(benPage, 'Create the list');
  await tapButton(benPage, 'Add a wish');
  await fillField(benPage, 'What is it?', 'Tulip bulbs');
  await tapButton(benPage, 'Add to the list');
  await benPage.getByRole('button', { name: 'Tulip bulbs' }).waitFor();
  const [{ id: wishListId }] = (await ben.api.get(`${ben.familyPath}/wish-lists`)).items;
  const listBeforeClaim = await ben.api.get(`/api/wish-lists/${wishListId}`);
  const [cleoPage, danPage] = [await openApp(cleo), await openApp(dan)];
  for (const page of [cleoPage, danPage]) {
    await navigateTo(page, 'WishList', { wishListId });
    await page.getByRole('button', { name: 'Claim Tulip bulbs' }).waitFor();
  }

  await tapButton(cleoPage, 'Claim Tulip bulbs');
  await findText(cleoPage, 'Yours').waitFor();
  await tapButton(danPage, 'Claim Tulip bulbs');

  await expect(findText(danPage, 'That gift is already taken.')).toBeVisible();
  await expect(findText(danPage, /^Already taken$/)).toBeVisible();
  expect(await ben.api.get(`/api/wish-lists/${wishListId}`)).toEqual(listBeforeClaim);
  const reopenedPage = await openApp(ben);
  await navigateTo(reopenedPage, 'WishList', { wishListId });
  await findText(reopenedPage, 'Tulip bulbs').waitFor();
  await expect(reopenedPage.getByText(/^(Already taken|Yours|Claim)$/)).toHaveCount(0);
});

test('acceptance 8: each guest unwraps one other guest and the host sees none', async ({ server, openApp }) => {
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
