import { unlockVault } from '../support/premium';
import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures an unlocked Vault', async ({ openApp, server }) => {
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
