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

const ASKS_FOR_HELP =
  /^((hi|hello|hey|good (morning|afternoon|evening)|there|wren|please|can|could|you|i|need|some|help|me|us|commands|options|menu) ?)*$|\b(what (else |all )?(can|do) you (do|know|answer|help)|what (\w+ ){0,4}(can|could|should) (i|we) ask( you)?$|what (\w+ ){1,4}(can|do) you (do|know|answer|help|understand|tell( me| us)?$)|(who|what) (are you|is wren)|how (do|can) (i use|you (work|help))|how does (this|wren) work|are you (an? )?(ai|bot|robot|human|real|chatgpt)|you (can|able to|capable of) (do|help)|your (features|abilities|capabilities|commands))\b/;

export const answerHelp: Intent = ({ template }) => {
  if (
    /^(ok |okay |great |perfect |lovely )?(thanks|thank you|thx|cheers)( (so|very) much| a lot)?( wren)?$/.test(
      template,
    )
  ) {
    return { text: 'You’re welcome!' };
  }
  if (!ASKS_FOR_HELP.test(template)) return undefined;
  return {
    text: `I’m Wren, built into Linden. I use no AI model and no outside service, only what your family has shared here. Ask me about:\n${ABILITIES}`,
  };
};
