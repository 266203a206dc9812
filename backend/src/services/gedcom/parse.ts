import { ApiError } from '../../errors.js';
import type { GedcomWarning } from '../../schemas/gedcom.js';
import { decodeRecords } from './decode.js';
import { readEdges } from './edges.js';
import { readPerson } from './people.js';
import type { GedcomContent, WarningReporter } from './types.js';
import { unpackGedcom } from './unpack.js';

export const EXAMPLE_COUNT = 3;

export async function parseGedcomFile(input: {
  file: Uint8Array;
  currentYear: number;
  unknownName: string;
}): Promise<GedcomContent> {
  const warnings = new Map<string, GedcomWarning>();
  const reportWarning: WarningReporter = (code, example) => {
    const warning = warnings.get(code) ?? { code, count: 0, examples: [] };
    warning.count++;
    if (example && warning.examples.length < EXAMPLE_COUNT) warning.examples.push(example);
    warnings.set(code, warning);
  };

  const { records, hasTrailer } = decodeRecords(await unpackGedcom(Buffer.from(input.file)));
  const personRecords = records.filter((record) => record.tag === 'INDI');
  const familyRecords = records.filter((record) => record.tag === 'FAM');
  if (personRecords.length === 0) throw new ApiError(400, 'GEDCOM_HAS_NO_PEOPLE', 'The file has no INDI records.');
  if (!hasTrailer) reportWarning('missingTrailer');

  const people = personRecords.map((record) => readPerson(record, input, reportWarning));
  const edges = readEdges({ personRecords, familyRecords }, people, reportWarning);
  return { people, edges, warnings: [...warnings.values()] };
}
