import type { Context } from '../../context.js';
import type { ReplySource } from '../../db/access/assistant.js';
import type { ConversationRow } from '../../db/repositories/conversations.js';
import type { Member } from '../../db/repositories/families.js';
import type { Translator } from '../../i18n/index.js';
import type { MessageLink } from '../../schemas/messages.js';
import type { Grammar } from './language/forms.js';
import type { Mention } from './language/mentions.js';
import type { Slots } from './language/phrases.js';
import type { Token } from './language/tokens.js';

/** The asker, the conversation and the date of a question. */
export interface Scope {
  context: Context;
  conversation: ConversationRow;
  asker: Member;
  /** Fixed to the asker's locale. */
  t: Translator;
  timeZone: string;
  /** The date in `timeZone`. */
  today: string;
  /** The asker's; 1 is Monday and 7 is Sunday. */
  firstWeekday: number;
}

/** The referents of pronouns, from the previous reply. */
export interface Antecedents {
  /** Whom "he", "she" and "they" mean. */
  personIds?: string[];
  /** The event or trip that "it" means. */
  planId?: string;
}

export interface Question extends Scope {
  /** The unnormalized text. */
  text: string;
  tokens: Token[];
  slots: Slots;
  antecedents: Antecedents;
  /** True if the message has a statement as well, which may be about any plan. */
  hasAside: boolean;
  /** The ids that the asker picked when asked "which one?", by the key of each clarification. */
  choices: Record<string, string>;
  /** Replaces the subject, for "and what about Helen?". */
  substitute?: Mention;
  /** Sentences that state the reply's assumptions; `composeReply` appends them. */
  caveats: Set<string>;
}

export interface Clarification {
  key: string;
  options: { id: string; label: string }[];
}

export interface Reply extends Antecedents {
  text: string;
  link?: MessageLink;
  /** The resources that `text` quotes, other than people. A reader must be able to view all of them. */
  sources?: ReplySource[];
  clarification?: Clarification;
  /** The question text that is answered if the next message passes `isConsent`. */
  offer?: string;
}

export interface Intent extends Grammar {
  /** If true, `parseMessage` drops the match when the message has another question. */
  isSmallTalk?: boolean;
  /** Returns undefined when what fills the slots turns out not to fit, such as a flight to an event. */
  answer(question: Question): Reply | undefined;
}

/** Thrown when a question’s person or event is unknown or ambiguous. `reply` says so to the asker. */
export class UnresolvedReferenceError extends Error {
  constructor(readonly reply: Reply) {
    super('A reference in the question could not be resolved to one row.');
  }
}

export function hasSymbol({ tokens }: Question, ...symbols: string[]): boolean {
  return tokens.some(({ symbol }) => symbols.includes(symbol));
}
