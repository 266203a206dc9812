import { addDays, format } from 'date-fns';
import { getWriteDefinition } from '../src/sync/definitions';
import { diffBodies } from '../src/sync/edits';
import { createThreadRequest } from '../src/sync/threads';
import { startPhone } from './headlessPhone';
import { createMember } from './renderApp';

const PICNIC = { title: 'Picnic', startsAt: '2031-06-20T16:00:00.000Z', endsAt: '2031-06-20T19:00:00.000Z' };
const LAKE_WEEK = { title: 'Lake week', startDate: '2031-06-18', endDate: '2031-06-21' };

/**
 * Three phones with their screens open, and `expected`: what their users have asked for. Each phone co-hosts one event
 * and travels on one trip, and has a relative without a phone whom only it adds to that trip or removes.
 */
export async function createFamilyModel() {
  const ann = await createMember('Ann');
  const { familyId, familyPath } = ann;
  const [ben, cleo, ...relatives] = await Promise.all(
    ['Ben', 'Cleo', 'Dan', 'Eve', 'Finn'].map((name) => createMember(name, { familyId })),
  );
  const members = [ann, ben, cleo];
  const createResource = async (collection, body) => (await ann.api.post(`${familyPath}/${collection}`, body)).data;
  const event = await createResource('events', { ...PICNIC, coHostIds: [ben.userId, cleo.userId] });
  const travellerPersonIds = members.map(({ personId }) => personId);
  const trip = await createResource('trips', { ...LAKE_WEEK, travellerPersonIds });
  const [{ id: conversationId }] = (await ann.api.get(`${familyPath}/conversations`)).data.items;

  const phones = [];
  for (const [index, member] of members.entries()) {
    const phone = await startPhone(member);
    phones.push(
      Object.assign(phone, {
        index,
        relativeId: relatives[index].personId,
        readFeed: phone.open('listPosts', { path: { familyId }, query: { limit: 100 } }, { isPaged: true }),
        readThread: phone.open('listMessages', createThreadRequest(conversationId), { isPaged: true }),
        readEvent: phone.open('getEvent', { path: { eventId: event.id } }),
        readTrip: phone.open('getTrip', { path: { tripId: trip.id } }),
        commentReaders: new Map(),
      }),
    );
  }

  let tokenCount = 0;
  return {
    phones,
    conversationId,
    eventId: event.id,
    tripId: trip.id,
    /** A sentence that no other step writes, so that its loss or duplication shows. */
    createSentence: () => `Sentence ${++tokenCount}.`,
    expected: {
      posts: new Map(),
      comments: new Map(),
      messages: new Map(),
      event: {},
      noteSentences: [],
      trip: {},
      travellerIds: new Set(travellerPersonIds),
    },
  };
}

const pickItem = (items, choice) => items?.[choice % items.length];

function pickOwnItem(phone, page, choice) {
  return pickItem(
    page?.items.filter(({ authorId, senderId }) => (authorId ?? senderId) === phone.userId),
    choice,
  );
}

/** Queues the difference between what the phone shows and `changes`, as `useEdit` does. */
function queueEdit(phone, operationId, path, shown, changes) {
  const body = diffBodies(shown, changes, getWriteDefinition({ operationId }).textFields);
  if (Object.keys(body).length > 0) phone.enqueue(operationId, { path, body });
}

function pickAudience({ phones }, phone, choice) {
  const otherIds = phones.filter((other) => other !== phone).map(({ userId }) => userId);
  const viewerIds = pickItem([[], [], [otherIds[0]], [otherIds[1]], otherIds], choice);
  return { audience: viewerIds.length > 0 ? 'selected' : 'all', viewerIds };
}

function listExcludedIds({ phones }, author, { audience, viewerIds }) {
  const otherIds = phones.filter((other) => other !== author).map(({ userId }) => userId);
  return audience === 'all' ? [] : otherIds.filter((userId) => !viewerIds.includes(userId));
}

