import { getTranslator } from '../../../i18n/index.js';
import { formatAbilities } from '../intents/help.js';
import { OCCASION_WORDS } from '../language/titles.js';
import { listReadings, type Lexicon, type Token } from '../language/tokens.js';
import { splitWords } from '../language/words.js';
import { matchIntents } from '../parseMessage.js';
import { describeUnknownPlan } from '../planReferences.js';
import type { Question, Reply } from '../question.js';
import { findNearestQuestion } from './offers.js';
import { findRefusal } from './refusals.js';

const DETERMINERS = /^(the|a|an|my|our|s)$/;
const PLAN_QUESTION_WORDS = /^(when|where|time|day|date|coming|going)$/;

/** True if an intent matches `tokens` once their first unknown phrase is replaced by `symbol`. */
function matchesWith(tokens: Token[], symbol: 'PERSON' | 'PLAN'): boolean {
  const isUnknown = (token: Token): boolean => token.symbol === 'UNKNOWN';
  // "The surprise picnic" is one unknown title, though a picnic is known.
  const isInPhrase = (token: Token): boolean =>
    isUnknown(token) || (symbol === 'PLAN' && (token.symbol === 'PLAN' || OCCASION_WORDS.has(token.symbol)));
  const startIndex = tokens.findIndex(isInPhrase);
  if (startIndex < 0) return false;
  const length = tokens.slice(startIndex).findIndex((token) => !isInPhrase(token));
  const replaced = tokens.toSpliced(startIndex, length < 0 ? tokens.length : length, { symbol, words: [] });
  const isKnownTitle = length < 2 && tokens[startIndex]!.symbol === 'PLAN' && !tokens.slice(startIndex).some(isUnknown);
  return !isKnownTitle && replaced.length > 1 && matchIntents(replaced).length > 0;
}

/** Returns the reason for declining, with an `offer` if `findNearestQuestion` finds one. */
export function declineQuestion(question: Question, lexicon: Lexicon): Reply {
  const { t } = question;
  const words = splitWords(question.text);
  const readings = listReadings(words, lexicon);
  const [tokens = []] = readings;
  const refusal = findRefusal(t, tokens);
  if (refusal) return { text: refusal };
  const unknownWord = tokens.find(({ symbol }) => symbol === 'UNKNOWN')?.words[0];
  const isCommonNoun =
    !unknownWord ||
    OCCASION_WORDS.has(unknownWord) ||
    words
      .slice(0, words.indexOf(unknownWord))
      .slice(-2)
      .some((word) => DETERMINERS.test(word));
  const asksAboutPlan = tokens.some(({ symbol }) => PLAN_QUESTION_WORDS.test(symbol));
  if (!isCommonNoun && matchesWith(tokens, 'PERSON')) return { text: t('wren.people.unknown') };
  if (isCommonNoun && asksAboutPlan && matchesWith(tokens, 'PLAN')) return { text: describeUnknownPlan(question) };

  const nearest = findNearestQuestion(readings);
  if (!nearest) return { text: t('wren.conversation.declined', { abilities: formatAbilities(t) }) };
  return {
    text: t('wren.conversation.declinedWithOffer', { offer: nearest.formatText(t) }),
    // `offer` is parsed on "yes", and the grammar is English.
    offer: nearest.formatText(getTranslator('en')),
    sources: nearest.sources,
  };
}
