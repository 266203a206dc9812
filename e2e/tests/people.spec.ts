import { chooseFiles, expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { createGedcomFile } from '../support/gedcom';

const openTree = (page) => page.getByRole('tab', { name: 'Tree' }).click();
const findCard = (page, label) => page.getByRole('button', { name: label, exact: true });

async function addRelative(page, cardLabel, action, name) {
  await tapButton(page, cardLabel);
  await tapButton(page, action);
  await page.getByLabel('Full name').fill(name);
  await tapButton(page, 'Add to the tree');
}

test('acceptance 2: a parent’s other child reads "sibling"', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await openTree(page);

  await addRelative(page, 'Ann, you', 'Add a parent', 'Cora');
  await addRelative(page, 'Cora, parent', 'Add a child', 'Dev');

  await expect(findCard(page, 'Dev, sibling')).toContainText('sibling');
});

test('a relative’s change appears in an open tree', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const ben = await server.createMember('Ben', { familyId: ann.familyId });
  const page = await openApp(ann);
  await openTree(page);
  await findText(page, '1 not linked here').waitFor();

  await ben.api.post(`${ben.familyPath}/relationships`, {
    type: 'partner',
    fromPersonId: ann.personId,
    toPersonId: ben.personId,
  });

  await expect(findCard(page, 'Ben, partner')).toBeInViewport();
});

test('dragging a card pans the chart and opens nothing', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'), { reducedMotion: 'reduce' });
  await openTree(page);
  const card = findCard(page, 'Ann, you');
  await card.hover();
  const start = await card.boundingBox();

  await page.mouse.down();
  await page.mouse.move(start.x - 40, start.y - 80, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await card.boundingBox()).y).toBeLessThan(start.y - 50);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('“Centre on me” brings the user’s card back after a drag', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'), { reducedMotion: 'reduce' });
  await openTree(page);
  const card = findCard(page, 'Ann, you');
  await card.hover();
  const { x, y } = await card.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x - 40, y + 120, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await card.boundingBox()).x).not.toBeCloseTo(x, -1);

  await tapButton(page, 'Centre on me');

  await expect.poll(async () => (await card.boundingBox()).x).toBeCloseTo(x, -1);
});

test('an imported file joins the tree at the user, and can be undone', async ({ server, openApp }) => {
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

test('a PDF is refused as not a genealogy file', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await navigateTo(page, 'GedcomImport');

  const file = { name: 'tree.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };
  await chooseFiles(page, () => tapButton(page, 'Choose a file'), file);

  await expect(findText(page, 'This isn’t a genealogy file')).toBeVisible();
});
