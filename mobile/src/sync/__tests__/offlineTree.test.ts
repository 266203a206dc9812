import { waitFor } from '@testing-library/react-native';
import { startPhone } from '../../../test/headlessPhone';
import { createMember } from '../../../test/renderApp';

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.stop()));

/** Ann's phone, offline, with her tree, directory, profile and invites loaded. */
async function startOfflinePhone() {
  const member = await createMember('Ann');
  const phone = await startPhone(member);
  phones.push(phone);
  const path = { familyId: member.familyId };
  const readers = {
    readTree: phone.open('getTree', { path }),
    readDirectory: phone.open('listPeople', { path }),
    readInvites: phone.open('listInvites', { path }),
    readProfile: phone.open('getProfile', { path: { personId: member.personId } }),
  };
  await waitFor(() => expect(Object.values(readers).every((read) => read())).toBe(true));
  phone.goOffline();
  const addRelative = (relation, name, kind = 'placeholder') =>
    phone.enqueue('addRelative', { path: { personId: member.personId }, body: { relation, relative: { name, kind } } });
  return { member, phone, path, addRelative, ...readers };
}

function describeTree({ people, relationships }) {
  return {
    people: people.map(({ id, name, relation }) => `${id} ${name} ${relation}`).sort(),
    links: relationships.map((link) => `${link.id} ${link.type} ${link.fromPersonId} ${link.toPersonId}`).sort(),
  };
}

describe('unsent tree writes', () => {
  it('show the tree that the server then has', async () => {
    const { member, phone, addRelative, readTree } = await startOfflinePhone();
    const siblingId = addRelative('sibling', 'Eve');
    addRelative('parent', 'Mum');
    addRelative('partner', 'Sam');
    phone.enqueue('updatePerson', { path: { personId: siblingId }, body: { name: 'Eva' } });
    const shownTree = describeTree(readTree());

    await phone.goOnline();
    await phone.waitUntilSent();

    expect(shownTree).toEqual(describeTree((await member.api.get(`${member.familyPath}/tree`)).data));
  });

  it('show an unknown parent beside a parent with keepsUnknownParent', async () => {
    const { member, phone, addRelative, readTree } = await startOfflinePhone();
    addRelative('sibling', 'Eve');

    phone.enqueue('addRelative', {
      path: { personId: member.personId },
      body: { relation: 'parent', relative: { name: 'Mum', kind: 'placeholder' }, keepsUnknownParent: true },
    });

    expect(readTree().people.map(({ name }) => name)).toEqual(['Ann', 'Eve', 'Unknown parent', 'Mum']);
  });

  it('show a child in the directory', async () => {
    const { addRelative, readDirectory } = await startOfflinePhone();

    addRelative('child', 'Kit', 'child');

    expect(readDirectory().items.map(({ name }) => name)).toEqual(['Ann', 'Kit']);
  });

  it('can unlink a relative who was added offline', async () => {
    const { member, phone, addRelative, readProfile } = await startOfflinePhone();
    addRelative('parent', 'Wrong');
    phone.enqueue('deleteRelationship', { path: { relationshipId: readProfile().relatives[0].relationship.id } });

    await phone.goOnline();
    await phone.waitUntilSent();

    expect((await member.api.get(`${member.familyPath}/tree`)).data.relationships).toEqual([]);
  });
});

describe('the list of invites', () => {
  it('shows one unsent invite for an address that was invited twice', async () => {
    const { phone, path, readInvites } = await startOfflinePhone();

    for (const relationType of ['child', 'partner'])
      phone.enqueue('createInvite', { path, body: { email: 'eve@example.com', relationType } });

    expect(readInvites().items).toMatchObject([{ email: 'eve@example.com', relationType: 'partner' }]);
  });

  it('follows an invite from another device', async () => {
    const { member, phone, readInvites } = await startOfflinePhone();
    await phone.goOnline();

    await member.api.post(`${member.familyPath}/invites`, { relationType: 'child' });

    await waitFor(() => expect(readInvites().items).toHaveLength(1));
  });
});
