import { defineWorkerTask } from '../../gateways/workerPool.js';
import type { GedcomPreview } from '../../schemas/gedcom.js';
import { suggestMatches, type MatchCandidates } from './matching.js';
import { parseGedcomFile } from './parse.js';

interface PreviewOutput {
  preview: Omit<GedcomPreview, 'id'>;
  /** The `GedcomContent`, serialized here to spare the main thread. */
  contentJson: string;
}

export async function buildPreview(input: {
  file: Uint8Array;
  currentYear: number;
  candidates: MatchCandidates;
}): Promise<PreviewOutput> {
  const content = await parseGedcomFile(input);
  const parentEdgeCount = content.edges.filter((edge) => edge.type === 'parent').length;
  return {
    contentJson: JSON.stringify(content),
    preview: {
      personCount: content.people.length,
      parentEdgeCount,
      partnerEdgeCount: content.edges.length - parentEdgeCount,
      warnings: content.warnings,
      people: content.people.map(({ name, birthDate, deathDate }) => ({ name, birthDate, deathDate })),
      matches: suggestMatches(content.people, input.candidates),
    },
  };
}

export const buildPreviewTask = defineWorkerTask(import.meta.url, buildPreview);
