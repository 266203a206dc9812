import { chooseFiles, expect, findText, navigateTo, SAMPLE_PHOTO_PATH, tapButton, test } from '../support/fixtures';
import { getInstantInDays } from '../support/premium';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

async function startJournal(page, title, text) {
  await navigateTo(page, 'Tabs', { screen: 'Stories' });
  await page.getByRole('radio', { name: 'Journals' }).click();
  await tapButton(page, 'New journal');
  await tapButton(page, /^Blank page/);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getEditor(page).pressSequentially(text);
}

/** The root element of tentap's page, which the preview shows in an iframe. */
function getEditor(page) {
  return page.frameLocator('iframe').getByRole('textbox', { name: 'Journal text' });
}

async function addPhoto(page) {
  const photos = getEditor(page).locator('img[src]');
  const photoCount = await photos.count();
  await chooseFiles(page, () => tapButton(page, 'Add a photo'), SAMPLE_PHOTO_PATH);
  await expect(photos).toHaveCount(photoCount + 1);
  await expect(getEditor(page)).toBeFocused();
  return photos.last();
}

/** The editor's blocks in order: "photo", or the block's text. */
function listBlocks(page) {
  return getEditor(page).evaluate((root) =>
    [...root.children].map((block) => (block.tagName === 'IMG' ? 'photo' : block.textContent)),
  );
}

async function fetchOnlyJournal(member) {
  const { items } = await member.api.get(`${member.familyPath}/journals`);
  return items.length === 1 ? member.api.get(`/api/journals/${items[0].id}`) : undefined;
}

test('a descendants journal is readable by descendants only after its owner’s death', async ({ server, openApp }) => {
  const rose = await server.createMember('Rose');
  const addMember = async (name, personId, relation) => {
    const member = await server.createMember(name, { familyId: rose.familyId });
    await rose.api.post(`/api/people/${personId}/relatives`, { relation, relative: { personId: member.personId } });
    return member;
  };
  const child = await rose.api.post(`/api/people/${rose.personId}/relatives`, {
    relation: 'child',
    relative: { name: 'Helen', kind: 'placeholder' },
  });
  const grandchild = await addMember('Emma', child.id, 'child');
  const partner = await addMember('Arthur', rose.personId, 'partner');
  const sibling = await addMember('Violet', rose.personId, 'sibling');

  const rosePage = await openApp(rose);
  await startJournal(rosePage, 'For later', 'Dear all');
  await tapButton(rosePage, /Who can read this/);
  await rosePage.getByRole('radio', { name: /^Descendants/ }).click();
  await findText(rosePage, 'grandchild').waitFor();
  await tapButton(rosePage, 'Save this choice');
  await tapButton(rosePage, 'Done');
  await expect.poll(async () => (await fetchOnlyJournal(rose))?.visibility).toBe('descendants');
  const { id: journalId } = await fetchOnlyJournal(rose);

  const partnerPage = await openApp(partner);
  await navigateTo(partnerPage, 'ReportDeath', { personId: rose.personId });
  await partnerPage.getByLabel('Year').fill('2024');
  await tapButton(partnerPage, 'Tell the family');
  await expect.poll(async () => (await sibling.api.get(`/api/people/${rose.personId}`)).deathReport).not.toBeNull();
  const siblingPage = await openApp(sibling);
  await navigateTo(siblingPage, 'PersonProfile', { personId: rose.personId });
  await tapButton(siblingPage, 'Confirm');
  await siblingPage.getByRole('alertdialog').getByRole('button', { name: 'Confirm' }).click();
  await findText(siblingPage, 'becomes a memorial on').waitFor();
  await server.setClock(new Date(Date.now() + EIGHT_DAYS_MS).toISOString());

  const grandchildPage = await openApp(grandchild);
  for (const page of [grandchildPage, partnerPage, siblingPage]) await navigateTo(page, 'Journal', { journalId });
  await expect(findText(grandchildPage, 'Dear all')).toBeVisible();
  await expect(findText(partnerPage, 'This isn’t here any more')).toBeVisible();
  await expect(findText(siblingPage, 'This isn’t here any more')).toBeVisible();
});

