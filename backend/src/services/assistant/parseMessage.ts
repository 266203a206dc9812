import { INTENTS } from './intents/index.js';
import { isAside, isStatement, splitClauses } from './language/clauses.js';
import { createGrammarMatcher } from './language/forms.js';
import type { Slots } from './language/phrases.js';
import { listReadings, type Lexicon, type Token } from './language/tokens.js';
import { correctTypos } from './lexicon.js';
import type { Intent } from './question.js';

/** An intent that accounts for every token of one reading of a question. */
export interface IntentMatch {
  intent: Intent;
  tokens: Token[];
  slots: Slots;
}

export interface ParsedMessage {
  /** For each question of the message, its matches, the likeliest first. */
  questions: IntentMatch[][];
  /** The tokens of the statements around them. */
  asideTokens: Token[];
}

// These three bound the work for one message.
const MAX_CLAUSE_COUNT = 6;
const MAX_TOKEN_COUNT = 32;
const MAX_REPEAT_COUNT = 4;

const COURTESY_GRAMMAR = { forms: ['^'], modifiers: ['and | but | so | also'] };

/** True if a symbol occurs over `MAX_REPEAT_COUNT` times, which no form allows and which makes matching slow. */
function isRepetitive(tokens: Token[]): boolean {
  const symbols = tokens.map(({ symbol }) => symbol).filter((symbol) => !/^(UNKNOWN|PERSON|KIN)$/.test(symbol));
  return symbols.some((symbol) => symbols.filter((other) => other === symbol).length > MAX_REPEAT_COUNT);
}

export function matchIntents(tokens: Token[]): IntentMatch[] {
  if (tokens.length > MAX_TOKEN_COUNT || isRepetitive(tokens) || isStatement(tokens)) return [];
  const matchGrammar = createGrammarMatcher(tokens);
  return INTENTS.flatMap((intent) => {
    const slots = matchGrammar(intent);
    return slots ? [{ intent, tokens, slots }] : [];
  });
}

function parseQuestion(words: string[], lexicon: Lexicon): IntentMatch[] {
  const matches = listReadings(words, lexicon).flatMap(matchIntents);
  if (matches.length > 0) return matches;
  const correctedWords = correctTypos(words, lexicon);
  return correctedWords.some((word, index) => word !== words[index])
    ? listReadings(correctedWords, lexicon).flatMap(matchIntents)
    : [];
}

/** The longest run of clauses at the start that is one question. A final "and" or "so" leads to the next clause. */
function parseFirstQuestion(
  clauses: string[][],
  lexicon: Lexicon,
): { matches: IntentMatch[]; clauseCount: number } | undefined {
  for (let clauseCount = clauses.length; clauseCount > 0; clauseCount--) {
    const words = clauses.slice(0, clauseCount).flat();
    const hasConnector = clauseCount < clauses.length && /^(and|so|also)$/.test(words.at(-1)!);
    const matches = parseQuestion(hasConnector ? words.slice(0, -1) : words, lexicon);
    if (matches.length > 0) return { matches, clauseCount };
  }
  return undefined;
}

/** Returns undefined unless every clause is a question that an intent accounts for, a courtesy or an aside. */
export function parseMessage(text: string, lexicon: Lexicon): ParsedMessage | undefined {
  const allClauses = splitClauses(text);
  const wholeMatches = parseQuestion(allClauses.flat(), lexicon);
  if (wholeMatches.length > 0) return { questions: [wholeMatches], asideTokens: [] };

  const isCourtesy = (words: string[]): boolean =>
    words.length <= MAX_TOKEN_COUNT &&
    listReadings(words, lexicon).some((tokens) => createGrammarMatcher(tokens)(COURTESY_GRAMMAR));
  const clauses = allClauses.filter((words) => !isCourtesy(words));
  if (allClauses.length === 1 || clauses.length > MAX_CLAUSE_COUNT) return undefined;
  const message: ParsedMessage = { questions: [], asideTokens: [] };
  while (clauses.length > 0) {
    const question = parseFirstQuestion(clauses, lexicon);
    const [words] = clauses.splice(0, question?.clauseCount ?? 1);
    if (question) {
      message.questions.push(question.matches);
      continue;
    }
    const aside = listReadings(words!, lexicon).find((tokens) => isAside(tokens, message.questions.length > 0));
    if (!aside) return undefined;
    message.asideTokens.push(...aside);
  }
  const realQuestions = message.questions.filter(([match]) => !match!.intent.isSmallTalk);
  if (realQuestions.length > 0) return { ...message, questions: realQuestions };
  return message.questions.length > 0 ? message : undefined;
}
