import type { GedcomWarning } from '../../schemas/gedcom.js';
import type { CoupleStatus } from '../../schemas/people.js';

export interface GedcomPerson {
  /** Identifies the record when the same file is imported again. */
  key: string;
  name: string;
  birthDate: string | null;
  deathDate: string | null;
  isDeceased: boolean;
}

/** `from` and `to` are indexes into the file's people. */
export interface GedcomEdge {
  type: 'parent' | 'partner';
  from: number;
  to: number;
  coupleStatus: CoupleStatus | null;
}

export interface GedcomContent {
  people: GedcomPerson[];
  edges: GedcomEdge[];
  warnings: GedcomWarning[];
}

export type WarningReporter = (code: GedcomWarning['code'], example?: string) => void;
