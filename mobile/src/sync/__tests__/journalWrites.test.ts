import { waitFor } from '@testing-library/react-native';
import { startPhone } from '../../../test/headlessPhone';
import { createMember } from '../../../test/renderApp';

const phones = [];
afterEach(() => phones.splice(0).forEach((phone) => phone.stop()));

const INPUT = { title: 'Bread', bodyHtml: '<p>One</p>', visibility: 'shared' };

async function createPhone() {
  const member = await createMember('Ann');
  const phone = await startPhone(member);
  phones.push(phone);
  const listRequest = { path: { familyId: member.familyId } };
  return {
    phone,
    listRequest,
    createJournal: async () => (await member.api.post(`${member.familyPath}/journals`, INPUT)).data.id,
    queueEdit: (journalId, body) => phone.enqueue('editJournal', { path: { journalId }, body }),
    async sendAndList() {
      await phone.goOnline();
      await phone.waitUntilSent();
      return (await member.api.get(`${member.familyPath}/journals`)).data.items;
    },
  };
}

const editText = (base, bodyHtml) => ({ bodyHtml, base: { bodyHtml: base } });

describe('queued journal writes', () => {
  it('make one private journal of an offline edit and a second one that narrows', async () => {
    const { phone, createJournal, queueEdit, sendAndList } = await createPhone();
    const id = await createJournal();
    phone.goOffline();
    queueEdit(id, editText('<p>One</p>', '<p>One two</p>'));

    queueEdit(id, {
      bodyHtml: '<p>One two three</p>',
      visibility: 'private',
      base: { bodyHtml: '<p>One two</p>', visibility: 'shared' },
    });

    expect(await sendAndList()).toMatchObject([{ excerpt: 'One two three', visibility: 'private' }]);
  });

  it('narrow a journal although the text beside the narrowing is refused', async () => {
    const { createJournal, queueEdit, sendAndList } = await createPhone();
    const id = await createJournal();

    queueEdit(id, {
      bodyHtml: '<b>'.repeat(51),
      visibility: 'private',
      base: { bodyHtml: '<p>One</p>', visibility: 'shared' },
    });

    expect(await sendAndList()).toMatchObject([{ excerpt: 'One', visibility: 'private' }]);
  });

  it('combine two offline additions into one request', async () => {
    const { phone, createJournal, queueEdit, sendAndList } = await createPhone();
    const id = await createJournal();
    phone.goOffline();

    queueEdit(id, editText('<p>One</p>', '<p>One two</p>'));
    queueEdit(id, editText('<p>One two</p>', '<p>One two three</p>'));

    expect(phone.listWrites()).toHaveLength(1);
    expect(await sendAndList()).toMatchObject([{ excerpt: 'One two three' }]);
  });

  it('keep one journal with all the text after a lost response', async () => {
    const { phone, createJournal, queueEdit, sendAndList } = await createPhone();
    const id = await createJournal();
    phone.network.lostResponseCount = 1;
    queueEdit(id, editText('<p>One</p>', '<p>One two</p>'));
    await waitFor(() => expect(phone.network.lostResponseCount).toBe(0));

    queueEdit(id, editText('<p>One two</p>', '<p>One two three</p>'));

    expect(await sendAndList()).toMatchObject([{ excerpt: 'One two three' }]);
  });

  it('are listed and sent after a restart', async () => {
    const { phone, listRequest, sendAndList } = await createPhone();
    const readList = phone.open('listJournals', listRequest, { isPaged: true });
    phone.goOffline();
    const id = phone.enqueue('createJournal', { ...listRequest, body: INPUT });

    await phone.restart();

    expect(phone.read('getJournal', { path: { journalId: id } })).toMatchObject(INPUT);
    expect(await sendAndList()).toMatchObject([{ id }]);
    await waitFor(() => expect(readList()?.items).toMatchObject([{ id }]));
  });

  it('are absent from another family’s list', async () => {
    const { phone, listRequest } = await createPhone();
    const { data } = await phone.api.post('/api/families', { name: 'In-laws' });
    const readOtherList = phone.open('listJournals', { path: { familyId: data.familyId } }, { isPaged: true });
    await waitFor(() => expect(readOtherList()).toBeDefined());
    phone.goOffline();

    phone.enqueue('createJournal', { ...listRequest, body: INPUT });

    expect(readOtherList().items).toEqual([]);
  });
});