/** Each action takes the model, a phone and a random natural number, and acts only on what that phone shows. */
export const ACTIONS = {
  createPost(model, phone, choice) {
    const body = { text: model.createSentence(), ...pickAudience(model, phone, choice) };
    const postId = phone.enqueue('createPost', { path: { familyId: phone.familyId }, body });
    const excludedIds = new Set(listExcludedIds(model, phone, body));
    const post = { author: phone, sentences: [body.text], excludedIds, likes: new Map() };
    model.expected.posts.set(postId, { ...post, wasRestricted: body.audience === 'selected' });
  },

  editPostText(model, phone, choice) {
    const post = pickOwnItem(phone, phone.readFeed(), choice);
    if (!post) return;
    const sentence = model.createSentence();
    queueEdit(phone, 'updatePost', { postId: post.id }, post, { text: `${post.text} ${sentence}` });
    model.expected.posts.get(post.id)?.sentences.push(sentence);
  },

  editPostAudience(model, phone, choice) {
    const post = pickOwnItem(phone, phone.readFeed(), choice);
    const expectedPost = model.expected.posts.get(post?.id);
    if (!expectedPost) return;
    const audience = pickAudience(model, phone, choice);
    queueEdit(phone, 'updatePost', { postId: post.id }, post, audience);
    const [shownIds, editedIds] = [post, audience].map((each) => listExcludedIds(model, phone, each));
    const keptIds = editedIds.filter((id) => !shownIds.includes(id) || expectedPost.excludedIds.has(id));
    Object.assign(expectedPost, { excludedIds: new Set(keptIds), wasRestricted: true });
  },

  deletePost(model, phone, choice) {
    const post = pickOwnItem(phone, phone.readFeed(), choice);
    if (!post) return;
    phone.enqueue('deletePost', { path: { postId: post.id } });
    model.expected.posts.delete(post.id);
  },

  toggleLike(model, phone, choice) {
    const post = pickItem(phone.readFeed()?.items, choice);
    if (!post) return;
    const isLiked = !post.likerPersonIds.includes(phone.personId);
    phone.enqueue(isLiked ? 'likePost' : 'unlikePost', { path: { postId: post.id } });
    model.expected.posts.get(post.id)?.likes.set(phone.personId, isLiked);
  },

  createComment(model, phone, choice) {
    const postId = pickItem(phone.readFeed()?.items, choice)?.id;
    if (!postId) return;
    const text = model.createSentence();
    const commentId = phone.enqueue('createComment', { path: { postId }, body: { text } });
    model.expected.comments.set(commentId, { postId, text });
    if (phone.commentReaders.has(postId)) return;
    phone.commentReaders.set(postId, phone.open('listComments', { path: { postId } }, { isPaged: true }));
  },

  sendMessage(model, phone) {
    const text = model.createSentence();
    const messageId = phone.enqueue('sendMessage', { path: { conversationId: model.conversationId }, body: { text } });
    model.expected.messages.set(messageId, { senderId: phone.userId, text });
  },

  deleteMessage(model, phone, choice) {
    const message = pickOwnItem(phone, phone.readThread(), choice);
    if (!message) return;
    phone.enqueue('deleteMessage', { path: { messageId: message.id } });
    model.expected.messages.delete(message.id);
  },

  async discardCreate({ expected }, phone, choice) {
    const creates = phone.listWrites().filter(({ operationId }) => ['createPost', 'sendMessage'].includes(operationId));
    const write = pickItem(creates, choice);
    if (!write) return;
    await phone.runtime.writeQueue.discard(write);
    [expected.posts, expected.messages].forEach((resources) => resources.delete(write.createdId));
  },

  /** All three append to `notes`, and each changes a field of its own. */
  editEvent(model, phone) {
    const event = phone.readEvent();
    if (!event) return;
    const sentence = model.createSentence();
    const ownChanges = { [['title', 'place', 'budgetNote'][phone.index]]: sentence };
    const changes = { ...ownChanges, notes: `${event.notes} ${sentence}`.trim() };
    queueEdit(phone, 'updateEvent', { eventId: model.eventId }, event, changes);
    Object.assign(model.expected.event, ownChanges);
    model.expected.noteSentences.push(sentence);
  },

  editTrip(model, phone, choice) {
    const trip = phone.readTrip();
    if (!trip) return;
    const shiftDate = (date, dayCount) => format(addDays(`${date}T12:00`, dayCount), 'yyyy-MM-dd');
    const ownChanges = [
      { title: model.createSentence() },
      { startDate: shiftDate(trip.startDate, -1) },
      { endDate: shiftDate(trip.endDate, 1) },
    ][phone.index];
    const wasTravelling = trip.travellerPersonIds.includes(phone.relativeId);
    const isToggled = choice % 2 === 0;
    const travellerPersonIds = wasTravelling
      ? trip.travellerPersonIds.filter((id) => id !== phone.relativeId)
      : [...trip.travellerPersonIds, phone.relativeId];
    const changes = { ...ownChanges, ...(isToggled && { travellerPersonIds }) };
    queueEdit(phone, 'updateTrip', { tripId: model.tripId }, trip, changes);
    Object.assign(model.expected.trip, ownChanges);
    if (isToggled) model.expected.travellerIds[wasTravelling ? 'delete' : 'add'](phone.relativeId);
  },

  goOffline: (_model, phone) => phone.goOffline(),
  goOnline: (_model, phone) => phone.goOnline(),
  loseResponse: (_model, phone) => void (phone.network.lostResponseCount += 1),
  /** Requests fail before they reach the server, and the app has not been told yet. */
  dropRequests: (_model, phone) => void (phone.network.isOnline = false),
  retryNow: (_model, phone) => phone.runtime.writeQueue.flush(),
  restart: (_model, phone) => phone.restart(),
};
