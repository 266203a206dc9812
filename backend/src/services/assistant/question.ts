import type { Context } from '../../context.js';
import type { ReplySource } from '../../db/access/assistant.js';
import type { ConversationRow } from '../../db/repositories/conversations.js';
import type { Member } from '../../db/repositories/families.js';
import type { MessageLink } from '../../schemas/messages.js';
import type { ParsedSentence } from './language/mentions.js';

/** Who is asking, where and when. */
export interface Scope {
  context: Context;
  conversation: ConversationRow;
  asker: Member;
  timeZone: string;
  /** The date in `timeZone`. */
  today: string;
}

export interface Question extends Scope, ParsedSentence {
  /** As it was typed. */
  text: string;
  /** The ids that the asker picked when asked "which one?", by the key of each clarification. */
  choices: Record<string, string>;
  /** Whom "he", "she" and "they" mean. */
  previousPersonId?: string;
  /** The event or trip that "it" means. */
  previousPlanId?: string;
  /** Replaces the first person of the question, for "and what about Helen?". */
  substitutePersonId?: string;
}

export interface Clarification {
  key: string;
  options: { id: string; label: string }[];
}

export interface Reply {
  text: string;
  link?: MessageLink;
  /** Everything that the text repeats, other than the tree. */
  sources?: ReplySource[];
  /** The person whom the reply is about. */
  personId?: string;
  clarification?: Clarification;
}

/** Answers a question, or returns undefined when the question is of another kind. */
export type Intent = (question: Question) => Reply | undefined;

/** Thrown when a question’s person or event is unknown or ambiguous. `reply` says so to the asker. */
export class UnresolvedReferenceError extends Error {
  constructor(readonly reply: Reply) {
    super('A reference in the question could not be resolved to one row.');
  }
}
