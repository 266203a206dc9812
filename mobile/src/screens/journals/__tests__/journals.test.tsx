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

  it('keeps both versions when another device saved first', async () => {
    const { ann, journal } = await openJournal('<p>Flour</p>');
    await pressButton('Edit');
    await ann.api.put(`/api/journals/${journal.id}`, { ...journal, bodyHtml: '<p>From the tablet</p>' });

    await typeBody('<p>From the phone</p>');

    expect(await screen.findByText(/Both versions are kept/)).toBeOnTheScreen();
    expect(await listExcerpts(ann)).toEqual(['From the phone', 'From the tablet']);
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
