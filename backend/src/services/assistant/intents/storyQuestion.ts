import { listOwnAnsweredPromptIds } from '../../../db/repositories/assistant.js';
import { PROMPTS } from '../../stories/prompts/index.js';
import { getFirstName } from '../formatting.js';
import { matchesAny } from '../language/words.js';
import { resolvePerson } from '../people.js';
import type { Intent } from '../question.js';
import { listPromptsAbout } from '../topics.js';

const ASKS_FOR_QUESTION = [
  /\b(questions?|prompts?) (\w+ ){0,4}(ask|for|about|to)\b/,
  /\b(story|interview|good|another|a|some|any) (questions?|prompts?)( please)?$/,
  /\b(what|something|anything|things?) (\w+ ){0,4}ask\b/,
  /\b(to|could|can|should) ask (PERSON|KIN) (about|something|a)\b/,
  /\bstor(y|ies) (out of|to ask)\b/,
  /\b(learn|know) more about (PERSON|KIN)\b/,
  /^ask (PERSON|KIN) (something|anything|a question)$/,
  /\bconversation starters?\b/,
  /\binterview(ing)? (PERSON|KIN)\b/,
  /\bget (PERSON|KIN) (talking|to talk)\b/,
  /\b(story|interview) (questions?|prompts?)\b/,
  /\btalk (to|with) (PERSON|KIN) about\b/,
];

export const suggestStoryQuestion: Intent = (question) => {
  const { template, mentions, context, words } = question;
  if (
    !matchesAny(ASKS_FOR_QUESTION, template) ||
    /\b(did|does|has) (PERSON|KIN)\b|\bask(ed|ing)? for\b|\b(have|quick) (a )?question\b/.test(template)
  )
    return undefined;

  const person = mentions[0] && resolvePerson(question, mentions[0]);
  const topicPrompts = words.includes('about') ? listPromptsAbout(words.slice(words.lastIndexOf('about') + 1)) : [];
  const prompts =
    topicPrompts.length > 0 ? topicPrompts : PROMPTS.filter(({ theme }) => theme === 'childhood' || theme === 'school');
  const answeredIds = person ? listOwnAnsweredPromptIds(context.database, person.id) : [];
  const openPrompts = prompts.filter(({ id }) => !answeredIds.includes(id));
  const choices = openPrompts.length > 0 ? openPrompts : prompts;
  const prompt = choices[Math.floor(context.clock.now().getTime() / 1000) % choices.length]!;

  const name = person && getFirstName(person.name);
  const text =
    person?.isDeceased || person?.kind === 'pet'
      ? `Ask the family: “${prompt.aboutText.replaceAll('{name}', () => name!)}”`
      : `Try asking${name ? ` ${name}` : ''}: “${prompt.text}”`;
  return { text, link: { target: { type: 'prompt', id: prompt.id }, title: prompt.heading }, personId: person?.id };
};
