import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { openApp } from '../support/app';
import { expect, findText, navigateTo, test } from '../support/fixtures';

/** A TCP proxy to `server`. While it is down, it drops every connection. */
async function startProxy(server) {
  const { hostname, port } = new URL(server.url);
  const sockets = [];
  let isDown = false;
  const proxy = createServer((socket) => {
    if (isDown) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () => undefined);
  });
  await once(proxy.unref().listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    setIsDown(value) {
      isDown = value;
      sockets.splice(0).forEach((socket) => socket.destroy());
    },
  };
}

test('open screens show what changed while the server was unreachable', async ({ server, browser }) => {
  await server.setClock('2031-06-02T23:59:00.000Z');
  const ann = await server.createMember('Ann');
  const cleo = await server.createMember('Cleo', { familyId: ann.familyId });
  const ben = await server.createMember('Ben', { familyId: ann.familyId, birthDate: '1959-06-10' });
  await server.setClock('2031-06-03T00:00:00.000Z');
  const [card] = (await ann.api.get(`${ann.familyPath}/cards`)).items;
  const post = await cleo.api.post(`${ann.familyPath}/posts`, { text: 'Party', audience: 'all' });
  const proxy = await startProxy(server);
  const page = await openApp(browser, proxy, ann);
  await findText(page, 'Party').waitFor();
  await navigateTo(page, 'Tabs', { screen: 'Tree' });
  await navigateTo(page, 'BirthdayCard', { cardId: card.id });
  await findText(page, 'Wren').waitFor();

  proxy.setIsDown(true);
  await expect(findText(page, 'Linden can’t be reached')).toBeVisible();
  await cleo.api.post(`/api/cards/${card.id}/entries`, { kind: 'text', text: 'Many happy returns' });
  await cleo.api.patch(`/api/posts/${post.id}`, { audience: 'selected', viewerIds: [ben.userId] });
  await ann.api.post(`/api/people/${ann.personId}/relatives`, {
    relation: 'child',
    relative: { name: 'Helen', kind: 'placeholder' },
  });
  proxy.setIsDown(false);

  await expect(findText(page, 'Many happy returns')).toBeVisible();
  await page.evaluate(() => globalThis.linden.navigationRef.goBack());
  await expect(findText(page, 'Helen')).toBeVisible();
  await expect(page.getByText('Party')).toHaveCount(0);
  await page.context().close();
});
