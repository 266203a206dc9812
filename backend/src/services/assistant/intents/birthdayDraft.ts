import { createDraftReply, DRAFT_MODIFIERS, NOTE, TONE, WHAT_TO_SAY, WRITE } from '../drafts.js';
import { getFirstName } from '../formatting.js';
import { DATE, NAMED, RELATIVE } from '../language/grammar.js';
import { resolveOneOfSlot } from '../people.js';
import type { Intent } from '../question.js';

const DRAFTS = [
  (name: string) =>
    `Happy birthday${name}! I hope your day is full of the people and things you love best. We’re so lucky to have you.`,
  (name: string) =>
    `Happy birthday${name}! Thank you for all the ways you make this family better. Here’s to a wonderful year ahead.`,
  (name: string) =>
    `Wishing you the happiest of birthdays${name}. I’m thinking of you today, and I can’t wait to celebrate together.`,
];

const BIRTHDAY = '[happy] [ORDINAL] birthday';
const BIRTHDAY_NOTE = `${TONE} ${BIRTHDAY} ${NOTE} [message]`;
const FOR_BIRTHDAY = `(for | on) (his | her | their) ${BIRTHDAY}`;

export const birthdayDraftIntent: Intent = {
  forms: [
    `${BIRTHDAY_NOTE} [from (me | us)] [(for | to | to send [to] | i can send [to]) ${RELATIVE}]`,
    `${BIRTHDAY_NOTE} {subject ${NAMED}}`,
    `(${WRITE} | help [me] with) ${RELATIVE} (${BIRTHDAY_NOTE} | ${TONE} ${NOTE} ${FOR_BIRTHDAY})`,
    `(${TONE} ${NOTE} | ${WHAT_TO_SAY}) (for | to | on) ${RELATIVE} (${BIRTHDAY} | ${FOR_BIRTHDAY})`,
    `(${WHAT_TO_SAY} | ${TONE} ${NOTE}) (in | on | for) ${RELATIVE} [${BIRTHDAY}] card`,
    `${WHAT_TO_SAY} (in | on) ${BIRTHDAY} card [(for | to) ${RELATIVE}]`,
    `[how ((should | can | do) i | to) | ${WRITE} ${TONE} ${NOTE} [to]] (wish | wishing) ${RELATIVE} [very] ${BIRTHDAY}`,
    `([how ((should | can | do) i | to)] say | ${WRITE}) ${BIRTHDAY} (to | for) ${RELATIVE}`,
    `it is {subject ${NAMED}} ${BIRTHDAY} [${DATE}] & (${WRITE} [him | her] (${TONE} [birthday] ${NOTE}) | ${WHAT_TO_SAY}) [(for | to) (him | her)]`,
  ],
  modifiers: DRAFT_MODIFIERS,
  answer(question) {
    const recipient = resolveOneOfSlot(question);
    const name = recipient && getFirstName(recipient.name);
    const draft = recipient?.isDeceased
      ? `Thinking of ${name} on this birthday, and of all the good days we shared. Loved and missed, always.`
      : DRAFTS[question.context.clock.now().getUTCMinutes() % DRAFTS.length]!(name ? `, ${name}` : '');
    return createDraftReply(question, draft, recipient);
  },
};
