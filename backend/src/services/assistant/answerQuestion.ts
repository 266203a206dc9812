import { getTimestamp, MINUTE_MS } from '../../clock.js';
import type { Context } from '../../context.js';
import {
  findAssistantState,
  listNamedPeople,
  searchPeopleByName,
  upsertAssistantState,
} from '../../db/repositories/assistant.js';
import { getAccountTimeZone, toDateInZone } from '../calendar/dates.js';
import { requireMember } from '../families/members.js';
import { requireConversation } from '../messages/readers.js';
import { findChosenId, isSubstitution } from './followUps.js';
import { answerAttendance } from './intents/attendance.js';
import { answerBirthday } from './intents/birthday.js';
import { draftMessage } from './intents/drafts.js';
import { answerNamedPlan, answerUpcomingPlans } from './intents/events.js';
import { answerHelp, UNKNOWN_REPLY } from './intents/help.js';
import { refuseAction, refuseSecret, refuseUnknownFact } from './intents/refusals.js';
import { answerRelation } from './intents/relation.js';
import { answerRelatives } from './intents/relatives.js';
import { suggestStoryQuestion } from './intents/storyQuestion.js';
import { answerTravel } from './intents/travel.js';
import { answerUpcomingBirthdays } from './intents/upcomingBirthdays.js';
import { answerWishList } from './intents/wishList.js';
import { quoteRelative } from './intents/writings.js';
import { parseSentence, type ParsedSentence } from './language/mentions.js';
import { indexPeople } from './language/names.js';
import { correctKeyword, splitWords } from './language/words.js';
import { resolvePerson } from './people.js';
import {
  UnresolvedReferenceError,
  type Clarification,
  type Intent,
  type Question,
  type Reply,
  type Scope,
} from './question.js';

/** The first that recognizes a question answers it, so the more specific ones come first. */
const INTENTS: Intent[] = [
  answerHelp,
  draftMessage,
  refuseSecret,
  suggestStoryQuestion,
  refuseAction,
  quoteRelative,
  refuseUnknownFact,
  answerWishList,
  answerTravel,
  answerUpcomingBirthdays,
  answerAttendance,
  answerNamedPlan,
  answerBirthday,
  answerRelation,
  answerRelatives,
  answerUpcomingPlans,
];

const MAX_QUESTION_WORD_COUNT = 60;
/** Names are compared one by one for typos, so only this many of an imported tree's ancestors are. */
const COMPARED_PLACEHOLDER_COUNT = 500;
const FOLLOW_UP_WINDOW_MS = 30 * MINUTE_MS;
/** The tree has no gender, so which parent is "mom" is asked once and then remembered. */
const LASTING_CHOICE_KEY = /^(grand)?(mother|father):/;

interface AssistantState {
  askedAt: string;
  text: string;
  choices: Question['choices'];
  clarification?: Clarification;
  personId?: string;
  planId?: string;
}

export function createScope(context: Context, askerId: string, conversationId: string): Scope {
  const conversation = requireConversation(context, askerId, conversationId);
  const timeZone = getAccountTimeZone(context, askerId);
  const asker = requireMember(context, askerId, conversation.familyId);
  return { context, conversation, asker, timeZone, today: toDateInZone(context.clock.now(), timeZone) };
}

function parseText({ context: { database }, asker }: Scope, text: string): ParsedSentence {
  const { familyId } = asker;
  const words = splitWords(text).map(correctKeyword);
  const people = listNamedPeople(database, { familyId, rowLimit: COMPARED_PLACEHOLDER_COUNT });
  const sentence = parseSentence(words, indexPeople(people));
  if (people.length < COMPARED_PLACEHOLDER_COUNT || sentence.otherWords.length === 0) return sentence;

  const mentionedWords = sentence.mentions.flatMap(({ origin, startIndex, endIndex }) =>
    typeof origin === 'string' ? [] : words.slice(startIndex, endIndex),
  );
  const nameWords = [...mentionedWords, ...sentence.otherWords].map((word) => word.replace(/(?<=.)s$/, ''));
  const distantPeople = searchPeopleByName(database, familyId, nameWords).filter(
    ({ id }) => !people.some((person) => person.id === id),
  );
  return parseSentence(words, indexPeople([...people, ...distantPeople]));
}

/** Reads `text` as the answer to "which one?", as "and what about…?", or as a new question. */
function buildQuestion(scope: Scope, text: string, state: AssistantState | undefined): Question {
  const choices = Object.fromEntries(
    Object.entries(state?.choices ?? {}).filter(([key]) => LASTING_CHOICE_KEY.test(key)),
  );
  const question: Question = { ...scope, ...parseText(scope, text), text, choices };
  if (!state || state.askedAt < getTimestamp(scope.context.clock, -FOLLOW_UP_WINDOW_MS)) return question;

  const references = { previousPersonId: state.personId, previousPlanId: state.planId };
  const repeatQuestion = (): Question => ({
    ...question,
    ...references,
    ...parseText(scope, state.text),
    text: state.text,
  });
  const chosenId = state.clarification && findChosenId(state.clarification, question.words);
  if (state.clarification && chosenId)
    return { ...repeatQuestion(), choices: { ...state.choices, [state.clarification.key]: chosenId } };
  if (isSubstitution(question))
    return { ...repeatQuestion(), substitutePersonId: resolvePerson(question, question.mentions[0]!).id };
  return { ...question, ...references };
}

function runIntents(question: Question): Reply {
  for (const intent of INTENTS) {
    const reply = intent(question);
    if (reply) return reply;
  }
  return UNKNOWN_REPLY;
}

export function answerQuestion(context: Context, askerId: string, conversationId: string, text: string): Reply {
  if (text.split(/[^\p{L}\p{N}]+/u).length > MAX_QUESTION_WORD_COUNT) {
    return {
      text: `That’s more than I can follow. Please ask me one thing, in under ${MAX_QUESTION_WORD_COUNT} words.`,
    };
  }
  const stateKey = { conversationId, userId: askerId };
  const state: AssistantState | undefined =
    JSON.parse(findAssistantState(context.database, stateKey) ?? 'null') ?? undefined;
  let question: Question | undefined;
  let reply: Reply;
  try {
    question = buildQuestion(createScope(context, askerId, conversationId), text, state);
    reply = runIntents(question);
  } catch (error) {
    if (!(error instanceof UnresolvedReferenceError)) throw error;
    reply = error.reply;
  }

  const target = reply.link?.target;
  const nextState: AssistantState = {
    askedAt: getTimestamp(context.clock),
    text: question?.text ?? text,
    choices: question?.choices ?? state?.choices ?? {},
    clarification: reply.clarification,
    personId: reply.personId,
    planId: target?.type === 'event' || target?.type === 'trip' ? target.id : undefined,
  };
  upsertAssistantState(context.database, { ...stateKey, state: JSON.stringify(nextState) });
  return reply;
}
