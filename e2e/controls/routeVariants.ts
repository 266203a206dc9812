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

const createVariants = (name, values) => values.map((value) => ({ [name]: value }));
const createIdVariants = (name, items) => items.map(({ id }) => ({ [name]: id }));

/** Maps each route to the params that `user` can open: one per resource, and one per person `kind`. */
export async function loadContentVariants(user) {
  const list = async (path) => (await user.api.get(user.familyPath + path)).items;

  const today = new Date().toISOString().slice(0, 10);
  const nextYear = `${new Date().getFullYear() + 1}-${today.slice(5, 8)}01`;
  const entries = await list(`/calendar-entries?from=${today}&to=${nextYear}`);
  const listTargets = (isListed) => entries.filter(isListed).map(({ target }) => target);
  const { people } = await user.api.get(`${user.familyPath}/tree`);
  const findPeople = (names) =>
    createIdVariants(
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
    Event: createIdVariants(
      'eventId',
      listTargets(({ kind }) => kind === 'event'),
    ),
    GiftDraw: createIdVariants(
      'eventId',
      listTargets(({ isGiftExchange }) => isGiftExchange),
    ),
    Trip: createIdVariants(
      'tripId',
      listTargets(({ kind }) => kind === 'trip'),
    ),
    WishList: createIdVariants('wishListId', wishLists.flat()),
    BirthdayCard: createIdVariants('cardId', cards),
    PostDetail: createIdVariants('postId', [posts[0], ownPost]),
    EditPost: createIdVariants('postId', [ownPost]),
    EditCardEntry: openCard.entries
      .filter(({ canEdit }) => canEdit)
      .slice(0, 1)
      .map(({ id }) => ({ entryId: id })),
    Conversation: createIdVariants('conversationId', await list('/conversations')),
    Journal: createIdVariants('journalId', await list('/journals')),
    TimeCapsule: createIdVariants('timeCapsuleId', await list('/time-capsules')),
    Order: createIdVariants('orderId', (await user.api.get('/api/orders')).items),
  };
}

/** Maps each form route to the params for creating each resource kind and for editing `organizer`'s content. */
export async function loadEditingVariants(organizer, getParams) {
  const fetchResource = (path) => organizer.api.get(`/api${path}`);
  const { eventId, tripId, wishListId, timeCapsuleId, journalId } = getParams();
  const trip = await fetchResource(`/trips/${tripId}`);
  const ownTripItem = trip.items.find(({ personIds }) => personIds.includes(organizer.personId));
  const list = await fetchResource(`/wish-lists/${wishListId}`);
  const capsule = await fetchResource(`/time-capsules/${timeCapsuleId}`);
  const { people } = await organizer.api.get(`${organizer.familyPath}/tree`);
  const { chapters } = await fetchResource(`/people/${organizer.personId}/biography`);
  const { items: answers } = await fetchResource(
    `/families/${organizer.familyId}/answers?subjectPersonId=${organizer.personId}`,
  );
  const answer = answers.find(({ authorId }) => authorId === organizer.userId);
  const findPerson = (kind) => ({ personId: people.find((person) => person.kind === kind).id });

  return {
    Prompt: [{}, { promptId: answer.promptId }],
    AnswerEditor: [{}, { promptId: answer.promptId, answer }],
    PersonJournals: [{}, { personId: organizer.personId }],
    Ticket: [{}, { tripItemId: ownTripItem.id }],
    NewProfile: createVariants('kind', ['child', 'pet', 'memorial']),
    BiographyChapter: [{}, { personId: organizer.personId, theme: chapters[0].theme }],
    ChapterEditor: [{ personId: organizer.personId, subjectName: 'Emma', chapter: chapters[0] }],
    EventForm: [{}, { event: await fetchResource(`/events/${eventId}`) }],
    TripForm: [{}, { trip }],
    TripItemForm: [
      ...createVariants('kind', ['flight', 'lodging', 'activity']),
      { kind: ownTripItem.kind, item: ownTripItem },
    ],
    WishListForm: [{}, { list }],
    WishItemForm: [{}, { item: list.items[0] }],
    JournalEditor: [{}, { journal: await fetchResource(`/journals/${journalId}`) }],
    TimeCapsuleForm: [{}, { capsule }],
    TimeCapsuleItem: [...createVariants('kind', ['letter', 'photo', 'audio', 'video']), { item: capsule.items[0] }],
    NewOrder: createVariants('product', ['photoBook', 'bioBook', 'card', 'calendar']),
    AddRelative: createVariants('relation', ['sibling', 'parent', 'child', 'partner']),
    EditPerson: [{}, ...['child', 'memorial', 'placeholder'].map(findPerson)],
    Invite: [{}, findPerson('placeholder')],
    // A long `secondsPerSlide` prevents an automatic slide change from being recorded as a tap's effect.
    Slideshow: [{ secondsPerSlide: 3600 }],
  };
}
