import { matchKinTerm, type KinMatch, type KinTerm } from './kinship.js';
import { matchName, type NameIndex, type NameMatch } from './names.js';

/** A phrase that means a person, such as "Tom", "my mom" or "Tom’s sister". */
export interface Mention {
  /** The origin of the relation path: the matches of a name, the asker, or the subject of the previous question. */
  origin: NameMatch | 'asker' | 'previous';
  /** The relation path from that origin. */
  kinTerms: KinTerm[];
  /** True for a kin term without "my" or another owner before it. */
  isBare: boolean;
  /** True for "my big sister", which picks one of the relatives and cannot ask for all of them. */
  hasAdjective?: boolean;
  /** The "aunt" of "Aunt Helen". */
  title?: KinTerm;
  /** Exclusive. */
  endIndex: number;
}

const ADJECTIVES = /^(little|big|older|younger|baby|wee|dear|lovely|sweet|darling|late)$/;
const NAME_PREFIXES = /^(my|our|little|young|baby|wee|dear)$/;

function skipAdjective(words: string[], index: number): number {
  return ADJECTIVES.test(words[index] ?? '') ? index + 1 : index;
}

function matchOrigin(words: string[], index: number, names: NameIndex): Mention | undefined {
  const word = words[index];
  if (word === undefined) return undefined;
  const createMention = (origin: Mention['origin'], endIndex: number): Mention => ({
    origin,
    kinTerms: [],
    isBare: endIndex === index,
    endIndex,
  });
  const isBeforeKinTerm = matchKinTerm(words, skipAdjective(words, index + 1)) !== undefined;
  if (isBeforeKinTerm && /^(my|our)$/.test(word)) return createMention('asker', index + 1);
  if (isBeforeKinTerm && /^(his|her|their)$/.test(word)) return createMention('previous', index + 1);
  if (NAME_PREFIXES.test(word)) {
    const prefixed = matchOrigin(words, index + 1, names);
    if (typeof prefixed?.origin === 'object') return prefixed;
  }
  const name = matchName(words, index, names);
  if (name) return createMention(name, index + name.wordCount);
  return matchKinTerm(words, skipAdjective(words, index)) && createMention('asker', index);
}

/** "Tom’s mom" and "toms mom" continue a mention. So does "tom mom", but not the "cousins" of "are Tom and Ann cousins". */
function matchNextKinTerm(
  words: string[],
  startIndex: number,
  { origin, kinTerms, endIndex }: Mention,
): (KinMatch & { hasAdjective: boolean }) | undefined {
  const hasApostrophe = words[endIndex] === 's';
  const isPossessive =
    hasApostrophe || words[endIndex - 1]?.endsWith('s') || (typeof origin === 'string' && kinTerms.length === 0);
  if (
    !isPossessive &&
    /^(and|is|was)$/.test(words[startIndex - 1] ?? '') &&
    !/^(who|what|when|old)$/.test(words[startIndex - 2] ?? '')
  )
    return undefined;
  const phraseIndex = hasApostrophe ? endIndex + 1 : endIndex;
  const termIndex = skipAdjective(words, phraseIndex);
  const match = matchKinTerm(words, termIndex);
  return (
    match && { ...match, wordCount: termIndex - endIndex + match.wordCount, hasAdjective: termIndex > phraseIndex }
  );
}

/** The longest mention that starts at `words[startIndex]`. */
export function matchMention(words: string[], startIndex: number, names: NameIndex): Mention | undefined {
  const mention = matchOrigin(words, startIndex, names);
  if (!mention) return undefined;
  for (
    let kin = matchNextKinTerm(words, startIndex, mention);
    kin;
    kin = matchNextKinTerm(words, startIndex, mention)
  ) {
    mention.kinTerms.push(kin.term);
    mention.endIndex += kin.wordCount;
    mention.hasAdjective = kin.hasAdjective;
  }

  const lastTerm = mention.kinTerms.at(-1);
  if (!lastTerm) return mention;
  const owner = mention.isBare && words[mention.endIndex] === 'of' && matchMention(words, mention.endIndex + 1, names);
  if (owner) return { ...owner, kinTerms: [...owner.kinTerms, ...mention.kinTerms], isBare: false };
  // "Grandma Rose" is one person, but "is Grandma Rose’s sister" and "is Grandma will" are left to the grammar.
  const named = lastTerm.isPlural ? undefined : matchMention(words, mention.endIndex, names);
  return typeof named?.origin === 'object' ? { ...named, title: lastTerm } : mention;
}
