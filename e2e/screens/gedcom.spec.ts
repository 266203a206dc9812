import { createGedcomFile } from '../support/gedcom';
import { captureScreen, chooseFiles, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures a GEDCOM import into a new tree', async ({ server, openApp }) => {
  const member = await server.createMember('Nora Holm');
  const { page } = await openApp(member);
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
  const { people } = await member.api.get(`${member.familyPath}/tree`);
  await member.api.patch(`/api/people/${people[1].id}`, { bio: 'Kept bees.' });
  await navigateTo(page, 'GedcomImport');
  await tapButton(page, 'Undo');
  await findText(page, 'will leave the tree').waitFor();
  await captureScreen(page, 'gedcom-undo');
});
