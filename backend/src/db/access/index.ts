import type { Database } from '../database.js';
import type { AccessRule, AccessRules, ResourceType } from './accessRule.js';
import { accountAccessRules } from './accounts.js';
import { cardAccessRules } from './cards.js';
import { eventAccessRules } from './events.js';
import { journalAccessRules } from './journals.js';
import { keepsakeAccessRules } from './keepsakes.js';
import { messageAccessRules } from './messages.js';
import { personAccessRules } from './people.js';
import { postAccessRules } from './posts.js';
import { premiumAccessRules } from './premium.js';
import { reportAccessRules } from './reports.js';
import { storyAccessRules } from './stories.js';
import { tripAccessRules } from './trips.js';
import { wishListAccessRules } from './wishLists.js';

export interface Resource {
  type: ResourceType;
  id: string;
}

const ACCESS_RULES: AccessRules = {
  ...accountAccessRules,
  ...personAccessRules,
  ...postAccessRules,
  ...cardAccessRules,
  ...messageAccessRules,
  ...eventAccessRules,
  ...tripAccessRules,
  ...wishListAccessRules,
  ...storyAccessRules,
  ...journalAccessRules,
  ...premiumAccessRules,
  ...keepsakeAccessRules,
  ...reportAccessRules,
};

function selectVisibleRow(rule: AccessRule, column: string, idColumn: string): string {
  return `SELECT ${column} FROM ${rule.table} WHERE ${rule.table}.id = ${idColumn} AND (${rule.condition})`;
}

function selectByType(typeColumn: string, idColumn: string, getColumn: (rule: AccessRule) => string): string {
  const branches = Object.entries(ACCESS_RULES).map(
    ([type, rule]) => `WHEN '${type}' THEN (${selectVisibleRow(rule, getColumn(rule), idColumn)})`,
  );
  return `CASE ${typeColumn} ${branches.join('\n')} END`;
}

/**
 * SQL for rows that point at a resource of any type: true when `:viewerId` may see that resource. A
 * type without a rule is denied. The text is long, so keep the statement in a constant.
 */
export function isResourceVisible(typeColumn: string, idColumn: string): string {
  return `(${selectByType(typeColumn, idColumn, () => '1')}) IS NOT NULL`;
}

/** SQL for the start of a resource's preview text: empty when it has none, NULL when it is hidden. */
export function selectVisiblePreviewText(typeColumn: string, idColumn: string): string {
  return selectByType(typeColumn, idColumn, (rule) => `substr(coalesce(${rule.previewText ?? 'NULL'}, ''), 1, 140)`);
}

const VISIBILITY_STATEMENTS = new Map(
  Object.entries(ACCESS_RULES).map(([type, rule]) => [type, selectVisibleRow(rule, '1', ':resourceId')]),
);

export function canView(database: Database, viewerId: string, resource: Resource): boolean {
  const sql = VISIBILITY_STATEMENTS.get(resource.type);
  return sql !== undefined && database.get(sql, { viewerId, resourceId: resource.id }) !== undefined;
}

const VIEWER_FILTER_STATEMENTS = new Map(
  [...VISIBILITY_STATEMENTS].map(([type, sql]) => [
    type,
    `SELECT value FROM json_each(:userIds) AS candidate WHERE EXISTS (${sql.replaceAll(':viewerId', 'candidate.value')})`,
  ]),
);

/** The users among `userIds` who may see the resource, in one query. */
export function filterViewers(database: Database, userIds: string[], resource: Resource): string[] {
  const sql = VIEWER_FILTER_STATEMENTS.get(resource.type);
  return sql === undefined ? [] : database.pluck(sql, { userIds: JSON.stringify(userIds), resourceId: resource.id });
}
