import { join } from 'node:path';
import { expect, findText, navigateTo, SAMPLE_PHOTO_PATH, tapButton, test } from '../support/fixtures';

const VIDEO_PATH = join(__dirname, '../../backend/test/fixtures/geotagged-h264.mp4');
const OPENS_AT = '2031-06-03T00:00:00.000Z';
const DELIVERS_AT = '2031-06-10T08:00:00.000Z';

/** Creates Ann and Ben, with the clock one minute before `OPENS_AT` of Ben's card. */
async function createFamily(server) {
  await server.setClock('2031-06-02T23:59:00.000Z');
  const ann = await server.createMember('Ann');
  return { ann, ben: await server.createMember('Ben', { familyId: ann.familyId, birthDate: '1959-06-10' }) };
}

async function getCard(member) {
  const { items } = await member.api.get(`${member.familyPath}/cards`);
  return member.api.get(`/api/cards/${items[0].id}`);
}

async function createOpenCard(server) {
  const family = await createFamily(server);
  await server.setClock(OPENS_AT);
  return { ...family, card: await getCard(family.ann) };
}

async function openGuestPage(browser, url, kindLabel) {
  const page = await (await browser.newContext({ permissions: ['microphone'] })).newPage();
  await page.goto(url);
  await page.getByLabel('Your name').fill('Pat');
  await page.getByText(kindLabel, { exact: true }).click();
  return page;
}

async function submitGuestEntry(page) {
  await tapButton(page, 'Add to the card');
  await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeVisible();
}

test('acceptance 3: a card opened at midnight is visible to everyone except its recipient', async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await createFamily(server);
  expect((await ann.api.get(`${ann.familyPath}/cards`)).items).toEqual([]);

  await server.setClock(OPENS_AT);

  const card = await getCard(ann);
  expect(card.status).toBe('open');
  const annPage = await openApp(ann);
  await tapButton(annPage, /^Ben’s card is open/);
  await expect(findText(annPage, 'Wren')).toBeVisible();
  const benPage = await openApp(ben);
  await navigateTo(benPage, 'BirthdayCard', { cardId: card.id });
  await expect(findText(benPage, 'This isn’t here any more')).toBeVisible();
  await expect(benPage.getByText('card is open')).toHaveCount(0);
});

test('acceptance 4: a guest’s name and photo appear to members', async ({ server, browser, openApp }) => {
  const { ann } = await createOpenCard(server);
  const annPage = await openApp(ann);
  await tapButton(annPage, /^Ben’s card is open/);
  await tapButton(annPage, 'Invite friends');
  await tapButton(annPage, 'Copy the link');
  await findText(annPage, 'Link copied').waitFor();
  const url = await annPage.evaluate(() => navigator.clipboard.readText());
  await tapButton(annPage, 'Back');

  const guestPage = await openGuestPage(browser, url, 'Photo');
  await guestPage.getByLabel('Choose a photo').setInputFiles(SAMPLE_PHOTO_PATH);
  await expect(guestPage.getByAltText('Your photo')).toBeVisible();
  await submitGuestEntry(guestPage);

  await tapButton(annPage, /^Ben’s card is open/);
  await expect(annPage.getByRole('button', { name: 'From Pat. Options' })).toBeVisible();
  await expect(annPage.getByRole('button', { name: 'View photo' }).locator('img[src*="/files/"]')).toBeVisible();
});

test('acceptance 5: a card is delivered to its recipient at 08:00', async ({ server, openApp }) => {
  const { ann, ben, card } = await createOpenCard(server);
  const annPage = await openApp(ann);
  await tapButton(annPage, /^Ben’s card is open/);
  await tapButton(annPage, 'Write');
  await annPage.getByLabel('Your message').fill('Many happy returns, old friend');
  await tapButton(annPage, 'Add to the card');
  await expect.poll(async () => (await getCard(ann)).hasSigned).toBe(true);

  await server.setClock(DELIVERS_AT);

  expect((await getCard(ben)).status).toBe('delivered');
  expect((await ben.api.get('/api/notifications')).items[0].target).toEqual({ type: 'card', id: card.id });
  await expect(ann.api.post(`/api/cards/${card.id}/entries`, { kind: 'text', text: 'Late' })).rejects.toThrow(
    'CARD_CLOSED',
  );
  const benPage = await openApp(ben);
  await tapButton(benPage, /^Your birthday card is here/);
  await tapButton(benPage, 'Open the card');
  await expect(findText(benPage, 'Many happy returns, old friend')).toBeVisible();
  await expect(benPage.getByRole('button', { name: 'Write', exact: true })).toHaveCount(0);
});

