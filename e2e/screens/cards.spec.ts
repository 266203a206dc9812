import { SAMPLE_PHOTO_PATH } from '../support/fixtures';
import { captureScreen, expect, findText, navigateTo, tapButton, test } from '../support/screenshots';

function getBirthDate(daysAhead, year = '-') {
  return `${year}${new Date(Date.now() + daysAhead * 86_400_000).toISOString().slice(4, 10)}`;
}

async function getLatestCard(member, query = '') {
  const { items } = await member.api.get(`${member.familyPath}/cards${query}`);
  return member.api.get(`/api/cards/${items[0].id}`);
}

test('captures an open BirthdayCard', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await tapButton(page, /^Walter’s card is open/);
  await findText(page, 'Still the captain').waitFor();
  await tapButton(page, 'From Claire. Options');
  await captureScreen(page, 'cards-entry-menu');
  await tapButton(page, 'Close');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'cards-open-scrolled');

  await tapButton(page, 'Invite friends to sign');
  await captureScreen(page, 'cards-guest-link');
});

test('captures SignCard', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await tapButton(page, /^Walter’s card is open/);
  await tapButton(page, 'Write');
  await page.getByLabel('Your message').fill('You taught me every knot I know. Happy birthday, Dad.');
  await captureScreen(page, 'cards-sign-text');
  await page.getByRole('radio', { name: 'Photo', exact: true }).click();
  await captureScreen(page, 'cards-sign-photo');
  await page.getByRole('radio', { name: 'Voice' }).click();
  await tapButton(page, 'Start recording');
  await findText(page, /0:0[3-9] of 2:00/).waitFor();
  await captureScreen(page, 'cards-sign-voice');
  await tapButton(page, 'Stop recording');
  await findText(page, 'Record again').waitFor();
  await captureScreen(page, 'cards-sign-voice-done');
  await page.getByRole('radio', { name: 'Video' }).click();
  await captureScreen(page, 'cards-sign-video');
  await tapButton(page, 'Record a video');
  await page.getByRole('button', { name: 'Switch camera' }).waitFor();
  await captureScreen(page, 'cards-sign-camera');
});

test('captures EditCardEntry', async ({ openApp, server }) => {
  const ann = await server.createMember('Ann');
  await server.createMember('Walter', { familyId: ann.familyId, birthDate: getBirthDate(5) });
  const card = await getLatestCard(ann);
  const entry = await ann.api.post(`/api/cards/${card.id}/entries`, { kind: 'text', text: 'Many happy returns!' });
  const { page } = await openApp(ann);
  await navigateTo(page, 'EditCardEntry', { cardId: card.id, entryId: entry.id });
  await page.getByLabel('Your message').waitFor();
  await captureScreen(page, 'cards-edit-entry');
});

test('captures SignCard with microphone permission denied', async ({ openApp }) => {
  const { page } = await openApp('tom', { permissions: [] });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await tapButton(page, /^Walter’s card is open/);
  await tapButton(page, 'Voice');
  await tapButton(page, 'Start recording');
  await findText(page, 'can’t use the microphone').waitFor();
  await captureScreen(page, 'cards-sign-denied');
});

test('captures a delivered BirthdayCard', async ({ openApp }) => {
  const { page, member } = await openApp('emma');
  await navigateTo(page, 'PersonCards', { personId: member.personId });
  await tapButton(page, /^Turning/);
  await captureScreen(page, 'cards-envelope');
  await tapButton(page, 'Open the card');
  await findText(page, 'Every good day').waitFor();
  await captureScreen(page, 'cards-delivered');
  await tapButton(page, 'Next');
  await captureScreen(page, 'cards-delivered-text');
  await tapButton(page, 'Show all at once');
  await captureScreen(page, 'cards-delivered-grid');
  await tapButton(page, 'Say thanks');
  await captureScreen(page, 'cards-thanks');
});

test('captures a remembrance card', async ({ openApp, server }) => {
  const ann = await server.createMember('Ann Whitfield');
  const profile = { name: 'Rose Whitfield', kind: 'memorial', birthDate: getBirthDate(3, '1931'), deathDate: '2019' };
  await ann.api.post(`${ann.familyPath}/people`, profile);
  await expect.poll(async () => (await ann.api.get(`${ann.familyPath}/cards`)).items.length).toBe(1);
  const card = await getLatestCard(ann);
  await ann.api.post(`/api/cards/${card.id}/entries`, { kind: 'text', text: 'Her kitchen always smelled of bread.' });
  const { page } = await openApp(ann);
  await captureScreen(page, 'cards-remembrance-banner');
  await tapButton(page, /^Remembering Rose/);
  await captureScreen(page, 'cards-remembrance');
  await tapButton(page, 'Back');
  await page.route(`**/api/cards/${card.id}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status: 'delivered' } });
  });
  await navigateTo(page, 'BirthdayCard', { cardId: card.id });
  await page.getByRole('button', { name: 'Open the card' }).waitFor();
  await captureScreen(page, 'cards-remembrance-envelope');
  await tapButton(page, 'Open the card');
  await captureScreen(page, 'cards-remembrance-delivered');
});

test('captures a queued entry and a paused card', async ({ openApp, server }) => {
  const ann = await server.createMember('Ann');
  const walter = await server.createMember('Walter', { familyId: ann.familyId, birthDate: getBirthDate(5) });
  const { page } = await openApp(ann);
  await tapButton(page, /^Walter’s card is open/);
  await tapButton(page, 'Write');
  await page.context().setOffline(true);
  await page.getByLabel('Your message').pressSequentially('Many happy returns!');
  await tapButton(page, 'Add to the card');
  await findText(page, 'Queued').waitFor();
  await captureScreen(page, 'cards-entry-queued');
  await page.context().setOffline(false);
  await expect.poll(async () => (await getLatestCard(ann)).hasSigned).toBe(true);
  await ann.api.post(`/api/people/${walter.personId}/death-report`, { deathDate: '2025-01-01' });
  await findText(page, 'Paused').waitFor();
  await captureScreen(page, 'cards-paused');
});

test('captures the guest signing page', async ({ openApp, server }) => {
  const ann = await server.createMember('Ann');
  await server.createMember('Walter', { familyId: ann.familyId, birthDate: getBirthDate(5) });
  const { guestUrl } = await getLatestCard(ann);
  const { page } = await openApp();
  await page.goto(guestUrl);
  await page.getByLabel('Your name').fill('Pat');
  await page.getByLabel('Your message').fill('Fifty years of friendship, and you still owe me a fishing rod.');
  await captureScreen(page, 'guest-write');
  await page.getByText('Photo', { exact: true }).click();
  await captureScreen(page, 'guest-photo');
  await page.getByLabel('Choose a photo').setInputFiles(SAMPLE_PHOTO_PATH);
  await page.getByText('Write', { exact: true }).click();
  await captureScreen(page, 'guest-write-with-photo');
  await tapButton(page, 'Remove the photo');
  await page.getByText('Video', { exact: true }).click();
  await tapButton(page, 'Add to the card');
  await captureScreen(page, 'guest-video-error');
  await page.getByText('Voice', { exact: true }).click();
  await tapButton(page, 'Start recording');
  await findText(page, /0:0[1-9] of/).waitFor();
  await captureScreen(page, 'guest-voice');
  await tapButton(page, 'Add to the card');
  await findText(page, 'Thank you!').waitFor();
  await captureScreen(page, 'guest-thanks');
  await page.goto(`${server.url}/sign/unknown`);
  await captureScreen(page, 'guest-unknown');
});
