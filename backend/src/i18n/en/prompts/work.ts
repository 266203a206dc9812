export const work = {
  'work-first-job': {
    heading: 'The first job',
    text: 'What was the first work anyone paid you for?',
    aboutText: 'What was {{name}}’s first job?',
  },
  'work-first-pay': {
    heading: 'The first pay',
    text: 'What did you do with your first pay?',
    aboutText: 'What did {{name}} save up for?',
  },
  'work-path': {
    heading: 'Finding the way',
    text: 'How did you end up in your line of work?',
    aboutText: 'How did {{name}} end up in that line of work?',
  },
  'work-interview': {
    heading: 'Getting hired',
    text: 'Tell us about a time you talked your way into a job.',
    aboutText: 'How did {{name}} land an important job?',
  },
  'work-leaving-home': {
    heading: 'Leaving home',
    text: 'Where did you first live on your own, and what was the rent?',
    aboutText: 'Where did {{name}} first live after leaving home?',
  },
  'work-day': {
    heading: 'An ordinary day',
    text: 'Take us through an ordinary working day, from the alarm clock on.',
    aboutText: 'What did an ordinary working day look like for {{name}}?',
  },
  'work-commute': {
    heading: 'Getting there',
    text: 'How did you get to work, and what did you pass on the way?',
    aboutText: 'What do you remember of {{name}} leaving for work or coming home?',
  },
  'work-tools': {
    heading: 'Tools of the trade',
    text: 'Which tool or machine did you know best?',
    aboutText: 'Which tools or clothes do you picture when you think of {{name}} at work?',
  },
  'work-mentor': {
    heading: 'A mentor',
    text: 'Who showed you the ropes, and what did they tell you?',
    aboutText: 'Who taught {{name}} the trade?',
  },
  'work-colleagues': {
    heading: 'The others',
    text: 'Who made you laugh at work?',
    aboutText: 'What did the people who worked with {{name}} say?',
  },
  'work-boss': {
    heading: 'The boss',
    text: 'Who was the best or worst boss you had?',
    aboutText: 'What was {{name}} like to work for, or to work beside?',
  },
  'work-worst-job': {
    heading: 'The worst job',
    text: 'What is the worst job you ever did?',
    aboutText: 'What is the hardest job {{name}} ever did?',
  },
  'work-mistake': {
    heading: 'A mistake',
    text: 'Which mistake at work can you laugh about now?',
    aboutText: 'Which mishap at work did {{name}} tell stories about?',
  },
  'work-proud': {
    heading: 'Work to be proud of',
    text: 'Which piece of work would you most like to show us?',
    aboutText: 'Which piece of work was {{name}} proudest of?',
  },
  'work-risk': {
    heading: 'The leap',
    text: 'What is the biggest chance you ever took for a living?',
    aboutText: 'What is the biggest chance {{name}} ever took?',
  },
  'work-lean': {
    heading: 'Lean times',
    text: 'When money was short, how did you manage?',
    aboutText: 'How did {{name}} manage when money was short?',
  },
  'work-principle': {
    heading: 'Speaking up',
    text: 'When did you have to stand up for something at work?',
    aboutText: 'When did {{name}} stand up for something or someone?',
  },
  'work-unpaid': {
    heading: 'Unpaid work',
    text: 'What work have you done that nobody paid you for?',
    aboutText: 'What did {{name}} do for others without being paid?',
  },
  'work-service': {
    heading: 'Serving',
    text: 'Did you ever serve your country or your town? What was it like?',
    aboutText: 'Did {{name}} ever serve the country or the town?',
  },
  'work-travel': {
    heading: 'Far from home',
    text: 'Where is the furthest that work ever took you?',
    aboutText: 'Where did work take {{name}}?',
  },
  'work-change': {
    heading: 'How it changed',
    text: 'What about your work would astonish someone starting today?',
    aboutText: 'How did {{name}}’s work change over the years?',
  },
  'work-skill': {
    heading: 'A knack',
    text: 'What can you do better than almost anyone you know?',
    aboutText: 'What could {{name}} always be trusted to fix or make?',
  },
  'work-other-life': {
    heading: 'The other road',
    text: 'If you could have tried another trade, what would it be?',
    aboutText: 'What else might {{name}} have been wonderful at?',
  },
  'work-advice': {
    heading: 'For a first day',
    text: 'What would you tell one of us on our first day of work?',
    aboutText: 'What did {{name}} teach you about work?',
  },
} as const;
