import type { ResourceType } from '../../schemas/resources.js';
import type { Database } from '../database.js';
import type { ArchiveSection as SectionDefinition } from '../resources/definition.js';
import { listResourceTypesWith, RESOURCES, type ResourceTypeWith } from '../resources/index.js';

type ArchivedType = ResourceTypeWith<'archive'>;

export type ArchiveSectionName = { [Type in ArchivedType]: keyof (typeof RESOURCES)[Type]['archive'] }[ArchivedType];

export interface ArchiveSection extends SectionDefinition {
  name: string;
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
    {
      ...section,
      name,
      table: section.table ?? table,
      resourceType: mediaTrigger && !section.table ? type : undefined,
    },
  ]);
}

export const ARCHIVE_SECTIONS = Object.fromEntries(
  listResourceTypesWith('archive').flatMap(listSectionEntries),
) as Record<ArchiveSectionName, ArchiveSection>;

export function listArchiveKeys(
  database: Database,
  { name, table, condition, access = 'TRUE', key = 'id' }: ArchiveSection,
  userId: string,
): string[] {
  return database.pluck(
    `SELECT ${key} FROM ${table} WHERE (${condition}) AND (${access}
       OR ${key} IN (SELECT record_id FROM archive_snapshots WHERE user_id = :userId AND section = :name))`,
    { userId, viewerId: userId, name },
  );
}

export function listArchiveRecords(
  database: Database,
  { name, table, condition, access = 'TRUE', columns, key = 'id' }: ArchiveSection,
  userId: string,
  keys: string[],
): ArchiveRecord[] {
  const rows = database.all<ArchiveRecord>(
    `SELECT ${key} AS id, ${columns}, (${access}) AS hasAccess,
       (SELECT record FROM archive_snapshots
         WHERE user_id = :userId AND section = :name AND record_id = requested_key) AS snapshot
     FROM (SELECT value AS requested_key FROM json_each(:keys))
     CROSS JOIN ${table} ON ${key} = requested_key WHERE ${condition}`,
    { userId, viewerId: userId, name, keys: JSON.stringify(keys) },
  );
  return rows.flatMap(({ hasAccess, snapshot, ...record }) => {
    if (hasAccess) return [record];
    return snapshot ? [JSON.parse(String(snapshot))] : [];
  });
}

/** Stores the present state of the rows of every section with `access`. Call it before `userId` leaves a family. */
export function insertArchiveSnapshots(database: Database, userId: string): void {
  for (const { name, table, condition, access, columns, key = 'id' } of Object.values(ARCHIVE_SECTIONS)) {
    if (!access) continue;
    const records = database.all<ArchiveRecord>(
      `SELECT ${key} AS id, ${columns} FROM ${table} WHERE (${condition}) AND (${access})`,
      { userId, viewerId: userId },
    );
    database.run(
      `INSERT OR REPLACE INTO archive_snapshots (user_id, section, record_id, record)
       SELECT :userId, :name, value ->> 'id', value FROM json_each(:records)`,
      { userId, name, records: JSON.stringify(records) },
    );
  }
}

/** Deletes every user's snapshot of the record `recordId`. */
export function deleteArchiveSnapshots(database: Database, section: ArchiveSectionName, recordId: string): void {
  database.run('DELETE FROM archive_snapshots WHERE section = :section AND record_id = :recordId', {
    section,
    recordId,
  });
}
