import { declineQuestion } from './declining/declineQuestion.js';
import type { Lexicon, Token } from './language/tokens.js';
import { parseMessage, type IntentMatch } from './parseMessage.js';
import { listIds, resolvePeople } from './people.js';
import { resolveTitle } from './planReferences.js';
import type { Antecedents, Question, Reply } from './question.js';

/** Resolves pronouns from `asideTokens` alone, never from an earlier message. */
function findAntecedents(question: Question, asideTokens: Token[]): Antecedents {
  const mentions = asideTokens.flatMap(({ mention }) => mention ?? []);
  const titles = asideTokens.flatMap(({ candidates }) => (candidates ? [candidates] : []));
  const needsPerson = question.tokens.some(
    ({ symbol, mention }) => /^(he|him|his|she|her|they|them|their)$/.test(symbol) || mention?.origin === 'previous',
  );
  // In "I’m seeing Tom’s friend", Tom is only the owner of whom the aside is about.
  const hasUnknownPerson = asideTokens.some(
    ({ symbol, isPossessive }, index) =>
      (isPossessive || /^(my|our)$/.test(symbol)) && asideTokens[index + 1]?.symbol === 'UNKNOWN',
  );
  const needsPlan =
    !question.slots.plan && titles.length === 1 && titles[0]!.length === 1 && titles[0]![0]!.extent !== 'partial';
  return {
    personIds:
      needsPerson && !hasUnknownPerson ? listIds(mentions.flatMap((mention) => resolvePeople(question, mention))) : [],
    planId: needsPlan ? resolveTitle({ ...question, slots: {} }, titles[0]!).id : undefined,
  };
}

function answerFirstMatch(base: Question, matches: IntentMatch[], asideTokens: Token[]): Reply | undefined {
  for (const { intent, tokens, slots } of matches) {
    if (base.substitute && !slots.subject) continue;
    const question = { ...base, tokens, slots, hasAside: asideTokens.length > 0 };
    const reply = intent.answer(
      question.hasAside ? { ...question, antecedents: findAntecedents(question, asideTokens) } : question,
    );
    if (reply) return reply;
  }
  return undefined;
}

/** Answers every question in `base.text`, or returns `declineQuestion` if any has no answer. */
export function composeReply(base: Question, lexicon: Lexicon): Reply {
  const message = parseMessage(base.text, lexicon);
  if (!message) return declineQuestion(base, lexicon);
  const replies: Reply[] = [];
  for (const matches of message.questions) {
    const previousReply = replies.at(-1);
    const reply = answerFirstMatch(
      { ...base, antecedents: previousReply ?? base.antecedents },
      matches,
      previousReply ? [] : message.asideTokens,
    );
    if (!reply) return declineQuestion(base, lexicon);
    replies.push(reply);
  }
  const texts = [...new Set(replies.map(({ text }) => text))];
  const distinctTexts = texts.filter((text) => !texts.some((other) => other !== text && other.startsWith(text)));
  return {
    ...replies.at(-1),
    text: [...distinctTexts, ...base.caveats].join('\n'),
    link: replies.find(({ link }) => link)?.link,
    sources: replies.some(({ sources }) => sources) ? replies.flatMap(({ sources = [] }) => sources) : undefined,
  };
}
