import { randomUUID } from 'node:crypto';
import { insertGuardian } from '../../src/db/repositories/guardians.js';
import { insertPerson } from '../../src/db/repositories/people.js';
import { personChanged } from '../../src/services/families/events.js';
import { createTestFamily, TEST_START_TIME } from '../support/testApp.js';

// For a birthday on 10 June, in UTC. Tests start on 1 June 2027.
export const OPENS_AT = '2027-06-03T00:00:00.000Z';
export const REMINDS_AT = '2027-06-09T08:00:00.000Z';
export const DELIVERS_AT = '2027-06-10T08:00:00.000Z';

/** The test family and Walter, who turns 72 on 10 June. */
export async function createBirthdayFamily(profile = {}, options = {}) {
  const family = await createTestFamily(options);
  const walter = await family.app.addMember('Walter Hartley', {
    familyId: family.familyId,
    birthDate: '1955-06-10',
    ...profile,
  });
  return { ...family, walter };
}

export async function listCards(member, query = '') {
  return (await member.get(`${member.familyPath}/cards${query}`)).body.items;
}

/** The member's newest card, with its entries. */
export async function getLatestCard(member) {
  const [{ id }] = await listCards(member);
  return { ...(await member.get(`/api/cards/${id}`)).body, path: `/api/cards/${id}` };
}

export async function createOpenCard(profile = {}, options = {}) {
  const family = await createBirthdayFamily(profile, options);
  await family.app.setTime(OPENS_AT);
  return { ...family, card: await getLatestCard(family.ann) };
}

export async function signCard(member, card, fields = {}) {
  const response = await member.post(`${card.path}/entries`, { kind: 'text', text: 'Happy birthday!', ...fields });
  return { ...response, path: `/api/card-entries/${response.body.id}` };
}

export async function listCardNotifications(member) {
  const { body } = await member.get('/api/notifications');
  return body.items.filter(({ target }) => target.type === 'card').map(({ kind }) => kind);
}

/** Updates `columns` of `personId` and raises `personChanged`. */
export async function changePerson({ context }, personId, columns) {
  for (const [column, value] of Object.entries(columns)) {
    context.database.run(`UPDATE people SET ${column} = :value WHERE id = :personId`, { value, personId });
  }
  context.jobs.raise(personChanged, { personId });
  await context.jobs.runDueJobs();
}

export async function addProfile(app, guardian, { kind, name = 'Lily', birthDate = '2020-06-10', deathDate = null }) {
  const id = randomUUID();
  const { familyId, userId } = guardian;
  const flags = { isDeceased: Number(kind === 'memorial'), isAdmin: 0 };
  insertPerson(app.database, {
    id,
    familyId,
    userId: null,
    kind,
    name,
    birthDate,
    deathDate,
    ...flags,
    createdAt: TEST_START_TIME,
  });
  insertGuardian(app.database, { personId: id, userId });
  await changePerson(app, id, {});
  return id;
}
