import { isNotBlocked } from './conditions.js';
import { eventAccessRules } from './events.js';
import { journalAccessRules } from './journals.js';
import { postAccessRules } from './posts.js';
import { storyAccessRules } from './stories.js';
import { tripAccessRules } from './trips.js';
import { wishListAccessRules } from './wishLists.js';

const SOURCE_RULES = {
  event: eventAccessRules.event,
  trip: tripAccessRules.trip,
  tripItem: tripAccessRules.tripItem,
  wishList: wishListAccessRules.wishList,
  post: postAccessRules.post,
  answer: storyAccessRules.answer,
  journal: journalAccessRules.journal,
  // The member whose RSVP a reply repeats.
  respondent: { table: 'people', condition: isNotBlocked('people.user_id') },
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
