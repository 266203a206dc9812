import { findAnswerToPrompts, findSharedWriting, type WritingRow } from '../../../db/repositories/assistant.js';
import { findPerson, type PersonRow } from '../../../db/repositories/people.js';
import { getFirstName } from '../formatting.js';
import { createUnknownPersonError, getAsker, resolvePerson } from '../people.js';
import type { Intent, Question, Reply } from '../question.js';
import { listPromptsAbout, listTopicStems } from '../topics.js';

const WRITING_VERBS =
  /^(write|wrote|written|writes|writing|writings|say|said|says|mention|mentioned|mentions|post|posted|posts|share|shared|tell|told|talk|talked|remember|remembers|recall|recalls|story|stories|memory|memories|journal|journals|answer|answered|describe|described|thoughts|think|anything)$/;
const TOPIC_MARKERS = /^(about|regarding|concerning|on|of|re)$/;
const SEARCH_VERBS = /^(search|check)$/;
const TRANSITIVE_VERBS = /^(mention|mentioned|mentions|describe|described)$/;
const MAX_QUOTE_LENGTH = 320;

interface WritingRequest {
  topicWords: string[];
  /** The index of the word where the topic starts. */
  topicIndex: number;
  /** True for "tell me about Rose’s childhood": anyone’s words about the person will do. */
  isAboutPerson: boolean;
}

function parseRequest({ words, template, mentions }: Question): WritingRequest | undefined {
  const [mention] = mentions;
  const ownTopicWords = mention ? words.slice(mention.endIndex).filter((word) => word !== 'like') : [];
  if (
    mention &&
    /^(\w+ ){0,4}(about|what (was|were)|find|show me|what is|where is) (PERSON|KIN) (s )?\w/.test(template) &&
    /\b(childhood|school|career|job|work|recipe|wedding day|stor(y|ies)|journal)\b/.test(template) &&
    !/\bs (\w+ )?(about|on|of|for)\b/.test(template)
  ) {
    return {
      topicWords: ownTopicWords.filter((word) => word !== 'journal'),
      topicIndex: mention.endIndex,
      isAboutPerson: true,
    };
  }
  // In "tell me about…" and "do you remember…", the verb is the asker’s request and not a relative’s writing.
  const verbIndex = words.findIndex(
    (word, index) =>
      WRITING_VERBS.test(word) &&
      !/^(me|us)$/.test(words[index + 1] ?? '') &&
      words[index - 1] !== 'you' &&
      (word !== 'anything' || /\b(from|by)\b/.test(template)),
  );
  if (verbIndex < 0) return undefined;
  const markerIndex = words.findIndex(
    (word, index) =>
      index >= verbIndex &&
      (TOPIC_MARKERS.test(word) ||
        TRANSITIVE_VERBS.test(word) ||
        (word === 'for' && words.some((other) => SEARCH_VERBS.test(other)))),
  );
  if (markerIndex < 0) return undefined;
  return { topicWords: words.slice(markerIndex + 1), topicIndex: markerIndex + 1, isAboutPerson: false };
}

function findAuthor(question: Question, { topicIndex }: WritingRequest): PersonRow | undefined {
  const mention = question.mentions.find(({ startIndex }) => startIndex < topicIndex);
  if (mention) return resolvePerson(question, mention);
  const leadingWords = question.words.slice(0, topicIndex);
  if (
    leadingWords.some(
      (word) =>
        question.otherWords.includes(word) &&
        !WRITING_VERBS.test(word) &&
        !TOPIC_MARKERS.test(word) &&
        !SEARCH_VERBS.test(word),
    )
  )
    throw createUnknownPersonError();
  if (/\b(he|she|they)\b/.test(leadingWords.join(' '))) {
    return resolvePerson(question, { origin: 'previous', kinTerms: [], isBare: false, startIndex: 0, endIndex: 0 });
  }
  return /\b(did|have) i\b/.test(leadingWords.join(' ')) ? getAsker(question) : undefined;
}

function quoteWriting({ context }: Question, { type, id, authorPersonId, title, excerpt }: WritingRow): Reply {
  const name = getFirstName(findPerson(context.database, authorPersonId)?.name ?? 'Someone');
  const characters = [...excerpt.replace(/\s+/g, ' ').trim()];
  const quote = characters.slice(0, MAX_QUOTE_LENGTH).join('') + (characters.length > MAX_QUOTE_LENGTH ? '…' : '');
  return {
    text: `${name} wrote${title ? `, in “${title}”` : ''}: “${quote}”`,
    link: { target: { type, id }, title: title || `${name}’s ${type === 'post' ? 'post' : 'story'}` },
    sources: [{ type, id }],
    personId: authorPersonId,
  };
}

export const quoteRelative: Intent = (question) => {
  const request = parseRequest(question);
  if (!request || /\b(wishlist|said (yes|no|maybe))\b/.test(question.template)) return undefined;
  const { context, asker } = question;
  const person = findAuthor(question, request);
  const stems = listTopicStems(request.topicWords);
  if (stems.length === 0)
    return { text: 'What topic should I look for? For example: “What did Grandma write about school?”' };

  const filter = { viewerId: asker.userId, familyId: asker.familyId, authorPersonId: person?.id ?? null };
  const promptFilter = {
    ...filter,
    subjectPersonId: person?.id ?? null,
    ...(request.isAboutPerson && { authorPersonId: null }),
  };
  const promptIds = listPromptsAbout(request.topicWords).map(({ id }) => id);
  const writing =
    findSharedWriting(context.database, filter, stems) ??
    findAnswerToPrompts(context.database, promptFilter, promptIds);
  if (writing) return quoteWriting(question, writing);
  const author = person ? getFirstName(person.name) : 'anyone';
  return {
    text: `I couldn’t find anything that ${author} has shared with the whole family about that.`,
    personId: person?.id,
  };
};
