import { describe, expect, it } from 'vitest';
import { createAccount, findLastMail, readMailLinkToken } from '../support/mail.js';
import { createTestFamily } from '../support/testApp.js';

const email = 'eve@example.com';

async function createInvite(inviter, body = {}) {
  const { body: invite } = await inviter.post(`${inviter.familyPath}/invites`, { relationType: 'child', ...body });
  return { ...invite, token: invite.url?.split('/').at(-1) };
}

const acceptInvite = (account, token) =>
  account.post('/api/invite-acceptances', { invite: { token }, profile: { name: 'Eve' } });

async function findRelation(viewer, personId) {
  return (await viewer.get(`${viewer.familyPath}/people`)).body.items.find((person) => person.id === personId).relation;
}

describe('accepting an invite', () => {
  it.each(['child', 'parent', 'partner'])('links the invitee as the inviter’s %s', async (relationType) => {
    const { app, ann } = await createTestFamily();
    await createInvite(ann, { email, relationType });
    const token = readMailLinkToken(app, email);

    const { body } = await acceptInvite(await createAccount(app, email), token);

    expect(await findRelation(ann, body.personId)).toBe(relationType);
  });

  it('links the invitee to relatedPersonId', async () => {
    const { ann, ben, outsider } = await createTestFamily();
    const { token } = await createInvite(ann, { relationType: 'partner', relatedPersonId: ben.personId });

    const { body } = await acceptInvite(outsider, token);

    expect(await findRelation(ben, body.personId)).toBe('partner');
  });

  it('links a child’s new account to the existing Person, without guardians', async () => {
    const { ann, outsider, familyPath } = await createTestFamily();
    const { body: child } = await ann.post(`${familyPath}/people`, { name: 'Eve', kind: 'child' });
    const { token } = await createInvite(ann, { relationType: 'self', relatedPersonId: child.id });

    await acceptInvite(outsider, token);

    const { body } = await ann.get(`${familyPath}/people`);
    expect(body.items.find(({ id }) => id === child.id)).toMatchObject({
      kind: 'member',
      userId: outsider.userId,
      guardianIds: [],
    });
  });

  it('links a returning member to their former Person', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    await ben.delete(`${familyPath}/members/${ben.userId}`);

    const { body } = await acceptInvite(ben, (await createInvite(ann)).token);

    expect(body.personId).toBe(ben.personId);
  });

  it('offers a new account the invites sent to its address', async () => {
    const { app, ann } = await createTestFamily();
    await createInvite(ann, { email });

    const account = await createAccount(app, email);

    expect((await account.get('/api/received-invites')).body.items).toMatchObject([{ inviterName: 'Ann' }]);
  });

  it('refuses a second use with INVITE_USED', async () => {
    const { app, ann, outsider } = await createTestFamily();
    const { token } = await createInvite(ann);
    await acceptInvite(outsider, token);

    expect((await acceptInvite(await createAccount(app, email), token)).body.code).toBe('INVITE_USED');
  });

  it('refuses a revoked invite with INVITE_REVOKED', async () => {
    const { ann, outsider } = await createTestFamily();
    const invite = await createInvite(ann);
    await ann.delete(`/api/invites/${invite.id}`);

    expect((await acceptInvite(outsider, invite.token)).body.code).toBe('INVITE_REVOKED');
  });

  it('refuses an invite after 30 days with INVITE_EXPIRED', async () => {
    const { app, ann, outsider } = await createTestFamily();
    const { token } = await createInvite(ann);
    await app.setTime('2027-07-01T12:00:00Z');

    expect((await acceptInvite(outsider, token)).body.code).toBe('INVITE_EXPIRED');
  });

  it('accepts an expired invite that was sent again', async () => {
    const { app, ann, outsider } = await createTestFamily();
    const invite = await createInvite(ann);
    await app.setTime('2027-07-02T12:00:00Z');
    await ann.post(`/api/invites/${invite.id}/resend`);

    expect((await acceptInvite(outsider, invite.token)).status).toBe(200);
  });

  it('refuses a member with ALREADY_MEMBER', async () => {
    const { ann, ben } = await createTestFamily();

    expect((await acceptInvite(ben, (await createInvite(ann)).token)).body.code).toBe('ALREADY_MEMBER');
  });

  it('refuses the invite of a member who was removed', async () => {
    const { ann, ben, outsider, familyPath } = await createTestFamily();
    const { token } = await createInvite(ben);
    await ann.delete(`${familyPath}/members/${ben.userId}`);

    expect((await acceptInvite(outsider, token)).body.code).toBe('INVITE_REVOKED');
  });
});

describe('creating an invite', () => {
  it('refuses a member’s address with ALREADY_MEMBER', async () => {
    const { ann, ben } = await createTestFamily();

    expect((await createInvite(ann, { email: ben.email })).code).toBe('ALREADY_MEMBER');
  });

  it('rejects a "self" invite for a child from a member who is not a guardian', async () => {
    const { ann, ben, familyPath } = await createTestFamily();
    const { body: child } = await ann.post(`${familyPath}/people`, { name: 'Eve', kind: 'child' });

    expect((await createInvite(ben, { relationType: 'self', relatedPersonId: child.id })).code).toBe(
      'PERSON_NOT_INVITABLE',
    );
  });

  it('escapes the inviter’s name in the mail', async () => {
    const { app, familyId } = await createTestFamily();
    const inviter = await app.addMember('<script>Mal', { familyId });

    await createInvite(inviter, { email });

    expect(findLastMail(app, email).html).toContain('&lt;script&gt;Mal');
  });

  it('escapes the inviter’s name on the landing page', async () => {
    const { app, familyId } = await createTestFamily();
    const inviter = await app.addMember('<script>Mal', { familyId });

    const { token } = await createInvite(inviter, { email });

    expect((await app.anonymous.get(`/invite/${token}`)).body).toContain('&lt;script&gt;Mal');
  });
});

describe('finding someone by email', () => {
  it('answers as for an unknown address by default', async () => {
    const { ann, outsider } = await createTestFamily();

    expect((await ann.post('/api/invitee-lookups', { email: outsider.email })).body).toEqual({ invitee: null });
  });

  it('shows the name of a discoverable account', async () => {
    const { ann, outsider } = await createTestFamily();
    await outsider.patch('/api/account', { discoverableByEmail: true });

    expect((await ann.post('/api/invitee-lookups', { email: outsider.email })).body.invitee.name).toBe('Outsider');
  });

  it('delivers the invite in the app to a discoverable account', async () => {
    const { ann, outsider } = await createTestFamily();
    await outsider.patch('/api/account', { discoverableByEmail: true });

    const invite = await createInvite(ann, { email: outsider.email });

    expect((await outsider.get('/api/notifications')).body.items).toMatchObject([
      { target: { type: 'invite', id: invite.id } },
    ]);
  });
});
