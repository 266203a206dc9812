import type { Prompt, Theme } from '../../schemas/stories.js';
import { PROMPTS } from '../stories/prompts/index.js';
import { isFunctionWord } from './language/vocabulary.js';
import { splitWords } from './language/words.js';

const THEME_PATTERNS: Record<Theme, RegExp> = {
  childhood: /^(childhood|growing|growing up|kid|child|young|little|youth)$/,
  school: /^(school|schooldays|education|college|university)$/,
  work: /^(work|working|job|jobs|career)$/,
  love: /^(love|romance|marriage|dating)$/,
  parenting: /^(parenting|parenthood|parent|raising (kids|children))$/,
};

const VAGUE_WORDS = /^(days|years|time|life|stories|story|memories|memory|things|lately|recently)$/;

export function isThemeWord(word: string): boolean {
  return Object.values(THEME_PATTERNS).some((pattern) => pattern.test(word));
}

/** The words that carry a topic, cut to their stems so that "sailing" finds "sailed". */
export function listTopicStems(words: string[]): string[] {
  return words
    .filter((word) => !isFunctionWord(word) && !VAGUE_WORDS.test(word))
    .map((word) => word.replace(/(?<=^.{4,})(ing|ed|es|s)$|(?<=^.{3})s$/, ''));
}

/** The prompts of the theme that the words name, or else those whose own wording has all of the words. */
export function listPromptsAbout(words: string[]): Prompt[] {
  const phrase = words.filter((word) => !isFunctionWord(word) && !VAGUE_WORDS.test(word)).join(' ');
  const themePrompts = PROMPTS.filter(({ theme }) => THEME_PATTERNS[theme].test(phrase));
  const stems = listTopicStems(words);
  if (themePrompts.length > 0 || stems.length === 0) return themePrompts;
  return PROMPTS.filter(({ heading, text }) => {
    const promptWords = splitWords(`${heading} ${text}`);
    return stems.every((stem) => promptWords.some((word) => word.startsWith(stem)));
  });
}
