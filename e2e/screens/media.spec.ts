import { captureScreen, findText, test } from '../support/screenshots';

test('captures RecoveredCaptureSheet', async ({ openApp }) => {
  const { page, member } = await openApp('emma');
  await page.evaluate((drafts) => globalThis.linden.runtime.drafts.setState({ drafts }), {
    [`${member.userId}:recoveredCaptures`]: { captures: [{ fileId: 'photo', kind: 'photo' }] },
  });
  await findText(page, 'Your photo is safe').waitFor();
  await captureScreen(page, 'media-recovered');
});
