import { createPhraseFinder } from './phrases.js';
import type { Token } from './tokens.js';
import { splitWords } from './words.js';

const CLAUSE_PUNCTUATION = /[.?!,;:…—–()\n]|\s-+\s/;
const VERB = '(?:is|are|am|does|do|did|will|should|shall|can|could|would|has|have)';
const QUESTION_OPENING = `(?:(?:who|when|where|what|what time|what day|how|how old|whose birthday) ${VERB}|how many|(?:can|could|would|do) you|any (?:gift )?ideas?|(?:give|tell|remind|show|help) me|suggest)`;
const ASIDE_OPENING = '(?:because|since|(?:as|so) (?:i|we)|i (?:am|need|want|have|keep|would))';
/** Dictated text has no punctuation, so a clause also ends before whatever opens a question or an aside. */
const CLAUSE_BOUNDARY = new RegExp(
  `(?<!\\b(?:know|sure|care|mind|told|because|since|as|to|not|so(?= i))) (?=${QUESTION_OPENING}\\b|${ASIDE_OPENING}\\b)`,
);

const LEADING_ASIDE = `^ (hi | hello | hey | wren | ok | so | oh | sorry | dear)* ((i | we) (~(know | mean))+ | (PERSON | KIN | PLAN | it | my memory) [birthday] (is | are | was | has | have | sent | gave | keeps | asked | wants to know | will be | turns | knitted | made | bought | got | helped | came) | need to | want to | trying to | going | doing | before i | got to | have to | (this | that | there) is | (so | super | very | too) UNKNOWN | can not wait | long time | brain | senior moment)`;
const TRAILING_ASIDE =
  '^ (because | since | as | so | i | we | need to | want to | trying to | have to | my memory | can not wait | so UNKNOWN)';
/** An aside with one of these may narrow or correct the question, or be a question itself. */
const QUALIFYING_WORD = `not | never | no | mean | meant | talking | asking | except | instead | only | other | another | different
  | excluding | including | counting | ignoring | assuming | supposing | apart | aside | besides | without | before | after
  | last | return | back | home | who | whose | what | when | where | why | how | which | if | whether | (want | need | like) (it | one)`;
const HARMLESS_NEGATION =
  '(do not | not) [want to] (forget | miss | be late | clash | double book) | no (idea | clue) | need it for | can not wait | before i (forget | go) | not what it (was | used to be)';

const STATEMENT_OPENING =
  '^ (hi | hello | hey | wren | ok | so | oh)* (PERSON | KIN | PLAN | my | our) (~(is | are | has))* (is | are | has)';
const QUESTION_MARKER =
  'who | whose | whom | what | when | where | how | which | if | whether | right | correct | is not | are not';

export const ASIDE_PHRASES = [LEADING_ASIDE, TRAILING_ASIDE, QUALIFYING_WORD, HARMLESS_NEGATION];

/** Returns the word list of each clause. */
export function splitClauses(text: string): string[][] {
  return text
    .split(CLAUSE_PUNCTUATION)
    .flatMap((part) => splitWords(part).join(' ').split(CLAUSE_BOUNDARY))
    .filter(Boolean)
    .map((clause) => clause.split(' '));
}

/** True for "Tom’s flight is on Friday", which has the words of a question in the order of a statement. */
export function isStatement(tokens: Token[]): boolean {
  const findPhrase = createPhraseFinder(tokens);
  return findPhrase(STATEMENT_OPENING).length > 0 && findPhrase(QUESTION_MARKER).length === 0;
}

/** True for a statement that only gives the reason for a question, such as "I’m going shopping later". */
export function isAside(tokens: Token[], isAfterQuestion: boolean): boolean {
  const findPhrase = createPhraseFinder(tokens);
  const harmlessMatches = findPhrase(HARMLESS_NEGATION);
  const isQualifying = findPhrase(QUALIFYING_WORD).some(
    ({ startIndex }) => !harmlessMatches.some((match) => match.startIndex <= startIndex && startIndex < match.endIndex),
  );
  const startsWithGerund = /^\w{3,}ing$/.test(tokens[0]?.words[0] ?? '');
  return !isQualifying && (startsWithGerund || findPhrase(isAfterQuestion ? TRAILING_ASIDE : LEADING_ASIDE).length > 0);
}
