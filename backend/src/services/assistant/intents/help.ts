import type { Translator } from '../../../i18n/index.js';
import type { Intent, Question, Reply } from '../question.js';

export function formatAbilities(t: Translator): string {
  return t('wren.conversation.abilities', { returnObjects: true })
    .map((ability) => `• ${ability}`)
    .join('\n');
}

function createHelpReply({ t }: Question): Reply {
  return { text: t('wren.conversation.help', { abilities: formatAbilities(t) }) };
}

const WREN = '(you | wren | this [thing])';
const WHAT =
  '(what | which) [all | else | (kind | kinds | sort | sorts | type | types) of] [things | questions | stuff | topics | commands]';

export const helpIntent: Intent = {
  isSmallTalk: true,
  forms: [
    '[i] [need | want | could use] [some | little] help [me | us] [out] | commands | options | menu | instructions',
    `${WHAT} ((can | could | should | may | do) (i | we) | (i | we) (can | could | may) | am i (allowed | able | supposed | meant) to) (ask | say to) [you | wren] [about]`,
    `${WHAT} [is it | it is] [that] ((can | could | do | does) ${WREN} | ${WREN} [can] | are you able to) (do | know | answer | help | understand | tell) [me | us] [with | about]`,
    `(who | what) (are you | you are | is wren | is this) [for | good (for | at) | capable of]`,
    'how does (it | this) work | how (it | this) works',
    'what help can you (give | offer) [me]',
    'are you [real] (ai | bot | robot | human | person | real | chatgpt | computer | machine)',
    `how ((do | can | should) i | to) (use | talk to) ${WREN} | how (do | does | can) ${WREN} (work | help) [me] | how ${WREN} (work | works)`,
    '(i am | we are) (lost | confused | new [here]) | what (do | should) i (do | type) | show me what you can do',
    '[what are] your (features | abilities | capabilities | commands | skills)',
  ],
  modifiers: ['here | explain | with'],
  answer: createHelpReply,
};

export const gratitudeIntent: Intent = {
  isSmallTalk: true,
  forms: ['[many] (thanks | thank you | cheers | ta) [so | very] [much | lot] [for [your | that | all] [help]]'],
  modifiers: [
    '[that is | that was] [very | so] (great | perfect | lovely | brilliant | wonderful | helpful | cool | awesome | nice)',
  ],
  answer: ({ t }) => ({ text: t('wren.conversation.thanked') }),
};

export const dismissalIntent: Intent = {
  isSmallTalk: true,
  forms: ['^ (no | nope | ok | okay | never mind | nevermind | got it) [thanks | thank you] [wren] $'],
  answer: ({ t }) => ({ text: t('wren.conversation.dismissed') }),
};

export const greetingIntent: Intent = {
  isSmallTalk: true,
  forms: [
    '^ $',
    '^ [hi | hello | hey | hiya | howdy | [good] (morning | afternoon | evening)] [there] [wren] [are you there] $',
  ],
  answer: createHelpReply,
};
