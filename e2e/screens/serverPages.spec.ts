import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { captureScreen, expect, tapButton, test } from '../support/screenshots';

async function readMailLink(server, email) {
  return (await server.findLastMail(email)).text.match(/http\S+/)[0];
}

/** The member's archive, as the bytes of its ZIP file. */
async function downloadArchive(server, { api, token }, email) {
  const { archive } = await api.post('/api/archive');
  await expect.poll(async () => (await api.get('/api/archive')).archive.status, { timeout: 90_000 }).toBe('ready');
  await api.post('/api/account/identity-codes');
  const [code] = (await server.findLastMail(email)).text.match(/^\d{6}$/m);
  await api.post('/api/account/identity-confirmations', { code });
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${server.url}/api/archives/${archive.id}/parts/1`, { headers });
  return Buffer.from(await response.arrayBuffer());
}

test('captures the static server pages', async ({ server, openApp }) => {
  const { page } = await openApp();
  const emma = await server.signInByEmail('emma@example.com');
  const invite = await emma.api.post(`${emma.familyPath}/invites`, { relationType: 'child' });
  const paths = {
    invite: new URL(invite.url).pathname,
    'invite-unknown': '/invite/unknown',
    'confirm-email': '/confirm-email/token',
    'reset-password': '/reset-password/token',
    open: '/open/post/id',
    'checkout-return': '/checkout-return/id',
    'link-expired': '/delete-account/token',
    unsubscribe: '/unsubscribe/user/signature',
    privacy: '/privacy',
    terms: '/terms',
    'child-safety': '/child-safety',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(server.url + path);
    await captureScreen(page, `web-${name}`);
  }
});

test('captures the account deletion pages', async ({ server, openApp }) => {
  const { email } = await server.createMember('Ann Oak');
  const { page } = await openApp();
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('Your email').fill('ann@example');
  await tapButton(page, 'Email me the link');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'web-delete-account');
  await page.getByLabel('Your email').fill(email);
  await tapButton(page, 'Email me the link');
  await page.getByText('Check your email').waitFor();
  await captureScreen(page, 'web-delete-account-sent');
  await page.goto(await readMailLink(server, email));
  await captureScreen(page, 'web-delete-account-confirm');
});

test('captures the death report objection page', async ({ server, openApp }) => {
  const holder = await server.createMember('Edith Lane');
  const reporter = await server.createMember('Paul Lane', { familyId: holder.familyId });
  await reporter.api.post(`/api/people/${holder.personId}/death-report`, { deathDate: '2024-03-02' });
  const { page } = await openApp();
  await page.goto(await readMailLink(server, holder.email));
  await captureScreen(page, 'web-objection');
  await tapButton(page, /Cancel the report/);
  await page.getByText('All is well').waitFor();
  await captureScreen(page, 'web-objection-done');
});

test('captures the archive’s index.html', async ({ server, openApp }, testInfo) => {
  const { page } = await openApp();
  const email = 'helen@example.com';
  const zipPath = testInfo.outputPath('archive.zip');
  writeFileSync(zipPath, await downloadArchive(server, await server.signInByEmail(email), email));
  execFileSync('unzip', ['-q', zipPath, '-d', testInfo.outputPath('archive')]);
  await page.goto(pathToFileURL(testInfo.outputPath('archive', 'index.html')).href);
  await captureScreen(page, 'web-archive');
  await page.getByRole('link', { name: /^Posts/ }).click();
  await captureScreen(page, 'web-archive-posts');
});
