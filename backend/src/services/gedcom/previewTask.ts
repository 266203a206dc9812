import { gzipSync } from 'node:zlib';
import { parseJsonBytes } from '../../chunkedJson.js';
import type { ImportedPerson } from '../../db/repositories/gedcomImports.js';
import { defineWorkerTask } from '../../gateways/workerPool.js';
import type { GedcomPreview } from '../../schemas/gedcom.js';
import type { TreeRows } from '../people/treeJson.js';
import { suggestMatches } from './matching.js';
import { parseGedcomFile } from './parse.js';
import { reviewMatches } from './reviewMatches.js';

/** A `GedcomPreview` and a `GedcomContent`, serialized in the worker so that the main thread is not blocked. */
interface PreviewOutput {
  previewJson: Uint8Array;
  contentGzip: Uint8Array;
}

export async function buildPreview(input: {
  id: string;
  file: Uint8Array;
  currentYear: number;
  unknownName: string;
  treeJson: Uint8Array;
  importedPeopleJson: Uint8Array;
}): Promise<PreviewOutput> {
  const content = await parseGedcomFile(input);
  const importedPeople = parseJsonBytes<ImportedPerson[]>(input.importedPeopleJson);
  const parentEdgeCount = content.edges.filter((edge) => edge.type === 'parent').length;
  const tree = parseJsonBytes<TreeRows>(input.treeJson);
  const matches = suggestMatches(content.people, {
    treePeople: tree.people.filter((person) => person.kind !== 'pet'),
    importedPersonIds: new Map(importedPeople.map(({ recordKey, personId }) => [recordKey, personId])),
  });
  const preview: GedcomPreview = {
    id: input.id,
    personCount: content.people.length,
    parentEdgeCount,
    partnerEdgeCount: content.edges.length - parentEdgeCount,
    warnings: [...content.warnings, ...reviewMatches(content, tree, matches)],
    people: content.people.map(({ name, birthDate, deathDate }) => ({ name, birthDate, deathDate })),
    matches,
  };
  return { previewJson: Buffer.from(JSON.stringify(preview)), contentGzip: gzipSync(JSON.stringify(content)) };
}

export const buildPreviewTask = defineWorkerTask(import.meta.url, buildPreview);
