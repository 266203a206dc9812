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
