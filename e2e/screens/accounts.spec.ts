import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures the sign-up flow', async ({ server, openApp }) => {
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

test('captures the sign-in flow', async ({ openApp }) => {
  const { page } = await openApp();
  await navigateTo(page, 'SignIn');
  await page.getByLabel('Your email').fill('emma@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await tapButton(page, 'Sign in');
  await findText(page, 'don’t match').waitFor();
  await captureScreen(page, 'accounts-sign-in-refused');
});

test('captures a confirmation on another phone', async ({ openApp }) => {
  const { page } = await openApp();
  await navigateTo(page, 'ConfirmEmail', { token: 'token' });
  await page.getByRole('switch', { name: /Use a password/ }).click();
  await captureScreen(page, 'accounts-confirm-other-phone');
});
