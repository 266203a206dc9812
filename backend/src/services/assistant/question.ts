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

/** Who is asking, where and when. */
export interface Scope {
  context: Context;
  conversation: ConversationRow;
  asker: Member;
  /** Fixed to the asker's locale. */
  t: Translator;
  timeZone: string;
  /** The date in `timeZone`. */
  today: string;
}

/** What a question takes over from the reply before it. */
export interface Antecedents {
  /** Whom "he", "she" and "they" mean. */
  personIds?: string[];
  /** The event or trip that "it" means. */
  planId?: string;
}

export interface Question extends Scope {
  /** As it was typed. */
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
  /** Collects what the reply assumed, as sentences that go after it. */
  caveats: Set<string>;
}

export interface Clarification {
  key: string;
  options: { id: string; label: string }[];
}

export interface Reply extends Antecedents {
  text: string;
  link?: MessageLink;
  /** Everything that the text repeats, other than the tree. */
  sources?: ReplySource[];
  clarification?: Clarification;
  /** The question that "yes" asks. */
  offer?: string;
}

export interface Intent extends Grammar {
  /** Its reply is left out when the message has a real question too. */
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
