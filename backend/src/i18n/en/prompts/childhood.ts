export const childhood = {
  'childhood-first-memory': {
    heading: 'The first memory',
    text: 'What is the very first thing you can remember?',
    aboutText: 'What is the earliest story you know about {{name}}?',
  },
  'childhood-name': {
    heading: 'A name',
    text: 'How did you get your name, and did you have a nickname?',
    aboutText: 'How did {{name}} get that name, and was there a nickname?',
  },
  'childhood-home': {
    heading: 'The first home',
    text: 'Walk us through the home you grew up in. What was behind each door?',
    aboutText: 'What do you know about the home {{name}} grew up in?',
  },
  'childhood-kitchen': {
    heading: 'The kitchen',
    text: 'What did your childhood kitchen smell like?',
    aboutText: 'What was cooking in the kitchen where {{name}} grew up?',
  },
  'childhood-bedroom': {
    heading: 'The view from the window',
    text: 'What could you see and hear from your bed at night?',
    aboutText: 'Where did {{name}} sleep as a child, and who shared the room?',
  },
  'childhood-street': {
    heading: 'The neighbours',
    text: 'Who were the characters on your street?',
    aboutText: 'Which neighbours did {{name}} grow up around?',
  },
  'childhood-parents': {
    heading: 'At the end of the day',
    text: 'What did your parents do when the day’s work was done?',
    aboutText: 'What were the people who raised {{name}} like?',
  },
  'childhood-grandparents': {
    heading: 'The grandparents',
    text: 'What do you remember about your grandparents’ hands, voices or habits?',
    aboutText: 'What do you know about {{name}}’s grandparents?',
  },
  'childhood-siblings': {
    heading: 'Under one roof',
    text: 'Who did you squabble with at home, and what about?',
    aboutText: 'Who did {{name}} squabble with at home, and what about?',
  },
  'childhood-table': {
    heading: 'Around the table',
    text: 'Who sat where at your dinner table, and what were the rules?',
    aboutText: 'What was {{name}} like at the dinner table as a child?',
  },
  'childhood-games': {
    heading: 'Until dark',
    text: 'What did you play until you were called in?',
    aboutText: 'What did {{name}} love to play?',
  },
  'childhood-treasure': {
    heading: 'A treasure',
    text: 'What did you own as a child that you wouldn’t have traded for anything?',
    aboutText: 'What did {{name}} treasure most as a child?',
  },
  'childhood-hideout': {
    heading: 'The hiding place',
    text: 'Where did you go when you didn’t want to be found?',
    aboutText: 'Where would you have found {{name}} hiding?',
  },
  'childhood-mischief': {
    heading: 'In trouble',
    text: 'What is the most trouble you ever got into?',
    aboutText: 'What is the most trouble {{name}} ever got into?',
  },
  'childhood-animals': {
    heading: 'Animals',
    text: 'Which animal do you remember best from when you were small?',
    aboutText: 'Which animal did {{name}} love as a child?',
  },
  'childhood-chores': {
    heading: 'Chores',
    text: 'Which job at home was yours, and how did you try to get out of it?',
    aboutText: 'Which jobs at home fell to {{name}}?',
  },
  'childhood-pocket-money': {
    heading: 'Pocket money',
    text: 'What did you buy when you had a coin of your own?',
    aboutText: 'What did {{name}} spend pocket money on?',
  },
  'childhood-summer': {
    heading: 'Summer',
    text: 'Describe one perfect summer day from when you were ten.',
    aboutText: 'How did {{name}} spend childhood summers?',
  },
  'childhood-holiday': {
    heading: 'Feast days',
    text: 'Which day of the year did you count down to, and how did it begin?',
    aboutText: 'How did {{name}}’s family keep the big days of the year?',
  },
  'childhood-journey': {
    heading: 'The first journey',
    text: 'What was the first long journey you took?',
    aboutText: 'What was the first long journey {{name}} took?',
  },
  'childhood-fear': {
    heading: 'After dark',
    text: 'What frightened you as a child, and who made it better?',
    aboutText: 'What frightened {{name}} as a child?',
  },
  'childhood-sick-day': {
    heading: 'A day in bed',
    text: 'When you were ill, who looked after you, and with what?',
    aboutText: 'Who looked after {{name}} through childhood illnesses and scrapes?',
  },
  'childhood-news': {
    heading: 'The news',
    text: 'What is the first big news you remember the grown-ups talking about?',
    aboutText: 'What was happening in the world while {{name}} was growing up?',
  },
  'childhood-dream': {
    heading: 'When I grow up',
    text: 'What were you sure you would be when you grew up?',
    aboutText: 'What did {{name}} dream of becoming?',
  },
} as const;
