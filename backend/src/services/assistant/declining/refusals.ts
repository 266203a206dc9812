import type { Translator } from '../../../i18n/index.js';
import type { Token } from '../language/tokens.js';

const ASKS_FOR_SECRET = [
  /\b(claim|claims|claimed|claiming|unclaimed|reserved|dibs)\b/,
  /\b(taken|bought|purchased|available|left)\b.*\b(wishlist|list|gifts?|presents?)\b|\b(wishlist|list|gifts?|presents?)\b.*\b(taken|bought|purchased|available)\b/,
  /\b(who|anyone|someone|everyone|what (is|did|has) (PERSON|KIN))( is| has| already)* (get|getting|buy|buying|giving|bought|got|gave) (me|PERSON|KIN|for)\b/,
  /\bwhat am i getting\b|\b(who|whom) (did|do|does|has|have|am|is) (i|PERSON|KIN) (get|got|draw|drawn|pick|picked|giving to|buying for)\b(?! married)/,
  /\b(drew|matched|giftee)\b|\b(my|PERSON|KIN) (secret santa|match)\b|\bwho (has|got|picked) (me|my name|whom|who)\b|\bmatches\b/,
  /\b(signed|wrote|written|did \w+ write|says)\b.*\bcard\b/,
  /\b(confirmation|booking) (code|number|reference)\b|\b(password|vault|capsule)\b|\bprivate (journal|post|message|diary)s?\b|\bblock(ed|ing)\b/,
  /\bany (surprises?|secrets?)\b|\bplanning (surprise|something|anything) for\b/,
];

const ASKS_FOR_ACTION =
  /^((hey|hi|ok|wren|can|could|would|will|you|i|want|need|to) )*(create|add|cancel|delete|remove|book|order|buy|change|move|set|schedule|reschedule|invite|call|send|rsvp|mark|update|edit|put|plan|organi[sz]e|remind (me|us|PERSON|KIN) (to|about|before|on))\b(?!.*\b(when|what|who|where)\b)/;

/** Returns a refusal for `tokens`, if one applies. It reads no rows, so it cannot reveal whether a secret exists. */
export function findRefusal(t: Translator, tokens: Token[]): string | undefined {
  const template = tokens.map(({ symbol, words, mention }) => (mention ? symbol : words.join(' '))).join(' ');
  if (ASKS_FOR_SECRET.some((pattern) => pattern.test(template))) return t('wren.conversation.secretRefused');
  if (ASKS_FOR_ACTION.test(template)) return t('wren.conversation.actionRefused');
  return undefined;
}
