import type { Resource, ResourceType } from '../../schemas/resources.js';
import type { Database } from '../database.js';
import { listResourceTypes, RESOURCES } from '../resources/index.js';

function selectVisibleRow(type: ResourceType, column: string, idColumn: string): string {
  const { table, visibility } = RESOURCES[type];
  return `SELECT ${column} FROM ${table} WHERE ${table}.id = ${idColumn} AND (${visibility})`;
}

function selectByType(typeColumn: string, idColumn: string, getColumn: (type: ResourceType) => string): string {
  const branches = listResourceTypes().map(
    (type) => `WHEN '${type}' THEN (${selectVisibleRow(type, getColumn(type), idColumn)})`,
  );
  return `CASE ${typeColumn} ${branches.join('\n')} END`;
}

/**
 * SQL for rows that point at a resource of any type: true when `:viewerId` may see that resource. The text is long, so
 * keep the statement in a constant.
 */
export function isResourceVisible(typeColumn: string, idColumn: string): string {
  return `(${selectByType(typeColumn, idColumn, () => '1')}) IS NOT NULL`;
}

/** SQL for the first 140 characters of `previewText`: empty when the type has none, NULL when the row is hidden. */
export function selectVisiblePreviewText(typeColumn: string, idColumn: string): string {
  const selectPreview = (type: ResourceType): string =>
    `substr(coalesce(${RESOURCES[type].previewText ?? 'NULL'}, ''), 1, 140)`;
  return selectByType(typeColumn, idColumn, selectPreview);
}

function buildStatements(buildStatement: (type: ResourceType) => string): Record<ResourceType, string> {
  const entries = listResourceTypes().map((type) => [type, buildStatement(type)]);
  return Object.fromEntries(entries) as Record<ResourceType, string>;
}

const VISIBILITY_STATEMENTS = buildStatements((type) => selectVisibleRow(type, '1', ':id'));

export function canView(database: Database, viewerId: string, { type, id }: Resource): boolean {
  return database.get(VISIBILITY_STATEMENTS[type], { viewerId, id }) !== undefined;
}

const VIEWER_FILTER_STATEMENTS = buildStatements(
  (type) => `SELECT value FROM json_each(:userIds) AS candidate
    WHERE EXISTS (${VISIBILITY_STATEMENTS[type].replaceAll(':viewerId', 'candidate.value')})`,
);

/** The users among `userIds` who may see the resource, in one query. */
export function filterViewers(database: Database, userIds: string[], { type, id }: Resource): string[] {
  if (userIds.length === 0) return [];
  return database.pluck(VIEWER_FILTER_STATEMENTS[type], { userIds: JSON.stringify(userIds), id });
}

export interface ResourceScope {
  familyId: string | null;
  userId: string | null;
  parentId: string | null;
}

const SCOPE_STATEMENTS = buildStatements((type) => {
  const { table, scope, parentId } = RESOURCES[type];
  const { familyId, userId } = { familyId: 'NULL', userId: 'NULL', ...scope };
  return `SELECT ${familyId} AS familyId, ${userId} AS userId, ${parentId ?? 'NULL'} AS parentId
    FROM ${table} WHERE ${table}.id = :id`;
});

export function findResourceScope(database: Database, { type, id }: Resource): ResourceScope | undefined {
  return database.get(SCOPE_STATEMENTS[type], { id });
}
