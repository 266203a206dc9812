import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

async function createFamily() {
  const ann = await createMember('Ann');
  const [ben, cleo] = await Promise.all(['Ben', 'Cleo'].map((name) => createMember(name, { familyId: ann.familyId })));
  const createAsBen = async (path, body) => (await ben.api.post(`${ben.familyPath}/${path}`, body)).data.id;
  return { ann, ben, cleo, createAsBen };
}

const listReports = async (admin) => (await admin.api.get(`${admin.familyPath}/reports`)).data.items;
const EVENT = { title: 'Picnic', startsAt: '2031-05-01T10:00:00.000Z', endsAt: '2031-05-01T12:00:00.000Z' };

/**
 * Maps each resource type to its route, and to a function that creates Ben's content and returns the route's params.
 */
const SCREENS = {
  journal: [
    'Journal',
    async ({ createAsBen }) => ({
      journalId: await createAsBen('journals', { title: 'Bread', bodyHtml: '<p>Flour</p>', visibility: 'shared' }),
    }),
  ],
  event: ['Event', async ({ createAsBen }) => ({ eventId: await createAsBen('events', EVENT) })],
  trip: [
    'Trip',
    async ({ createAsBen }) => ({
      tripId: await createAsBen('trips', { title: 'Lisbon', startDate: '2031-05-01', endDate: '2031-05-05' }),
    }),
  ],
  wishList: [
    'WishList',
    async ({ createAsBen }) => ({ wishListId: await createAsBen('wish-lists', { title: 'Books' }) }),
  ],
  profile: [
    'PersonProfile',
    async ({ createAsBen }) => ({ personId: await createAsBen('people', { name: 'Rex', kind: 'pet' }) }),
  ],
  answer: [
    'Answer',
    async ({ ben, createAsBen }) => {
      const promptId = (await ben.api.get('/api/prompts')).data.items[0].id;
      return { answerId: await createAsBen('answers', { promptId, subjectPersonId: ben.personId, text: 'Long ago' }) };
    },
  ],
};

describe('reporting', () => {
  it.each(Object.entries(SCREENS))('lists a reported %s for the admin', async (type, [route, createParams]) => {
    const family = await createFamily();
    await renderApp({ member: family.cleo, route, params: await createParams(family) });

    await pressButton('More options');
    await pressButton('Report to the admins');
    await userEvent.paste(await screen.findByLabelText('What’s wrong?'), 'Unkind');
    await pressButton('Send report');

    await waitFor(async () => expect(await listReports(family.ann)).toMatchObject([{ type, reason: 'Unkind' }]));
  });

  it('warns an admin that removing a profile retains its name', async () => {
    const { ann, cleo, createAsBen } = await createFamily();
    const id = await createAsBen('people', { name: 'Rex', kind: 'pet' });
    await cleo.api.post('/api/reports', { resource: { type: 'person', id }, reason: 'Unkind' });
    await renderApp({ member: ann, route: 'Reports' });

    await pressButton('Remove');

    expect(await screen.findByText('The name stays in the tree.')).toBeOnTheScreen();
  });
});
