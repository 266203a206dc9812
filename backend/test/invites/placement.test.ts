import { describe, expect, it } from 'vitest';
import { createProfile, fetchProfile, fetchRelations, fetchTree } from '../people/support.js';
import { recordChanges } from '../support/changes.js';
import { createTestFamily } from '../support/testApp.js';

async function createInvite(inviter, body) {
  const { body: invite } = await inviter.post(`${inviter.familyPath}/invites`, body);
  return { ...invite, token: invite.url.split('/').at(-1) };
}

async function acceptInvite(account, { token }, profile = undefined) {
  const { body } = await account.post('/api/invite-acceptances', { invite: { token }, profile });
  return { ...account, ...body, familyPath: `/api/families/${body.familyId}` };
}

describe('an invite with further links', () => {
  it.each([
    ['partner', 'child'],
    ['child', 'partner'],
  ])('makes the partner a parent of the child when the %s joins before the %s', async (...order) => {
    const { app, ann } = await createTestFamily();
    const accounts = { partner: await app.addMember('Sam'), child: await app.addMember('Kit') };
    const partner = await createInvite(ann, { relationType: 'partner' });
    const invites = { partner, child: await createInvite(ann, { relationType: 'child', parentIds: [partner.id] }) };

    for (const role of order) accounts[role] = await acceptInvite(accounts[role], invites[role]);

    expect(await fetchRelations(accounts.child)).toMatchObject({ Ann: 'parent', Sam: 'parent' });
  });

  it('refuses the invite of another member as a parent', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    const { id } = await createInvite(ben, { relationType: 'partner' });

    expect((await ann.post(`${familyPath}/invites`, { relationType: 'child', parentIds: [id] })).status).toBe(404);
  });

  it('replaces an unknown parent with the invited one', async () => {
    const { ann, outsider } = await createTestFamily();
    await ann.post(`/api/people/${ann.personId}/relatives`, {
      relation: 'sibling',
      relative: { name: 'Eve', kind: 'placeholder' },
    });

    const mother = await acceptInvite(outsider, await createInvite(ann, { relationType: 'parent' }));

    expect(await fetchRelations(mother)).toMatchObject({ Ann: 'child', Eve: 'child' });
  });
});

describe('inviting a former member', () => {
  it('adds the chosen relation', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await ann.delete(`${familyPath}/members/${ben.userId}`);

    await acceptInvite(ben, await createInvite(ann, { relationType: 'partner' }), { name: 'Ben' });

    expect((await fetchRelations(ann)).Ben).toBe('partner');
  });

  it('merges the chosen card into their own', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await ann.delete(`${familyPath}/members/${ben.userId}`);
    const relative = { name: 'Benjamin', kind: 'placeholder' };
    const { body: card } = await ann.post(`/api/people/${ann.personId}/relatives`, { relation: 'child', relative });

    await acceptInvite(ben, await createInvite(ann, { relationType: 'self', relatedPersonId: card.id }), {
      name: 'Ben',
    });

    expect((await fetchRelations(ann)).Ben).toBe('child');
    expect((await fetchTree(ann)).people).toHaveLength(4);
  });
});

describe('taking over a card', () => {
  async function inviteCard() {
    const family = await createTestFamily();
    const relatedPersonId = await createProfile(family.ann, 'Ida Holm', 'placeholder', { birthDate: '1960' });
    return {
      ...family,
      relatedPersonId,
      invite: await createInvite(family.ann, { relationType: 'self', relatedPersonId }),
    };
  }

  it('previews its details', async () => {
    const { app, invite } = await inviteCard();

    const { body } = await app.anonymous.post('/api/invite-previews', { token: invite.token });

    expect(body).toMatchObject({ inviteeName: 'Ida Holm', inviteeBirthDate: '1960' });
  });

  it("previews no details once the card is another member's child", async () => {
    const { app, ben, invite, relatedPersonId } = await inviteCard();
    await ben.patch(`/api/people/${relatedPersonId}`, { kind: 'child', birthDate: '2020-05-14' });

    const { body } = await app.anonymous.post('/api/invite-previews', { token: invite.token });

    expect(body.inviteeBirthDate).toBeNull();
  });

  it('revokes the other invites for it', async () => {
    const { app, ben, outsider, invite, relatedPersonId } = await inviteCard();
    const { token } = await createInvite(ben, { relationType: 'self', relatedPersonId });

    await acceptInvite(outsider, invite);

    expect((await app.anonymous.post('/api/invite-previews', { token })).body.code).toBe('INVITE_REVOKED');
  });

  it('keeps its birth year for a birthDate without one', async () => {
    const { ann, outsider, invite } = await inviteCard();

    const { personId } = await acceptInvite(outsider, invite, { name: 'Ida', birthDate: '--05-14' });

    expect((await fetchProfile(ann, personId)).birthDate).toBe('1960-05-14');
  });
});

describe('the list of invites', () => {
  it('has one invite, with the later relation, for an address that was invited twice', async () => {
    const { ann, familyPath } = await createTestFamily();
    const { id } = await createInvite(ann, { email: 'eve@example.com', relationType: 'child' });

    await createInvite(ann, { email: ' Eve@example.com', relationType: 'partner' });

    expect((await ann.get(`${familyPath}/invites`)).body.items).toMatchObject([{ id, relationType: 'partner' }]);
  });

  it('shows an addressee one invite for each family', async () => {
    const { ann, ben, outsider } = await createTestFamily();
    for (const inviter of [ann, ben]) await createInvite(inviter, { email: outsider.email, relationType: 'child' });

    expect((await outsider.get('/api/received-invites')).body.items).toHaveLength(1);
  });

  it('announces a revocation to the inviter and the addressee only', async () => {
    const { app, ann, ben, outsider } = await createTestFamily();
    const { id } = await createInvite(ann, { email: outsider.email, relationType: 'child' });
    const listChanges = recordChanges(app);

    await ann.delete(`/api/invites/${id}`);

    expect([ann, outsider, ben].map(listChanges)).toMatchObject([[{ type: 'user' }], [{ id, isRemoved: true }], []]);
  });
});
