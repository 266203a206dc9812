import { chooseFiles, expect, findText, SAMPLE_PHOTO_PATH, tapButton, test } from '../support/fixtures';

const findLink = (mail) => mail.text.match(/https?:\S+/)[0];

/** Opens the landing page of `mail`, then loads the path of its `linden://` link in the preview. */
async function followMailLink(page, mail) {
  await page.goto(findLink(mail));
  const appLink = await page.getByRole('link', { name: 'Open in Linden' }).getAttribute('href');
  await page.goto(appLink.replace('linden:/', process.env.PREVIEW_URL));
}

async function signUpAndConfirm(page, server, email) {
  await page.getByLabel('Your email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await tapButton(page, 'Create account');
  await findText(page, 'Check your email').waitFor();
  await followMailLink(page, await server.findLastMail(email));
  await tapButton(page, 'Confirm my email');
}

async function fillProfile(page, { name, day, month }) {
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Day', { exact: true }).fill(day);
  await tapButton(page, /^Month/);
  await page.getByRole('radio', { name: month }).click();
}

async function createFamilyWithChild(server, openApp) {
  const ann = await openApp();
  await tapButton(ann, 'Start your family');
  await signUpAndConfirm(ann, server, 'ann@example.com');
  await fillProfile(ann, { name: 'Ann Oak', day: '2', month: 'March' });
  await ann.getByLabel('Name of your family').fill('The Oaks');
  await tapButton(ann, 'Create family');

  await tapButton(ann, 'You');
  await tapButton(ann, 'Invite a relative');
  await ann.getByRole('radio', { name: 'Child' }).click();
  await ann.getByLabel('Their email').fill('ben@example.com');
  await tapButton(ann, 'Send invite');
  await findText(ann, 'Waiting to join').waitFor();
  await tapButton(ann, 'Back');
  await tapButton(ann, 'Back');

  const ben = await openApp();
  await followMailLink(ben, await server.findLastMail('ben@example.com'));
  await tapButton(ben, 'Create your account');
  await signUpAndConfirm(ben, server, 'ben@example.com');
  await fillProfile(ben, { name: 'Ben Oak', day: '20', month: 'June' });
  await tapButton(ben, 'Join The Oaks');
  await ben.getByRole('tab', { name: 'Home' }).waitFor();
  return { ann, ben };
}

test('acceptance 1: a child invited by email appears in the inviter’s tree', async ({ server, openApp }) => {
  const { ann } = await createFamilyWithChild(server, openApp);

  await ann.getByRole('tab', { name: 'Tree' }).click();

  await expect(ann.getByRole('button', { name: /^Ben.*child/ })).toBeVisible();
});

test('a new family completes the first-run journey', async ({ server, openApp }) => {
  await server.setClock('2031-06-01T12:00:00Z');
  const { ann, ben } = await createFamilyWithChild(server, openApp);

  await tapButton(ann, 'New post');
  await chooseFiles(ann, () => tapButton(ann, /^Add/), SAMPLE_PHOTO_PATH);
  await ann.locator('img[src^="blob:"]').waitFor();
  await tapButton(ann, 'Share with family');
  await expect(ben.locator('img[src*="/files/"]').first()).toBeVisible();

  await server.setClock('2031-06-13T00:00:00Z');
  await tapButton(ann, /’s card is open/);
  await tapButton(ann, 'Write');
  await ann.getByLabel('Your message').fill('So proud of you');
  await tapButton(ann, 'Add to the card');
  await ann.getByLabel('Your message').waitFor({ state: 'hidden' });

  await server.setClock('2031-06-20T08:00:00Z');
  await tapButton(ben, /Your birthday card is here/);
  await tapButton(ben, 'Open the card');
  await expect(ben.getByText('So proud of you').first()).toBeAttached();
});
