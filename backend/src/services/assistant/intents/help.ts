import type { Intent, Reply } from '../question.js';

export const ABILITIES = [
  'birthdays and ages',
  'how two people are related, and someone’s parents, children or siblings',
  'when and where an event is, and who’s coming',
  'flights, and where someone is staying',
  'what’s on a wish list',
  'a story question to ask, or what a relative wrote about something',
  'a draft birthday or thank-you message',
]
  .map((ability) => `• ${ability}`)
  .join('\n');

const HELP_REPLY: Reply = {
  text: `I’m Wren, built into Linden. I use no AI model and no outside service, only what your family has shared here. Ask me about:\n${ABILITIES}`,
};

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
  answer: () => HELP_REPLY,
};

export const gratitudeIntent: Intent = {
  isSmallTalk: true,
  forms: ['[many] (thanks | thank you | cheers | ta) [so | very] [much | lot] [for [your | that | all] [help]]'],
  modifiers: [
    '[that is | that was] [very | so] (great | perfect | lovely | brilliant | wonderful | helpful | cool | awesome | nice)',
  ],
  answer: () => ({ text: 'You’re welcome!' }),
};

export const dismissalIntent: Intent = {
  isSmallTalk: true,
  forms: ['^ (no | nope | ok | okay | never mind | nevermind | got it) [thanks | thank you] [wren] $'],
  answer: () => ({ text: 'All right. Ask me whenever you like.' }),
};

export const greetingIntent: Intent = {
  isSmallTalk: true,
  forms: [
    '^ $',
    '^ [hi | hello | hey | hiya | howdy | [good] (morning | afternoon | evening)] [there] [wren] [are you there] $',
  ],
  answer: () => HELP_REPLY,
};
