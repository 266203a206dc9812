import { createGedcomFile } from '../support/gedcom';
import { captureScreen, chooseFiles, findText, navigateTo, tapButton, test } from '../support/screenshots';

const openTree = (page) => navigateTo(page, 'Tabs', { screen: 'Tree' });

async function openProfile(page, member, name) {
  const { people } = await member.api.get(`${member.familyPath}/tree`);
  await navigateTo(page, 'PersonProfile', { personId: people.find((person) => person.name.startsWith(name)).id });
  await findText(page, 'Life story').waitFor();
}

test('tree', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await openTree(page);
  await findText(page, 'Daniel').waitFor();
  await tapButton(page, 'Daniel Hartley, partner');
  await captureScreen(page, 'people-tree-card-sheet');
  await tapButton(page, 'Close');
  for (let step = 0; step < 2; step++) {
    await tapButton(page, 'Zoom out');
    await page.waitForTimeout(400);
  }
  await captureScreen(page, 'people-tree-zoomed-out');
  await tapButton(page, 'Add to your tree');
  await captureScreen(page, 'people-tree-add-sheet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Find someone');
  await captureScreen(page, 'people-tree-search');
  await tapButton(page, 'Close');
  await tapButton(page, 'Show as a list');
  await captureScreen(page, 'people-tree-list');
});

test('profiles', async ({ openApp }) => {
  const { page, member } = await openApp('emma');
  await openProfile(page, member, 'Rose');
  await captureScreen(page, 'people-profile-memorial');
  await findText(page, 'Add a guardian').scrollIntoViewIfNeeded();
  await captureScreen(page, 'people-profile-guardians');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'people-edit');
  await navigateTo(page, 'ManagedProfiles');
  await tapButton(page, /Add a pet/);
  await captureScreen(page, 'people-new-pet');
  await openProfile(page, member, 'Sophie');
  await captureScreen(page, 'people-profile-placeholder');
  await openProfile(page, member, 'Walter');
  await captureScreen(page, 'people-profile-member');
  await tapButton(page, 'More options');
  await captureScreen(page, 'people-profile-menu');
});

test('a report of death', async ({ server, openApp }) => {
  const holder = await server.createMember('Edith Lane');
  const reporter = await server.createMember('Paul Lane', { familyId: holder.familyId });
  await reporter.api.post(`/api/people/${holder.personId}/death-report`, { deathDate: '2024-03-02' });
  const { page } = await openApp(holder);
  await openProfile(page, holder, 'Edith');
  await captureScreen(page, 'people-death-objection');
});

test('a new tree and an import', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createMember('Nora Holm'));
  await navigateTo(page, 'GedcomImport');
  await chooseFiles(page, () => tapButton(page, 'Choose a file'), createGedcomFile(9));
  await findText(page, 'In this file').waitFor();
  await captureScreen(page, 'gedcom-preview');
  await tapButton(page, 'Add 510 people');
  await findText(page, 'Your tree has grown').waitFor();
  await captureScreen(page, 'gedcom-done');
  await tapButton(page, 'See the tree');
  await page
    .getByRole('button', { name: /more relatives/ })
    .first()
    .waitFor();
  await captureScreen(page, 'gedcom-tree');
});
