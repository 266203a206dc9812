export const BY_AUTHOR = 'author_id = :userId';
export const BY_OWNER = 'owner_id = :userId';
export const FAMILY_NAME = '(SELECT name FROM families WHERE families.id = family_id) AS family';

export function selectPersonName(personIdColumn: string): string {
  return `(SELECT named.name FROM people AS named WHERE named.id = ${personIdColumn})`;
}

/** Reads `column` of the row of `parentTable` whose id is `parentIdColumn`. */
export function selectParentColumn(parentTable: string, parentIdColumn: string, column: string): string {
  return `(SELECT ${column} FROM ${parentTable} WHERE ${parentTable}.id = ${parentIdColumn})`;
}

/** Like `selectParentColumn`, but NULL unless `visibility`, a condition over `parentTable`, is true. */
export function selectVisibleParentColumn(
  parentTable: string,
  parentIdColumn: string,
  column: string,
  visibility: string,
): string {
  return selectParentColumn(parentTable, parentIdColumn, `iif(${visibility}, ${column}, NULL)`);
}
