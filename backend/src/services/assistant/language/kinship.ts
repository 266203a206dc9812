export interface KinTerm {
  /** The relation keys that the term can mean. The tree has no gender, so "mom" means any parent. */
  keys: string[];
  /** The same for all synonyms, such as "mother" for "mum". */
  canonicalWord: string;
  isPlural: boolean;
  /** True for "mom" and false for "parent". */
  isGendered: boolean;
}

const MOTHER = 'mother|mom|mum|mommy|mummy|mama|momma|mam|mammy|ma';
const FATHER = 'father|dad|daddy|pa';

/** The relation keys, then one pattern for each canonical word, which is its first alternative. Longer phrases come first. */
const KIN_PATTERNS: [string[], string[]][] = [
  [['parentInLaw'], [`parent in law|(${MOTHER}|${FATHER}|parents) in law|in law|inlaw`]],
  [['siblingInLaw'], ['sibling in law|(sibling|brother|sister)s? in law']],
  [['childInLaw'], ['child in law|(son|daughter)s? in law']],
  [['greatGrandparent'], ['great grandparent|great (grand(ma|pa|mother|father|dad)|granny)']],
  [['greatGrandchild'], ['great grandchild|great grand(children|kid|son|daughter)']],
  [['greatAuntOrUncle'], ['great aunt|great uncle']],
  [['stepParent'], [`stepparent|step ?(${MOTHER}|${FATHER}|parent)`]],
  [['stepChild'], ['stepchild|step ?(children|child|kid|son|daughter)']],
  [['stepSibling'], ['stepsibling|step ?(sibling|brother|sister)']],
  [['formerPartner'], ['ex|(ex|former) (wife|husband|partner|spouse)']],
  [
    ['grandparent'],
    [
      'grandmother|grandma|granma|gramma|granny|grannie|gran|nana|nanna|nan|nanny|grandmom|grandmum|grandmama|grammy|meemaw|mamaw|oma|abuela|nonna',
      'grandfather|grandpa|granpa|grampa|gramps|granddad|grandad|grandd?addy|grandpop|grandpapa|grampy|pop pop|papaw|opa|abuelo|nonno',
      'grandparent|grand parent',
    ],
  ],
  [['grandchild'], ['grandchild|grand ?(children|child|kid|son|daughter|babies|baby)']],
  [['parent'], [`parent|folks|(${MOTHER}) and (${FATHER})|(${FATHER}) and (${MOTHER})`, MOTHER, `${FATHER}|papa|pop`]],
  [['sibling'], ['sibling|(brother|sister)s? (and|or) (brother|sister)s?|brother|sister|bro|sis|sibs']],
  [
    ['child'],
    [
      'child|children|(son|daughter)s? (and|or) (son|daughter)s?|kid|kiddo|son|daughter|offspring|boy|girl|little one|young one',
    ],
  ],
  [['partner'], ['partner|husband|wife|spouse|hubby|missus|boyfriend|girlfriend|fiancee?|other half']],
  [
    ['auntOrUncle', 'auntOrUncle.partner'],
    ['aunt|(aunt|auntie)s? (and|or) uncles?|uncles? (and|or) aunts?|auntie|aunty|uncle'],
  ],
  [['nieceOrNephew', 'partner.nieceOrNephew'], ['niece|nieces? (and|or) nephews?|nephews? (and|or) nieces?|nephew']],
  [['cousin'], ['cousin']],
];

const KIN_EXPRESSIONS = KIN_PATTERNS.flatMap(([keys, patterns]) =>
  patterns.map((pattern) => ({
    keys,
    canonicalWord: pattern.split('|')[0]!,
    expression: new RegExp(`^(?:${pattern})s?$`),
  })),
);

/** The terms that are long enough to correct a typo in. */
export const LONG_KIN_WORDS =
  `parents children siblings brother brothers sister sisters daughter daughters cousin cousins
  husband mother father grandma grandpa grandmother grandfather grandparents grandchildren grandkids grandson
  granddaughter nephew niece uncle`.split(/\s+/);

const UNGENDERED_PHRASE =
  /parent|folks|child|kid|sib|cousin|partner|spouse|offspring|bab|half| one|^ex$|^in ?law| and | or /;
const POSSESSED_WORD = /^(birthday|next|age|name|date|wishlist|list|christmas|flight|plane|hotel|card|party|\d+\w*)$/;
const MAX_PHRASE_LENGTH = 3;

export interface KinMatch {
  term: KinTerm;
  wordCount: number;
}

/** A final "s" is a plural in "my cousins", but a possessive without its apostrophe in "my moms birthday". */
function isPluralPhrase(phrase: string, nextWord = ''): boolean {
  if (/children|kids|parents|siblings|folks|babies|boys|girls|s in law| and | or /.test(phrase)) return true;
  return /(?<!gramp|si|missu|pop)s$/.test(phrase) && !POSSESSED_WORD.test(nextWord);
}

/** The longest kin term that starts at `words[index]`. */
export function matchKinTerm(words: string[], index: number): KinMatch | undefined {
  for (let wordCount = Math.min(MAX_PHRASE_LENGTH, words.length - index); wordCount > 0; wordCount--) {
    const phrase = words.slice(index, index + wordCount).join(' ');
    const match = KIN_EXPRESSIONS.find(({ expression }) => expression.test(phrase));
    if (!match) continue;
    const isPlural = isPluralPhrase(phrase, words[index + wordCount]);
    const isGendered = !UNGENDERED_PHRASE.test(phrase);
    return { term: { keys: match.keys, canonicalWord: match.canonicalWord, isPlural, isGendered }, wordCount };
  }
  return undefined;
}
