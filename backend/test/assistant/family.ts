import { answerQuestion } from '../../src/services/assistant/answerQuestion.js';
import { addManagedProfile, createEvent, createTrip, createTripItem } from '../support/planning.js';
import { createTestApp } from '../support/testApp.js';

/** Posts a question to a conversation, the family's by default, and resolves to the newest message after it. */
export async function askWren(member, text, conversationId?) {
  const id =
    conversationId ??
    (await member.get(`${member.familyPath}/conversations`)).body.items.find(({ kind }) => kind === 'family').id;
  await member.post(`/api/conversations/${id}/messages`, { text: `@Wren ${text}` });
  return (await member.get(`/api/conversations/${id}/messages?limit=1`)).body.items[0];
}

/** Resolves to a function that sends its texts in a fresh family conversation, and returns the last reply. */
export async function createReplyGetter({ app, asker }) {
  // The phrasings' expected replies count weeks from Monday.
  app.database.run('UPDATE users SET first_weekday = 1');
  const [conversation] = (await asker.get(`${asker.familyPath}/conversations`)).body.items;
  return (...texts) => {
    app.database.run('DELETE FROM assistant_states');
    return texts.map((text) => answerQuestion(app.context, asker.userId, conversation.id, text).text).at(-1);
  };
}

function addRelationship(member, type, from, to, coupleStatus?) {
  return member.post(`${member.familyPath}/relationships`, {
    type,
    fromPersonId: from.personId,
    toPersonId: to.personId,
    coupleStatus,
  });
}

export async function addParents(member, parents, children) {
  for (const parent of parents) for (const child of children) await addRelationship(member, 'parent', parent, child);
}

export function addCouple(member, [first, second], coupleStatus = 'married') {
  return addRelationship(member, 'partner', first, second, coupleStatus);
}

export function getInstantAtHour(date, hour) {
  return { startsAt: `${date}T${hour}:00:00Z`, endsAt: `${date}T${hour + 3}:00:00Z` };
}

export async function setAnswers(event, guestsByAnswer) {
  for (const [answer, guests] of Object.entries(guestsByAnswer))
    for (const guest of guests) await guest.put(`${event.path}/rsvps/${guest.personId}`, { answer });
}

/** Resolves to the items of a new wish list. */
export async function addWishes(owner, titles) {
  const { body: list } = await owner.post(`${owner.familyPath}/wish-lists`, { title: 'Birthday' });
  const items = [];
  for (const title of titles) items.push((await owner.post(`/api/wish-lists/${list.id}/items`, { title })).body);
  return items;
}

/**
 * On Tuesday 1 June 2027. Rose is the parent of Helen and Tom; Helen and Walter of Emma and Claire; Emma
 * and Daniel of Lily and Noah. June is Walter's former partner.
 */
export async function createHartleys() {
  const app = await createTestApp();
  const emma = await app.addMember('Emma Hartley', { birthDate: '1985-12-21' });
  const { familyId, familyPath } = emma;
  const addMember = (name, birthDate) => app.addMember(name, { familyId, birthDate });
  const daniel = await addMember('Daniel Hartley', '1984-03-15');
  const helen = await addMember('Helen Hartley', '1958-05-11');
  const walter = await addMember('Walter Hartley', '1955-06-06');
  const claire = await addMember('Claire Hartley', '1991-07-12');
  const tom = await addMember('Tom Whitfield', '1966-09-07');
  const zoe = await addMember('Zoë Müller', '--10-02');
  const lily = addManagedProfile(app, emma, 'Lily Hartley', { birthDate: '2018-06-29' });
  const noah = addManagedProfile(app, emma, 'Noah Hartley', { birthDate: '2021-03-09' });
  const rose = addManagedProfile(app, emma, 'Rose Whitfield', {
    kind: 'memorial',
    isDeceased: 1,
    birthDate: '1931-02-20',
    deathDate: '2024-01-05',
  });
  const june = addManagedProfile(app, emma, 'June Alvarez', { kind: 'placeholder', birthDate: '1957-11-03' });

  await addParents(emma, [rose], [helen, tom]);
  await addParents(emma, [helen, walter], [emma, claire]);
  await addParents(emma, [emma, daniel], [lily, noah]);
  await addCouple(emma, [helen, walter]);
  await addCouple(emma, [emma, daniel]);
  await addCouple(emma, [walter, june], 'former');

  const picnic = await createEvent(emma, {
    title: 'Summer picnic',
    place: 'High Park',
    notes: 'Bring a blanket.',
    ...getInstantAtHour('2027-06-12', 13),
  });
  await createEvent(daniel, {
    title: 'Lily’s piano recital',
    place: 'Maple School',
    ...getInstantAtHour('2027-07-03', 10),
  });
  await createEvent(helen, { title: 'Thanksgiving dinner', place: 'The farm', ...getInstantAtHour('2027-10-11', 17) });
  await setAnswers(picnic, { yes: [helen, walter], maybe: [tom], no: [claire] });

  const trip = await createTrip(emma, [emma, tom, helen]);
  await createTripItem(tom, trip);
  const stay = {
    kind: 'lodging',
    localStart: '2027-06-18T15:00',
    startTimeZone: 'America/Edmonton',
    localEnd: '2027-06-21T11:00',
  };
  await createTripItem(tom, trip, { ...stay, title: 'Larch Lodge' });
  await createTripItem(emma, trip, { ...stay, title: 'Pine Cabin', personIds: [emma.personId, helen.personId] });

  const [wishItem] = await addWishes(walter, ['Tulip bulbs']);

  const prompts = (await helen.get('/api/prompts')).body.items;
  const schoolPrompt = prompts.find(({ theme }) => theme === 'school');
  await helen.post(`${familyPath}/answers`, {
    promptId: schoolPrompt.id,
    subjectPersonId: helen.personId,
    text: 'We walked two miles through the snow.',
  });
  await walter.post(`${familyPath}/posts`, { text: 'I sailed to the island at dawn.', audience: 'all' });
  await helen.post(`${familyPath}/journals`, {
    title: 'Sunday bread recipe',
    bodyHtml: '<p>Knead the dough for ten minutes.</p>',
    visibility: 'shared',
  });

  return {
    app,
    asker: emma,
    familyId,
    familyPath,
    emma,
    daniel,
    helen,
    walter,
    claire,
    tom,
    zoe,
    picnic,
    trip,
    wishItem,
  };
}
