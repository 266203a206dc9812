import { getTimestamp, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import { findAssistantState, upsertAssistantState } from '../../db/repositories/assistant.js';
import { getUserTranslator } from '../../i18n/recipients.js';
import { requireUser } from '../accounts/accounts.js';
import { getAccountTimeZone, toDateInZone } from '../calendar/dates.js';
import { requireMember } from '../families/members.js';
import { requireConversation } from '../messages/readers.js';
import { composeReply } from './composeReply.js';
import { findChosenId, findCorrectedId, findSubstituteWords, isConsent, isObjection } from './followUps.js';
import { matchMention } from './language/mentions.js';
import { splitWords } from './language/words.js';
import { loadLexicon } from './lexicon.js';
import { UnresolvedReferenceError, type Antecedents, type Question, type Reply, type Scope } from './question.js';

const MAX_QUESTION_WORD_COUNT = 60;
const MAX_CORRECTION_WORD_COUNT = 8;
const FOLLOW_UP_WINDOW_MS = 30 * MINUTE_MS;
/** Matches the `choices` keys that outlive `FOLLOW_UP_WINDOW_MS`: the tree stores no gender to resolve "mom" by. */
const LASTING_CHOICE_KEY = /^(grand)?(mother|father):/;

/** For a follow-up, `text` is that of the previous question. */
interface Request extends Pick<Question, 'text' | 'choices'> {
  /** The "helen" of "and Helen?". */
  substituteWords?: string[];
}

interface AssistantState extends Request, Antecedents, Pick<Reply, 'clarification' | 'offer'> {
  askedAt: string;
}

export function createScope(context: Context, askerId: string, conversationId: string): Scope {
  const conversation = requireConversation(context, askerId, conversationId);
  const timeZone = getAccountTimeZone(context, askerId);
  const asker = requireMember(context, askerId, conversation.familyId);
  const t = getUserTranslator(context.database, askerId);
  const { firstWeekday } = requireUser(context, askerId);
  return {
    context,
    conversation,
    asker,
    t,
    timeZone,
    firstWeekday,
    today: toDateInZone(context.clock.now(), timeZone),
  };
}

function selectLastingChoices(state: AssistantState | undefined): Question['choices'] {
  return Object.fromEntries(Object.entries(state?.choices ?? {}).filter(([key]) => LASTING_CHOICE_KEY.test(key)));
}

/** Parses `words` as a correction of the choice that the previous answer used: another option, or a plain "no". */
function parseCorrection(scope: Scope, words: string[], state: AssistantState): Request | undefined {
  if (Object.keys(state.choices).length === 0 || words.length > MAX_CORRECTION_WORD_COUNT) return undefined;
  const { text, substituteWords } = state;
  const { clarification } = answerRequest(scope, { text, substituteWords, choices: {} }, state);
  const earlierId = clarification && state.choices[clarification.key];
  if (!clarification || !earlierId) return undefined;
  const { [clarification.key]: _earlierId, ...otherChoices } = state.choices;
  const chosenId = findCorrectedId(clarification, earlierId, words);
  if (chosenId) return { text, substituteWords, choices: { ...otherChoices, [clarification.key]: chosenId } };
  return isObjection(words) ? { text, substituteWords, choices: otherChoices } : undefined;
}

/** Parses `text` as a clarification choice, consent to `state.offer` or a substitution ("and Helen?"). */
function parseFollowUp(scope: Scope, text: string, state: AssistantState): Request | undefined {
  const words = splitWords(text);
  const { clarification, offer } = state;
  const chosenId = clarification && findChosenId(clarification, words);
  if (chosenId)
    return {
      text: state.text,
      substituteWords: state.substituteWords,
      choices: { ...state.choices, [clarification.key]: chosenId },
    };
  const choices = selectLastingChoices(state);
  if (offer && isConsent(words)) return { text: offer, choices };
  const substituteWords = findSubstituteWords(words);
  const isSubstitution =
    substituteWords &&
    matchMention(substituteWords, 0, loadLexicon(scope, substituteWords))?.endIndex === substituteWords.length;
  return isSubstitution ? { text: state.text, substituteWords, choices } : parseCorrection(scope, words, state);
}

function answerRequest(
  scope: Scope,
  { text, choices, substituteWords = [] }: Request,
  antecedents: Antecedents,
): Reply {
  const lexicon = loadLexicon(scope, [...splitWords(text), ...substituteWords]);
  const substitute = matchMention(substituteWords, 0, lexicon);
  try {
    return composeReply(
      { ...scope, text, choices, substitute, antecedents, tokens: [], slots: {}, hasAside: false, caveats: new Set() },
      lexicon,
    );
  } catch (error) {
    if (!(error instanceof UnresolvedReferenceError)) throw error;
    // `text` is parsed again after the clarification, and needs the same `antecedents` then.
    return error.reply.clarification ? { ...error.reply, ...antecedents } : error.reply;
  }
}

export function answerQuestion(context: Context, askerId: string, conversationId: string, text: string): Reply {
  const scope = createScope(context, askerId, conversationId);
  if (text.split(/[^\p{L}\p{N}]+/u).length > MAX_QUESTION_WORD_COUNT)
    return { text: scope.t('wren.conversation.tooLong', { wordCount: MAX_QUESTION_WORD_COUNT }) };
  const stateKey = { conversationId, userId: askerId };
  const state: AssistantState | undefined =
    JSON.parse(findAssistantState(context.database, stateKey) ?? 'null') ?? undefined;
  const recentState = state && state.askedAt >= getTimestamp(context.clock, -FOLLOW_UP_WINDOW_MS) ? state : undefined;
  const request = (recentState && parseFollowUp(scope, text, recentState)) ?? {
    text,
    choices: selectLastingChoices(state),
  };
  const reply = answerRequest(scope, request, { personIds: recentState?.personIds, planId: recentState?.planId });

  const { clarification, offer, personIds, planId } = reply;
  const nextState: AssistantState = {
    ...request,
    askedAt: getTimestamp(context.clock),
    clarification,
    offer,
    personIds,
    planId,
  };
  upsertAssistantState(context.database, { ...stateKey, state: JSON.stringify(nextState) });
  return reply;
}
