import type { PersonRow } from '../../db/repositories/people.js';
import { getCalledName } from '../../shared/names.js';
import { getAsker, listIds } from './people.js';
import type { Question, Reply } from './question.js';

export const TONE =
  '(nice | short | sweet | little | quick | warm | lovely | kind | simple | heartfelt | brief | good | thoughtful | cute | loving | polite | sincere | cheerful | cheery | friendly | proper | special | wee | sample | and)*';
export const NOTE =
  '(message | note | greeting | greetings | card | text | letter | [few] words | [few] lines | wish | wishes | draft | email | post | line | wording)';
export const WRITE =
  '(write | writing | draft | drafting | compose | word | wording | pen | make | do | suggest | come up with | think of | put together | prepare | create | generate | craft | jot | knock | whip | type | think | scribble) [me | us] [up | out | down]';
export const WHAT_TO_SAY = `((what | how | something ${TONE}) ((should | can | could | shall | do | might) (i | we) | (i | we) (should | can | could) | to) (say | write | put) | ${WRITE} something ${TONE})`;
export const DRAFT_MODIFIERS = [
  `${WRITE} | help [me | us] [to | with] | [i] [would | should] (need | want | like | love) [some] [help] [to | with] | [any] (ideas | idea | suggestions) for | some | one | what is | [what] would be | example of`,
  '(for | from) me | on my behalf | [that] i (can | could) send | to send | to (copy | use) | (keep | make) it (short | sweet | simple | warm | nice | and)+',
];

export function createDraftReply(question: Question, draft: string, recipient: PersonRow | undefined): Reply {
  const text = question.t('wren.drafts.reply', { draft, name: getCalledName(getAsker(question)) });
  return { text, personIds: listIds([recipient]) };
}
