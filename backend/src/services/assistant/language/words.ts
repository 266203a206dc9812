import { distance } from 'fastest-levenshtein';

/** Applied in order to lower-case text. A possessive becomes the word "s". */
const REWRITES: [RegExp, string][] = [
  [/\b(what|when|where|who|how|that|there|it)'?s\b/g, '$1 is'],
  [/\b(what|when|where|who|how)'re\b/g, '$1 are'],
  [/\b(what|when|where)'?d\b/g, '$1 did'],
  [/\b(he|she)'?s\b/g, '$1 is'],
  [/\bi'?m\b/g, 'i am'],
  [/\bcan'?t\b|\bcannot\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(is|are|has|have|does|do|did|was)n'?t\b/g, '$1 not'],
  [/'(ll|re|ve|d)\b/g, ''],
  [/'s\b/g, ' s'],
  [/'/g, ''],
  [/&/g, ' and '],
  [/[^\p{L}\p{N}]+/gu, ' '],
  [/\b(?:b ?day|birth day)(s?)\b/g, 'birthday$1'],
  [/\b(?:dob|birth ?date|date of birth)\b/g, 'birthday'],
  [/\b(?:wish|gift) ?lists?\b/g, 'wishlist'],
  [/\bthank ?(?:you|u)\b/g, 'thank you'],
  [/\bget together(s?)\b/g, 'gathering$1'],
  [/\br\b/g, 'are'],
  [/\bu\b/g, 'you'],
  [/\b(?:wat|wht)\b/g, 'what'],
  [/\b(?:wen|whn|wehn)\b/g, 'when'],
  [/\b(?:hw|hwo)\b/g, 'how'],
  [/\b(?:teh|hte)\b/g, 'the'],
  [/\bnxt\b/g, 'next'],
  [/\babt\b/g, 'about'],
  [/\bmsg\b/g, 'message'],
  [/\b(?:big|special) day\b/g, 'birthday'],
  [/\bx ?mas\b/g, 'christmas'],
  [/\bwho (?:raised|brought up)\b/g, 'who are the parents of'],
  [/\b(?:pls|plz)\b/g, 'please'],
];

/** Long enough that a near miss is a typo and no other word. */
const CORRECTABLE_WORDS = [
  'birthday',
  'birthdays',
  'wishlist',
  'children',
  'siblings',
  'question',
  'upcoming',
  'january',
  'february',
  'september',
  'october',
  'november',
  'december',
  'related',
];

/** Lower-case words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[’‘`´]/g, "'");
  return REWRITES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), plainText)
    .split(' ')
    .filter(Boolean);
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function collapseRepeats(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

/** One wrong, missing, extra or swapped letter. In a word of three letters, a wrong one makes another word. */
export function isTypoOf(word: string, expectedWord: string): boolean {
  const editCount = distance(word, expectedWord);
  if (editCount > 2 || word.length < 3) return false;
  if (collapseRepeats(word) === collapseRepeats(expectedWord) || sortLetters(word) === sortLetters(expectedWord))
    return true;
  return editCount === 1 && expectedWord.length > 3 && (word[0] === expectedWord[0] || expectedWord.length > 5);
}

export function correctKeyword(word: string): string {
  if (word.length < 6 || CORRECTABLE_WORDS.includes(word) || word === 'sibling' || word === 'questions') return word;
  return CORRECTABLE_WORDS.find((keyword) => word[0] === keyword[0] && isTypoOf(word, keyword)) ?? word;
}

export function matchesAny(patterns: RegExp[], template: string): boolean {
  return patterns.some((pattern) => pattern.test(template));
}
