import { captureThemes } from '../support/capture';
import { failRequests } from '../support/routeStates';
import { captureScreen, findText, navigateTo, tapButton, test } from '../support/screenshots';

const openTree = (page) => navigateTo(page, 'Tabs', { screen: 'Tree' });

async function openProfile(page, member, name) {
  const { people } = await member.api.get(`${member.familyPath}/tree`);
  await navigateTo(page, 'PersonProfile', { personId: people.find((person) => person.name.startsWith(name)).id });
  await findText(page, 'Life story').waitFor();
}

test('captures the Tree tab', async ({ openApp }) => {
  const { page } = await openApp('emma');
  await openTree(page);
  await findText(page, 'Daniel').waitFor();
  await tapButton(page, 'Daniel Hartley, partner');
  await captureScreen(page, 'people-tree-card-sheet');
  await tapButton(page, 'Close');
  for (let step = 0; step < 2; step++) {
    await tapButton(page, 'Zoom out');
    await page.waitForTimeout(400);
  }
  await captureScreen(page, 'people-tree-zoomed-out');
  await tapButton(page, 'Add to your tree');
  await captureScreen(page, 'people-tree-add-sheet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Find someone');
  await captureScreen(page, 'people-tree-search');
  await tapButton(page, 'Close');
  await tapButton(page, 'Show as a list');
  await captureScreen(page, 'people-tree-list');
});

test('captures PersonProfile', async ({ openApp }) => {
  const { page, member } = await openApp('emma');
  await openProfile(page, member, 'Rose');
  await captureScreen(page, 'people-profile-memorial');
  await findText(page, 'Add a guardian').scrollIntoViewIfNeeded();
  await captureScreen(page, 'people-profile-guardians');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'people-edit');
  await navigateTo(page, 'ManagedProfiles');
  await tapButton(page, /Add a pet/);
  await captureScreen(page, 'people-new-pet');
  await openProfile(page, member, 'Sophie');
  await captureScreen(page, 'people-profile-placeholder');
  await openProfile(page, member, 'Walter');
  await captureScreen(page, 'people-profile-member');
  await tapButton(page, 'More options');
  await captureScreen(page, 'people-profile-menu');
});

test('captures a merge and its offer', async ({ server, openApp }) => {
  const member = await server.createMember('Edith Lane');
  const sibling = await server.createMember('Paul Lane', { familyId: member.familyId });
  const createPerson = (details) =>
    sibling.api.post(`${member.familyPath}/people`, { kind: 'placeholder', ...details });
  const kept = await createPerson({ name: 'Mum', birthDate: '1960', bio: 'Keeps bees.' });
  await createPerson({ name: 'Ida Lane', birthDate: '1960-05-14', bio: 'Taught at the village school.' });
  const duplicate = await createPerson({ name: 'Edie Lane', birthDate: '1984-03-02', bio: 'Sings alto.' });
  await sibling.api.post(`/api/people/${member.personId}/merge`, { duplicatePersonId: duplicate.id });
  const { page } = await openApp(member);
  await navigateTo(page, 'MergePeople', { personId: kept.id });
  await tapButton(page, /The same person as/);
  await page.getByRole('radio', { name: /Ida Lane/ }).click();
  await findText(page, '14 May 1960').waitFor();
  await captureScreen(page, 'people-merge');
  await openProfile(page, member, 'Edith');
  await page.getByRole('checkbox', { name: /Sings alto/ }).click();
  await captureScreen(page, 'people-offer');
});

test('captures half siblings and long relation words', async ({ server, openApp }) => {
  const member = await server.createMember('Edith Lane');
  const addRelative = async (personId, relation, name, links = {}) =>
    (
      await member.api.post(`/api/people/${personId}/relatives`, {
        relation,
        relative: { name, kind: 'placeholder' },
        ...links,
      })
    ).id;
  const motherId = await addRelative(member.personId, 'parent', 'Ida Lane');
  const fatherId = await addRelative(member.personId, 'parent', 'Dr. Walter Tate');
  await addRelative(motherId, 'child', 'Paul Lane');
  await addRelative(
    await addRelative(fatherId, 'partner', 'June Holt', { coupleStatus: 'former' }),
    'parent',
    'Ray Holt',
  );
  const { page } = await openApp(member);
  await openTree(page);
  await findText(page, 'Walter').waitFor();
  await tapButton(page, 'Zoom out');
  await page.waitForTimeout(400);
  await captureScreen(page, 'people-tree-half-sibling');
  await navigateTo(page, 'NewProfile', { kind: 'child' });
  await findText(page, 'Someone else in the tree').scrollIntoViewIfNeeded();
  await captureScreen(page, 'people-new-child');
});

test('captures a parent who can replace an unknown one', async ({ server, openApp }) => {
  const member = await server.createMember('Edith Lane');
  const relative = { name: 'Paul Lane', kind: 'placeholder' };
  await member.api.post(`/api/people/${member.personId}/relatives`, { relation: 'sibling', relative });
  const { page } = await openApp(member);
  await navigateTo(page, 'AddRelative', { personId: member.personId, relation: 'parent' });
  await findText(page, 'Takes the place of').scrollIntoViewIfNeeded();
  await captureScreen(page, 'people-add-parent-unknown');
});

test('captures a death report', async ({ server, openApp }) => {
  const holder = await server.createMember('Edith Lane');
  const reporter = await server.createMember('Paul Lane', { familyId: holder.familyId });
  await reporter.api.post(`/api/people/${holder.personId}/death-report`, { deathDate: '2024-03-02' });
  const { page } = await openApp(holder);
  await findText(page, 'Is this a mistake?').waitFor();
  await captureScreen(page, 'people-death-question');
  await tapButton(page, 'I’m a relative using this phone');
  await openProfile(page, holder, 'Edith');
  await captureScreen(page, 'people-death-objection');
});

test('captures the notice of a removal', async ({ server, openApp }) => {
  const admin = await server.createMember('Edith Lane');
  const member = await server.createMember('Paul Lane', { familyId: admin.familyId });
  const { page } = await openApp(member);
  await admin.api.delete(`${admin.familyPath}/members/${member.userId}`);
  await findText(page, 'You’re no longer in').waitFor();
  await captureScreen(page, 'people-removed');
});

test('captures each DirectoryGate state', async ({ openApp }) => {
  const { page } = await openApp('emma');
  let startFailing;
  await failRequests(page, '**/people', new Promise((resolve) => (startFailing = resolve)));
  await page.evaluate(() => void globalThis.linden.runtime.queryClient.resetQueries({ queryKey: ['listPeople'] }));
  await captureThemes(page, 'people-directory-loading');
  startFailing();
  await findText(page, 'That didn’t load').waitFor();
  await captureThemes(page, 'people-directory-error');
  await page.context().setOffline(true);
  await tapButton(page, 'Try again');
  await findText(page, 'You’re offline').waitFor();
  await captureThemes(page, 'people-directory-offline');
});
