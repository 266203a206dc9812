/**
 * Parameters with the demo family's content for every route that needs any, for the render tests and the screenshots.
 * `emma` is that member's session, with an `api` whose calls resolve to the response body.
 */
export async function loadDemoRouteParams(emma) {
  const get = (path) => emma.api.get(`/api${path}`);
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
  const invite = await emma.api.post(`/api/families/${emma.familyId}/invites`, { relationType: 'child' });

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
    gedcomImportId: (await list('/gedcom-imports'))[0].id,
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
    PersonJournals: { personId: helenId },
    TripItemForm: { trip, kind: 'flight' },
    GiftIdeaForm: { personId: helenId },
    EnterCode: { purpose: 'signIn' },
  };
  return (route) => ({ ...params, ...specialParams[route] });
}
