import { listOwnAnsweredPromptIds } from '../../../db/repositories/assistant.js';
import type { PersonRow } from '../../../db/repositories/people.js';
import type { Translator } from '../../../i18n/index.js';
import { getCalledName } from '../../../shared/names.js';
import { getPromptText, PROMPTS } from '../../stories/prompts/index.js';
import { NAMED, RELATIVE, TOPIC } from '../language/grammar.js';
import { listWords } from '../language/tokens.js';
import { listIds, resolveOneOfSlot } from '../people.js';
import type { Intent } from '../question.js';
import { listPromptsAbout, listTopicWords } from '../topics.js';

const QUESTION =
  '(good | nice | fun | great | interesting | new | different | meaningful | thoughtful | random | deep | lovely | simple | easy)* [story | storytelling | interview | memory | family (history | story) | life story] (question | questions | prompt | prompts | conversation (starter | starters) | icebreaker | icebreakers)';
const I_COULD =
  '((should | can | could | shall | might | do) (i | we) | [that] (i | we) (should | can | could | might) | [for (me | us)] to)';
const EARLY_LIFE_PROMPTS = PROMPTS.filter(({ theme }) => theme === 'childhood' || theme === 'school');

function formatSuggestion(t: Translator, promptId: string, person: PersonRow | undefined): string {
  const name = person && getCalledName(person);
  if (person?.isDeceased || person?.kind === 'pet')
    return t('wren.stories.askFamily', { prompt: getPromptText(t, promptId, 'aboutText', name) });
  const prompt = getPromptText(t, promptId, 'text');
  return name ? t('wren.stories.askPerson', { name, prompt }) : t('wren.stories.askAnyone', { prompt });
}

export const storyQuestionIntent: Intent = {
  forms: [
    `(${QUESTION} | what | something | anything | [good | nice | fun | interesting] (thing | things | topic | topics)) [else | good | nice | interesting] ${I_COULD} (ask | put to) [${RELATIVE}] [about]`,
    `${QUESTION} [idea | ideas] [(about | on) ${TOPIC}] (for | to [ask]) ${RELATIVE}`,
    '[good] (story | interview) (question | questions | prompt | prompts | starter | idea) | [good] conversation (starter | starters) | (another | good) (question | prompt) | ((give | tell | show) (me | us) | suggest | need) [some | another] (question | questions | prompt)',
    `ask ${RELATIVE} (something | anything | ${QUESTION} | about $)`,
    `([i [would | am]] (want | like | love | going) to ask | [i] fancy asking | [i am] thinking of asking) ${RELATIVE} & about ${TOPIC}`,
    `[what ${I_COULD}] (interview | interviewing) ${RELATIVE}`,
    `[how ${I_COULD}] get (story | stories) (out of | from) ${RELATIVE}`,
    `[how ${I_COULD} | ${QUESTION} to | something to] get ${RELATIVE} (talking | reminiscing | to (talk | open up | reminisce | (tell | share) [me] (story | stories)))`,
    `(what | something) ${I_COULD} (talk | chat) (to | with) ${RELATIVE} about`,
    `[i [would]] (want | like | love) to (learn | know) more about ${RELATIVE} [life | past]`,
    `(what | which) ${QUESTION} ${I_COULD} ask [${RELATIVE}]`,
    `(ideas | suggestions) (for | on) (asking | interviewing) ${RELATIVE}`,
    `{subject ${NAMED}} (story | interview) (question | questions | prompt)`,
    `ask ${RELATIVE} what`,
    `(what | which) (story | stories) ${I_COULD} ask ${RELATIVE} [for | about | to tell [me]]`,
  ],
  modifiers: [
    `(about | on) ${TOPIC}`,
    'suggest | recommend | pick | think of | have you got | come up with | help [me] [with] | any | some | one | another | got | [any] (ideas | suggestions) [on | for]',
    '[i] [would | should] (need | want | like | love | am going | am looking for) [to] | what (is | are | would be) | (do you have | have you [got]) | how about',
    'next | [on] PERIOD | (at | over) (dinner | lunch | tea) | on phone | to get (him | her | them) (talking | reminiscing) | (when | next time) (i | we) (see | visit | call | ring | phone | talk to | talk | speak) [him | her | them] | for (his | her | their) [life] (story | stories | biography | book)',
  ],
  answer(question) {
    const { t, slots, context } = question;
    const person = resolveOneOfSlot(question);
    if (person?.id === question.asker.personId) return undefined;
    const topicWords = listTopicWords(listWords(slots.topic));
    const topicPrompts = topicWords.length > 0 ? listPromptsAbout(topicWords) : EARLY_LIFE_PROMPTS;
    const prompts = topicPrompts.length > 0 ? topicPrompts : EARLY_LIFE_PROMPTS;
    const answeredIds = person ? listOwnAnsweredPromptIds(context.database, person.id) : [];
    const openPrompts = prompts.filter(({ id }) => !answeredIds.includes(id));
    const choices = openPrompts.length > 0 ? openPrompts : prompts;
    const prompt = choices[Math.floor(context.clock.now().getTime() / 1000) % choices.length]!;

    const suggestion = formatSuggestion(t, prompt.id, person);
    return {
      text: topicPrompts.length > 0 ? suggestion : `${t('wren.stories.noPromptOnTopic')} ${suggestion}`,
      link: { target: { type: 'prompt', id: prompt.id }, title: getPromptText(t, prompt.id, 'heading') },
      personIds: listIds([person]),
    };
  },
};
