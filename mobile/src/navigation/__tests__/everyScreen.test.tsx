import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { createMember, renderApp, SERVER_URL } from '../../../test/renderApp';
import { FEATURES } from '../features';
import { SIGNED_OUT_SCREENS } from '../features/accounts';

const TABS = ['Home', 'Tree', 'Calendar', 'Stories', 'Messages'];
const FAMILY_ROUTES = FEATURES.flatMap(({ screens }) => Object.keys(screens));

/** Emma from the demo family, and parameters with her family's content for every route that needs any. */
async function loadDemo() {
  const { data: emma } = await axios.post(`${SERVER_URL}/dev/sessions`, { email: 'emma@example.com' });
  const headers = { authorization: `Bearer ${emma.token}` };
  const get = async (path) => (await axios.get(`${SERVER_URL}/api${path}`, { headers })).data;
  const list = async (path) => (await get(`/families/${emma.familyId}${path}`)).items;

  const { personId } = emma;
  const year = new Date().getFullYear();
  const today = new Date().toISOString().slice(0, 10);
  const people = await list('/people');
  const helenId = people.find(({ name }) => name.startsWith('Helen')).id;
  const entries = await list(`/calendar-entries?from=${today}&to=${year + 1}-${today.slice(5, 8)}01`);
  const eventId = entries.find((entry) => entry.isGiftExchange).target.id;
  const trip = await get(`/trips/${entries.find(({ kind }) => kind === 'trip').target.id}`);
  const card = await get(`/cards/${(await list('/cards')).find(({ status }) => status === 'open').id}`);
  const post = (await list('/posts?filter=photos'))[0];
  const [answer] = await list(`/answers?subjectPersonId=${helenId}`);
  const [chapter] = (await get(`/people/${helenId}/biography`)).chapters;
  const [wishList] = await list(`/wish-lists?personId=${personId}`);
  const [timeCapsule] = await list('/time-capsules');
  const content = { source: 'photos', title: 'Our year', mediaIds: [post.media[0].id] };
  const { data: invite } = await axios.post(
    `${SERVER_URL}/api/families/${emma.familyId}/invites`,
    { relationType: 'child' },
    { headers },
  );

  // A route ignores the parameters that it does not declare.
  const params = {
    personId,
    cardId: card.id,
    entryId: card.entries[0].id,
    eventId,
    postId: post.id,
    media: post.media,
    tripId: trip.id,
    tripItemId: trip.items.find(({ kind }) => kind === 'flight').id,
    promptId: answer.promptId,
    answerId: answer.id,
    theme: chapter.theme,
    wishListId: wishList.id,
    timeCapsuleId: timeCapsule.id,
    journalId: (await list('/journals'))[0].id,
    conversationId: (await list('/conversations'))[0].id,
    orderId: (await get('/orders')).items[0].id,
    token: invite.url.split('/').at(-1),
    email: 'emma@example.com',
    month: today.slice(0, 7),
    year: year - 1,
    content,
  };
  const specialParams = {
    SignCard: { kind: 'text' },
    JournalEditor: { template: 'recipe' },
    NewOrder: { product: 'photoBook' },
    NewProfile: { kind: 'child' },
    AddRelative: { relation: 'sibling' },
    Invite: { personId: undefined },
    ReportDeath: { personId: helenId },
    TimeCapsuleItem: { kind: 'letter' },
    Slideshow: { source: 'bestLoved', secondsPerSlide: 10 },
    Report: { type: 'post', id: post.id },
    AnswerEditor: { subjectPersonId: personId },
    Biography: { personId: helenId },
    BiographyChapter: { personId: helenId },
    ChapterEditor: { personId: helenId, subjectName: 'Helen', chapter },
    TripItemForm: { trip, kind: 'flight' },
    GiftIdeaForm: { personId: helenId },
    EnterCode: { purpose: 'signIn' },
  };
  return { emma, getParams: (route) => ({ ...params, ...specialParams[route] }) };
}

async function expectRendered(routeName, options) {
  const { services, runtime, navigationRef } = await renderApp(options);

  await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));

  expect(services.crashReporter.recordError).not.toHaveBeenCalled();
  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  expect(screen.queryByText(/That didn’t load|This isn’t here any more|\{\{/)).toBeNull();
}

describe('every screen renders', () => {
  let demo;
  beforeAll(async () => {
    demo = await loadDemo();
  });

  it.each(TABS)('the %s tab, with the demo family', (tab) =>
    expectRendered(tab, { member: demo.emma, route: 'Tabs', params: { screen: tab } }),
  );

  it.each(TABS)('the %s tab, for a new family', async (tab) =>
    expectRendered(tab, { member: await createMember('Ann'), route: 'Tabs', params: { screen: tab } }),
  );

  it.each(FAMILY_ROUTES)('%s', (route) =>
    expectRendered(route, { member: demo.emma, route, params: demo.getParams(route) }),
  );

  it.each(Object.keys(SIGNED_OUT_SCREENS))('%s, signed out', (route) =>
    expectRendered(route, { route, params: demo.getParams(route) }),
  );

  it('Onboarding', async () => {
    const ann = await createMember('Ann');
    await ann.api.delete(`${ann.familyPath}/members/${ann.userId}`);

    await expectRendered('Onboarding', { member: ann });
  });
});
