export const love = {
  'love-crush': {
    heading: 'The first crush',
    text: 'Who was your first crush, and did they ever find out?',
    aboutText: 'Do you know who first caught {{name}}’s eye?',
  },
  'love-meeting': {
    heading: 'How we met',
    text: 'How did you meet someone you came to love?',
    aboutText: 'How did {{name}} meet a great love?',
  },
  'love-impression': {
    heading: 'First impressions',
    text: 'What did you notice first about them?',
    aboutText: 'What did you think when {{name}} first brought someone home?',
  },
  'love-first-date': {
    heading: 'The first date',
    text: 'Where did you go on your first date, and what went wrong?',
    aboutText: 'What story is told about {{name}}’s first date?',
  },
  'love-courting': {
    heading: 'Saturday nights',
    text: 'Where did young people go on a Saturday night in your day?',
    aboutText: 'Where did {{name}} go out on a Saturday night?',
  },
  'love-knowing': {
    heading: 'The moment',
    text: 'When did you know that it was love?',
    aboutText: 'When could you tell that {{name}} was in love?',
  },
  'love-family': {
    heading: 'Meeting the family',
    text: 'What happened when you met each other’s families?',
    aboutText: 'How did {{name}} get on with the in-laws?',
  },
  'love-letters': {
    heading: 'Letters',
    text: 'Is there a letter or a note that you have kept? What does it say?',
    aboutText: 'What were {{name}}’s letters and notes like?',
  },
  'love-proposal': {
    heading: 'The question',
    text: 'How did you decide to make a life together?',
    aboutText: 'How did {{name}} come to settle down?',
  },
  'love-wedding': {
    heading: 'The big day',
    text: 'What do the photographs of your big day leave out?',
    aboutText: 'What do you remember, or what were you told, of {{name}}’s big day?',
  },
  'love-first-home': {
    heading: 'A home for two',
    text: 'What was your first home together like?',
    aboutText: 'What was the first home that {{name}} shared with someone like?',
  },
  'love-song': {
    heading: 'Our song',
    text: 'Which song belongs to someone you love, and why?',
    aboutText: 'Which song would always get {{name}} dancing?',
  },
  'love-habits': {
    heading: 'Small things',
    text: 'What small thing does someone do that makes you feel loved?',
    aboutText: 'How did {{name}} show love without saying it?',
  },
  'love-quarrel': {
    heading: 'Making up',
    text: 'What did you argue about, and how did you make up?',
    aboutText: 'How did {{name}} make peace after a quarrel?',
  },
  'love-gift': {
    heading: 'The gift',
    text: 'What is the best present you ever gave or were given?',
    aboutText: 'What is the best present {{name}} ever gave?',
  },
  'love-away': {
    heading: 'Away together',
    text: 'Which trip with someone you love would you take again tomorrow?',
    aboutText: 'Which trip with a loved one meant the most to {{name}}?',
  },
  'love-laughter': {
    heading: 'Helpless laughter',
    text: 'Who makes you laugh hardest, and what set you off last?',
    aboutText: 'What made {{name}} laugh until the tears came?',
  },
  'love-apart': {
    heading: 'Time apart',
    text: 'What is the longest you were apart from someone you love?',
    aboutText: 'When was {{name}} far from loved ones, and how did they keep in touch?',
  },
  'love-hard-times': {
    heading: 'For worse',
    text: 'What hard time brought you closer to someone?',
    aboutText: 'Who did {{name}} stand by in a hard time?',
  },
  'love-heartbreak': {
    heading: 'Heartbreak',
    text: 'What did a broken heart teach you?',
    aboutText: 'How did {{name}} carry on after a loss?',
  },
  'love-friend': {
    heading: 'The oldest friend',
    text: 'Who is your oldest friend, and what has kept you together?',
    aboutText: 'Who was {{name}}’s dearest friend?',
  },
  'love-kindness': {
    heading: 'A kindness',
    text: 'Which kindness have you never forgotten?',
    aboutText: 'Which kindness of {{name}}’s will you never forget?',
  },
  'love-missing': {
    heading: 'Someone missed',
    text: 'Who do you miss, and what would you tell them today?',
    aboutText: 'Who did {{name}} miss and speak of most?',
  },
  'love-advice': {
    heading: 'What lasts',
    text: 'What do you know about love that you didn’t at twenty?',
    aboutText: 'What did {{name}} teach you about love?',
  },
} as const;
