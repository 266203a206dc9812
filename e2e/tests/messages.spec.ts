import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openApp as openAppOn } from '../support/app';
import { expect, findText, navigateTo, tapButton, test } from '../support/fixtures';
import { startServer } from '../support/server';

async function openChat(server, openApp) {
  const ann = await server.createMember('Ann');
  const ben = await server.createMember('Ben', { familyId: ann.familyId });
  const [annPage, benPage] = [await openApp(ann), await openApp(ben)];
  await navigateTo(annPage, 'Conversation', { userId: ben.userId });
  await navigateTo(benPage, 'Conversation', { userId: ann.userId });
  return { annPage, benPage };
}

async function sendText(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await tapButton(page, 'Send');
}

/** The inverted list has the newest message first in the document. */
function expectThread(page, oldestFirstTexts) {
  return expect(page.getByTestId('messageList').getByText(/^Note \d$/)).toHaveText(oldestFirstTexts.toReversed(), {
    timeout: 30_000,
  });
}

test('each side sees every message once and in order after a dropped connection', async ({ server, openApp }) => {
  const { annPage, benPage } = await openChat(server, openApp);
  await sendText(annPage, 'Note 1');
  await expectThread(benPage, ['Note 1']);

  await benPage.context().setOffline(true);
  await sendText(annPage, 'Note 2');
  await sendText(benPage, 'Note 3');
  await sendText(benPage, 'Note 4');
  await expectThread(annPage, ['Note 1', 'Note 2']);
  await benPage.context().setOffline(false);

  await expectThread(annPage, ['Note 1', 'Note 2', 'Note 3', 'Note 4']);
  await expectThread(benPage, ['Note 1', 'Note 2', 'Note 3', 'Note 4']);
});

test('no acknowledged message is lost when the server is killed', async ({ browser }) => {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'linden-restart-'));
  const environment = { DATABASE_PATH: join(dataDirectory, 'linden.sqlite') };
  let server = await startServer(environment);
  try {
    const { annPage, benPage } = await openChat(server, (member) => openAppOn(browser, server, member));
    await sendText(annPage, 'Note 1');
    await findText(annPage, /^(Sent|Read)$/).waitFor();

    await server.stop('SIGKILL');
    await sendText(benPage, 'Note 2');
    server = await startServer({ ...environment, PORT: new URL(server.url).port });

    await expectThread(annPage, ['Note 1', 'Note 2']);
    await expectThread(benPage, ['Note 1', 'Note 2']);
    const storedMessages = await annPage.evaluate(async () => {
      const { api, session } = globalThis.linden.runtime;
      const { familyId } = session.getState().account.memberships[0];
      const { items } = await api.call('listConversations', { path: { familyId } });
      return (await api.call('listMessages', { path: { conversationId: items[1].id } })).items;
    });
    expect(storedMessages.map(({ text }) => text)).toEqual(['Note 2', 'Note 1']);
  } finally {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.stop();
    rmSync(dataDirectory, { recursive: true, force: true });
  }
});

test('a relative sees who is typing', async ({ server, openApp }) => {
  const { annPage, benPage } = await openChat(server, openApp);
  await findText(benPage, 'Say hello').waitFor();

  await annPage.getByRole('textbox', { name: 'Message' }).fill('Hel');

  await expect(findText(benPage, 'Ann is typing…')).toBeVisible();
});

test('scrolling up loads older messages', async ({ server, openApp }) => {
  const ann = await server.createMember('Ann');
  const [conversation] = (await ann.api.get(`${ann.familyPath}/conversations`)).items;
  for (let number = 1; number <= 70; number += 1) {
    await ann.api.post(`/api/conversations/${conversation.id}/messages`, { text: `Note ${number}` });
  }
  const page = await openApp(ann);
  await navigateTo(page, 'Conversation', { conversationId: conversation.id });

  await expect(async () => {
    await page.getByTestId('messageList').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Note 1', { exact: true })).toBeVisible({ timeout: 500 });
  }).toPass();
});
