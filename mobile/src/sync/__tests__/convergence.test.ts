import { setTimeout as sleep } from 'node:timers/promises';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { ACTIONS, createFamilyModel } from '../../../test/familyModel';

const SEEDS = process.env.MODEL_SEEDS?.split(',').map(Number) ?? [1, 2, 3];
const STEP_COUNT = 150;
/** An action that is not listed has the weight 1. */
const WEIGHTS = {
  createPost: 3,
  editPostText: 2,
  editPostAudience: 3,
  toggleLike: 2,
  createComment: 2,
  sendMessage: 3,
  editEvent: 2,
  editTrip: 2,
  goOnline: 4,
  loseResponse: 2,
  retryNow: 2,
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS).flatMap((action) => Array(WEIGHTS[action] ?? 1).fill(action))),
  phoneIndex: fc.nat(2),
  choice: fc.nat(1000),
  pauseMs: fc.nat(20),
});

async function runSteps(model, seed) {
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  for (const { action, phoneIndex, choice, pauseMs } of steps) {
    await ACTIONS[action](model, model.phones[phoneIndex], choice);
    await sleep(pauseMs);
  }
  for (const phone of model.phones) {
    phone.network.lostResponseCount = 0;
    await phone.goOnline();
    await phone.waitUntilSent();
  }
}

const fetchData = async (phone, url) => (await phone.api.get(url)).data;
const fetchItems = async (phone, url) => (await fetchData(phone, `${url}?limit=100`)).items;
const listSentences = (text) => (text.match(/Sentence \d+\./g) ?? []).sort();

describe.each(SEEDS)('three phones after the random steps of seed %i', (seed) => {
  let model, phones, expected, feeds;

  beforeAll(async () => {
    model = await createFamilyModel();
    ({ phones, expected } = model);
    await runSteps(model, seed);
    feeds = await Promise.all(phones.map((phone) => fetchItems(phone, `${phone.familyPath}/posts`)));
  });
  afterAll(() => phones.forEach((phone) => phone.stop()));

  const findStoredPost = (postId) => feeds.flat().find(({ id }) => id === postId);
  const listLeftWrites = () => phones.flatMap((phone) => phone.listWrites());

  it('have stored each post once, with every edit of its text', () => {
    const storedPosts = new Map(feeds.flat().map(({ id, text }) => [id, listSentences(text)]));

    expect(storedPosts).toEqual(new Map([...expected.posts].map(([id, post]) => [id, [...post.sentences].sort()])));
  });

  it('show no post to a member whom its author excluded', () => {
    const leakedPosts = phones.flatMap(({ userId, index }) =>
      feeds[index].filter(({ id }) => expected.posts.get(id)?.excludedIds.has(userId)),
    );

    expect(leakedPosts).toEqual([]);
  });

  it('have stored each member’s last like or unlike of the posts that all could see', () => {
    const posts = [...expected.posts].filter(([, { wasRestricted }]) => !wasRestricted);
    const listLikerIds = (likes) => [...likes.keys()].filter((personId) => likes.get(personId));

    expect(posts.map(([id]) => [...findStoredPost(id).likerPersonIds].sort())).toEqual(
      posts.map(([, { likes }]) => listLikerIds(likes).sort()),
    );
  });

  it('have stored each comment once, or kept it as refused', async () => {
    const storedComments = await Promise.all(
      [...expected.posts].map(([postId, { author }]) => fetchItems(author, `/api/posts/${postId}/comments`)),
    );
    const refusedComments = listLeftWrites().map(({ request }) => ({ ...request.path, ...request.body }));
    const listTexts = (comments) =>
      comments.flatMap(({ postId, text }) => (expected.posts.has(postId) ? text : [])).sort();

    expect(listTexts([...storedComments.flat(), ...refusedComments])).toEqual(
      listTexts([...expected.comments.values()]),
    );
  });

  it('have had only writes to a deleted or restricted post refused', () => {
    const isExplained = ({ request: { path } }) =>
      path.postId !== undefined && (expected.posts.get(path.postId)?.wasRestricted ?? true);

    expect(listLeftWrites().filter((write) => !isExplained(write))).toEqual([]);
  });

  it('have stored each message once, in its sender’s order', async () => {
    const storedMessages = await fetchItems(phones[0], `/api/conversations/${model.conversationId}/messages`);
    const groupTexts = (messages) =>
      phones.map(({ userId }) => messages.filter(({ senderId }) => senderId === userId).map(({ text }) => text));

    expect(groupTexts(storedMessages.reverse())).toEqual(groupTexts([...expected.messages.values()]));
  });

  it('have stored every co-host’s changes to the event', async () => {
    const event = await fetchData(phones[0], `/api/events/${model.eventId}`);

    expect({ ...event, notes: listSentences(event.notes) }).toMatchObject({
      ...expected.event,
      notes: [...expected.noteSentences].sort(),
    });
  });

  it('have stored every traveller’s changes to the trip', async () => {
    const trip = await fetchData(phones[0], `/api/trips/${model.tripId}`);

    expect({ ...trip, travellerPersonIds: [...trip.travellerPersonIds].sort() }).toMatchObject({
      ...expected.trip,
      travellerPersonIds: [...expected.travellerIds].sort(),
    });
  });

  it.each([0, 1, 2])('show the server’s data on phone %i', async (index) => {
    const phone = phones[index];
    phone.runtime.writeQueue.store.setState({ writes: [] });
    const postIds = feeds[index].map(({ id }) => id).filter((id) => phone.commentReaders.has(id));
    const messages = await fetchItems(phone, `/api/conversations/${model.conversationId}/messages`);
    const storedData = {
      feed: feeds[index],
      comments: await Promise.all(postIds.map((id) => fetchItems(phone, `/api/posts/${id}/comments`))),
      messages,
      event: await fetchData(phone, `/api/events/${model.eventId}`),
      trip: await fetchData(phone, `/api/trips/${model.tripId}`),
    };
    const readShownData = () => ({
      feed: phone.readFeed()?.items,
      comments: postIds.map((id) => phone.commentReaders.get(id)()?.items),
      messages: phone.readThread()?.items,
      event: phone.readEvent(),
      trip: phone.readTrip(),
    });

    await waitFor(() => expect(readShownData()).toEqual(storedData), { timeout: 5000 });
  });
});
