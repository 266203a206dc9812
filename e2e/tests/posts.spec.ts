import { join } from 'node:path';
import { chooseFiles, expect, findText, navigateTo, SAMPLE_PHOTO_PATH, tapButton, test } from '../support/fixtures';

const VIDEO_PATH = join(__dirname, '../../backend/test/fixtures/geotagged-h264.mp4');

async function composePost(page, text, files?) {
  await tapButton(page, 'New post');
  await page.getByLabel('What’s new?').fill(text);
  if (!files) return;
  await chooseFiles(page, () => tapButton(page, 'Add photos'), files);
  await findText(page, /of 20 photos and videos/).waitFor();
}

async function listPosts(member) {
  return (await member.api.get(`${member.familyPath}/posts`)).items;
}

test('acceptance 6: a post for selected viewers is absent from another member’s feed', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const ben = await server.createMember('Ben', { familyId: ann.familyId });
  const cleo = await server.createMember('Cleo', { familyId: ann.familyId });
  await ann.api.post(`${ann.familyPath}/posts`, { text: 'For everyone', audience: 'all' });
  const annPage = await openApp(ann);

  await composePost(annPage, 'Just for Ben');
  await tapButton(annPage, /^Who can see this/);
  await annPage.getByRole('radio', { name: /^Only people I choose/ }).click();
  await annPage.getByRole('checkbox', { name: /^Ben/ }).click();
  await tapButton(annPage, 'Done');
  await tapButton(annPage, 'Share privately');
  await findText(annPage, 'Shared with 1 person').waitFor();

  await expect(findText(await openApp(ben), 'Just for Ben')).toBeVisible();
  const cleoPage = await openApp(cleo);
  await expect(findText(cleoPage, 'For everyone')).toBeVisible();
  await expect(cleoPage.getByText('Just for Ben')).toHaveCount(0);
});

test('acceptance 10: a post queued offline is published on reconnection', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const page = await openApp(ann);
  await findText(page, 'It starts with one photo').waitFor();
  await page.context().setOffline(true);

  await composePost(page, 'Written on the train', SAMPLE_PHOTO_PATH);
  await tapButton(page, 'Share with family');
  await expect(findText(page, 'Queued')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img[src^="blob:"]')).toBeVisible();
  expect(await listPosts(ann)).toEqual([]);
  await page.context().setOffline(false);

  await expect.poll(() => listPosts(ann)).toMatchObject([{ text: 'Written on the train', media: [{ kind: 'photo' }] }]);
  await expect(page.getByRole('button', { name: /^(Queued|Sending)/ })).toHaveCount(0);
});

test('a post that is narrowed and then edited offline leaves the excluded member’s open feed', async ({
  server,
  openApp,
}) => {
  const ann = await server.createMember('Ann');
  const ben = await server.createMember('Ben', { familyId: ann.familyId });
  const cleo = await server.createMember('Cleo', { familyId: ann.familyId });
  const { id: postId } = await ann.api.post(`${ann.familyPath}/posts`, { text: 'Party', audience: 'all' });
  const [annPage, cleoPage] = [await openApp(ann), await openApp(cleo)];
  await Promise.all([annPage, cleoPage].map((page) => findText(page, 'Party').waitFor()));
  await annPage.context().setOffline(true);

  await navigateTo(annPage, 'EditPost', { postId });
  await tapButton(annPage, /^Who can see this/);
  await annPage.getByRole('radio', { name: /^Only people I choose/ }).click();
  await annPage.getByRole('checkbox', { name: /^Ben/ }).click();
  await tapButton(annPage, 'Done');
  await tapButton(annPage, /^Save/);
  await tapButton(annPage, /^Queued/);
  await tapButton(annPage, 'Edit');
  await annPage.getByLabel('What’s new?').press('End');
  await annPage.getByLabel('What’s new?').pressSequentially(' for Cleo');
  await tapButton(annPage, /^Save/);
  await annPage.context().setOffline(false);

  await expect.poll(() => listPosts(ben)).toMatchObject([{ text: 'Party for Cleo', viewerIds: [ben.userId] }]);
  await expect(cleoPage.getByText('Party')).toHaveCount(0);
});

test('the feed opens from the cache after a restart with no server', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  await ann.api.post(`${ann.familyPath}/posts`, { text: 'Saved for later', audience: 'all' });
  const page = await openApp(ann);
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('Saved for later')));

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();

  await expect(findText(page, 'Saved for later')).toBeVisible();
});

test('a draft with a photo is restored after a restart', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await composePost(page, 'Half a thought', SAMPLE_PHOTO_PATH);

  await page.reload();
  await tapButton(page, 'New post');

  await expect(page.getByLabel('What’s new?')).toHaveValue('Half a thought');
  await expect(page.locator('img[src^="blob:"]')).toBeVisible();
});

test('a relative steps through a post’s photo and video in the viewer', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const ben = await server.createMember('Ben', { familyId: ann.familyId });
  const annPage = await openApp(ann);
  await composePost(annPage, 'Our new leaf', [SAMPLE_PHOTO_PATH, VIDEO_PATH]);
  await tapButton(annPage, 'Share with family');
  await expect.poll(() => listPosts(ann)).toHaveLength(1);
  const benPage = await openApp(ben);

  await tapButton(benPage, 'Photo 1 of 2');
  await tapButton(benPage, 'Next');
  await tapButton(benPage, 'Play video');

  await expect.poll(() => benPage.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});

test('a double tap zooms a photo in the viewer', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await composePost(page, 'Our new leaf', SAMPLE_PHOTO_PATH);
  await tapButton(page, 'Share with family');
  await findText(page, 'Just now').waitFor();
  await tapButton(page, 'Photo 1 of 1');
  const photo = page.getByAltText('Photo 1 of 1').last();

  await photo.dblclick({ delay: 30 });

  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(390 * 2.5, 0);
});

test('a post written offline is listed under You, as waiting to send', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  await findText(page, 'It starts with one photo').waitFor();
  await page.context().setOffline(true);
  await composePost(page, 'Written on the train', SAMPLE_PHOTO_PATH);
  await tapButton(page, 'Share with family');

  await tapButton(page, 'You');
  await tapButton(page, 'Waiting to send, 1 item');

  await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();
  await expect(findText(page, 'Written on the train')).toBeVisible();
});
