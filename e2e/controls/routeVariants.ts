/** Routes whose controls depend on the admin role or on premium. */
const ROLE_DEPENDENT_ROUTES = [
  'Home',
  'You',
  'Settings',
  'FamilySettings',
  'GedcomImport',
  'Premium',
  'Vault',
  'TimeCapsules',
  'Yearbooks',
  'FamilyTv',
  'Shop',
];

const toVariants = (name, values) => values.map((value) => ({ [name]: value }));
const toIdVariants = (name, items) => items.map(({ id }) => ({ [name]: id }));

/** Maps each route to the params that `user` can open: one per resource, and one per person `kind`. */
export async function loadContentVariants(user) {
  const list = async (path) => (await user.api.get(user.familyPath + path)).items;

  const today = new Date().toISOString().slice(0, 10);
  const nextYear = `${new Date().getFullYear() + 1}-${today.slice(5, 8)}01`;
  const entries = await list(`/calendar-entries?from=${today}&to=${nextYear}`);
  const listTargets = (isListed) => entries.filter(isListed).map(({ target }) => target);
  const { people } = await user.api.get(`${user.familyPath}/tree`);
  const findPeople = (names) =>
    toIdVariants(
      'personId',
      people.filter(({ name }) => names.includes(name.split(' ')[0])),
    );
  const posts = await list('/posts');
  const ownPost = posts.find(({ authorId }) => authorId === user.userId);
  const cards = await list('/cards');
  const openCard = await user.api.get(`/api/cards/${cards.find(({ status }) => status === 'open').id}`);
  const wishListOwners = findPeople(['Emma', 'Walter', 'Lily']);
  const wishLists = await Promise.all(wishListOwners.map(({ personId }) => list(`/wish-lists?personId=${personId}`)));

  return {
    ...Object.fromEntries(ROLE_DEPENDENT_ROUTES.map((name) => [name, [{}]])),
    PersonProfile: findPeople(['Emma', 'Claire', 'Marcus', 'Lily', 'Rose', 'Biscuit', 'June']),
    WishLists: wishListOwners,
    Biography: findPeople(['Emma', 'Helen', 'Rose']),
    Event: toIdVariants(
      'eventId',
      listTargets(({ kind }) => kind === 'event'),
    ),
    GiftDraw: toIdVariants(
      'eventId',
      listTargets(({ isGiftExchange }) => isGiftExchange),
    ),
    Trip: toIdVariants(
      'tripId',
      listTargets(({ kind }) => kind === 'trip'),
    ),
    WishList: toIdVariants('wishListId', wishLists.flat()),
    BirthdayCard: toIdVariants('cardId', cards),
    PostDetail: toIdVariants('postId', [posts[0], ownPost]),
    EditPost: toIdVariants('postId', [ownPost]),
    EditCardEntry: openCard.entries
      .filter(({ canEdit }) => canEdit)
      .slice(0, 1)
      .map(({ id }) => ({ entryId: id })),
    Conversation: toIdVariants('conversationId', await list('/conversations')),
    Journal: toIdVariants('journalId', await list('/journals')),
    TimeCapsule: toIdVariants('timeCapsuleId', await list('/time-capsules')),
    Order: toIdVariants('orderId', (await user.api.get('/api/orders')).items),
  };
}

/** Maps each form route to the params for creating each resource kind and for editing `organizer`'s content. */
export async function loadEditingVariants(organizer, getParams) {
  const get = (path) => organizer.api.get(`/api${path}`);
  const { eventId, tripId, wishListId, timeCapsuleId, journalId } = getParams();
  const trip = await get(`/trips/${tripId}`);
  const ownTripItem = trip.items.find(({ personIds }) => personIds.includes(organizer.personId));
  const list = await get(`/wish-lists/${wishListId}`);
  const capsule = await get(`/time-capsules/${timeCapsuleId}`);
  const { people } = await organizer.api.get(`${organizer.familyPath}/tree`);
  const { chapters } = await get(`/people/${organizer.personId}/biography`);
  const { items: answers } = await get(`/families/${organizer.familyId}/answers?subjectPersonId=${organizer.personId}`);
  const answer = answers.find(({ authorId }) => authorId === organizer.userId);
  const findPerson = (kind) => ({ personId: people.find((person) => person.kind === kind).id });

  return {
    Prompt: [{}, { promptId: answer.promptId }],
    AnswerEditor: [{}, { promptId: answer.promptId, answer }],
    PersonJournals: [{}, { personId: organizer.personId }],
    Ticket: [{}, { tripItemId: ownTripItem.id }],
    NewProfile: toVariants('kind', ['child', 'pet', 'memorial']),
    BiographyChapter: [{}, { personId: organizer.personId, theme: chapters[0].theme }],
    ChapterEditor: [{ personId: organizer.personId, subjectName: 'Emma', chapter: chapters[0] }],
    EventForm: [{}, { event: await get(`/events/${eventId}`) }],
    TripForm: [{}, { trip }],
    TripItemForm: [
      ...toVariants('kind', ['flight', 'lodging', 'activity']),
      { kind: ownTripItem.kind, item: ownTripItem },
    ],
    WishListForm: [{}, { list }],
    WishItemForm: [{}, { item: list.items[0] }],
    JournalEditor: [{}, { journal: await get(`/journals/${journalId}`) }],
    TimeCapsuleForm: [{}, { capsule }],
    TimeCapsuleItem: [...toVariants('kind', ['letter', 'photo', 'audio', 'video']), { item: capsule.items[0] }],
    NewOrder: toVariants('product', ['photoBook', 'bioBook', 'card', 'calendar']),
    AddRelative: toVariants('relation', ['sibling', 'parent', 'child', 'partner']),
    EditPerson: [{}, ...['child', 'memorial', 'placeholder'].map(findPerson)],
    Invite: [{}, findPerson('placeholder')],
    // A long `secondsPerSlide` prevents an automatic slide change from being recorded as a tap's effect.
    Slideshow: [{ secondsPerSlide: 3600 }],
  };
}
