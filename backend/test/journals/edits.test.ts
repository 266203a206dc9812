import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeBodies } from '../../src/services/journals/mergeBodies.js';
import { recordChanges } from '../support/changes.js';
import { createTestFamily } from '../support/testApp.js';

const formatHtml = (words) =>
  words
    .split(' ')
    .map((word) => `<p>${word}</p>`)
    .join('');

describe('mergeBodies', () => {
  it.each([
    ['A B', 'A2 B', 'A B2', 'A2 B2'],
    ['A', 'A theirs', 'A mine', 'A theirs mine'],
    ['A B', 'theirs B', 'mine B', 'theirs mine B'],
    ['A B', 'B', 'A2 B', 'A2 B'],
    ['mine B', 'theirs mine B', 'mine2 B', 'theirs mine2 B'],
  ])('from %s, merges %s and %s into %s', (base, current, edited, expected) => {
    const versions = { base: formatHtml(base), current: formatHtml(current), edited: formatHtml(edited) };

    expect(mergeBodies(versions)).toBe(formatHtml(expected));
  });

  it('keeps every block that either side added', () => {
    const blocks = fc.array(fc.constantFrom('<p>A</p>', '<p>B</p>', '<ul><li>C</li></ul>', '<img />', '<p></p>'));
    fc.assert(
      fc.property(blocks, blocks, blocks, (base, current, edited) => {
        const merged = mergeBodies({ base: base.join(''), current: current.join(''), edited: edited.join('') });
        const addedBlocks = [...current, ...edited].filter((block) => !base.includes(block));
        expect(addedBlocks.filter((block) => !merged.includes(block))).toEqual([]);
      }),
    );
  });
});

describe('editJournal', () => {
  async function createSharedJournal() {
    const family = await createTestFamily();
    const input = { title: 'Bread', bodyHtml: '<p><b>Flour</b></p>', visibility: 'shared' };
    const { body: journal } = await family.ann.post(`${family.familyPath}/journals`, input);
    const editJournal = async (edit) => (await family.ann.patch(`/api/journals/${journal.id}`, edit)).body;
    return { ...family, journal, editJournal, base: { bodyHtml: input.bodyHtml } };
  }

  it('changes only the fields that it names', async () => {
    const { journal, editJournal } = await createSharedJournal();

    expect(await editJournal({ title: 'Rye' })).toMatchObject({ bodyHtml: journal.bodyHtml, visibility: 'shared' });
  });

  it('keeps the text of two devices in one journal', async () => {
    const { editJournal, base } = await createSharedJournal();
    await editJournal({ bodyHtml: `${base.bodyHtml}<p>Salt</p>`, base });

    const { bodyHtml } = await editJournal({ bodyHtml: `${base.bodyHtml}<p>Yeast</p>`, base });

    expect(bodyHtml).toBe('<p><strong>Flour</strong></p><p>Salt</p><p>Yeast</p>');
  });

  it('does not widen a visibility that another device narrowed', async () => {
    const { editJournal } = await createSharedJournal();
    await editJournal({ visibility: 'private' });

    const { visibility } = await editJournal({ visibility: 'descendants', base: { visibility: 'shared' } });

    expect(visibility).toBe('private');
  });

  it('announces the removal to a member who loses access, and no later edit', async () => {
    const { app, ben, journal, editJournal } = await createSharedJournal();
    const listChanges = recordChanges(app);

    await editJournal({ visibility: 'private' });
    await editJournal({ title: 'Secret' });

    expect(listChanges(ben)).toMatchObject([{ type: 'journal', id: journal.id, isRemoved: true }]);
  });
});
