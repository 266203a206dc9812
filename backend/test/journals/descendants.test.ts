import { describe, expect, it } from 'vitest';
import { buildGedcom, importFile } from '../gedcom/support.js';
import { createTreeBuilder, finalizeDeath, listNotificationKinds } from '../people/support.js';
import { createTestFamily } from '../support/testApp.js';

/** Ann's journal. Ben is her grandchild through a placeholder, Cleo her partner and Dan her sibling. */
async function createDescendantsJournal() {
  const family = await createTestFamily();
  const { app, ann, ben, cleo, dan, familyId, familyPath } = family;
  const eve = await app.addMember('Eve', { familyId });
  const tree = createTreeBuilder(ann, [ben, cleo, dan, eve]);
  await tree.addParent('Ann', 'Child');
  await tree.addParent('Child', 'Ben');
  await tree.addPartner('Ann', 'Cleo');
  await tree.addParent('Gran', 'Ann');
  await tree.addParent('Gran', 'Dan');
  const content = { title: 'For later', bodyHtml: '<p>Dear all</p>', visibility: 'descendants' };
  const { body: journal } = await ann.post(`${familyPath}/journals`, content);

  async function listReadersAfterDeath() {
    await finalizeDeath(app, ann, cleo, dan);
    const names = [];
    for (const member of [ben, cleo, dan, eve]) {
      if ((await member.get(`/api/journals/${journal.id}`)).status === 200) names.push(member.name);
    }
    return names;
  }

  const mergePeople = (member, keptName, duplicateName) =>
    member.post(`/api/people/${tree.ids[keptName]}/merge`, { duplicatePersonId: tree.ids[duplicateName] });
  return { ...family, eve, tree, journal, listReadersAfterDeath, mergePeople };
}

describe('a descendants journal', () => {
  it('is invisible to a descendant while the owner lives', async () => {
    const { ben, journal, familyPath } = await createDescendantsJournal();

    expect((await ben.get(`/api/journals/${journal.id}`)).status).toBe(404);
    expect((await ben.get(`${familyPath}/journals`)).body.items).toEqual([]);
  });

  it('becomes visible to the grandchild only, not to guardians who are no descendants', async () => {
    const { listReadersAfterDeath } = await createDescendantsJournal();

    expect(await listReadersAfterDeath()).toEqual(['Ben']);
  });

  it('notifies only its readers when it opens', async () => {
    const { ben, cleo, listReadersAfterDeath } = await createDescendantsJournal();

    await listReadersAfterDeath();

    expect(await listNotificationKinds(ben)).toContain('journalUnlocked');
    expect(await listNotificationKinds(cleo)).not.toContain('journalUnlocked');
  });

  it('is hidden again when the owner cancels the death report', async () => {
    const { ann, ben, journal, listReadersAfterDeath } = await createDescendantsJournal();
    await listReadersAfterDeath();

    await ann.delete(`/api/people/${ann.personId}/death-report`);

    expect((await ben.get(`/api/journals/${journal.id}`)).status).toBe(404);
  });

  it('does not make the owner’s private journal visible', async () => {
    const { ann, ben, familyPath, listReadersAfterDeath } = await createDescendantsJournal();
    await ann.post(`${familyPath}/journals`, { title: 'Diary', bodyHtml: '', visibility: 'private' });

    await listReadersAfterDeath();

    expect((await ben.get(`${familyPath}/journals`)).body.items).toMatchObject([{ title: 'For later' }]);
  });

  it('lists its prospective readers for the owner', async () => {
    const { ann, familyPath } = await createDescendantsJournal();

    const { body } = await ann.get(`${familyPath}/descendants`);

    expect(body.items.map((person) => person.name)).toEqual(['Child', 'Ben']);
  });

  it.each([
    ['ann', ['Ben', 'Eve']],
    ['ben', ['Ben', 'Eve']],
    ['eve', ['Ben']],
    ['dan', ['Ben']],
  ])('after %s adds Eve as a grandchild, is read by %j', async (authorName, expected) => {
    const legacy = await createDescendantsJournal();

    await legacy.tree.addParent('Child', 'Eve', { author: legacy[authorName] });

    expect(await legacy.listReadersAfterDeath()).toEqual(expected);
  });

  it('counts an edge once the owner saves again', async () => {
    const { ann, eve, tree, journal, listReadersAfterDeath } = await createDescendantsJournal();
    await tree.addParent('Ann', 'Eve', { author: eve });

    await ann.put(`/api/journals/${journal.id}`, journal);

    expect(await listReadersAfterDeath()).toEqual(['Ben', 'Eve']);
  });

  it('stays hidden from a member who imports themselves as a child', async () => {
    const { ann, eve, listReadersAfterDeath } = await createDescendantsJournal();
    const file = buildGedcom(['0 @I1@ INDI', '0 @I2@ INDI', '0 @F1@ FAM', '1 WIFE @I1@', '1 CHIL @I2@']);

    await importFile(
      eve,
      file,
      [ann, eve].map(({ personId }, index) => ({ index, personId })),
    );

    expect(await listReadersAfterDeath()).toEqual(['Ben']);
  });

  it('stays hidden from a member who merges themselves with a descendant', async () => {
    const { eve, mergePeople, listReadersAfterDeath } = await createDescendantsJournal();

    await mergePeople(eve, 'Eve', 'Child');

    expect(await listReadersAfterDeath()).toEqual(['Ben']);
  });

  it('keeps its reader when a merge replaces a counted edge with an uncounted one', async () => {
    const { eve, tree, mergePeople, listReadersAfterDeath } = await createDescendantsJournal();
    await tree.addParent('Ann', 'Copy', { author: eve });
    await tree.addParent('Copy', 'Eve', { author: eve });

    await mergePeople(eve, 'Copy', 'Child');

    expect(await listReadersAfterDeath()).toEqual(['Ben']);
  });

  it('becomes visible to a member whom the owner merges with a descendant', async () => {
    const { ann, mergePeople, listReadersAfterDeath } = await createDescendantsJournal();

    await mergePeople(ann, 'Eve', 'Child');

    expect(await listReadersAfterDeath()).toEqual(['Ben', 'Eve']);
  });
});
