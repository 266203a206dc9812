import { DAY_MS } from '../../../clock.js';
import { createNotFoundError } from '../../../errors.js';
import { themeSchema, type Prompt, type Theme } from '../../../schemas/stories.js';
import { CHILDHOOD_PROMPTS } from './childhood.js';
import { LOVE_PROMPTS } from './love.js';
import { PARENTING_PROMPTS } from './parenting.js';
import { SCHOOL_PROMPTS } from './school.js';
import type { PromptDefinition } from './types.js';
import { WORK_PROMPTS } from './work.js';

const DEFINITIONS: Record<Theme, PromptDefinition[]> = {
  childhood: CHILDHOOD_PROMPTS,
  school: SCHOOL_PROMPTS,
  work: WORK_PROMPTS,
  love: LOVE_PROMPTS,
  parenting: PARENTING_PROMPTS,
};

/** In the order of a biography. */
export const PROMPTS: Prompt[] = themeSchema.options.flatMap((theme) =>
  DEFINITIONS[theme].map(([id, heading, text, aboutText]) => ({
    id: `${theme}-${id}`,
    theme,
    heading,
    text,
    aboutText,
  })),
);

const PROMPTS_BY_ID = new Map(PROMPTS.map((prompt) => [prompt.id, prompt]));

export function requirePrompt(id: string): Prompt {
  const prompt = PROMPTS_BY_ID.get(id);
  if (!prompt) throw createNotFoundError('prompt', id);
  return prompt;
}

const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);
// Coprime to the number of prompts and just over one theme's, so every prompt comes up and the theme keeps changing.
const WEEKLY_STRIDE = 29;

/** The same for every family. It changes on Mondays at 00:00 UTC. */
export function selectWeeklyPrompt(now: Date): Prompt {
  const weekIndex = Math.floor((now.getTime() - FIRST_MONDAY_MS) / (7 * DAY_MS));
  return PROMPTS.at((weekIndex * WEEKLY_STRIDE) % PROMPTS.length) as Prompt;
}
