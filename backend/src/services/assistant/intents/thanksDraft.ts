import { formatList } from '../../../i18n/formats.js';
import { getCalledName } from '../../../shared/names.js';
import { createDraftReply, DRAFT_MODIFIERS, NOTE, TONE, WHAT_TO_SAY, WRITE } from '../drafts.js';
import { NAMED, TOPIC } from '../language/grammar.js';
import { listWords } from '../language/tokens.js';
import { splitWords } from '../language/words.js';
import { resolveSlot } from '../people.js';
import type { Intent, Question } from '../question.js';

const RECIPIENT = `{subject (${NAMED} [and ${NAMED}] | him | her | them)}`;
const THANKS = '(thank you | thanks)';
const THANKS_NOTE = `${TONE} (${THANKS} ${NOTE} | ${NOTE} of (thanks | gratitude))`;
const REASON = `for ${TOPIC}`;
const HOW_TO = '(how ((should | can | could | do) i | to))';

/** Matches a trailing clause after punctuation, unless it continues a list with "and". */
const TRAILING_CLAUSE = /[,;:](?!.* and \S).*$| and$/;

/** "the lovely scarf" from "thank Helen for the lovely scarf", as it was typed but addressed to the giver. */
function extractReason({ text, slots }: Question): string | undefined {
  const lastWord = listWords(slots.topic).at(-1);
  const [firstWord] = listWords(slots.topic);
  const phrases = [...text.matchAll(/\b(?:for|4)\s+(?=([^.?!]+))/gi)].map(([, phrase]) => phrase!.split(/\s+/));
  const pieces = phrases.findLast((phrase) => splitWords(phrase.slice(0, 2).join(' ')).includes(firstWord!));
  const endIndex = pieces?.findLastIndex((piece) => splitWords(piece).includes(lastWord!)) ?? -1;
  if (!pieces || endIndex < 0) return undefined;
  return pieces
    .slice(0, endIndex + 1)
    .join(' ')
    .replace(TRAILING_CLAUSE, '')
    .replace(
      /\b(he|she|they) (was|is|has)\b/gi,
      (_, _pronoun, verb: string) => `you ${{ was: 'were', is: 'are' }[verb] ?? 'have'}`,
    )
    .replace(/\b(his|their|her(?= \w))\b/gi, 'your')
    .replace(/\b(he|she|they|him|her)\b/gi, 'you');
}

export const thanksDraftIntent: Intent = {
  forms: [
    `(${THANKS_NOTE} | ${WRITE} ${TONE} ${THANKS} | ([${HOW_TO}] (say | send my | express my | give my) | [i] need) ${THANKS}) [from (me | us)] (to | for | to send [to]) ${RECIPIENT} [${REASON}]`,
    `${THANKS_NOTE} ${RECIPIENT} [${REASON}]`,
    `(${THANKS_NOTE} | ${WRITE} ${TONE} ${THANKS}) [{unaddressed for} ${TOPIC}]`,
    `${WRITE} ${RECIPIENT} (${THANKS_NOTE} | ${TONE} ${THANKS}) [${REASON}]`,
    `[${HOW_TO} | ${TONE} ${NOTE} [to] | ${WHAT_TO_SAY} to] (thank | thanking) ${RECIPIENT} [${REASON}]`,
    `(${TONE} ${NOTE} | ${WRITE}) (to | for) ${RECIPIENT} ((to thank | thanking) (him | her | them) | (to say | saying) ${THANKS}) [${REASON}]`,
    `${WHAT_TO_SAY} in ${THANKS_NOTE} [(to | for) ${RECIPIENT}] [${REASON}]`,
  ],
  modifiers: DRAFT_MODIFIERS,
  answer(question) {
    const { t, slots } = question;
    const reason = slots.topic ? extractReason(question) : t('wren.drafts.defaultReason');
    // In "a thank-you note for Pedro", what follows "for" is an unknown recipient and not a gift.
    const isRecipientUnknown = slots.unaddressed && !/^(the|a|an|my|our|your|all|\w+ing)\b/i.test(reason ?? '');
    // "Thank Dev for me" asks Wren to pass the thanks on.
    if (/^(me|us)$/i.test(reason ?? '')) return undefined;
    if (!reason || isRecipientUnknown || (slots.unaddressed && slots.topic!.some(({ mention }) => mention)))
      return undefined;
    const recipients = resolveSlot(question);
    const names = formatList(t, recipients.map(getCalledName));
    const draft = t(names ? 'wren.drafts.thanks' : 'wren.drafts.thanksWithoutName', { names, reason });
    return createDraftReply(question, draft, recipients[0]);
  },
};
