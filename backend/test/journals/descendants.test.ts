import { describe, expect, it } from 'vitest';
import { buildGedcom, importFile } from '../gedcom/support.js';
import {
  advanceDays,
  createProfile,
  createTreeBuilder,
  decideRequest,
  finalizeDeath,
  joinByInvite,
  listAccessRequests,
  listNotificationKinds,
} from '../people/support.js';
import { recordChanges } from '../support/changes.js';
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
  const canRead = async (member) => (await member.get(`/api/journals/${journal.id}`)).status === 200;
  return { ...family, canRead, eve, tree, journal, listReadersAfterDeath, mergePeople };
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

  it('pages the descendants, nearest generation first', async () => {
    const { ann, familyPath } = await createDescendantsJournal();
    const { body: firstPage } = await ann.get(`${familyPath}/descendants?limit=1`);

    const { body } = await ann.get(`${familyPath}/descendants?limit=1&cursor=${firstPage.nextCursor}`);

    expect(body).toMatchObject({ items: [{ name: 'Ben', relation: 'grandchild' }], nextCursor: null });
  });

  it('admits only the readerIds that its owner confirmed', async () => {
    const { ann, tree, familyPath } = await createDescendantsJournal();
    const input = { title: 'Second', bodyHtml: '', visibility: 'descendants', readerIds: [tree.ids.Child] };
    const { body: journal } = await ann.post(`${familyPath}/journals`, input);

    expect((await ann.get(`/api/journals/${journal.id}/readers`)).body.items).toMatchObject([
      { personName: 'Child', status: 'approved' },
      { personName: 'Ben', status: 'pending' },
    ]);
  });

  it.each(['ann', 'ben', 'eve'])('gains no reader when %s adds a grandchild', async (authorName) => {
    const family = await createDescendantsJournal();

    await family.tree.addParent('Child', 'Eve', { author: family[authorName] });

    expect(await family.listReadersAfterDeath()).toEqual(['Ben']);
  });

  it('gains no reader when the owner saves again', async () => {
    const { ann, eve, tree, journal, listReadersAfterDeath } = await createDescendantsJournal();
    await tree.addParent('Ann', 'Eve', { author: eve });

    await ann.put(`/api/journals/${journal.id}`, journal);

    expect(await listReadersAfterDeath()).toEqual(['Ben']);
  });

  it('notifies its owner of a new descendant', async () => {
    const { ann, eve, tree } = await createDescendantsJournal();

    await tree.addParent('Ann', 'Eve', { author: eve });

    expect(await listNotificationKinds(ann)).toContain('accessRequested');
  });

  it('shows a request to nobody but its living owner', async () => {
    const { app, ben, eve, tree } = await createDescendantsJournal();
    const listChanges = recordChanges(app);

    await tree.addParent('Ann', 'Eve', { author: eve });

    for (const member of [ben, eve]) {
      expect(await listAccessRequests(member)).toEqual([]);
      expect(await listNotificationKinds(member)).toEqual([]);
      expect(listChanges(member).filter(({ type }) => type !== 'person')).toEqual([]);
    }
  });

  it('is read by a descendant whom the owner admits', async () => {
    const { ann, eve, tree, listReadersAfterDeath } = await createDescendantsJournal();
    await tree.addParent('Ann', 'Eve', { author: eve });

    await decideRequest(ann, 'Eve');

    expect(await listReadersAfterDeath()).toEqual(['Ben', 'Eve']);
  });

  it('drops the request of a descendant whose edge is deleted', async () => {
    const { ann, eve, tree } = await createDescendantsJournal();
    const { body: edge } = await tree.addParent('Ann', 'Eve', { author: eve });

    await ann.delete(`/api/relationships/${edge.id}`);

    expect(await listAccessRequests(ann)).toEqual([]);
  });

  it('keeps a reader whose edges another member deletes', async () => {
    const { ben, dan, listReadersAfterDeath } = await createDescendantsJournal();
    const [{ relationship }] = (await dan.get(`/api/people/${ben.personId}`)).body.relatives;

    await dan.delete(`/api/relationships/${relationship.id}`);

    expect(await listReadersAfterDeath()).toEqual(['Ben']);
  });

  it.each([
    ['ann', true],
    ['cleo', false],
  ])('after an invite by %s for a placeholder reader, is readable: %s', async (inviterName, expected) => {
    const family = await createDescendantsJournal();
    const invitee = await joinByInvite(family.app, family[inviterName], 'Fay', family.tree.ids.Child);

    await family.listReadersAfterDeath();

    expect(await family.canRead(invitee)).toBe(expected);
  });

  it('stays hidden from an account that takes over a deceased placeholder marked as living', async () => {
    const { app, ann, cleo, dan, tree, familyPath } = await createDescendantsJournal();
    tree.ids.Late = await createProfile(ann, 'Late', 'placeholder', { isDeceased: true });
    await tree.addParent('Ann', 'Late');
    const input = { title: 'Second', bodyHtml: '', visibility: 'descendants' };
    const { body: journal } = await ann.post(`${familyPath}/journals`, input);
    await cleo.patch(`/api/people/${tree.ids.Late}`, { isDeceased: false });
    const invitee = await joinByInvite(app, cleo, 'Fay', tree.ids.Late);

    await finalizeDeath(app, ann, cleo, dan);

    expect((await invitee.get(`/api/journals/${journal.id}`)).status).toBe(404);
  });

  it('refuses a decision on a request that a handover has replaced', async () => {
    const { app, ann, cleo, tree } = await createDescendantsJournal();
    await tree.addParent('Ann', 'Baby');
    const [request] = await listAccessRequests(ann);
    await joinByInvite(app, cleo, 'Fay', tree.ids.Baby);

    expect((await ann.put(`/api/access-grants/${request.id}/decision`, { isApproved: true })).status).toBe(404);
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

  it('keeps a reader whose parent another member merges', async () => {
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

describe('a descendants journal after its owner’s death', () => {
  async function createOpenJournal() {
    const family = await createDescendantsJournal();
    await family.listReadersAfterDeath();
    await family.tree.addParent('Child', 'Eve', { author: family.eve });
    return family;
  }

  it('is read by a descendant whom a reader admits, who is notified', async () => {
    const { ben, eve, canRead } = await createOpenJournal();

    await decideRequest(ben, 'Eve');

    expect(await canRead(eve)).toBe(true);
    expect(await listNotificationKinds(eve)).toContain('journalUnlocked');
  });

  it('is read by an invitee whose handover a reader approves', async () => {
    const { app, ben, cleo, tree, canRead } = await createOpenJournal();
    const invitee = await joinByInvite(app, cleo, 'Fay', tree.ids.Child);

    await decideRequest(ben, 'Fay');

    expect(await canRead(invitee)).toBe(true);
  });

  it('shows no request to an admin while a reader has an account, even a removed one', async () => {
    const { ben, cleo, familyPath } = await createOpenJournal();

    await cleo.delete(`${familyPath}/members/${ben.userId}`);

    expect(await listAccessRequests(cleo)).toEqual([]);
  });

  it('refuses a reader who removes another reader', async () => {
    const { ben, journal } = await createOpenJournal();
    const [child] = (await ben.get(`/api/journals/${journal.id}/readers`)).body.items;

    expect((await ben.put(`/api/access-grants/${child.id}/decision`, { isApproved: false })).status).toBe(403);
  });

  it('does not let a reader overrule the owner’s refusal', async () => {
    const { ann, ben, tree, listReadersAfterDeath } = await createDescendantsJournal();
    await tree.addParent('Child', 'Eve');
    await decideRequest(ann, 'Eve', false);

    await listReadersAfterDeath();

    expect(await listAccessRequests(ben)).toEqual([]);
  });

  it('returns a reader’s admission to the owner when the report is reversed', async () => {
    const { ann, ben } = await createOpenJournal();
    await decideRequest(ben, 'Eve');

    await ann.delete(`/api/people/${ann.personId}/death-report`);

    expect(await listAccessRequests(ann)).toMatchObject([{ personName: 'Eve', status: 'pending' }]);
  });
});

describe('a descendants journal without a reader who has an account', () => {
  /** Ann has died, and the admin Cleo has approved Fay's takeover of her only reader. */
  async function createScheduledGrant() {
    const family = await createTestFamily();
    const { app, ann, cleo, dan, familyPath } = family;
    const tree = createTreeBuilder(ann);
    await tree.addParent('Ann', 'Child');
    const input = { title: 'For later', bodyHtml: '', visibility: 'descendants' };
    const { body: journal } = await ann.post(`${familyPath}/journals`, input);
    await finalizeDeath(app, ann, cleo, dan);
    const fay = await joinByInvite(app, cleo, 'Fay', tree.ids.Child);
    await decideRequest(cleo, 'Fay');
    return { ...family, fetchStatus: async () => (await fay.get(`/api/journals/${journal.id}`)).status };
  }

  it('tells the family of an admin’s approval, without the title', async () => {
    const { ben } = await createScheduledGrant();

    expect(await listNotificationKinds(ben)).toContain('accessScheduled');
    expect(await listAccessRequests(ben)).toMatchObject([{ status: 'scheduled', title: null, approval: 'none' }]);
  });

  it.each([
    [6, 404],
    [7, 200],
  ])('%i days after the approval answers %i', async (dayCount, expected) => {
    const { app, fetchStatus } = await createScheduledGrant();

    await advanceDays(app, dayCount);

    expect(await fetchStatus()).toBe(expected);
  });

  it('notifies the admin of an objection', async () => {
    const { ben, cleo } = await createScheduledGrant();

    await decideRequest(ben, 'Fay', false);

    expect(await listNotificationKinds(cleo)).toContain('accessObjected');
  });

  it('stays closed after any member objects', async () => {
    const { app, ben, fetchStatus } = await createScheduledGrant();

    await decideRequest(ben, 'Fay', false);
    await advanceDays(app, 8);

    expect(await fetchStatus()).toBe(404);
  });
});

describe('a journal whose only reader with an account has a block with its dead owner', () => {
  it.each(['owner', 'reader'])('lets an admin decide on a new descendant after a block by the %s', async (blocker) => {
    const { app, ann, ben, cleo, tree, listReadersAfterDeath } = await createDescendantsJournal();
    app.block(...(blocker === 'owner' ? [ann, ben] : [ben, ann]));
    await tree.addParent('Child', 'Noah');

    await listReadersAfterDeath();

    expect(await listAccessRequests(cleo)).toMatchObject([{ personName: 'Noah', approval: 'delayed' }]);
  });
});
