import { SAMPLE_PHOTO_PATH } from '../support/fixtures';
import { captureScreen, chooseFiles, findText, navigateTo, tapButton, test } from '../support/screenshots';

const openMessages = (page) => page.getByRole('tab', { name: /Messages/ }).click();

test('captures the conversation routes', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await openMessages(page);
  await findText(page, 'Come on Sunday').waitFor();
  await tapButton(page, 'New message');
  await captureScreen(page, 'messages-new');
  await tapButton(page, 'Close');

  await tapButton(page, /^The Hartleys, /);
  await findText(page, 'Biscuit has packed nothing.').waitFor();
  await captureScreen(page, 'messages-family');
  await tapButton(page, 'Ask Wren');
  await captureScreen(page, 'messages-ask-wren');
  await tapButton(page, 'Close');
  await tapButton(page, /^Claire: Biscuit/);
  await captureScreen(page, 'messages-message-menu');
  await tapButton(page, 'Close');
  await tapButton(page, 'More options');
  await captureScreen(page, 'messages-conversation-menu');
});

test('captures a new direct Conversation', async ({ openApp, server }) => {
  const ann = await server.createMember('Ann Lindqvist');
  const ben = await server.createMember('Ben Lindqvist', { familyId: ann.familyId });
  const { page } = await openApp(ann);
  await navigateTo(page, 'Conversation', { userId: ben.userId });
  await findText(page, 'Say hello').waitFor();
  await captureScreen(page, 'messages-thread-empty');

  await tapButton(page, 'Record a voice note');
  await captureScreen(page, 'messages-voice-note');
  await tapButton(page, 'Close');
  await tapButton(page, 'Add a photo or video');
  await chooseFiles(page, () => tapButton(page, 'Choose photos or videos'), SAMPLE_PHOTO_PATH);
  await page.getByRole('button', { name: 'Remove attachment 1' }).waitFor();
  await captureScreen(page, 'messages-attachment');
  await tapButton(page, 'Send');
  await findText(page, /^Sent$/).waitFor();

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('The recipe is at https://example.com/pie.');
  await tapButton(page, 'Send');
  await captureScreen(page, 'messages-offline');
});

test('captures the attachment and failure states of Conversation', async ({ openApp, server }) => {
  const ann = await server.createMember('Ann Lindqvist');
  const ben = await server.createMember('Ben Lindqvist', { familyId: ann.familyId });
  const { page } = await openApp(ann);
  await navigateTo(page, 'Conversation', { userId: ben.userId });
  await tapButton(page, 'Record a voice note');
  await tapButton(page, 'Start recording');
  await findText(page, '0:02 of').waitFor();
  await tapButton(page, 'Stop recording');
  await tapButton(page, 'Send voice note');
  await findText(page, /^Sent$/).waitFor();

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Message' }).fill('Are you still coming?');
  await tapButton(page, 'Send');
  await ann.api.delete(`${ann.familyPath}/members/${ben.userId}`);
  await page.context().setOffline(false);
  await page.getByRole('button', { name: /^Not sent/ }).waitFor();
  await captureScreen(page, 'messages-refused');
  await tapButton(page, /^Not sent/);
  await captureScreen(page, 'messages-refused-menu');
});
