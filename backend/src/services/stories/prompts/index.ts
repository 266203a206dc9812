import { DAY_MS } from '../../../clock.js';
import { createNotFoundError } from '../../../errors.js';
import { prompts } from '../../../i18n/en/prompts/index.js';
import { getTranslator, type Translator } from '../../../i18n/index.js';
import type { Prompt, Theme } from '../../../schemas/stories.js';

type PromptId = keyof typeof prompts;

const PROMPT_IDS = Object.keys(prompts) as PromptId[];

/** Throws a 404 for an unknown `id`. */
export function requirePrompt(id: string): { id: PromptId; theme: Theme } {
  if (!Object.hasOwn(prompts, id)) throw createNotFoundError('prompt', id);
  return { id: id as PromptId, theme: id.split('-')[0] as Theme };
}

/** The default `name` is the placeholder that the app replaces with the subject's first name. */
export function getPromptText(
  t: Translator,
  id: string,
  field: 'heading' | 'text' | 'aboutText',
  name = '{name}',
): string {
  return t(`prompts.${requirePrompt(id).id}.${field}`, { name });
}

const promptsByLanguage = new Map<string, Prompt[]>();

/** Returns every prompt, in the order of a biography. */
export function listPrompts(t: Translator): Prompt[] {
  const language = t('formats.language');
  const translatedPrompts =
    promptsByLanguage.get(language) ??
    PROMPT_IDS.map((id) => ({
      ...requirePrompt(id),
      heading: getPromptText(t, id, 'heading'),
      text: getPromptText(t, id, 'text'),
      aboutText: getPromptText(t, id, 'aboutText'),
    }));
  promptsByLanguage.set(language, translatedPrompts);
  return translatedPrompts;
}

/** In English, which Wren matches topics against. Text for a user comes from `listPrompts` or `getPromptText`. */
export const PROMPTS = listPrompts(getTranslator('en'));

const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);
// Coprime to `PROMPTS.length`, so every prompt is selected, and above a theme's 24, so consecutive themes differ.
const WEEKLY_STRIDE = 29;

/** The result depends only on `now`, and changes on Mondays at 00:00 UTC. */
export function selectWeeklyPrompt(now: Date): Prompt {
  const weekIndex = Math.floor((now.getTime() - FIRST_MONDAY_MS) / (7 * DAY_MS));
  return PROMPTS.at((weekIndex * WEEKLY_STRIDE) % PROMPTS.length) as Prompt;
}
