import { updatePremiumUntil } from '../../src/db/repositories/users.js';

/** Builds placeholders and edges through the API. `ids` maps the names used so far to person ids. */
export function createTreeBuilder(member, members = []) {
  const ids = Object.fromEntries([member, ...members].map(({ name, personId }) => [name, personId]));

  async function resolveId(name) {
    ids[name] ??= (await member.post(`${member.familyPath}/people`, { name, kind: 'placeholder' })).body.id;
    return ids[name];
  }

  async function addEdge(type, fromName, toName, { coupleStatus = undefined, author = member } = {}) {
    const edge = { type, fromPersonId: await resolveId(fromName), toPersonId: await resolveId(toName), coupleStatus };
    return author.post(`${member.familyPath}/relationships`, edge);
  }

  return {
    ids,
    resolveId,
    addParent: (parentName, childName, options?) => addEdge('parent', parentName, childName, options),
    addPartner: (firstName, secondName, options?) => addEdge('partner', firstName, secondName, options),
  };
}

export async function fetchTree(member) {
  return (await member.get(`${member.familyPath}/tree`)).body;
}

export async function fetchRelations(member) {
  return Object.fromEntries((await fetchTree(member)).people.map(({ name, relation }) => [name, relation]));
}

export async function fetchProfile(member, personId) {
  return (await member.get(`/api/people/${personId}`)).body;
}

export async function createProfile(member, name, kind, details = {}) {
  return (await member.post(`${member.familyPath}/people`, { name, kind, ...details })).body.id;
}

export async function listNotificationKinds(member) {
  return (await member.get('/api/notifications')).body.items.map((notification) => notification.kind);
}

export const AFTER_OBJECTION_PERIOD = '2027-06-08T12:00:00.000Z';

/** Reports and confirms the death of `holder`, and advances the clock past the objection period. */
export async function finalizeDeath(app, holder, reporter, confirmer) {
  const path = `/api/people/${holder.personId}/death-report`;
  await reporter.post(path, { deathDate: '2027-05-30' });
  await confirmer.post(`${path}/confirmation`);
  await app.setTime(AFTER_OBJECTION_PERIOD);
}

export function advanceDays(app, dayCount) {
  return app.setTime(new Date(app.clock.now().getTime() + dayCount * 86_400_000).toISOString());
}

/** Signs up `name`, who accepts a link invite of `inviter`: as the Person `personId`, or else as their partner. */
export async function joinByInvite(app, inviter, name, personId?) {
  const placement = personId ? { relationType: 'self', relatedPersonId: personId } : { relationType: 'partner' };
  const { body: invite } = await inviter.post(`${inviter.familyPath}/invites`, placement);
  const invitee = await app.addMember(name);
  const { body: membership } = await invitee.post('/api/invite-acceptances', {
    invite: { token: invite.url.split('/').at(-1) },
  });
  return { ...invitee, personId: membership.personId, familyId: inviter.familyId, familyPath: inviter.familyPath };
}

/** Seals a capsule that opens on 2 June 2027, and returns its path. */
export async function sealCapsule(app, owner, recipientId) {
  updatePremiumUntil(app.database, { userId: owner.userId, premiumUntil: '2030-01-01T00:00:00.000Z' });
  const input = { title: 'For you', recipientIds: [recipientId], unlockDate: '2027-06-02' };
  const path = `/api/time-capsules/${(await owner.post(`${owner.familyPath}/time-capsules`, input)).body.id}`;
  await owner.post(`${path}/items`, { text: 'Dear you' });
  await owner.post(`${path}/seal`);
  return path;
}

export async function listAccessRequests(member) {
  return (await member.get(`${member.familyPath}/access-requests`)).body.items;
}

/** Decides the request of `personName` that `member` sees. */
export async function decideRequest(member, personName, isApproved = true) {
  const request = (await listAccessRequests(member)).find((each) => each.personName === personName);
  return member.put(`/api/access-grants/${request.id}/decision`, { isApproved });
}
