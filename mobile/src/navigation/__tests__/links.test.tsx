import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { createMember, renderApp, SERVER_URL } from '../../../test/renderApp';
import { DESTINATIONS } from '../../utils/destinations';
import { createTargetLink } from '../../utils/links';

const EXPECTED_ROUTES = {
  post: 'PostDetail',
  card: 'BirthdayCard',
  trip: 'Trip',
  ticket: 'Ticket',
  event: 'Event',
  conversation: 'Conversation',
  prompt: 'Prompt',
  answer: 'Answer',
  biography: 'Biography',
  journal: 'Journal',
  wishList: 'WishList',
  giving: 'Giving',
  calendar: 'Calendar',
  accessRequests: 'AccessRequests',
  sentInvites: 'Invite',
  timeCapsule: 'TimeCapsule',
  order: 'Order',
  archive: 'Archive',
  person: 'PersonProfile',
  family: 'Home',
  invite: 'AcceptInvite',
  report: 'Reports',
};

const SIGNED_OUT_LINKS = [
  ['invite', 'InviteWelcome'],
  ['confirm-email', 'ConfirmEmail'],
  ['reset-password', 'ResetPassword'],
];

function launchFromTap(member, link) {
  const services = createFakeServices();
  services.notifications.takeLaunchLink.mockReturnValueOnce(link);
  return renderApp({ member, services });
}

function launchFromUrl(url, member) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return renderApp({ member });
}

function emitUrl(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
}

function waitForRoute(navigationRef, expectedRoute) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
}

describe('a notification tap', () => {
  it.each(Object.keys(DESTINATIONS))('opens the route of target type %s on a cold start', async (type) => {
    const ann = await createMember('Ann');

    const { navigationRef, runtime } = await launchFromTap(ann, createTargetLink({ type, id: 'id' }, ann.familyId));

    await waitFor(() => expect(runtime.session.getState().pendingTarget).toBeNull());
    await waitForRoute(navigationRef, { name: EXPECTED_ROUTES[type] });
  });

  it.each([
    ['pushes PostDetail for another postId', 'second', 3],
    ['pushes no route for the current postId', 'first', 2],
  ])('%s', async (_title, id, expectedRouteCount) => {
    const member = await createMember('Ann');
    const { navigationRef, runtime, services } = await renderApp({
      member,
      route: 'PostDetail',
      params: { postId: 'first' },
    });
    const [listener] = services.notifications.subscribeToTaps.mock.lastCall;

    act(() => listener(createTargetLink({ type: 'post', id }, null)));

    await waitFor(() => expect(runtime.session.getState().pendingTarget).toBeNull());
    expect(navigationRef.getRootState().routes).toHaveLength(expectedRouteCount);
  });

  it('opens the target in the family of its familyId', async () => {
    const ann = await createMember('Ann');
    const { data: secondFamily } = await ann.api.post('/api/families', { name: 'The Elms' });

    const { navigationRef, runtime } = await launchFromTap(
      ann,
      createTargetLink({ type: 'person', id: secondFamily.personId }, secondFamily.familyId),
    );

    await waitForRoute(navigationRef, { params: { personId: secondFamily.personId } });
    expect(runtime.session.getState().familyId).toBe(secondFamily.familyId);
  });

  it('calls readNotification with its notificationId', async () => {
    const ann = await createMember('Ann');
    const { runtime } = await renderApp({ member: ann });
    const apiCall = jest.spyOn(runtime.api, 'call');

    emitUrl(createTargetLink({ type: 'family', id: ann.familyId }, ann.familyId, 'n1'));

    await waitFor(() =>
      expect(apiCall.mock.calls.find(([operationId]) => operationId === 'readNotification')?.[1]).toEqual({
        path: { notificationId: 'n1' },
      }),
    );
  });
});

describe('a URL, while signed out', () => {
  it.each(SIGNED_OUT_LINKS)('opens /%s/:token as %s on a cold start', async (path, name) => {
    const { navigationRef } = await launchFromUrl(`${SERVER_URL}/${path}/abc-_1`);

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Welcome' },
      { name, params: { token: 'abc-_1' } },
    ]);
  });

  it.each(SIGNED_OUT_LINKS)('opens /%s/:token as %s in the running app', async (path, name) => {
    const { navigationRef } = await renderApp();

    emitUrl(`linden://${path}/abc`);

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Welcome' },
      { name, params: { token: 'abc' } },
    ]);
  });

  it.each([
    ['/open/card/c1?familyId=f1', { name: 'BirthdayCard', params: { cardId: 'c1' } }],
    ['/invite/abc', { name: 'AcceptInvite', params: { token: 'abc' } }],
  ])('opens %s after signIn', async (path, expectedRoute) => {
    const ann = await createMember('Ann');
    const { navigationRef, runtime } = await launchFromUrl(`${SERVER_URL}${path}`);

    await act(() => runtime.signIn(ann.token));

    await waitForRoute(navigationRef, expectedRoute);
  });
});

describe('a URL, while signed in', () => {
  it('opens /invite/:token as AcceptInvite', async () => {
    const { navigationRef } = await launchFromUrl('linden://invite/abc', await createMember('Ann'));

    await waitForRoute(navigationRef, { name: 'AcceptInvite', params: { token: 'abc' } });
  });

  it('shows the alreadySignedIn toast for /confirm-email/:token', async () => {
    await launchFromUrl('linden://confirm-email/abc', await createMember('Ann'));

    expect(await screen.findByText(/already signed in/)).toBeOnTheScreen();
  });

  it.each(['linden://open/constructor/c1', 'linden://unknown', 'linden://'])('ignores %s', async (url) => {
    const { navigationRef, runtime } = await renderApp({ member: await createMember('Ann') });

    emitUrl(url);

    expect(runtime.session.getState().pendingTarget).toBeNull();
    expect(navigationRef.getCurrentRoute().name).toBe('Home');
  });
});
