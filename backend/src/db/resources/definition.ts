// Every SQL fragment of a definition is an expression over its `table`, under that table's own name.

export interface SearchDefinition {
  /** The position of the type's group in a search response. */
  groupIndex: number;
  /** Selects the fields of `SearchRow`, except `id`. The FTS5 index is the table `<table>_search`. */
  columns: string;
  direction: 'ASC' | 'DESC';
}

export interface ReportDefinition {
  /** The user who is reported with the row. */
  authorId: string;
  /** The default is the name of `authorId` in the row's family. */
  authorName?: string;
  /** The parts of the text that an admin reads, one on each line. */
  texts: string[];
  /** The report's `type`, if it is not always the resource type. */
  type?: string;
  /** While it is false, the row cannot be reported and its open reports are hidden. */
  condition?: string;
}

/** One table's share of a user's archive. */
export interface ArchiveSection {
  /** The default is the definition's `table`; the media attached to those rows is exported with them. */
  table?: string;
  /** Selects the rows that `:userId` created. */
  condition: string;
  /**
   * For a row that other members can change: true while `:viewerId`, the archive's owner, may see it. Otherwise the
   * archive has the row as it was when the owner left its family.
   */
  access?: string;
  /** Named one by one, so that a new column is never exported by accident. */
  columns: string;
  /** Identifies a row among those selected. The default is `id`. */
  key?: string;
}

/** What the shared mechanisms need to know about a resource type. A part that does not apply is `null`. */
export interface ResourceDefinition {
  /** It has an `id` column. */
  table: string;
  /** The family whose members can be viewers, or the one user who can be. */
  scope: { familyId: string } | { userId: string };
  /** The id of the resource that contains the row, for `resource:changed`. */
  parentId: string | null;
  /** True when `:viewerId` may see the row. It comes from `db/access/`. */
  visibility: string;
  /** The user whose block, in either direction, hides the row. The authorization tests check it. */
  blockedAuthorId: string | null;
  /** The text that a notification shows of the row. */
  previewText: string | null;
  search: SearchDefinition | null;
  report: ReportDefinition | null;
  /** By section name. */
  archive: Record<string, ArchiveSection> | null;
  /** The trigger that deletes the row's `media_attachments`. `attachMedia` accepts no type without one. */
  mediaTrigger: string | null;
}

export type ResourceDefinitions = Record<string, ResourceDefinition>;
