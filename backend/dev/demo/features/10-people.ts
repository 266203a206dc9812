import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../../../src/clock.js';
import type { Context } from '../../../src/context.js';
import {
  insertImport,
  insertImportedPeople,
  insertImportedRelationships,
  markImportCommitted,
} from '../../../src/db/repositories/gedcomImports.js';
import type { PersonInput, RelativeInput } from '../../../src/schemas/people.js';
import { mergePeople } from '../../../src/services/people/merge.js';
import { createPerson, updatePerson } from '../../../src/services/people/profiles.js';
import { addRelative } from '../../../src/services/people/relatives.js';
import { createParentEdge } from '../../../src/shared/relativeEdges.js';
import type { DemoSeed } from '../demo.js';

/** Writes the rows of a committed import, because `commitImport` would start a worker thread. */
function importParent(
  { database, clock }: Context,
  { familyId, userId }: { familyId: string; userId: string },
  childId: string,
  parent: { name: string; birthDate: string; deathDate: string },
): void {
  const [id, personId] = [randomUUID(), randomUUID()];
  const origin = { importId: id, familyId, createdBy: userId, createdAt: getTimestamp(clock) };
  const record = {
    ...parent,
    personId,
    key: `@I1@ ${parent.name} ${parent.birthDate}`,
    isAdded: true,
    isDeceased: true,
  };
  insertImport(database, { ...origin, id, contentGzip: null });
  insertImportedPeople(database, origin, JSON.stringify([record]));
  insertImportedRelationships(
    database,
    origin,
    JSON.stringify([{ ...createParentEdge(personId, childId), id: randomUUID() }]),
  );
  markImportCommitted(database, { id, createdBy: userId, committedAt: origin.createdAt, addedPersonCount: 1 });
}

const seedPeople: DemoSeed = async ({ context, familyId, members, profileIds, today }) => {
  const { emma, helen, walter, claire, tom } = members;
  const bios = [
    [emma, emma.personId, 'Nurse, list-maker, and keeper of the family’s photographs.'],
    [helen, helen.personId, 'Retired librarian. Will lend you a book whether you asked or not.'],
    [walter, walter.personId, 'Forty years on the railway, and still never late.'],
    [helen, profileIds.rose, 'Teacher, baker, and the first in her town to swim across the lake.'],
    [claire, profileIds.biscuit, 'Short legs, strong opinions.'],
  ] as const;
  for (const [editor, personId, bio] of bios) updatePerson(context, editor.userId, personId, { bio });

  const getYear = (yearsAgo: number): string => String(today.year - yearsAgo);
  const addPlaceholder = (
    personId: string,
    person: Omit<PersonInput, 'kind'>,
    links: Omit<RelativeInput, 'relative'>,
  ): string => addRelative(context, emma.userId, personId, { ...links, relative: { ...person, kind: 'placeholder' } });

  const arthurId = addPlaceholder(
    helen.personId,
    { name: 'Arthur Whitfield', birthDate: getYear(99), deathDate: `${getYear(21)}-11` },
    { relation: 'parent', partnerPersonId: profileIds.rose, coupleStatus: 'married' },
  );
  addRelative(context, emma.userId, tom.personId, { relation: 'parent', relative: { personId: arthurId } });
  addPlaceholder(tom.personId, { name: 'Sophie Whitfield', birthDate: getYear(29) }, { relation: 'child' });
  importParent(context, { familyId, userId: emma.userId }, arthurId, {
    name: 'Edwin Whitfield',
    birthDate: getYear(128),
    deathDate: getYear(55),
  });

  // Emma may not edit Tom, so the merge leaves him an offer.
  const duplicatePersonId = createPerson(context, emma.userId, familyId, {
    name: 'Thomas Whitfield',
    calledName: 'Tommy',
    kind: 'placeholder',
    bio: 'Flies home every summer, and always brings maple syrup.',
  });
  mergePeople(context, emma.userId, tom.personId, { duplicatePersonId });
};

export default seedPeople;
