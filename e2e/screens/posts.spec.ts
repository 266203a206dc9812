import { join } from 'node:path';
import { captureScreen, chooseFiles, findText, navigateTo, tapButton, test } from '../support/screenshots';

const ICON_PATH = join(__dirname, '../../mobile/assets/icon.png');

async function scrollFeed(page, distance) {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
}

/** Downloads the demo feed's photos as file payloads for the file chooser. */
async function downloadDemoPhotos(member) {
  const { items } = await member.api.get(`${member.familyPath}/posts?filter=photos`);
  const media = items.flatMap((post) => post.media).slice(5, 9);
  return Promise.all(
    media.map(async ({ id, url }) => ({
      name: `${id}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await (await fetch(url)).arrayBuffer()),
    })),
  );
}

test('captures the Home tab', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await findText(page, 'First picnic of the year').waitFor();
  await scrollFeed(page, 1580);
  await captureScreen(page, 'posts-home-scrolled');
  await scrollFeed(page, -9000);
  await page.getByRole('radio', { name: 'Photos' }).click();
  await captureScreen(page, 'posts-photos');
  await page
    .getByRole('button', { name: /^Photo 4 of/ })
    .first()
    .click();
  await captureScreen(page, 'posts-viewer-from-grid');
  await tapButton(page, 'Close');
  await page.getByRole('radio', { name: 'Memories' }).click();
  await findText(page, 'On this day').waitFor();
  await captureScreen(page, 'posts-memories');
});

test('captures PostDetail', async ({ openApp }) => {
  const { page, member } = await openApp('claire');
  await tapButton(page, /^First picnic of the year/);
  await findText(page, 'Look how tall').waitFor();
  await captureScreen(page, 'posts-detail');
  await tapButton(page, /likes. See who/);
  await captureScreen(page, 'posts-likes');
  await tapButton(page, 'Close');
  await tapButton(page, 'Options for Claire Hartley’s comment');
  await captureScreen(page, 'posts-comment-menu');
  await tapButton(page, 'Edit comment');
  await captureScreen(page, 'posts-comment-editor');
  await tapButton(page, 'Close');
  await tapButton(page, 'Photo 1 of 3');
  await captureScreen(page, 'posts-viewer');
  await navigateTo(page, 'PersonPosts', { personId: member.personId });
  await tapButton(page, /^Biscuit has claimed/);
  await tapButton(page, 'More options');
  await captureScreen(page, 'posts-menu');
  await tapButton(page, 'Edit post');
  await captureScreen(page, 'posts-edit');
  await navigateTo(page, 'PostDetail', { postId: 'deleted' });
  await findText(page, 'This isn’t here any more').waitFor();
  await captureScreen(page, 'posts-gone');
});

test('captures Composer', async ({ openApp }) => {
  const { page, member } = await openApp('emma');
  const photos = await downloadDemoPhotos(member);
  await tapButton(page, 'New post');
  await page.getByLabel('What’s new?').fill('A weekend at the coast. Lily spotted the sailboat first.');
  await chooseFiles(page, () => tapButton(page, 'Add photos'), photos);
  await tapButton(page, 'Photo 3 of 4');
  await captureScreen(page, 'posts-composer-reorder');
  await tapButton(page, 'Close');
  await tapButton(page, /^Who can see this/);
  await captureScreen(page, 'posts-composer-audience');
  await page.getByRole('radio', { name: /^Only people I choose/ }).click();
  for (const name of [/^Helen/, /^Walter/, /^Claire/]) await page.getByRole('checkbox', { name }).click();
  await tapButton(page, 'Done');
  await captureScreen(page, 'posts-composer');
});

test('captures the offline states of a new family', async ({ openApp, server }) => {
  const { page } = await openApp(await server.createMember('Maximiliana Featherstonehaugh'));
  await findText(page, 'First steps').waitFor();
  await captureScreen(page, 'posts-first-steps');
  await tapButton(page, 'New post');
  await page.getByLabel('What’s new?').fill('A weekend at the coast');
  await chooseFiles(page, () => tapButton(page, 'Add photos'), ICON_PATH);
  await findText(page, '1 of 20').waitFor();
  await page.context().setOffline(true);
  await tapButton(page, 'Share with family');
  await findText(page, 'Queued').waitFor();
  await captureScreen(page, 'posts-offline');
});
