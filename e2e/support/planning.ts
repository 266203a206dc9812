import { tapButton } from './app';

/** Sets a date ("YYYY-MM-DD") or time ("HH:mm") field through its picker. */
export async function pickValue(page, label, value) {
  await tapButton(page, new RegExp(`^${label},`));
  await page.getByLabel(`${label} picker`).fill(value);
  await tapButton(page, new RegExp(`^${label},`));
}

export async function pickPeople(page, label, names) {
  await tapButton(page, new RegExp(`^${label},`));
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await tapButton(page, 'Done');
}

/** Types `searchText` key by key, and picks the first result. */
export async function pickAirport(page, label, searchText) {
  await tapButton(page, new RegExp(`^${label},`));
  await page.getByLabel('Type a city, an airport or its code').pressSequentially(searchText);
  await page.getByRole('dialog').getByRole('radio').first().click();
}

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label }).last().fill(text);
}

/** Creates a family with one member for each of `names`. The first is the admin. */
export async function createMembers(server, names) {
  const members = [await server.createMember(names[0])];
  for (const name of names.slice(1)) members.push(await server.createMember(name, { familyId: members[0].familyId }));
  return members;
}

export function createEvent(host, input = {}) {
  const startsAt = new Date(Date.now() + 3 * 86_400_000).toISOString();
  return host.api.post(`${host.familyPath}/events`, { title: 'Picnic', startsAt, endsAt: startsAt, ...input });
}

export async function openCalendar(page) {
  await page.getByRole('tab', { name: 'Calendar' }).click();
}
