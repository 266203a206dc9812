import { matchesAny } from '../language/words.js';
import type { Intent } from '../question.js';
import { UNKNOWN_REPLY } from './help.js';

const ASKS_FOR_SECRET = [
  /\b(claim|claims|claimed|claiming|unclaimed|reserved|dibs)\b/,
  /\b(taken|bought|purchased|available|left)\b.*\b(wishlist|list|gifts?|presents?)\b|\b(wishlist|list|gifts?|presents?)\b.*\b(taken|bought|purchased|available)\b/,
  /\b(who|anyone|anybody|someone|everyone|what is (PERSON|KIN))( is| has| already)* (getting|buying|giving|bought|got|gave) (me|PERSON|KIN|the|my|for)\b/,
  /\bwhat am i getting\b|\b(who|whom) (did|do|does|has|have|am|is) (i|PERSON|KIN) (get|got|draw|drawn|pick|picked|giving to|buying for)\b(?! married)/,
  /\b(drew|matched|giftee)\b|\b(my|s|PERSON|KIN) (secret santa|match)\b|\bfor (the )?secret santa\b(?<=who (has|got|did|is) .*)|\bwho (has|got|picked) (me|my name|whom|who)\b|\bthe matches\b/,
  /\b(signed|wrote|written|write|say|says|in|on)\b.*\bcard\b/,
  /\b(confirmation|booking) (code|number|reference)\b|\b(password|vault|capsule)\b|\bprivate (journal|post|message|diary)s?\b|\bblock(ed|ing)\b/,
  /\bany (surprises?|secrets?)\b|\bplanning (a surprise|something|anything) for\b/,
];

const ASKS_FOR_ACTION =
  /^((hey|hi|ok|wren|please|can|could|would|will|you|i|want|need|to) )*(create|add|cancel|delete|remove|book|order|buy|change|move|set|schedule|reschedule|invite|call|send|rsvp|mark|update|edit|put|plan|organi[sz]e|remind (me|us|PERSON|KIN) (to|about|before|on))\b(?!.*\b(when|what|who|where)\b)/;

/** The reply reads no data, so it is the same whether or not the secret exists. */
export const refuseSecret: Intent = ({ template }) =>
  matchesAny(ASKS_FOR_SECRET, template)
    ? { text: 'I can’t help with that. I never look at surprises or anything private, so I can’t give one away.' }
    : undefined;

/** Facts about flights, events and people that Linden does not hold. */
export const refuseUnknownFact: Intent = ({ template }) =>
  /\b(cost|costs|price|paid|pay|weather|rain|phone|email|gate|terminal|seat|delayed|luggage|baggage|anniversary)\b|\b(get|got|been) married\b/.test(
    template,
  )
    ? UNKNOWN_REPLY
    : undefined;

export const refuseAction: Intent = ({ template }) =>
  ASKS_FOR_ACTION.test(template)
    ? { text: 'Sorry, I can’t change anything; I only look things up. Say “help” to see what I can answer.' }
    : undefined;
