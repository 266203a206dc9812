import { chooseFiles, expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { createGedcomFile } from '../support/gedcom';

const findCard = (page, label) => page.getByRole('button', { name: label, exact: true });

test('a GEDCOM import that is linked at the user can be undone', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const page = await openApp(ann);
  await navigateTo(page, 'GedcomImport');

  await chooseFiles(page, () => tapButton(page, 'Choose a file'), createGedcomFile(3));
  await tapButton(page, /Which one is you/);
  await page.getByRole('radio', { name: /Nora Holm/ }).click();
  await tapButton(page, 'Add 6 people');
  await tapButton(page, 'See the tree');
  await expect(findCard(page, 'Clara Holm, parent')).toBeVisible();

  await navigateTo(page, 'GedcomImport');
  await tapButton(page, 'Undo');
  await tapButton(page, 'Undo the import');
  await expect.poll(async () => (await ann.api.get(`${ann.familyPath}/tree`)).people.length).toBe(1);
});

test('a GEDCOM import rejects a PDF file', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await navigateTo(page, 'GedcomImport');

  const file = { name: 'tree.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };
  await chooseFiles(page, () => tapButton(page, 'Choose a file'), file);

  await expect(findText(page, 'This isn’t a genealogy file')).toBeVisible();
});
