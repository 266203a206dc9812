export const parenting = {
  'parenting-news': {
    heading: 'The news',
    text: 'Where were you when you learned that a child was coming into your life?',
    aboutText: 'How did {{name}} take the news that a child was on the way?',
  },
  'parenting-arrival': {
    heading: 'The arrival',
    text: 'Tell us about the day you first held your child.',
    aboutText: 'What is the story of the day {{name}} became a parent?',
  },
  'parenting-names': {
    heading: 'Choosing names',
    text: 'How did you choose your children’s names, and which lost out?',
    aboutText: 'How did {{name}} choose the children’s names?',
  },
  'parenting-first-night': {
    heading: 'The first night',
    text: 'What was the first night at home with a baby like?',
    aboutText: 'What was {{name}} like with a new baby?',
  },
  'parenting-help': {
    heading: 'Helping hands',
    text: 'Who helped when you didn’t know what you were doing?',
    aboutText: 'Who did {{name}} lean on while raising a family?',
  },
  'parenting-bedtime': {
    heading: 'Bedtime',
    text: 'What did you sing, read or make up at bedtime?',
    aboutText: 'What did {{name}} sing, read or make up at bedtime?',
  },
  'parenting-mornings': {
    heading: 'Mornings',
    text: 'What did a weekday morning sound like in your house?',
    aboutText: 'What were mornings like in {{name}}’s house?',
  },
  'parenting-supper': {
    heading: 'What’s for supper',
    text: 'Which meal did you make so often that you could do it asleep?',
    aboutText: 'Which meal tastes of {{name}}’s home?',
  },
  'parenting-sayings': {
    heading: 'Sayings',
    text: 'Which of your parents’ sayings came out of your own mouth?',
    aboutText: 'What did {{name}} always say?',
  },
  'parenting-rules': {
    heading: 'House rules',
    text: 'Which rule did you never bend, and which did you give up on?',
    aboutText: 'What was {{name}} strict about, and what could you get away with?',
  },
  'parenting-funny': {
    heading: 'Out of their mouths',
    text: 'What is the funniest thing a child ever said to you?',
    aboutText: 'How did {{name}} make children laugh?',
  },
  'parenting-holiday': {
    heading: 'The family holiday',
    text: 'Which family holiday went most gloriously wrong?',
    aboutText: 'What was {{name}} like on a family holiday?',
  },
  'parenting-tradition': {
    heading: 'A tradition',
    text: 'Which family tradition did you start?',
    aboutText: 'Which family tradition do we owe to {{name}}?',
  },
  'parenting-birthdays': {
    heading: 'Birthdays',
    text: 'How did you make a birthday feel special?',
    aboutText: 'How did {{name}} make a birthday feel special?',
  },
  'parenting-teaching': {
    heading: 'Passing it on',
    text: 'What did you most enjoy teaching a child to do?',
    aboutText: 'What did {{name}} teach you to do?',
  },
  'parenting-fright': {
    heading: 'The fright',
    text: 'When were you most frightened for a child?',
    aboutText: 'What was {{name}} like in an emergency?',
  },
  'parenting-teenagers': {
    heading: 'The teenage years',
    text: 'How did you get through the teenage years?',
    aboutText: 'How did {{name}} handle teenagers?',
  },
  'parenting-sacrifice': {
    heading: 'Going without',
    text: 'What did you go without so that a child could have more?',
    aboutText: 'What did {{name}} give up for the family?',
  },
  'parenting-proud': {
    heading: 'Bursting with pride',
    text: 'When did you watch a child and nearly burst with pride?',
    aboutText: 'When did you see {{name}} burst with pride?',
  },
  'parenting-again': {
    heading: 'Second thoughts',
    text: 'What would you do differently, and what just the same?',
    aboutText: 'What do you understand about {{name}} now that you didn’t then?',
  },
  'parenting-likeness': {
    heading: 'Family likeness',
    text: 'Where do you see yourself in the younger ones?',
    aboutText: 'Who takes after {{name}}, and how?',
  },
  'parenting-leaving': {
    heading: 'The quiet house',
    text: 'What was the day like when a child left home?',
    aboutText: 'How did {{name}} say goodbye when a child left home?',
  },
  'parenting-grandchildren': {
    heading: 'The next generation',
    text: 'What surprised you about having grandchildren, nieces or nephews?',
    aboutText: 'What was {{name}} like with the youngest in the family?',
  },
  'parenting-hope': {
    heading: 'A hope',
    text: 'What do you hope for the ones who aren’t born yet?',
    aboutText: 'What should children who never meet {{name}} know?',
  },
} as const;