test('a guest’s voice note is playable in the app', async ({ server, browser, openApp }) => {
  const { ann, card } = await createOpenCard(server);
  const guestPage = await openGuestPage(browser, card.guestUrl, 'Voice');

  await tapButton(guestPage, 'Start recording');
  await findText(guestPage, /0:0[3-9] of 2:00/).waitFor();
  await tapButton(guestPage, 'Stop recording');
  await guestPage.getByRole('button', { name: 'Record again' }).waitFor();
  await submitGuestEntry(guestPage);

  const [{ media }] = (await getCard(ann)).entries;
  const storedFile = Buffer.from(await (await fetch(media.url)).arrayBuffer());
  expect([storedFile.includes('mp4a'), media.durationSec > 2]).toEqual([true, true]);
  const annPage = await openApp(ann);
  await navigateTo(annPage, 'BirthdayCard', { cardId: card.id });
  await tapButton(annPage, 'Play voice note');
  await expect(annPage.getByRole('button', { name: 'Pause voice note' })).toBeVisible();
});

test('a guest’s video gets a poster from the browser', async ({ server, browser }) => {
  const { ann, card } = await createOpenCard(server);
  const guestPage = await openGuestPage(browser, card.guestUrl, 'Video');

  await guestPage.getByLabel('Choose a video').setInputFiles(VIDEO_PATH);
  await guestPage.waitForFunction(() => {
    const video = document.querySelector('video');
    return video.currentTime > 0 && video.readyState >= video.HAVE_CURRENT_DATA;
  });
  await submitGuestEntry(guestPage);

  expect((await getCard(ann)).entries[0].media).toMatchObject({ kind: 'video', thumbnailUrl: expect.any(String) });
});

test('a guest’s photo stays in the entry when they then write', async ({ server, browser }) => {
  const { ann, card } = await createOpenCard(server);
  const guestPage = await openGuestPage(browser, card.guestUrl, 'Photo');
  await guestPage.getByLabel('Choose a photo').setInputFiles(SAMPLE_PHOTO_PATH);

  await guestPage.getByText('Write', { exact: true }).click();
  await guestPage.getByLabel('Your message').pressSequentially('Us, in 1974');
  await submitGuestEntry(guestPage);

  expect((await getCard(ann)).entries[0]).toMatchObject({ kind: 'photo', text: 'Us, in 1974' });
});

test('a guest signs with the keyboard alone', async ({ server, page }) => {
  const { ann, card } = await createOpenCard(server);
  await page.goto(card.guestUrl);

  for (const text of ['Pat', '', 'Cheers!', '']) {
    await page.keyboard.press('Tab');
    await page.keyboard.type(text);
  }
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeVisible();
  expect((await getCard(ann)).entries[0]).toMatchObject({ guestName: 'Pat', text: 'Cheers!' });
});

test('a member records a voice note for the card', async ({ server, openApp }) => {
  const { ann } = await createOpenCard(server);
  const page = await openApp(ann);
  await tapButton(page, /^Ben’s card is open/);
  await tapButton(page, 'Voice');

  await tapButton(page, 'Start recording');
  await findText(page, /0:0[2-9] of 2:00/).waitFor();
  await tapButton(page, 'Stop recording');
  await tapButton(page, 'Add to the card');

  await page.getByRole('button', { name: 'From Ann. Options' }).waitFor();
  await expect
    .poll(async () => (await getCard(ann)).entries[0])
    .toMatchObject({ kind: 'voice', media: { kind: 'audio' } });
});
