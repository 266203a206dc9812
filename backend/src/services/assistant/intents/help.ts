import { matchesAny } from '../language/words.js';
import type { Intent, Reply } from '../question.js';

const ABILITIES = [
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

export const UNKNOWN_REPLY: Reply = { text: `Sorry, I can’t answer that one. I can help with:\n${ABILITIES}` };

const GREETING_WORD =
  /^(hi|hello|hey|good|morning|afternoon|evening|there|wren|please|can|could|you|i|need|some|help|me|us|commands|options|menu)$/;

const ASKS_FOR_HELP = [
  /\bwhat (\w+ ){0,4}(can|could|should) (i|we) ask( you| wren)?( about)?$/,
  /\bwhat (\w+ ){0,4}(can|do|does) (you|wren) (do|know|answer|help|understand|tell)( me| us)?( with| about| for me| for us)?( here| exactly| wren| please)?$/,
  /\b(who|what) (are you|is wren)\b|\bare you (an? )?(ai|bot|robot|human|real|chatgpt)\b/,
  /\bhow (do|can) (i use|you (work|help))\b|\bhow does (this|wren) work\b/,
  /\byou (can|able to|capable of) (do|help)\b|\byour (features|abilities|capabilities|commands)\b/,
];

export const answerHelp: Intent = ({ template, words }) => {
  if (
    /^(ok |okay |great |perfect |lovely )?(thanks|thank you|thx|cheers)( (so|very) much| a lot)?( wren)?$/.test(
      template,
    )
  ) {
    return { text: 'You’re welcome!' };
  }
  if (!words.every((word) => GREETING_WORD.test(word)) && !matchesAny(ASKS_FOR_HELP, template)) return undefined;
  return {
    text: `I’m Wren, built into Linden. I use no AI model and no outside service, only what your family has shared here. Ask me about:\n${ABILITIES}`,
  };
};
