import { findAnswerToPrompts, findSharedWriting, type WritingRow } from '../../../db/repositories/assistant.js';
import { findPerson, type PersonRow } from '../../../db/repositories/people.js';
import { createExcerpt } from '../../search/excerpts.js';
import { getFirstName } from '../formatting.js';
import { createUnknownPersonError, getAsker, resolvePerson } from '../people.js';
import type { Intent, Question, Reply } from '../question.js';
import { isThemeWord, listPromptsAbout, listTopicStems } from '../topics.js';

const WRITING_VERBS =
  /^(write|wrote|written|writes|writing|writings|say|said|says|mention|mentioned|mentions|post|posted|posts|share|shared|tell|told|talk|talked|remember|remembers|recall|recalls|story|stories|memory|memories|journal|journals|answer|answered|describe|described|thoughts|anything)$/;
const TOPIC_MARKERS = /^(about|regarding|concerning|on|of|re)$/;
const SEARCH_VERBS = /^(search|check)$/;
const TRANSITIVE_VERBS = /^(mention|mentioned|mentions|describe|described)$/;
const QUOTE_WORD_COUNT = 45;
const MAX_QUOTE_LENGTH = 320;

interface WritingRequest {
  topicWords: string[];
  /** The index of the word where the topic starts. */
  topicIndex: number;
  /** True for "tell me about Rose’s childhood": anyone’s words about the person will do. */
  isAboutPerson: boolean;
}

/** "Tell me about Rose’s childhood", "find Helen’s bread recipe". */
function parsePossessiveRequest({ words, template, mentions: [mention] }: Question): WritingRequest | undefined {
  const isPossessiveRequest =
    /^(\w+ ){0,4}(about|what (was|were|is)|find|show me|where is) (PERSON|KIN) (s )?\w/.test(template) &&
    /\b(childhood|school|career|job|work|recipe|wedding day|story|stories|journal)\b/.test(template);
  const hasTopicMarker = /\bs (\w+ )?(about|on|of|for)\b/.test(template);
  if (!mention || !isPossessiveRequest || hasTopicMarker) return undefined;
  const topicWords = words.slice(mention.endIndex).filter((word) => word !== 'journal');
  return { topicWords, topicIndex: mention.endIndex, isAboutPerson: true };
}

/** In "tell me about…" and "do you remember…", the verb is the asker’s request and not a relative’s writing. */
function isWritingVerb(word: string, index: number, words: string[]): boolean {
  if (word === 'anything') return words.includes('from') || words.includes('by');
  return WRITING_VERBS.test(word) && !/^(me|us)$/.test(words[index + 1] ?? '') && words[index - 1] !== 'you';
}

/** "What did Helen write about school?" */
function parseVerbRequest({ words }: Question): WritingRequest | undefined {
  const verbIndex = words.findIndex(isWritingVerb);
  const isSearch = words.some((word) => SEARCH_VERBS.test(word));
  const isMarker = (word: string): boolean =>
    TOPIC_MARKERS.test(word) || TRANSITIVE_VERBS.test(word) || (isSearch && word === 'for');
  const markerIndex = words.findIndex((word, index) => index >= verbIndex && isMarker(word));
  if (verbIndex < 0 || markerIndex < 0) return undefined;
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

function quoteWriting(
  { context }: Question,
  { type, id, authorPersonId, title, text }: WritingRow,
  stems: string[],
): Reply {
  const name = getFirstName(findPerson(context.database, authorPersonId)?.name ?? 'Someone');
  const characters = createExcerpt(text.trim(), stems, QUOTE_WORD_COUNT).flatMap((part) => [...part.text]);
  const quote = characters.slice(0, MAX_QUOTE_LENGTH).join('') + (characters.length > MAX_QUOTE_LENGTH ? '…' : '');
  return {
    text: `${name} wrote${title ? `, in “${title}”` : ''}: “${quote}”`,
    link: { target: { type, id }, title: title || `${name}’s ${type === 'post' ? 'post' : 'story'}` },
    sources: [{ type, id }],
    personId: authorPersonId,
  };
}

export const quoteRelative: Intent = (question) => {
  const request = parsePossessiveRequest(question) ?? parseVerbRequest(question);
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
  // An answer about school need not have the word "school".
  const stemsWithoutThemes = stems.filter((stem) => !isThemeWord(stem));
  const writing =
    findSharedWriting(context.database, filter, stems) ??
    findAnswerToPrompts(context.database, promptFilter, promptIds) ??
    (stemsWithoutThemes.length > 0 ? findSharedWriting(context.database, filter, stemsWithoutThemes) : undefined);
  if (writing) return quoteWriting(question, writing, stems);
  const author = person ? getFirstName(person.name) : 'anyone';
  return {
    text: `I couldn’t find anything that ${author} has shared with the whole family about that.`,
    personId: person?.id,
  };
};
