export const cards = {
  numberWords: ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'],
  counts: {
    years_one: '{{number}} year',
    years_other: '{{number}} years',
    children_one: '{{number}} child',
    children_other: '{{number}} children',
    grandchildren_one: '{{number}} grandchild',
    grandchildren_other: '{{number}} grandchildren',
  },
  /** Each array holds the alternatives for one sentence of Wren's entry. */
  phrases: {
    adultGreeting: [
      'Happy birthday, {{name}}!',
      'Many happy returns, {{name}}!',
      'Here’s to you, {{name}}!',
      'The happiest of birthdays, {{name}}!',
      '{{name}}, today is your day!',
    ],
    milestones: [
      '{{milestones}}: that is worth celebrating.',
      '{{milestones}}, and the story is still being written.',
      'With {{milestones}} to your name, you’ve earned the first slice.',
    ],
    events: [
      'The past year’s family calendar held {{events}}.',
      'Since your last birthday, the calendar has held {{events}}.',
    ],
    pets: ['Save a little of the fuss for {{pets}}.', 'Do let {{pets}} join in.'],
    adultWish: [
      'May the year ahead be kind to you.',
      'Wishing you a year of good news and long dinners.',
      'May there be cake, and someone else to do the dishes.',
      'Here’s to a year with plenty to look forward to.',
    ],
    elderWish: [
      'May today bring your favourite people and your favourite stories.',
      'Wishing you a day of good company, at just the pace you like.',
      'May the year ahead be gentle, bright and full of visits.',
    ],
    childGreeting: ['Happy birthday, {{name}}!', 'Hooray for {{name}}!', 'It’s your day, {{name}}!'],
    childAge: ['You are {{years}} old!', '{{years}} of you!', '{{years}} old today!'],
    smallChildWish: [
      'Wishing you cuddles, songs and a very good nap.',
      'May there be balloons, and cake on both cheeks.',
      'This card will be here when you are big enough to read it.',
      'Wishing you a day full of giggles.',
    ],
    childWish: [
      'Take a big breath and make a wonderful wish.',
      'Wishing you a year of new adventures.',
      'May you get the biggest slice of cake.',
      'Here’s to everything you’ll discover this year.',
    ],
    petGreeting: ['Happy birthday, {{name}}!', 'Three cheers for {{name}}!'],
    petAge: ['{{years}} old today.', 'That makes {{years}} of being you.'],
    petWish: [
      'Wishing you extra treats and the best spot for a nap.',
      'May dinner come early, and then come again.',
      'Today, every bit of fuss is for you.',
    ],
    remembranceGreeting: ['Remembering {{name}} today.', 'This day is for {{name}}.', 'In loving memory of {{name}}.'],
    remembranceAge: ['Born {{years}} ago, and remembered still.'],
    remembranceDescendants: ['The family tree grew from there, with {{descendants}}.'],
    remembranceWish: [
      'May the memories bring comfort, and a smile too.',
      'It is a good day to tell a favourite story.',
      'What is shared here is kept for those who come after.',
      'May there be a quiet moment for an old photograph.',
    ],
  },
} as const;
