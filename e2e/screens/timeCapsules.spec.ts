import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

test('captures each TimeCapsule status', async ({ openApp }) => {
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
  await page.getByLabel('Your letter').fill('One more thing about the gate.');
  await tapButton(page, 'Back');
  await captureScreen(page, 'timeCapsules-unfinished');
  await tapButton(page, 'Finish it');
  for (const kind of ['Photo', 'Voice']) {
    await tapButton(page, 'Back');
    await tapButton(page, kind);
    await captureScreen(page, `timeCapsules-${kind.toLowerCase()}`);
  }
});
