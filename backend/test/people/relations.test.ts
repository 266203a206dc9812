import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getRelationKey } from '../../src/shared/relationKeys.js';
import { inferRelations } from '../../src/shared/relationSearch.js';

/** U is a step to a parent, D to a child, P to a partner and F to a former partner. */
function buildPath(path, prefix = 'n') {
  return [...path].map((step, index) => {
    const from = index === 0 ? 'viewer' : `${prefix}${index}`;
    const to = index === path.length - 1 ? 'target' : `${prefix}${index + 1}`;
    if (step === 'U') return { type: 'parent', fromPersonId: to, toPersonId: from, coupleStatus: null };
    if (step === 'D') return { type: 'parent', fromPersonId: from, toPersonId: to, coupleStatus: null };
    return { type: 'partner', fromPersonId: from, toPersonId: to, coupleStatus: step === 'F' ? 'former' : 'married' };
  });
}

function inferTargetRelation(...paths) {
  const edges = paths.flatMap((path, index) => buildPath(path, `path${index}-`));
  return inferRelations('viewer', () => edges).get('target');
}

const pathArbitrary = fc.string({ unit: fc.constantFrom(...'UDPF'), minLength: 1, maxLength: 4 });

describe('inferRelations', () => {
  it.each([
    ['U', 'parent'],
    ['D', 'child'],
    ['P', 'partner'],
    ['F', 'formerPartner'],
    ['UD', 'sibling'],
    ['UU', 'grandparent'],
    ['DD', 'grandchild'],
    ['UUU', 'greatGrandparent'],
    ['UUD', 'auntOrUncle'],
    ['UDD', 'nieceOrNephew'],
    ['UUDD', 'cousin'],
    ['UUUD', 'greatAuntOrUncle'],
    ['PU', 'parentInLaw'],
    ['PUD', 'siblingInLaw'],
    ['UDP', 'siblingInLaw'],
    ['DP', 'childInLaw'],
    ['UP', 'stepParent'],
    ['PD', 'stepChild'],
    ['UPD', 'stepSibling'],
    ['UUDP', 'auntOrUncle.partner'],
    ['UF', 'parent.formerPartner'],
    ['FU', 'formerPartner.parent'],
    ['DU', 'child.parent'],
  ])('names the path %s "%s"', (path, expected) => {
    expect(inferTargetRelation(path)).toBe(expected);
  });

  it('leaves out a person five edges away', () => {
    expect(inferTargetRelation('UUDDD')).toBeUndefined();
  });

  it('prefers the shorter path to the blood path', () => {
    expect(inferTargetRelation('UUDD', 'PUD')).toBe('siblingInLaw');
  });

  it('prefers blood to marriage at equal length', () => {
    expect(inferTargetRelation('UPD', 'UUD')).toBe('auntOrUncle');
  });

  it('calls someone who shares a parent and a child a sibling', () => {
    expect(inferTargetRelation('DU', 'UD')).toBe('sibling');
  });

  it('has a relation key for every path of up to four edges', () => {
    fc.assert(
      fc.property(pathArbitrary, (path) => {
        expect(getRelationKey(path)).toMatch(/^(?!relative)\w+(\.\w+)*$/);
      }),
    );
  });

  it('infers no in-law or step relation through a former partner', () => {
    const formerPathArbitrary = pathArbitrary.filter((path) => path.includes('F'));
    fc.assert(
      fc.property(formerPathArbitrary, (path) => {
        expect(inferTargetRelation(path)).not.toMatch(/InLaw|step/);
      }),
    );
  });
});
