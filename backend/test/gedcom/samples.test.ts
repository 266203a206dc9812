import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { fetchTree } from '../people/support.js';
import { createTestApp } from '../support/testApp.js';
import { importFile } from './support.js';

const sampleDirectory = process.env.GEDCOM_SAMPLE_DIRECTORY;
const expectations = sampleDirectory ? JSON.parse(readFileSync(join(sampleDirectory, 'expected.json'), 'utf8')) : {};

const parseExactDate = (date) => (/^\d{4}-\d\d-\d\d$/.test(date) ? date : null);

describe.runIf(sampleDirectory)('exports of genealogy programs', () => {
  it.each(Object.entries(expectations))('imports %s', async (fileName, expected) => {
    const member = await (await createTestApp()).addMember('Importer');

    await importFile(member, readFileSync(join(sampleDirectory, fileName)));

    const { people, relationships } = await fetchTree(member);
    const countEdges = (type) => relationships.filter((edge) => edge.type === type).length;
    const samples = expected.samples.map(({ xref, name }) => {
      const person = people.find((candidate) => candidate.name === name);
      return {
        xref,
        name: person?.name,
        birthDate: parseExactDate(person?.birthDate),
        deathDate: parseExactDate(person?.deathDate),
      };
    });
    expect(expected).toMatchObject({
      personCount: people.length - 1,
      parentEdgeCount: countEdges('parent'),
      partnerEdgeCount: countEdges('partner'),
      samples,
    });
  });
});
