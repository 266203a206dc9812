import { captureThemes, waitForLayout } from '../support/capture';
import { buyPremium, unlockVault } from '../support/premium';
import { captureScreen, chooseFiles, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('without premium', async ({ openApp }) => {
  const { page } = await openApp('tom');
  for (const route of ['Yearbooks', 'FamilyTv', 'TimeCapsules', 'Vault']) {
    await navigateTo(page, route);
    await captureScreen(page, `premium-prompt-${route}`);
  }
  await tapButton(page, 'See Premium');
  await findText(page, 'Subscribe for').waitFor();
  await captureScreen(page, 'premium-paywall');
  await findText(page, 'Privacy policy').scrollIntoViewIfNeeded();
  await captureScreen(page, 'premium-paywall-plans');
});

test('a new subscriber', async ({ openApp, server }) => {
  const ann = await server.createMember('Ann Lindqvist');
  await buyPremium(server, ann);
  const { page } = await openApp(ann);
  await navigateTo(page, 'Premium');
  await findText(page, 'You have Premium').waitFor();
  await captureScreen(page, 'premium-active');
  await navigateTo(page, 'Vault');
  await unlockVault(page, server, ann.email);
  await captureScreen(page, 'vault-empty');
  await tapButton(page, 'Add a document');
  const file = { name: 'Birth certificate.txt', mimeType: 'text/plain', buffer: Buffer.from('Born at sea.') };
  await chooseFiles(page, () => tapButton(page, 'Choose a file'), file);
  await findText(page, 'Save in the vault').waitFor();
  await captureScreen(page, 'vault-add');
});

test('vault', async ({ openApp, server }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'Vault');
  await unlockVault(page, server, 'emma@example.com');
  await findText(page, 'Emergency contacts').waitFor();
  await captureScreen(page, 'vault-list');
  await tapButton(page, 'Options for Emergency contacts');
  await captureScreen(page, 'vault-menu');
  await tapButton(page, 'Close');
  await tapButton(page, /^The house, for the insurers/);
  await captureScreen(page, 'vault-photo');
});

test('time capsules', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'TimeCapsules');
  await findText(page, 'For a grey day').waitFor();
  await tapButton(page, /^For your 18th birthday/);
  await findText(page, 'Nobody can look inside').waitFor();
  await captureScreen(page, 'timeCapsules-sealed');
  await tapButton(page, 'Back');
  await tapButton(page, /^For a grey day/);
  await findText(page, 'Open the capsule').waitFor();
  await captureScreen(page, 'timeCapsules-ready');
  await tapButton(page, 'Open the capsule');
  await captureScreen(page, 'timeCapsules-opened');
  await tapButton(page, 'Back');
  await tapButton(page, /^Our twentieth anniversary/);
  await findText(page, 'the back gate').waitFor();
  await captureScreen(page, 'timeCapsules-draft');
  await tapButton(page, 'Write');
  await captureScreen(page, 'timeCapsules-letter');
  for (const kind of ['Photo', 'Voice']) {
    await tapButton(page, 'Back');
    await tapButton(page, kind);
    await captureScreen(page, `timeCapsules-${kind.toLowerCase()}`);
  }
});

test('yearbook', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'Yearbooks');
  await page
    .getByRole('button', { name: /yearbook$/ })
    .first()
    .waitFor();
  await page
    .getByRole('button', { name: /yearbook$/ })
    .first()
    .click();
  await findText(page, /^Page 1 of/).waitFor();
  await tapButton(page, 'Next page');
  await captureScreen(page, 'yearbooks-photos');
  await tapButton(page, 'More options');
  await tapButton(page, 'Change the cover');
  await captureScreen(page, 'yearbooks-cover-picker');
  await tapButton(page, 'Close');
  while (await page.getByRole('button', { name: 'Next page' }).isEnabled()) await tapButton(page, 'Next page');
  // `captureScreen` resizes the viewport, after which Chromium resets the pager's scroll offset.
  await waitForLayout(page);
  await captureThemes(page, 'yearbooks-notes');
});

test('Family TV', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'FamilyTv');
  await page.getByRole('radio', { name: 'Slow' }).click();
  await page.setViewportSize({ width: 844, height: 390 });
  await tapButton(page, 'Start the show');
  await tapButton(page, 'Pause');
  await captureScreen(page, 'premium-tv-show');
});
