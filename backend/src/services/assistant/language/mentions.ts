import type { NamedPerson } from '../../../db/repositories/assistant.js';
import { matchKinTerm, type KinMatch, type KinTerm } from './kinship.js';
import { matchName, type IndexedPerson } from './names.js';
import { isKnownWord, parseMonth } from './vocabulary.js';

/** A phrase that means a person, such as "Tom", "my mom" or "Tom’s sister". */
export interface Mention {
  /** Whom the phrase starts from: the people of a name, the asker, or the person of the previous question. */
  origin: NamedPerson[] | 'asker' | 'previous';
  /** The relations to follow from there. */
  kinTerms: KinTerm[];
  /** True for a kin term without "my" or another owner before it. */
  isBare: boolean;
  /** The "aunt" of "Aunt Helen". */
  title?: KinTerm;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

export interface ParsedSentence {
  words: string[];
  mentions: Mention[];
  /** The words, with PERSON for a mention that ends in a name and KIN for one that ends in a kin term. */
  template: string;
  /** Words that are neither a mention nor in the vocabulary: a topic, an event’s title or an unknown name. */
  otherWords: string[];
}

const KIN_ADJECTIVES = /^(little|big|older|younger|baby|dear|own|half)$/;

function matchOrigin(
  words: string[],
  index: number,
  people: IndexedPerson[],
): Pick<Mention, 'origin' | 'isBare' | 'endIndex'> | undefined {
  const word = words[index]!;
  const isBeforeKinTerm =
    matchKinTerm(words, KIN_ADJECTIVES.test(words[index + 1] ?? '') ? index + 2 : index + 1) !== undefined;
  if (isBeforeKinTerm && /^(my|our)$/.test(word)) return { origin: 'asker', isBare: false, endIndex: index + 1 };
  if (isBeforeKinTerm && /^(his|her|their)$/.test(word))
    return { origin: 'previous', isBare: false, endIndex: index + 1 };
  const name = matchName(words, index, people);
  if (name) return { origin: name.candidates, isBare: false, endIndex: index + name.wordCount };
  const termIndex = KIN_ADJECTIVES.test(word) ? index + 1 : index;
  return matchKinTerm(words, termIndex) && { origin: 'asker', isBare: true, endIndex: index };
}

/** "Tom’s mom", "toms mom" and "tom mom" continue a mention; the "cousins" of "are Tom and Ann cousins" does not. */
function matchNextKinTerm(words: string[], { origin, kinTerms, startIndex, endIndex }: Mention): KinMatch | undefined {
  const hasApostrophe = words[endIndex] === 's';
  const isPossessive =
    hasApostrophe || words[endIndex - 1]?.endsWith('s') || (typeof origin === 'string' && kinTerms.length === 0);
  if (!isPossessive && words[startIndex - 1] === 'and') return undefined;
  let index = hasApostrophe ? endIndex + 1 : endIndex;
  if (KIN_ADJECTIVES.test(words[index] ?? '')) index++;
  const match = matchKinTerm(words, index);
  return match && { term: match.term, wordCount: index - endIndex + match.wordCount };
}

function matchMention(words: string[], startIndex: number, people: IndexedPerson[]): Mention | undefined {
  const origin = matchOrigin(words, startIndex, people);
  if (!origin) return undefined;
  const mention: Mention = { ...origin, kinTerms: [], startIndex };
  for (let kin = matchNextKinTerm(words, mention); kin; kin = matchNextKinTerm(words, mention)) {
    mention.kinTerms.push(kin.term);
    mention.endIndex += kin.wordCount;
  }

  const lastTerm = mention.kinTerms.at(-1);
  if (!lastTerm || mention.endIndex >= words.length) return mention;
  if (mention.isBare && words[mention.endIndex] === 'of') {
    const owner = mention.endIndex + 1 < words.length ? matchMention(words, mention.endIndex + 1, people) : undefined;
    if (owner) return { ...owner, kinTerms: [...owner.kinTerms, ...mention.kinTerms], isBare: false, startIndex };
  }
  const named = lastTerm.isPlural ? undefined : matchMention(words, mention.endIndex, people);
  return named && typeof named.origin !== 'string' ? { ...named, title: lastTerm, startIndex } : mention;
}

export function parseSentence(words: string[], people: IndexedPerson[]): ParsedSentence {
  const mentions: Mention[] = [];
  const templateWords: string[] = [];
  for (let index = 0; index < words.length;) {
    const mention = matchMention(words, index, people);
    if (mention) mentions.push(mention);
    templateWords.push(mention ? (mention.kinTerms.length > 0 ? 'KIN' : 'PERSON') : words[index]!);
    index = mention?.endIndex ?? index + 1;
  }
  const otherWords = templateWords.filter(
    (word) => !/^(KIN|PERSON|\d+(st|nd|rd|th)?)$/.test(word) && !isKnownWord(word) && !parseMonth(word),
  );
  return { words, mentions, template: templateWords.join(' '), otherWords };
}
