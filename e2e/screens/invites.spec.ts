import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

async function createInviteToken(server) {
  const emma = await server.signInByEmail('emma@example.com');
  const invite = await emma.api.post(`${emma.familyPath}/invites`, { relationType: 'child' });
  return invite.url.split('/').at(-1);
}

test('captures the flow of a received invite', async ({ server, openApp }) => {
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

  const { page: inviterPage } = await openApp('emma');
  await navigateTo(inviterPage, 'AcceptInvite', { token });
  await findText(inviterPage, 'You’re already in').waitFor();
  await captureScreen(inviterPage, 'invites-own-family');
});

test('captures the flow of creating an invite', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await tapButton(page, /switch family/);
  await captureScreen(page, 'families-switcher');
  await tapButton(page, 'Invite a relative');
  await findText(page, 'Waiting to join').waitFor();
  await page.getByRole('radio', { name: 'Child' }).click();
  await captureScreen(page, 'invites-child');
  await page.getByRole('radio', { name: 'Someone else' }).click();
  await captureScreen(page, 'invites-someone-else');
});
