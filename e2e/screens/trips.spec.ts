import { openCalendar, pickAirport, pickValue } from '../support/planning';
import { captureScreen, findText, tapButton, test } from '../support/screenshots';

async function openLakeWeek(openApp) {
  const { page } = await openApp('emma');
  await openCalendar(page);
  await tapButton(page, /^Lake week/);
  await findText(page, 'Tom’s flight').waitFor();
  return page;
}

test('captures Trip', async ({ openApp }) => {
  const page = await openLakeWeek(openApp);
  await tapButton(page, /^Check in at Pine Cabin/);
  await captureScreen(page, 'trips-item');
  await tapButton(page, 'Close');
  await page.getByRole('radio', { name: 'Flights' }).click();
  await captureScreen(page, 'trips-flights');
  await page.getByRole('radio', { name: 'Lodging' }).click();
  await captureScreen(page, 'trips-lodging');
});

test('captures the flow of leaving a trip', async ({ openApp }) => {
  const page = await openLakeWeek(openApp);
  await tapButton(page, 'More options');
  await captureScreen(page, 'trips-menu');
  await tapButton(page, 'Close');
  await tapButton(page, '6 going');
  await captureScreen(page, 'trips-travellers');
  await tapButton(page, /^Remove Lily/);
  await captureScreen(page, 'trips-leave');
});

test('captures the trip forms', async ({ openApp }) => {
  const page = await openLakeWeek(openApp);
  await tapButton(page, 'Add to the trip');
  await captureScreen(page, 'trips-add');
  await tapButton(page, 'Close');
  for (const [label, name] of [
    [/^Flight,/, 'flight'],
    [/^Lodging/, 'lodging'],
    [/^Activity/, 'activity'],
  ]) {
    await tapButton(page, 'Add to the trip');
    await tapButton(page, label);
    await captureScreen(page, `trips-form-${name}`);
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'Edit');
  await pickValue(page, 'Last day', new Date(Date.now() + 10 * 86_400_000).toISOString().slice(0, 10));
  await captureScreen(page, 'trips-form');
});

test('captures the airport picker and an unsent overnight flight', async ({ openApp }) => {
  const page = await openLakeWeek(openApp);
  await page.context().setOffline(true);
  await tapButton(page, 'Add to the trip');
  await tapButton(page, /^Flight,/);
  await page.getByRole('textbox', { name: 'Airline' }).fill('Air Transat');
  await tapButton(page, /^From airport,/);
  await captureScreen(page, 'trips-airport-empty');
  await page.getByLabel('Type a city, an airport or its code').pressSequentially('London');
  await captureScreen(page, 'trips-airport');
  await page.getByRole('radio', { name: /LHR/ }).click();
  await pickAirport(page, 'To airport', 'Calgary');
  await pickValue(page, 'Arrival date', new Date(Date.now() + 9 * 86_400_000).toISOString().slice(0, 10));
  await captureScreen(page, 'trips-form-flight-filled');
  await tapButton(page, 'Add to the trip');
  await findText(page, 'Land in Calgary').waitFor();
  await captureScreen(page, 'trips-unsent');
});
