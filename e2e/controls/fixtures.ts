import { test as baseTest } from '@playwright/test';
import { loadDemoRouteParams } from '../../mobile/test/demoRoutes';
import { startDemoServer } from './demoServer';
import { loadContentVariants, loadEditingVariants } from './routeVariants';
import { createSession } from './session';

/** Adds a report, a block and an invite from another family to the demo data. Returns the invite. */
async function extendDemo(server, { organizer, member, getParams }) {
  const { postId } = getParams();
  const blockedUser = await server.signInByEmail('marcus@example.com');
  const outsider = await server.createMember('Otto Birch');
  await member.api.post('/api/reports', { resource: { type: 'post', id: postId }, reason: 'Not for the children' });
  await organizer.api.put(`/api/blocks/${blockedUser.userId}`);
  return outsider.api.post(`${outsider.familyPath}/invites`, { relationType: 'partner', email: 'emma@example.com' });
}

/** `organizer` is an admin with premium, `member` is neither, and `newcomer` has no membership. */
async function prepareDemo(server) {
  const organizer = await server.signInByEmail('emma@example.com');
  const member = await server.signInByEmail('claire@example.com');
  const newcomer = await server.createMember('Ann Oak');
  await newcomer.api.delete(`${newcomer.familyPath}/members/${newcomer.userId}`);
  const getParams = await loadDemoRouteParams(organizer);
  const invite = await extendDemo(server, { organizer, member, getParams });
  const organizerVariants = {
    ...(await loadContentVariants(organizer)),
    ...(await loadEditingVariants(organizer, getParams)),
    AcceptInvite: [{ token: invite.url.split('/').at(-1) }],
  };
  const memberVariants = await loadContentVariants(member);
  await server.saveSnapshot();
  return { server, organizer, member, newcomer, getParams, organizerVariants, memberVariants };
}

/** The tests of one worker share a demo server. */
export const test = baseTest.extend({
  demo: [
    async ({}, provide) => {
      const server = await startDemoServer();
      await provide(await prepareDemo(server));
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  openSession: async ({ browser, demo }, provide) => {
    await provide((user, idleRouteName) => createSession(browser, demo.server, { token: user?.token, idleRouteName }));
    await Promise.all(browser.contexts().map((context) => context.close()));
  },
});
