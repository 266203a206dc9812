/** Every kind of row that has a visibility rule, and so can carry media, be notified about or be searched. */
export type ResourceType =
  | 'user'
  | 'family'
  | 'invite'
  | 'report'
  | 'archive'
  | 'person'
  | 'post'
  | 'comment'
  | 'card'
  | 'cardEntry'
  | 'conversation'
  | 'message'
  | 'event'
  | 'trip'
  | 'tripItem'
  | 'monthPhoto'
  | 'wishList'
  | 'wishItem'
  | 'giftIdea'
  | 'answer'
  | 'biography'
  | 'journal'
  | 'vaultItem'
  | 'timeCapsule'
  | 'timeCapsuleItem'
  | 'keepsakeOrder';

export interface AccessRule {
  /** The table that holds the resource. It has an `id` column. */
  table: string;
  /** SQL over that table's own name and `:viewerId`, true when the viewer may see the row. */
  condition: string;
  /** SQL for the text that a notification or a report shows of the row. */
  previewText?: string;
}

export type AccessRules = Partial<Record<ResourceType, AccessRule>>;
