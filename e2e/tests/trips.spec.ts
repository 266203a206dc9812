import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { createMembers, fillField, openCalendar, pickAirport, pickPeople, pickValue } from '../support/planning';

async function addFlight(page, { flightNumber, from, to }) {
  await tapButton(page, 'Add to the trip');
  await tapButton(page, /^Flight,/);
  await fillField(page, 'Airline', 'Linden Air');
  await fillField(page, 'Flight number', flightNumber);
  await pickAirport(page, 'From airport', from.airport);
  await pickValue(page, 'Departure time', from.time);
  await pickAirport(page, 'To airport', to.airport);
  await pickValue(page, 'Arrival time', to.time);
  await tapButton(page, 'Add to the trip');
  await findText(page, flightNumber).waitFor();
}

async function addLodging(page, title, confirmationCode) {
  await tapButton(page, 'Add to the trip');
  await tapButton(page, /^Lodging/);
  await fillField(page, 'Name of the place', title);
  await fillField(page, 'Confirmation code', confirmationCode);
  await tapButton(page, 'Add to the trip');
  await findText(page, `Check in at ${title}`).waitFor();
}

test('two travellers add their flights and lodging', async ({ server, openApp }) => {
  const [ann, ben] = await createMembers(server, ['Ann', 'Ben']);
  const honolulu = { airport: 'Honolulu' };
  const annPage = await openApp(ann);
  await openCalendar(annPage);
  await tapButton(annPage, 'Add to the calendar');
  await tapButton(annPage, /New trip/);
  await fillField(annPage, 'Name of the trip', 'Island week');
  await pickPeople(annPage, 'Who’s going', ['Ben']);
  await tapButton(annPage, 'Create the trip');
  await findText(annPage, 'No plans yet').waitFor();
  const tokyo = { airport: 'Haneda', time: '21:00' };
  await addFlight(annPage, { flightNumber: 'LA 1', from: tokyo, to: { ...honolulu, time: '09:15' } });
  await addLodging(annPage, 'Palm House', 'PALM-7');

  const benPage = await openApp(ben);
  await openCalendar(benPage);
  await tapButton(benPage, /^Island week/);
  const phoenix = { airport: 'PHX', time: '08:00' };
  await addFlight(benPage, { flightNumber: 'LA 2', from: phoenix, to: { ...honolulu, time: '11:30' } });
  await addLodging(benPage, 'Reef Hotel', 'REEF-2');

  await benPage.getByRole('radio', { name: 'Flights' }).click();
  await expect(findText(benPage, '7 h 15 min')).toBeVisible();
  await expect(findText(benPage, '6 h 30 min')).toBeVisible();
  await benPage.getByRole('radio', { name: 'Lodging' }).click();
  await tapButton(benPage, 'Copy the confirmation code PALM-7');
  expect(await benPage.evaluate(() => navigator.clipboard.readText())).toBe('PALM-7');
});

test('an overnight flight from Boston to Lisbon lasts 6 h 30 min and has an arrival entry', async ({
  server,
  openApp,
}) => {
  const [ann] = await createMembers(server, ['Ann']);
  const trip = await ann.api.post(`${ann.familyPath}/trips`, {
    title: 'Portugal',
    startDate: '2031-05-01',
    endDate: '2031-05-05',
  });
  const page = await openApp(ann);
  await navigateTo(page, 'Trip', { tripId: trip.id });
  await tapButton(page, 'Add to the trip');
  await tapButton(page, /^Flight,/);

  await fillField(page, 'Airline', 'Linden Air');
  await pickAirport(page, 'From airport', 'Boston');
  await pickValue(page, 'Departure time', '18:30');
  await pickAirport(page, 'To airport', 'Lisbon');
  await pickValue(page, 'Arrival date', '2031-05-02');
  await pickValue(page, 'Arrival time', '06:00');
  await tapButton(page, 'Add to the trip');

  await expect(findText(page, 'Land in Lisbon')).toBeVisible();
  await expect(findText(page, '6 h 30 min')).toBeVisible();
});

test('a prefetched trip’s ticket opens offline', async ({ server, openApp }) => {
  const [ann] = await createMembers(server, ['Ann']);
  const date = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
  const trip = await ann.api.post(`${ann.familyPath}/trips`, { title: 'Lake week', startDate: date, endDate: date });
  await ann.api.post(`/api/trips/${trip.id}/items`, {
    kind: 'flight',
    title: 'Linden Air',
    localStart: `${date}T09:00`,
    startTimeZone: 'UTC',
    confirmationCode: 'QX7P2L',
  });
  const page = await openApp(ann);
  await page.waitForFunction(
    () => globalThis.linden.runtime.queryClient.getQueriesData({ queryKey: ['getTrip'] })[0]?.[1],
  );

  await page.context().setOffline(true);
  await navigateTo(page, 'Trip', { tripId: trip.id });
  await tapButton(page, /Ann’s flight/);

  await expect(findText(page, 'QX7P2L')).toBeVisible();
});

test('removing a traveller removes their flight', async ({ server, openApp }) => {
  const [ann, ben] = await createMembers(server, ['Ann', 'Ben']);
  const trip = await ann.api.post(`${ann.familyPath}/trips`, {
    title: 'Lisbon',
    startDate: '2031-05-01',
    endDate: '2031-05-05',
    travellerPersonIds: [ann.personId, ben.personId],
  });
  await ben.api.post(`/api/trips/${trip.id}/items`, {
    kind: 'flight',
    title: 'Linden Air',
    localStart: '2031-05-01T09:00',
    startTimeZone: 'UTC',
  });
  const page = await openApp(ben);
  await navigateTo(page, 'Trip', { tripId: trip.id });
  await findText(page, 'Ben’s flight').waitFor();

  for (const name of ['More options', 'Leave this trip', 'Leave the trip']) await tapButton(page, name);

  await expect(findText(page, 'No plans yet')).toBeVisible();
});
