import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

const openStories = (page) => navigateTo(page, 'Tabs', { screen: 'Stories' });
const selectTab = (page, name) => page.getByRole('radio', { name }).click();

test('captures the question routes', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await openStories(page);
  await findText(page, 'This week’s question').waitFor();
  await tapButton(page, /^Childhood/);
  await captureScreen(page, 'stories-theme');
  await tapButton(page, 'What did your childhood kitchen smell like?');
  await findText(page, 'Yeast, wet wool').waitFor();
  await captureScreen(page, 'stories-prompt');
  await tapButton(page, 'Write your answer');
  await page.getByRole('textbox', { name: 'Your answer' }).fill('Toast and oranges. '.repeat(264));
  await captureScreen(page, 'stories-answer-too-long');
});

test('captures the biography routes', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await openStories(page);
  await selectTab(page, 'Biographies');
  await findText(page, 'Rose Whitfield').waitFor();
  await captureScreen(page, 'stories-biographies');
  await tapButton(page, /^Helen Hartley/);
  await findText(page, 'Contents').waitFor();
  await tapButton(page, 'Read and review');
  await captureScreen(page, 'stories-chapter');
  await tapButton(page, 'Flag');
  await captureScreen(page, 'stories-chapter-flag');
});

test('captures a flagged chapter with a new answer', async ({ server, openApp }) => {
  const edith = await server.createMember('Edith Lane');
  const paul = await server.createMember('Paul Lane', { familyId: edith.familyId });
  const path = `/api/people/${edith.personId}/biography`;
  const addAnswer = (author, text) =>
    author.api.post(`${author.familyPath}/answers`, {
      promptId: 'work-first-job',
      subjectPersonId: edith.personId,
      text,
    });
  await addAnswer(edith, 'I sold ribbon at Pratt’s from 1958, by the yard and by eye.');
  await edith.api.post(`${path}/review`);
  await paul.api.put(`${path}/chapters/work/review`, { revision: 1, decision: 'flagged', note: 'Wasn’t it 1959?' });
  await addAnswer(paul, 'She can still measure a yard from her nose.');
  const { page } = await openApp(edith);
  await navigateTo(page, 'BiographyChapter', { personId: edith.personId, theme: 'work' });
  await findText(page, 'Wasn’t it 1959?').waitFor();
  await captureScreen(page, 'stories-chapter-flagged');
  await tapButton(page, 'Edit the chapter');
  await captureScreen(page, 'stories-chapter-editor');
});

test('captures the empty Stories tab', async ({ server, openApp }) => {
  const { page } = await openApp(await server.createMember('Nora Holm'));
  await openStories(page);
  await selectTab(page, 'Biographies');
  await captureScreen(page, 'stories-biographies-empty');
  await selectTab(page, 'Journals');
  await captureScreen(page, 'journals-empty');
  await navigateTo(page, 'JournalEditor', { template: 'blank' });
  await captureScreen(page, 'journals-editor-blank');
  await tapButton(page, 'Back');
  await navigateTo(page, 'JournalEditor', { template: 'recipe' });
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Title' }).fill('Cardamom buns');
  await captureScreen(page, 'journals-editor-offline');
});
