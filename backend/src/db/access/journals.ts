import { isFamilyMember, isUserVisible } from './conditions.js';

/**
 * The person ids of the owner of the current `journals` row, and of the descendants who count as its readers. Without
 * the unary plus, SQLite builds a temporary index on `type` from every family's relationships.
 */
export const SELECT_JOURNAL_LINEAGE = `WITH RECURSIVE lineage (person_id) AS (
    SELECT journals.owner_person_id
    UNION SELECT person_id FROM journal_reader_overrides WHERE journal_id = journals.id AND is_reader
    UNION SELECT edge.to_person_id FROM lineage
      JOIN relationships AS edge ON edge.from_person_id = lineage.person_id AND +edge.type = 'parent'
      WHERE NOT EXISTS (SELECT 1 FROM journal_ignored_edges WHERE journal_id = journals.id AND relationship_id = edge.id))
  SELECT person_id FROM lineage WHERE person_id NOT IN (
    SELECT person_id FROM journal_reader_overrides WHERE journal_id = journals.id AND NOT is_reader)`;

const IS_JOURNAL_UNLOCKED = `journals.visibility = 'descendants'
  AND EXISTS (SELECT 1 FROM people AS owner WHERE owner.id = journals.owner_person_id AND owner.death_date IS NOT NULL)`;

export const IS_JOURNAL_OPEN_TO_OTHERS = `(journals.visibility = 'shared' OR (${IS_JOURNAL_UNLOCKED}))`;

export const IS_JOURNAL_VISIBLE = `${isFamilyMember('journals.family_id')}
  AND ${isUserVisible('journals.owner_id')}
  AND (journals.owner_id = :viewerId OR journals.visibility = 'shared' OR (
    ${IS_JOURNAL_UNLOCKED}
    AND (SELECT reader.id FROM people AS reader WHERE reader.user_id = :viewerId AND reader.family_id = journals.family_id)
      IN (${SELECT_JOURNAL_LINEAGE})))`;
