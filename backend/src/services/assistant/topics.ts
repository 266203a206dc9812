import type { Prompt, Theme } from '../../schemas/stories.js';
import { PROMPTS } from '../stories/prompts/index.js';
import { createWordSet, splitWords } from './language/words.js';

const THEME_PATTERNS: Record<Theme, RegExp> = {
  childhood: /^(childhood|growing|grew|kid|child|young|younger|little|youth|(little )?(girl|boy)|old|olden)$/,
  school: /^(school|schooldays|schooling|education)$/,
  work: /^(work|working|job|jobs|career)$/,
  love: /^(love|falling love|romance|marriage|dating)$/,
  parenting: /^(parenting|parenthood|parent|raising (kids|children|family))$/,
};

/** `listTopicWords` removes these words. */
const STOP_WORDS =
  createWordSet(`a an the s his her their my our he she they him them me us it that this those of to in on at
  for with from and or as about up was were is are be being had when how where what going went day days years time times life
  past stories story memories memory things journal lately recently ever all`);

const EQUIVALENT_FORMS = [
  'mother mom mum mama',
  'father dad papa',
  'barbecue bbq barbeque cookout',
  'christmas xmas',
  'plane aeroplane airplane',
  'meet met meeting',
  'child children kid kids',
  'teach taught teaching',
  'swim swam swimming',
  'drive drove driving',
  'build built building',
  'sing sang singing',
].map((forms) => forms.split(' '));

export function isThemeWord(word: string): boolean {
  return Object.values(THEME_PATTERNS).some((pattern) => pattern.test(word));
}

export function listTopicWords(words: string[]): string[] {
  return words.filter((word) => !STOP_WORDS.has(word));
}

function listBaseForms(word: string): string[] {
  const stem = /^(.*[aeiouy].*?)(?:ing|ed)$/.exec(word)?.[1];
  if (!stem || stem.length < 3)
    return [word.replace(/(?<=..)ies$/, 'y').replace(/(?<=[sxz]|[cs]h)es$|(?<=..[^s])s$/, '')];
  if (/^[^aeiou]*[aeiou][^aeiouwxy]$/.test(stem)) return [`${stem}e`];
  return [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')];
}

/** The forms of a word, so that "sailing" finds "sailed" while "war" does not find "warm". */
export function listInflections(word: string): string[] {
  const regularForms = listBaseForms(word).flatMap((base) => {
    const stem = base.replace(/^([^aeiou]*[aeiou])([^aeiouwxy])$/, '$1$2$2').replace(/e$/, '');
    return [
      base,
      base.replace(/(?<=[^aeiou])y$/, 'ie').replace(/([sxz]|[cs]h)$/, '$1e') + 's',
      `${stem}ed`,
      `${stem}ing`,
    ];
  });
  return [...new Set([word, ...regularForms, ...(EQUIVALENT_FORMS.find((forms) => forms.includes(word)) ?? [])])];
}

/** The prompts of the theme that the words name, or else those whose own wording has all of the words. */
export function listPromptsAbout(topicWords: string[]): Prompt[] {
  const themePrompts = PROMPTS.filter(({ theme }) => THEME_PATTERNS[theme].test(topicWords.join(' ')));
  if (themePrompts.length > 0) return themePrompts;
  const inflections = topicWords.map(listInflections);
  return PROMPTS.filter(({ heading, text }) => {
    const promptWords = splitWords(`${heading} ${text}`);
    return inflections.every((forms) => forms.some((form) => promptWords.includes(form)));
  });
}
