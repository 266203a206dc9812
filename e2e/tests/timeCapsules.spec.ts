import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { buyPremium, getInstantInDays } from '../support/premium';

test('a sealed time capsule opens for its recipient on its date', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const ben = await server.createMember('Ben', { familyId: ann.familyId });
  await buyPremium(server, ann);
  const annPage = await openApp(ann);
  await navigateTo(annPage, 'TimeCapsules');
  await tapButton(annPage, 'New time capsule');
  await annPage.getByLabel('Title').fill('For next year');
  await tapButton(annPage, /^Who is it for/);
  await annPage.getByRole('checkbox', { name: /^Ben/ }).click();
  await tapButton(annPage, 'Done');
  await tapButton(annPage, 'Continue');
  await tapButton(annPage, 'Write');
  await annPage.getByLabel('Your letter').pressSequentially('I knew you could do it.');
  await tapButton(annPage, 'Back');
  await expect(annPage.getByRole('button', { name: 'Seal the capsule' })).toBeDisabled();
  await tapButton(annPage, 'Finish it');
  await tapButton(annPage, 'Put it in the capsule');
  await tapButton(annPage, 'Seal the capsule');
  await tapButton(annPage, 'Seal it');
  await findText(annPage, 'Nobody can look inside until then.').waitFor();

  await server.setClock(getInstantInDays(368));

  const benPage = await openApp(ben);
  await navigateTo(benPage, 'Notifications');
  await tapButton(benPage, /A time capsule from Ann is ready to open/);
  await tapButton(benPage, 'Open the capsule');
  await expect(findText(benPage, 'I knew you could do it.')).toBeVisible();
});
