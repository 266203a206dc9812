import { seedDemo } from '../../dev/demo/seedDemo.js';
import { createTestApp } from './testApp.js';

/** Fills the app with the demo family, which has content of every kind, and signs Emma in. */
export async function seedDemoFamily(app) {
  await seedDemo(app.context, app.clock);
  await app.setTime(new Date().toISOString());
  return signInAs(app, 'emma@example.com');
}

export async function signInAs(app, email) {
  const { body } = await app.anonymous.post('/dev/sessions', { email });
  return { ...body, ...app.createClient(body.token), email, familyPath: `/api/families/${body.familyId}` };
}

/** The demo family, plus the rows of the tables that the demo leaves empty. */
export async function createDemoApp(options = {}) {
  const app = await createTestApp({ now: null, ...options });
  const emma = await seedDemoFamily(app);
  const tom = await signInAs(app, 'tom@example.com');
  await emma.post('/api/reports', { resource: { type: 'person', id: tom.personId }, reason: 'Tells the same joke' });
  await emma.post('/api/archive');
  const gedcom = '0 HEAD\n1 GEDC\n2 VERS 5.5.1\n0 @I1@ INDI\n1 NAME Ada /Oak/\n0 TRLR\n';
  await emma.request('POST', `${emma.familyPath}/gedcom-imports`, Buffer.from(gedcom), {
    'content-type': 'application/octet-stream',
  });
  return { app, emma };
}

export function listTables(database) {
  return database.pluck(
    `SELECT name FROM pragma_table_list WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY name`,
  );
}

/** Every row of every table, as text. */
export function dumpRows(database) {
  return listTables(database).flatMap((table) =>
    database.all(`SELECT * FROM ${table}`).map((row) => `${table} ${JSON.stringify(row)}`),
  );
}

export function listIds(database, table) {
  return database.pluck(`SELECT id FROM ${table} ORDER BY rowid`);
}
