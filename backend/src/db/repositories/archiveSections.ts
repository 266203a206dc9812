import type { ResourceType } from '../../schemas/resources.js';
import type { Database } from '../database.js';
import type { ArchiveSection as SectionDefinition } from '../resources/definition.js';
import { listResourceTypesWith, RESOURCES, type ResourceTypeWith } from '../resources/index.js';

type ArchivedType = ResourceTypeWith<'archive'>;

export type ArchiveSectionName = { [Type in ArchivedType]: keyof (typeof RESOURCES)[Type]['archive'] }[ArchivedType];

export interface ArchiveSection extends SectionDefinition {
  table: string;
  /** Set when the rows are resources that can have media. */
  resourceType?: ResourceType;
}

/** `title`, `date`, `text` and `html` are shown on the archive's page, and other fields as details. */
export type ArchiveRecord = { id: string } & Record<string, string | number | null>;

function listSectionEntries(type: ArchivedType): [string, ArchiveSection][] {
  const { table, archive, mediaTrigger } = RESOURCES[type];
  return Object.entries<SectionDefinition>(archive).map(([name, section]) => [
    name,
    { ...section, table: section.table ?? table, resourceType: mediaTrigger && !section.table ? type : undefined },
  ]);
}

export const ARCHIVE_SECTIONS = Object.fromEntries(
  listResourceTypesWith('archive').flatMap(listSectionEntries),
) as Record<ArchiveSectionName, ArchiveSection>;

export function listArchiveKeys(
  database: Database,
  { table, condition, key = 'id' }: ArchiveSection,
  userId: string,
): string[] {
  return database.pluck(`SELECT ${key} FROM ${table} WHERE ${condition}`, { userId });
}

export function listArchiveRecords(
  database: Database,
  { table, condition, columns, key = 'id' }: ArchiveSection,
  userId: string,
  keys: string[],
): ArchiveRecord[] {
  return database.all(
    `SELECT ${key} AS id, ${columns} FROM (SELECT value AS requested_key FROM json_each(:keys))
     CROSS JOIN ${table} ON ${key} = requested_key WHERE ${condition}`,
    { userId, keys: JSON.stringify(keys) },
  );
}
