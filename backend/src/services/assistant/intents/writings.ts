import { findAnswerToPrompts, findSharedWriting, type WritingRow } from '../../../db/repositories/assistant.js';
import { findPerson, type PersonRow } from '../../../db/repositories/people.js';
import { getCalledName } from '../../../shared/names.js';
import { createExcerpt } from '../../search/excerpts.js';
import { NAMED, SINGLE_SUBJECT, TOPIC } from '../language/grammar.js';
import { listWords } from '../language/tokens.js';
import { listIds, resolveOneOfSlot } from '../people.js';
import type { Intent, Question, Reply } from '../question.js';
import { isThemeWord, listInflections, listPromptsAbout, listTopicWords } from '../topics.js';

const QUOTE_WORD_COUNT = 45;
const MAX_QUOTE_LENGTH = 320;

const AUTHOR = `(${SINGLE_SUBJECT} | anyone | someone | people) [in family]`;
const WROTE =
  '[has | have] (write | wrote | written | writes | say | said | says | have to say | post | posted | share | shared | tell [us] | told [us] | talk | talked | remember | remembers | recall | recalls | mention | mentioned | record | recorded | put | answer | answered | reminisce | reminisced | share with us) [down] [anything | something | any (stories | memories) | story]';
const WRITINGS =
  '(story | stories | memory | memories | journal | journals | journal (entry | entries) | post | posts | answer | answers | writing | writings | thoughts)';
const ABOUT = `(about | on | of | regarding | concerning | re) ${TOPIC}`;
const IN_WRITINGS = `in (his | her | their) ${WRITINGS}`;

function findWriting(question: Question, person: PersonRow | undefined, topicWords: string[]): WritingRow | undefined {
  const { context, asker, slots } = question;
  const filter = { viewerId: asker.userId, familyId: asker.familyId, authorPersonId: person?.id ?? null };
  // For "tell me about Rose’s childhood", anyone’s words about Rose will do.
  const promptFilter = { ...filter, subjectPersonId: person?.id ?? null, ...(slots.life && { authorPersonId: null }) };
  const listPromptIds = (words: string[]): string[] => listPromptsAbout(words).map(({ id }) => id);
  // An answer to a prompt about school need not have the word "school".
  const themeWords = topicWords.filter(isThemeWord);
  const otherWords = topicWords.filter((word) => !isThemeWord(word));
  return (
    findSharedWriting(context.database, filter, topicWords.map(listInflections)) ??
    findAnswerToPrompts(context.database, promptFilter, listPromptIds(topicWords)) ??
    (themeWords.length > 0 && otherWords.length > 0
      ? findSharedWriting(context.database, filter, otherWords.map(listInflections), listPromptIds(themeWords))
      : undefined)
  );
}

function quoteWriting(
  { context, t }: Question,
  { type, id, authorPersonId, title, text }: WritingRow,
  topicWords: string[],
): Reply {
  const name = getCalledName(findPerson(context.database, authorPersonId) ?? { name: t('wren.stories.unknownAuthor') });
  const characters = createExcerpt(text.trim(), topicWords.flatMap(listInflections), QUOTE_WORD_COUNT).flatMap(
    (part) => [...part.text],
  );
  const quote = characters.slice(0, MAX_QUOTE_LENGTH).join('') + (characters.length > MAX_QUOTE_LENGTH ? '…' : '');
  return {
    text: t(title ? 'wren.stories.quoteWithTitle' : 'wren.stories.quote', { name, title, quote }),
    link: {
      target: { type, id },
      title: title || t(type === 'post' ? 'wren.stories.postLink' : 'wren.stories.storyLink', { name }),
    },
    sources: [{ type, id }],
    personIds: [authorPersonId],
  };
}

export const writingsIntent: Intent = {
  forms: [
    `(what [was it | is it | ${WRITINGS} | else] [that] [did | has | is | does | have] | did | has | have | does | if | whether | anything) ${AUTHOR} ${WROTE} [${IN_WRITINGS}] ${ABOUT}`,
    `(what | anything) (has been | was | is) (written | said | posted | shared) ${ABOUT}`,
    `${AUTHOR} ${WROTE} ${ABOUT} & what (did (he | she) (say | write) | was it)`,
    `who [has] (wrote | written | posted) [something] ${ABOUT}`,
    `([how] (did | has | does) | if | whether) ${AUTHOR} (mention | mentioned | mentions | describe | described) ${TOPIC}`,
    `(${WRITINGS} | anything | something) (from | by) {subject ${NAMED}} ${ABOUT}`,
    `${SINGLE_SUBJECT} [(have | got) [any]] ${WRITINGS} [say | says] ${ABOUT}`,
    `(any | find | (show | tell | read) (me | us)) ${WRITINGS} ${ABOUT}`,
    `(search | check | look (in | through)) ${SINGLE_SUBJECT} ${WRITINGS} for ${TOPIC}`,
    `{life (tell (me | us) about | what (was | were))} {subject ${NAMED}} {topic (childhood | school | schooldays | career | working | first job | wedding) [days | day | years | life]} [like]`,
    `[find | what is | where is] {subject ${NAMED}} {topic (~(thanks | thank | wren))* recipe [for UNKNOWN+]}`,
    `{life what} was {topic (school | childhood | growing up | work)} like for {subject ${NAMED}}`,
  ],
  modifiers: [
    'what (is | are | was | were | does | do) | any | there | (do we have | have we got | have you got | do you have) | read [me | out] | [i] [would] (like | love | want) to (read | hear)',
  ],
  answer(question) {
    const { t } = question;
    const person = resolveOneOfSlot(question);
    const topicWords = listTopicWords(listWords(question.slots.topic));
    if (topicWords.length === 0) return { text: t('wren.stories.missingTopic') };
    // `findRefusal` answers a question about a card.
    if (topicWords.at(-1) === 'card') return undefined;
    const writing = findWriting(question, person, topicWords);
    if (writing) return quoteWriting(question, writing, topicWords);
    return {
      text: person
        ? t('wren.stories.nothingByPerson', { name: getCalledName(person) })
        : t('wren.stories.nothingByAnyone'),
      personIds: listIds([person]),
    };
  },
};
