import { waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { createMember, renderApp } from '../../../test/renderApp';
import { DESTINATIONS } from '../../utils/destinations';
import { createTargetLink, parseLink } from '../../utils/links';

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
  timeCapsule: 'TimeCapsule',
  order: 'Order',
  archive: 'Archive',
  person: 'PersonProfile',
  family: 'Home',
  invite: 'AcceptInvite',
  report: 'Reports',
};

/** Starts the app as a tap on a system notification would. */
function launchFromTap(member, link) {
  const services = createFakeServices();
  services.notifications.subscribeToTaps.mockImplementationOnce((listener) => {
    listener(link);
    return () => undefined;
  });
  return renderApp({ member, services });
}

describe('parseLink', () => {
  it.each([
    ['https://linden.example/invite/abc-_1', { kind: 'invite', token: 'abc-_1' }],
    ['Join us: https://linden.example/invite/abc. See you!', { kind: 'invite', token: 'abc' }],
    ['linden://confirm-email/abc', { kind: 'confirm-email', token: 'abc' }],
    [
      'https://linden.example/open/card/c1?familyId=f1',
      { kind: 'open', target: { type: 'card', id: 'c1' }, familyId: 'f1' },
    ],
    ['https://linden.example/open/constructor/c1', null],
    ['hello', null],
  ])('reads %s', (text, expectedLink) => {
    expect(parseLink(text)).toEqual(expectedLink);
  });
});

describe('a tap on a system notification', () => {
  it.each(Object.keys(DESTINATIONS))('opens the screen of a %s on a cold start', async (type) => {
    const ann = await createMember('Ann');

    const { navigationRef, runtime } = await launchFromTap(ann, createTargetLink({ type, id: 'id' }, ann.familyId));

    await waitFor(() => expect(runtime.session.getState().pendingLink).toBeNull());
    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe(EXPECTED_ROUTES[type]));
  });

  it.each([
    ['other content of the same kind on a new screen', 'second', 3],
    ['the content in view only once', 'first', 2],
  ])('opens %s', async (_name, id, expectedScreenCount) => {
    const { navigationRef, runtime } = await renderApp({
      member: await createMember('Ann'),
      route: 'PostDetail',
      params: { postId: 'first' },
    });

    runtime.session.setState({ pendingLink: { kind: 'open', target: { type: 'post', id }, familyId: null } });

    await waitFor(() => expect(runtime.session.getState().pendingLink).toBeNull());
    expect(navigationRef.getRootState().routes).toHaveLength(expectedScreenCount);
  });

  it('switches to the target’s family first', async () => {
    const ann = await createMember('Ann');
    const { data: secondFamily } = await ann.api.post('/api/families', { name: 'The Elms' });

    const { navigationRef, runtime } = await launchFromTap(
      ann,
      createTargetLink({ type: 'person', id: secondFamily.personId }, secondFamily.familyId),
    );

    await waitFor(() => expect(navigationRef.getCurrentRoute().params).toEqual({ personId: secondFamily.personId }));
    expect(runtime.session.getState().familyId).toBe(secondFamily.familyId);
  });
});
