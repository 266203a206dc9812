import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mergeText } from '../../src/services/writes/mergeText.js';
import { applyAudienceEdit, applyListEdit, diffLists } from '../../src/shared/listEdits.js';

const ALL_IDS = ['ann', 'ben', 'cleo', 'dan'];
const idLists = fc.shuffledSubarray(ALL_IDS);
const ALL = { audience: 'all', ids: [] };
const select = (...ids) => ({ audience: 'selected', ids });

describe('applyListEdit', () => {
  it('turns the initial list into the edited one with their diffLists', () => {
    fc.assert(
      fc.property(idLists, idLists, (initial, edited) => {
        expect(applyListEdit(initial, diffLists(initial, edited))).toEqual(edited);
      }),
    );
  });

  it('leaves an id that the edit did not change as the current list has it', () => {
    fc.assert(
      fc.property(idLists, idLists, idLists, (initial, edited, current) => {
        const result = applyListEdit(current, diffLists(initial, edited));
        const unchangedIds = ALL_IDS.filter((id) => initial.includes(id) === edited.includes(id));

        expect(unchangedIds.map((id) => result.includes(id))).toEqual(unchangedIds.map((id) => current.includes(id)));
      }),
    );
  });
});

describe('applyAudienceEdit', () => {
  it.each([
    ['narrows "all" to the added ids', ALL, { audience: 'selected', ids: { add: ['ben'] } }, select('ben')],
    [
      'intersects two narrowings',
      select('ben', 'cleo'),
      { audience: 'selected', ids: { add: ['cleo', 'dan'] } },
      select('cleo'),
    ],
    [
      'keeps a removal when the audience has become "all"',
      ALL,
      { ids: { remove: ['dan'] } },
      select('ann', 'ben', 'cleo'),
    ],
    ['ignores an addition when the audience has become "all"', ALL, { ids: { add: ['dan'] } }, ALL],
    ['adds to a selection', select('ben'), { ids: { add: ['dan'] } }, select('ben', 'dan')],
    ['replaces a selection with an array', select('ben'), { ids: ['dan'] }, select('dan')],
    ['empties a selection with an empty array', select('ben'), { ids: [] }, select()],
    ['keeps a selection when the edit names no audience', select('ben'), {}, select('ben')],
    ['widens to "all"', select('ben'), { audience: 'all' }, ALL],
  ])('%s', (_description, current, edit, expected) => {
    expect(applyAudienceEdit(current, edit, ALL_IDS)).toEqual(expected);
  });
});

describe('mergeText', () => {
  const merge = (base, current, edited, maxLength = 5000) =>
    mergeText({ field: 'notes', maxLength, base, current, edited });

  it.each([
    ['returns edited when current equals base', 'One.', 'One.', 'Two.', 'Two.'],
    ['returns current when edited is undefined', undefined, 'One.', undefined, 'One.'],
    [
      'keeps changes to different sentences',
      'One. Two. Three.',
      'Uno. Two. Three.',
      'One. Two. Tres.',
      'Uno. Two. Tres.',
    ],
    [
      'keeps both additions',
      'Bring chairs.',
      'Bring chairs. Park here.',
      'Bring chairs. No dogs.',
      'Bring chairs. Park here. No dogs.',
    ],
    [
      'does not repeat a sentence that another was put before',
      'Hats.',
      'Park.\nHats.',
      'Hats. Pie.',
      'Park.\nHats. Pie.',
    ],
    ['removes a sentence that another was put before', 'Secret.', 'Park. Secret.', 'Pie.', 'Park.\nPie.'],
    ['keeps both versions of one passage', 'At six', 'At seven', 'At eight', 'At seven\nAt eight'],
    [
      'does not restore a deleted sentence',
      'Secret.\nOne.\nTwo.\nEnd.',
      'Secret.\nTwo.\nEnd.',
      'Secret.\nOne.\nTwo.\nFin.',
      'Secret.\nTwo.\nFin.',
    ],
  ])('%s', (_description, base, current, edited, expected) => {
    expect(merge(base, current, edited)).toBe(expected);
  });

  it('throws TEXT_CONFLICT when both versions exceed maxLength', () => {
    expect(() => merge('', 'Seven', 'Eight', 8)).toThrow(expect.objectContaining({ code: 'TEXT_CONFLICT' }));
  });

  it('keeps once each sentence that either side added or both kept, and no other', () => {
    const sentences = (prefix) => fc.subarray([1, 2, 3, 4].map((index) => `${prefix} ${index}.`));
    const edits = (prefix) => fc.tuple(sentences('Base'), sentences(prefix), fc.boolean());
    const toText = ([kept, added, isPrepended]) => (isPrepended ? [...added, ...kept] : [...kept, ...added]).join(' ');

    fc.assert(
      fc.property(edits('Ann'), edits('Ben'), (annEdit, benEdit) => {
        const merged = merge('Base 1. Base 2. Base 3. Base 4.', toText(annEdit), toText(benEdit));

        const keptSentences = annEdit[0].filter((sentence) => benEdit[0].includes(sentence));
        expect((merged.match(/\w+ \d\./g) ?? []).sort()).toEqual(
          [...annEdit[1], ...keptSentences, ...benEdit[1]].sort(),
        );
      }),
    );
  });
});