test('the editor autosaves formatting and a photo', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const page = await openApp(ann);
  await startJournal(page, 'Bread', 'Flour ');

  await page.getByRole('switch', { name: 'Bold' }).click();
  await expect(getEditor(page)).toBeFocused();
  await page.keyboard.type('and salt');
  await addPhoto(page);

  await expect
    .poll(async () => (await fetchOnlyJournal(ann))?.bodyHtml)
    .toMatch(/<strong>and salt.*<img data-media-id/);
});

test('opening the editor reports no change', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await navigateTo(page, 'JournalEditor', { template: 'recipe' });

  // The switch changes only after the page has answered the messages that opening sent.
  await getEditor(page).click();
  await page.getByRole('switch', { name: 'Italic' }).click();
  await expect(page.getByRole('switch', { name: 'Italic' })).toBeChecked();

  await expect(page.getByRole('heading', { name: 'New journal' })).toBeVisible();
});

test('the toolbar shows the format that the editor reports at the caret', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await startJournal(page, 'Bread', 'Flour');

  await page.getByRole('switch', { name: 'Bold' }).click();

  await expect(page.getByRole('switch', { name: 'Bold' })).toBeChecked();
});

test.describe('with a photo at the end of the editor', () => {
  let page;
  let photo;
  test.beforeEach(async ({ server, openApp }) => {
    page = await openApp(await server.createMember('Ann'));
    await startJournal(page, 'Bread', 'Before');
    photo = await addPhoto(page);
  });

  test('typed text follows the photo', async () => {
    await page.keyboard.type('After');

    await expect.poll(() => listBlocks(page)).toEqual(['Before', 'photo', 'After']);
  });

  test('typed text follows the photo while it is selected', async () => {
    await photo.click();

    await page.keyboard.type('After');

    await expect.poll(() => listBlocks(page)).toEqual(['Before', 'photo', 'After']);
  });

  test('composed text follows the photo while it is selected', async () => {
    const session = await page.context().newCDPSession(page);
    await photo.click();

    await session.send('Input.imeSetComposition', { text: 'After', selectionStart: 5, selectionEnd: 5 });
    await session.send('Input.insertText', { text: 'After' });

    await expect.poll(() => listBlocks(page)).toEqual(['Before', 'photo', 'After']);
  });

  test('a second photo follows the photo while it is selected', async () => {
    await photo.click();

    await addPhoto(page);

    await expect.poll(() => listBlocks(page)).toEqual(['Before', 'photo', 'photo', '']);
  });

  test('Backspace selects the photo, then deletes it', async () => {
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Backspace');

    await expect.poll(() => listBlocks(page)).toEqual(['Before', '']);
  });
});

test('a reader confirms before admitting a descendant after the owner’s death', async ({ server, openApp }) => {
  const rose = await server.createMember('Rose');
  const emma = await server.createMember('Emma', { familyId: rose.familyId });
  const addChild = (parent, relative) =>
    parent.api.post(`/api/people/${parent.personId}/relatives`, { relation: 'child', relative });
  await addChild(rose, { personId: emma.personId });
  await rose.api.post(`${rose.familyPath}/journals`, { title: 'For later', bodyHtml: '', visibility: 'descendants' });
  await emma.api.post(`/api/people/${rose.personId}/death-report`, { deathDate: '2024' });
  await server.setClock(getInstantInDays(31));
  await addChild(emma, { name: 'Ivy', kind: 'placeholder' });
  const page = await openApp(emma);
  await navigateTo(page, 'AccessRequests');

  await tapButton(page, 'Let Ivy read it');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Let Ivy read it' }).click();

  await expect(findText(page, 'Ivy is now a reader.')).toBeVisible();
});
