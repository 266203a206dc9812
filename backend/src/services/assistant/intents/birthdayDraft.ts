import type { PersonRow } from '../../../db/repositories/people.js';
import { getCalledName } from '../../../shared/names.js';
import { createDraftReply, DRAFT_MODIFIERS, NOTE, TONE, WHAT_TO_SAY, WRITE } from '../drafts.js';
import { DATE, NAMED, RELATIVE } from '../language/grammar.js';
import { resolveOneOfSlot } from '../people.js';
import type { Intent, Question } from '../question.js';

const BIRTHDAY = '[happy] [ORDINAL] birthday';
const BIRTHDAY_NOTE = `${TONE} ${BIRTHDAY} ${NOTE} [message]`;
const FOR_BIRTHDAY = `(for | on) (his | her | their) ${BIRTHDAY}`;

function composeDraft({ context, t }: Question, recipient: PersonRow | undefined): string {
  const name = recipient ? getCalledName(recipient) : '';
  if (recipient?.isDeceased) return t('wren.drafts.memorialBirthday', { name });
  const drafts = t(name ? 'wren.drafts.birthday' : 'wren.drafts.birthdayWithoutName', { name, returnObjects: true });
  return drafts[context.clock.now().getUTCMinutes() % drafts.length]!;
}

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
    return createDraftReply(question, composeDraft(question, recipient), recipient);
  },
};
