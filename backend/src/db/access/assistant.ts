import { isUserVisible } from './conditions.js';
import { IS_EVENT_VISIBLE } from './events.js';
import { IS_JOURNAL_VISIBLE } from './journals.js';
import { IS_POST_VISIBLE } from './posts.js';
import { IS_ANSWER_VISIBLE } from './stories.js';
import { IS_TRIP_ITEM_VISIBLE, IS_TRIP_VISIBLE } from './trips.js';
import { IS_WISH_LIST_VISIBLE } from './wishLists.js';

const SOURCE_RULES = {
  event: { table: 'events', condition: IS_EVENT_VISIBLE },
  trip: { table: 'trips', condition: IS_TRIP_VISIBLE },
  tripItem: { table: 'trip_items', condition: IS_TRIP_ITEM_VISIBLE },
  wishList: { table: 'wish_lists', condition: IS_WISH_LIST_VISIBLE },
  post: { table: 'posts', condition: IS_POST_VISIBLE },
  answer: { table: 'answers', condition: IS_ANSWER_VISIBLE },
  journal: { table: 'journals', condition: IS_JOURNAL_VISIBLE },
  // The member whose RSVP a reply repeats.
  respondent: { table: 'people', condition: isUserVisible('people.user_id') },
};

/** Something that a reply of the assistant repeats. */
export interface ReplySource {
  type: keyof typeof SOURCE_RULES;
  id: string;
}

const SOURCE_BRANCHES = Object.entries(SOURCE_RULES).map(
  ([type, { table, condition }]) =>
    `WHEN '${type}' THEN EXISTS (SELECT 1 FROM ${table} WHERE ${table}.id = source.value ->> 'id' AND (${condition}))`,
);

/**
 * True unless `messages.sources`, a JSON array of ReplySource, has one that the viewer may not see. It
 * applies at read time, so a reply also stays from later members, and goes when a source is narrowed or deleted.
 */
export const ARE_REPLY_SOURCES_VISIBLE = `(messages.sources IS NULL OR NOT EXISTS (
  SELECT 1 FROM json_each(messages.sources) AS source
  WHERE NOT CASE source.value ->> 'type' ${SOURCE_BRANCHES.join('\n')} ELSE 0 END))`;
