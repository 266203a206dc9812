import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';

async function openAnswerField(page) {
  await page.getByRole('tab', { name: 'Stories' }).click();
  await tapButton(page, /^Childhood/);
  await tapButton(page, 'What did your childhood kitchen smell like?');
  await tapButton(page, 'Write your answer');
  return page.getByRole('textbox', { name: 'Your answer' });
}

test('acceptance 9: an answer of 5,001 characters is rejected as over the limit', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember('Ann'));
  const field = await openAnswerField(page);

  await field.fill('a'.repeat(5001));

  await expect(page.getByRole('button', { name: 'Save answer' })).toBeDisabled();
  await expect(findText(page, '5,001 / 5,000')).toBeInViewport();
  await expect(field).toHaveValue('a'.repeat(5001));
});

test('an answer becomes a chapter that the subject and a relative approve', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const ben = await server.createMember('Ben', { familyId: ann.familyId });
  const annPage = await openApp(ann);
  await (await openAnswerField(annPage)).fill('Bread and wet wool.');
  await tapButton(annPage, 'Save answer');
  await findText(annPage, 'Edit your answer').waitFor();

  await navigateTo(annPage, 'Biography', { personId: ann.personId });
  await tapButton(annPage, 'Send for review');
  await tapButton(annPage, 'Ask the family');
  await tapButton(annPage, 'Read and review');
  await tapButton(annPage, 'Approve chapter');
  await findText(annPage, 'It needs one more relative.').waitFor();

  const benPage = await openApp(ben);
  await navigateTo(benPage, 'Biography', { personId: ann.personId });
  await tapButton(benPage, 'Read and review');
  await findText(benPage, 'Bread and wet wool.').waitFor();
  await tapButton(benPage, 'Approve chapter');
  await tapButton(benPage, 'Back to the contents');

  await expect(findText(benPage, /^Approved$/)).toBeVisible();
});
