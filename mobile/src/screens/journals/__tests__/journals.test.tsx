import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/interactions';
import { createMember, renderApp } from '../../../../test/renderApp';

const typeBody = async (html) => userEvent.paste(await screen.findByLabelText('Journal text'), html);
const listExcerpts = async (member) =>
  (await member.api.get(`${member.familyPath}/journals`)).data.items.map((journal) => journal.excerpt).sort();

async function openJournal(bodyHtml) {
  const ann = await createMember('Ann');
  const { data: journal } = await ann.api.post(`${ann.familyPath}/journals`, {
    title: 'Bread',
    bodyHtml,
    visibility: 'shared',
  });
  return { ann, journal, ...(await renderApp({ member: ann, route: 'Journal', params: { journalId: journal.id } })) };
}

describe('a journal', () => {
  it('opens a link in its text', async () => {
    const { services } = await openJournal(
      '<ul><li>See <a href="https://example.com/?a=1&amp;b=2">the mill</a></li></ul>',
    );

    await userEvent.press(await screen.findByText('the mill'));

    expect(services.system.openUrl).toHaveBeenCalledWith('https://example.com/?a=1&b=2');
  });

  it.each(['<strong><em>Both</em></strong>', '<em><strong>Both</strong></em>'])(
    'renders %s in bold italic',
    async (html) => {
      await openJournal(html);

      expect(await screen.findByText('Both')).toHaveStyle({ fontFamily: 'Fraunces_600SemiBold_Italic' });
    },
  );

  it('is deleted from its menu', async () => {
    const { ann } = await openJournal('<p>Flour</p>');
    await pressButton('More options');
    await pressButton('Delete this journal');

    await pressButton('Delete');

    await waitFor(async () => expect(await listExcerpts(ann)).toEqual([]));
  });
});

describe('the journal editor', () => {
  it('creates one journal over several autosaves', async () => {
    const ann = await createMember('Ann');
    await renderApp({ member: ann, route: 'JournalEditor', params: { template: 'blank' } });
    await typeBody('<p>First</p>');
    await screen.findByText('Saved');

    await typeBody('<p>Second</p>');

    await waitFor(async () => expect(await listExcerpts(ann)).toEqual(['Second']));
  });

  it('keeps both texts in one journal when another device saved first', async () => {
    const { ann, journal } = await openJournal('<p>Flour</p>');
    await pressButton('Edit');
    await ann.api.put(`/api/journals/${journal.id}`, { ...journal, bodyHtml: '<p>From the tablet</p>' });

    await typeBody('<p>From the phone</p>');
    await pressButton('Done');

    await waitFor(async () => expect(await listExcerpts(ann)).toEqual(['From the tablet · From the phone']));
  });

  it('continues in a new, private journal when another device deleted a shared one', async () => {
    const { ann, journal } = await openJournal('<p>Flour</p>');
    await pressButton('Edit');
    await ann.api.delete(`/api/journals/${journal.id}`);

    await typeBody('<p>Still writing</p>');

    await waitFor(async () => expect(await listExcerpts(ann)).toEqual(['Still writing']));
    expect((await ann.api.get(`${ann.familyPath}/journals`)).data.items).toMatchObject([{ visibility: 'private' }]);
  });

  it('does not queue a body with more than journalMarkupCount tags', async () => {
    await openJournal('<p>Flour</p>');
    await pressButton('Edit');

    await typeBody(`<p>${'a<br>'.repeat(10_001)}</p>`);

    expect(await screen.findByText('Too long to save')).toBeOnTheScreen();
  });

  it('does not show the body’s limit for a title that is too long', async () => {
    await openJournal('<p>Flour</p>');
    await pressButton('Edit');

    await userEvent.paste(await screen.findByLabelText('Title'), 'a'.repeat(201));

    expect(await screen.findByText('Too long to save')).toBeOnTheScreen();
    expect(screen.queryByText(/A journal holds/)).not.toBeOnTheScreen();
  });

  it('sends offline edits after reconnection', async () => {
    const { ann, services } = await openJournal('<p>Flour</p>');
    await pressButton('Edit');
    act(() => services.network.setOnline(false));
    await typeBody('<p>On the train</p>');
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Edit' });

    act(() => services.network.setOnline(true));

    await waitFor(async () => expect(await listExcerpts(ann)).toEqual(['On the train']));
  });
});

describe('the readers of a descendants journal', () => {
  it('gain a new descendant with one press', async () => {
    const ann = await createMember('Ann');
    const input = { title: 'For later', bodyHtml: '', visibility: 'descendants' };
    const { data: journal } = await ann.api.post(`${ann.familyPath}/journals`, input);
    await renderApp({ member: ann, route: 'JournalReaders', params: { journalId: journal.id } });
    await ann.api.post(`/api/people/${ann.personId}/relatives`, {
      relation: 'child',
      relative: { name: 'Ivy', kind: 'child' },
    });

    await pressButton('Let Ivy read it');

    expect(await screen.findByText('A reader, once they join Linden')).toBeOnTheScreen();
  });

  it.each([
    ['the owner', 'Can’t read it while you block them'],
    ['the reader', 'A reader, on Linden'],
  ])('after a block by %s show "%s"', async (blockerRole, expected) => {
    const ann = await createMember('Ann');
    const ben = await createMember('Ben', { familyId: ann.familyId });
    const input = { title: 'For later', bodyHtml: '', visibility: 'descendants', readerIds: [ben.personId] };
    const { data: journal } = await ann.api.post(`${ann.familyPath}/journals`, input);
    const [blocker, blocked] = blockerRole === 'the owner' ? [ann, ben] : [ben, ann];
    await blocker.api.put(`/api/blocks/${blocked.userId}`, {});

    await renderApp({ member: ann, route: 'JournalReaders', params: { journalId: journal.id } });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
