import { expect, tapButton, test } from '../support/fixtures';
import { openCalendar } from '../support/planning';
import { postPhoto } from '../support/premium';

test('a selected photo is shown as the month photo', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  await postPhoto(server, ann, 'At the lake');
  const page = await openApp(ann);
  await openCalendar(page);
  await tapButton(page, 'Next month');
  await tapButton(page, 'Change this month’s photo');
  const photoChoice = page.getByRole('radio', { name: /^Photo from/ });
  await expect(photoChoice).not.toBeChecked();

  await photoChoice.click();

  await tapButton(page, 'Change this month’s photo');
  await expect(photoChoice).toBeChecked();
});
