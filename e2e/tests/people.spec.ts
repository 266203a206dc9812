import { expect, findText, tapButton, test } from '../support/fixtures';

const openTree = (page) => page.getByRole('tab', { name: 'Tree' }).click();
const findCard = (page, label) => page.getByRole('button', { name: label, exact: true });

async function addRelative(page, cardLabel, action, name) {
  await tapButton(page, cardLabel);
  await tapButton(page, action);
  await page.getByLabel('Full name').pressSequentially(name);
  await tapButton(page, 'Add to the tree');
}

test('acceptance 2: a parent’s other child reads "sibling"', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await openTree(page);

  await addRelative(page, 'Ann, you', 'Add a parent', 'Cora');
  await addRelative(page, 'Cora, parent', 'Add a child', 'Dev');

  await expect(findCard(page, 'Dev, sibling')).toContainText('sibling');
});

test('a sibling is not linked to a parent who was unlinked', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await openTree(page);
  await addRelative(page, 'Ann, you', 'Add a parent', 'Cora');
  await tapButton(page, 'Ann, you');
  await tapButton(page, 'View profile');
  await tapButton(page, 'Change the link to Cora');
  await tapButton(page, 'Remove the link');
  await findText(page, 'Unlink Ann and Cora?').waitFor();
  await tapButton(page, 'Remove the link');
  await tapButton(page, 'Back');

  await addRelative(page, 'Ann, you', 'Add a sibling', 'Eve');

  await expect(findCard(page, 'Unknown parent, parent')).toBeVisible();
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

test('dragging a tree card pans the chart instead of pressing the card', async ({ server, openApp }) => {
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
