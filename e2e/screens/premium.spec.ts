import { buyPremium, unlockVault } from '../support/premium';
import { captureScreen, chooseFiles, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures the premium prompts of a free account', async ({ openApp }) => {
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

test('captures Premium with a suspended subscription', async ({ openApp, server }) => {
  for (const playSuspension of ['onHold', 'paused']) {
    const { page } = await openApp(await server.createMember('Ann Lindqvist'));
    // The dev server has no Google Play stand-in.
    await page.evaluate(() => (globalThis.linden.runtime.services.billing.store = 'google'));
    await page.route('**/api/premium', async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), availableStores: ['google'], playSuspension },
      });
    });
    await navigateTo(page, 'Premium');
    await findText(page, 'no need to subscribe again').waitFor();
    await captureScreen(page, `premium-${playSuspension}`);
  }
});

test('captures the premium routes of a new subscriber', async ({ openApp, server }) => {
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

test('captures Slideshow', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await navigateTo(page, 'FamilyTv');
  await page.getByRole('radio', { name: 'Slow' }).click();
  await page.setViewportSize({ width: 844, height: 390 });
  await tapButton(page, 'Start the show');
  await tapButton(page, 'Pause');
  await captureScreen(page, 'premium-tv-show');
});
