import type { Report, ReportedType } from '../../schemas/reports.js';
import type { Database } from '../database.js';

export interface ReportedContent {
  type: Report['type'];
  id: string;
  familyId: string;
  authorId: string | null;
  authorName: string;
  text: string;
}

/** SQL expressions over `source`, which has the content's table under the alias `content`. */
interface ContentColumns {
  source: string;
  familyId?: string;
  authorId?: string;
  authorName?: string;
  /** The parts of the text, each on a line of its own. */
  texts: string[];
  type?: string;
  condition?: string;
}

const selectPersonName = (idColumn: string): string => `(SELECT name FROM people WHERE people.id = ${idColumn})`;
const AUTHOR_PERSON_NAME = selectPersonName('content.author_person_id');

const CONTENT_COLUMNS: Record<ReportedType, ContentColumns> = {
  post: { source: 'posts AS content', authorName: AUTHOR_PERSON_NAME, texts: ['text'] },
  comment: {
    source: 'comments AS content JOIN posts ON posts.id = post_id',
    familyId: 'posts.family_id',
    authorName: AUTHOR_PERSON_NAME,
    texts: ['content.text'],
  },
  message: {
    source: 'messages AS content JOIN conversations ON conversations.id = conversation_id',
    familyId: 'conversations.family_id',
    authorName: AUTHOR_PERSON_NAME,
    texts: ['content.text'],
  },
  cardEntry: {
    source: 'card_entries AS content JOIN cards ON cards.id = card_id',
    familyId: 'cards.family_id',
    authorName: `coalesce(${AUTHOR_PERSON_NAME}, guest_name)`,
    texts: ['content.text'],
  },
  person: {
    source: 'people AS content',
    type: `iif(user_id IS NULL, 'profile', 'person')`,
    authorId: 'coalesce(content.user_id, content.former_user_id)',
    authorName: 'name',
    texts: ['bio'],
  },
  answer: { source: 'answers AS content', authorName: AUTHOR_PERSON_NAME, texts: ['text'] },
  journal: {
    source: 'journals AS content JOIN people AS owner ON owner.id = owner_person_id',
    authorId: 'owner_id',
    authorName: 'owner.name',
    texts: ['title', 'body_text'],
    // An open report does not follow a journal that its owner makes private.
    condition: `visibility = 'shared' OR (visibility = 'descendants' AND owner.death_date IS NOT NULL)`,
  },
  event: { source: 'events AS content', texts: ['title', 'place', 'notes', 'budget_note'] },
  trip: { source: 'trips AS content', texts: ['title'] },
  tripItem: {
    source: 'trip_items AS content JOIN trips ON trips.id = trip_id',
    familyId: 'trips.family_id',
    texts: ['content.title', 'departure_city', 'arrival_city', 'address', 'detail'],
  },
  wishList: {
    source: 'wish_lists AS content',
    authorId: 'coalesce(owner_id, created_by)',
    texts: ['title', 'occasion'],
  },
  wishItem: {
    source: 'wish_items AS content JOIN wish_lists ON wish_lists.id = wish_list_id',
    familyId: 'wish_lists.family_id',
    authorId: 'coalesce(owner_id, created_by)',
    texts: ['content.title', 'link', 'note'],
  },
  giftIdea: { source: 'gift_ideas AS content', authorName: AUTHOR_PERSON_NAME, texts: ['title', 'link', 'note'] },
  timeCapsuleItem: {
    source: 'time_capsule_items AS content JOIN time_capsules ON time_capsules.id = time_capsule_id',
    familyId: 'time_capsules.family_id',
    authorId: 'content.owner_id',
    authorName: selectPersonName('owner_person_id'),
    texts: ['text'],
    condition: `status = 'open'`,
  },
};

function buildContentQuery(reportedType: ReportedType): string {
  const {
    source,
    texts,
    type = `'${reportedType}'`,
    familyId = 'content.family_id',
    authorId = 'content.author_id',
    authorName = `(SELECT name FROM people WHERE user_id = ${authorId} AND family_id = ${familyId})`,
    condition = 'TRUE',
  } = CONTENT_COLUMNS[reportedType];
  return `SELECT ${type} AS type, content.id, ${familyId} AS familyId, ${authorId} AS authorId,
      coalesce(${authorName}, '') AS authorName,
      concat_ws(char(10), ${texts.map((column) => `nullif(${column}, '')`).join(', ')}) AS text
    FROM ${source} WHERE content.id = :id AND (${condition})`;
}

/** Applies no viewer's rule: a report is what lets an admin read the content. */
export function findReportedContent(database: Database, type: ReportedType, id: string): ReportedContent | undefined {
  return database.get(buildContentQuery(type), { id });
}

/** The gifts not yet received that `id` names: a wish, a gift idea, or every wish of a list. */
export function listUnreceivedGifts(
  database: Database,
  id: string,
): { type: 'wishItem' | 'giftIdea'; id: string; familyId: string; personId: string; title: string }[] {
  return database.all(
    `SELECT 'wishItem' AS type, item.id, family_id AS familyId, person_id AS personId, item.title
     FROM wish_items AS item JOIN wish_lists ON wish_lists.id = wish_list_id
     WHERE (item.id = :id OR wish_list_id = :id) AND NOT is_received
     UNION ALL SELECT 'giftIdea', id, family_id, person_id, title FROM gift_ideas WHERE id = :id`,
    { id },
  );
}

export function clearBio(database: Database, personId: string): void {
  database.run(`UPDATE people SET bio = '' WHERE id = :personId`, { personId });
}
