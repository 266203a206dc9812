/** Applied in order to lower-case text. A possessive becomes the word "s". */
const PUNCTUATION_REWRITES: [RegExp, string][] = [
  [/\brsvp'?e?d\b/g, 'rsvped'],
  [/\b(what|when|where|who|how|that|there|here|it|he|she)'?s\b/g, '$1 is'],
  [/\b(old|time|date|what day|which day|how long)'s\b/g, '$1 is'],
  [/\b(what|when|where|how)'?d\b/g, '$1 did'],
  [/\bi'?m\b/g, 'i am'],
  [/\bive\b/g, 'i have'],
  [/\bid (like|love)\b/g, 'i would $1'],
  [/\b(who|when|where|what)ll\b/g, '$1 will'],
  [/\b(who|what)ve\b/g, '$1 have'],
  [/\bcan'?t\b|\bcannot\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(is|are|has|have|does|do|did|was|were|could|would|should)n'?t\b/g, '$1 not'],
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'d\b/g, ' would'],
  [/'s\b/g, ' s'],
  [/'/g, ''],
  [/[&+]/g, ' and '],
  [/[^\p{L}\p{N}]+/gu, ' '],
];

/** Each spelling, and the shorthand and variants that become it. */
const SPELLINGS: Record<string, string> = {
  '': 'in particular|on earth|the (heck|hell)|at all|by any chance|by chance|off ?hand|for the life of me|in the world|more or less',
  dear: 'my (dear|love|friend)(?= *$)|^ *my (dear|love|friend)(?= wren)',
  'birthday party': 'birthday do(?! (i|we|you|they)\\b)',
  whereabouts: 'where abouts',
  'tell me if': 'am i (right|correct) (in (thinking|saying)( that)?|that)|is it (true|right|correct) that',
  question: 'q',
  questions: 'qs',
  plane: 'aeroplane|airplane',
  'right now': 'rn|atm',
  have: 'hv|hav',
  and: 'n|nd',
  family: 'fam',
  calendar: 'cal',
  details: 'deets',
  'or not': 'or (nah|no|what)(?= *$)',
  girlfriend: 'gf',
  boyfriend: 'bf',
  with: 'w',
  tonight: 'tonite|2nite',
  birthday: 'b ?day|birth day|(big|special) day',
  birthdays: 'b ?days|birth days',
  'date of birth': 'dob|d o b|birth ?date',
  wishlist: '(wish|gift|present) ?list',
  wishlists: '(wish|gift|present) ?lists',
  'thank you': 'thank ?(you|u|yous)|ty',
  thanks: 'thx|thnx|thanx|tks|tysm',
  gathering: 'get ?together',
  gatherings: 'get ?togethers',
  christmas: 'x ?mas|chrimbo',
  barbecue: 'bbq|barbeque|cook ?out',
  present: 'pressie|prezzie',
  presents: 'pressies|prezzies',
  are: 'r',
  you: 'u|ya',
  your: 'ur',
  what: 'wat|wht|wot|wut',
  'what is': 'wats|wots|wuts|whts',
  when: 'wen|whn',
  'when is': 'wens|whns',
  where: 'wher|whr|were(?= (is|are|does|will)\\b)',
  'how many people': 'how many folks',
  whose: 'whoes',
  how: 'hw',
  the: 'teh|hte|da',
  next: 'nxt',
  about: 'abt|bout',
  message: 'msg',
  please: 'pls|plz|plse',
  'going to': 'gonna',
  'want to': 'wanna',
  'have to': 'gotta',
  'give me': 'gimme',
  'let me know': 'lmk',
  something: 'smth|sth|summat|somethin',
  'i do not know': 'idk|i dunno|dunno',
  anyone: 'anybody|any1|any one',
  anyones: 'anybodys',
  everyones: 'everybodys',
  everyone: 'everybody|every1',
  someone: 'somebody|some1',
  anything: 'anythin|owt',
  people: 'ppl',
  today: '2day',
  tomorrow: 'tmrw|tmr|2moro|tomoz',
  week: 'wk',
  weekend: 'wknd|wkend',
  month: 'mth',
  years: 'yrs',
  until: 'till?',
  because: 'cos|coz|cuz|bc',
  does: 'duz',
  should: 'shud|shld|shd',
  going: 'goin',
  coming: 'comin|comming|cming',
  staying: 'stayin',
  getting: 'gettin',
  doing: 'doin',
  travelling: 'traveling',
  cancelled: 'canceled',
  to: '(?<=\\b(coming|going|related|married|message|note|get|invited|yes|no|question|what|something|bring|want|need|how|when|sleeps|days) )2(?= )',
  for: '(?<=\\b(message|note|card|ideas?|wants?|questions?|buy|staying|gifts?|presents?|planned|plans|something|wishlist|hotel|time|leave|prompt|want) )4(?= )',
};

const REWRITES = [
  ...PUNCTUATION_REWRITES,
  ...Object.entries(SPELLINGS).map(
    ([spelling, variants]) => [new RegExp(`\\b(?:${variants})\\b`, 'g'), spelling] as const,
  ),
];

const TEENS = 'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const UNITS = 'one two three four five six seven eight nine'.split(' ');
const NUMBER_WORDS = new RegExp(`\\b(?:(${TEENS.join('|')})|(${TENS.join('|')})(?: (${UNITS.join('|')}))?)\\b`, 'g');

/** From eleven to ninety-nine. Smaller numbers stay words, because of "the next one" and "the two of them". */
function convertNumberWords(text: string): string {
  return text.replace(NUMBER_WORDS, (_, teen: string, tens: string, unit: string) =>
    String(teen ? 11 + TEENS.indexOf(teen) : 20 + 10 * TENS.indexOf(tens) + UNITS.indexOf(unit) + 1),
  );
}

/** Lower-case words without accents or punctuation, and with contractions and shorthand written out. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[’‘`´]/g, "'");
  return convertNumberWords(
    REWRITES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), plainText),
  )
    .split(' ')
    .filter(Boolean);
}

/** `text` holds the words, separated by white space. */
export function createWordSet(text: string): Set<string> {
  return new Set(text.trim().split(/\s+/));
}
