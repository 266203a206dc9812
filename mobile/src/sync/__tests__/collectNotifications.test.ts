import { createFakeServices } from '../../../test/fakeServices';
import { createMember, SERVER_URL } from '../../../test/renderApp';
import { createI18n } from '../../i18n';
import { createRuntime } from '../../runtime';
import { collectNotifications } from '../collectNotifications';

/** Ann's phone, with no screen mounted, after Ben has posted. */
async function createClosedApp() {
  const ann = await createMember('Ann');
  const ben = await createMember('Ben Oak', { familyId: ann.familyId });
  const services = createFakeServices();
  const runtime = createRuntime(services, SERVER_URL);
  await runtime.signIn(ann.token);

  async function collectPostNotification(text?) {
    if (text) await ben.api.post(`${ben.familyPath}/posts`, { text, audience: 'all' });
    await ben.api.get('/dev/push');
    await collectNotifications(runtime, createI18n().t);
  }
  await collectPostNotification('Hello');
  return { present: services.notifications.present, collectPostNotification };
}

describe('collectNotifications', () => {
  it('presents a system notification with title, body and link', async () => {
    const { present } = await createClosedApp();

    expect(present.mock.calls).toMatchObject([
      [{ title: 'Ben shared a post', body: 'Hello', link: expect.stringContaining('linden://open/post/') }],
    ]);
  });

  it('does not present the same notification twice', async () => {
    const { present, collectPostNotification } = await createClosedApp();

    await collectPostNotification();

    expect(present).toHaveBeenCalledTimes(1);
  });

  it('presents a merged notification again when its count increases', async () => {
    const { present, collectPostNotification } = await createClosedApp();

    await collectPostNotification('Again');

    expect(present).toHaveBeenLastCalledWith(expect.objectContaining({ title: 'Ben shared 2 posts' }));
  });
});
