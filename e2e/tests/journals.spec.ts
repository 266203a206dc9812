import { chooseFiles, expect, findText, navigateTo, SAMPLE_PHOTO_PATH, tapButton, test } from '../support/fixtures';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

async function startJournal(page, title, text) {
  await navigateTo(page, 'Tabs', { screen: 'Stories' });
  await page.getByRole('radio', { name: 'Journals' }).click();
  await tapButton(page, 'New journal');
  await tapButton(page, /^Blank page/);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Journal text' }).pressSequentially(text);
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
  await page.keyboard.type('and salt');
  await chooseFiles(page, () => tapButton(page, 'Add a photo'), SAMPLE_PHOTO_PATH);

  await expect
    .poll(async () => (await fetchOnlyJournal(ann))?.bodyHtml)
    .toMatch(/<strong>and salt.*<img data-media-id/);
});
