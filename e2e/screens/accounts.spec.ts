import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

async function createInviteToken(server) {
  const emma = await server.signInByEmail('emma@example.com');
  const invite = await emma.api.post(`${emma.familyPath}/invites`, { relationType: 'child' });
  return invite.url.split('/').at(-1);
}

test('signing up', async ({ server, openApp }) => {
  const { page } = await openApp();
  await tapButton(page, 'Start your family');
  await tapButton(page, 'Create account');
  await captureScreen(page, 'accounts-sign-up-invalid');
  await page.getByLabel('Your email').fill('margaret@example.com');
  await page.getByLabel('Password', { exact: true }).fill('a long password');
  await page.getByRole('checkbox').click();
  await captureScreen(page, 'accounts-sign-up');
  await tapButton(page, 'Create account');
  await findText(page, 'Check your email').waitFor();
  const mail = await server.findLastMail('margaret@example.com');
  await page.getByLabel('Six-digit code').fill(mail.text.match(/^\d{6}$/m)[0]);
  await captureScreen(page, 'accounts-code');
  await tapButton(page, 'Continue');
  await findText(page, 'Tell your family who you are').waitFor();
  await tapButton(page, 'Create family');
  await captureScreen(page, 'accounts-onboarding-invalid');
  await tapButton(page, /^Month/);
  await captureScreen(page, 'accounts-month-sheet');
  await page.setContent(mail.html.replace('<body', '<title>Mail</title><body'));
  await captureScreen(page, 'web-mail');
});

test('signing in', async ({ openApp }) => {
  const { page } = await openApp();
  await navigateTo(page, 'SignIn');
  await page.getByLabel('Your email').fill('emma@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await tapButton(page, 'Sign in');
  await findText(page, 'don’t match').waitFor();
  await captureScreen(page, 'accounts-sign-in-refused');
});

test('receiving an invite', async ({ server, openApp }) => {
  const { page } = await openApp();
  const token = await createInviteToken(server);
  await tapButton(page, 'I have an invite');
  await page.getByLabel('Invite link').fill(`Join us: ${server.url}/invite/${token}`);
  await tapButton(page, 'Continue');
  await findText(page, 'invited you').waitFor();
  await navigateTo(page, 'InviteWelcome', { token: 'unknown' });
  await findText(page, 'can’t be used').waitFor();
  await captureScreen(page, 'invites-unusable');

  const { page: memberPage } = await openApp(await server.createMember('Priya Nair'));
  await navigateTo(memberPage, 'AcceptInvite', { token });
  await findText(memberPage, 'invited you').waitFor();
  await captureScreen(memberPage, 'invites-accept');
});

test('inviting', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await tapButton(page, /switch family/);
  await captureScreen(page, 'families-switcher');
  await tapButton(page, 'Invite a relative');
  await findText(page, 'Waiting to join').waitFor();
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await captureScreen(page, 'invites-someone-else');
});
