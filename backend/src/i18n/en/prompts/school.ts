export const school = {
  'school-first-day': {
    heading: 'The first day',
    text: 'What do you remember of your first day at school?',
    aboutText: 'What was {{name}}’s first day at school like?',
  },
  'school-walk': {
    heading: 'The walk to school',
    text: 'How did you get to school, and who came with you?',
    aboutText: 'How did {{name}} get to school, and who came along?',
  },
  'school-classroom': {
    heading: 'The classroom',
    text: 'Where did you sit in class, and what could you see from there?',
    aboutText: 'What sort of school did {{name}} go to?',
  },
  'school-clothes': {
    heading: 'What we wore',
    text: 'What did you wear to school, and what did you wish you wore?',
    aboutText: 'What did {{name}} look like setting off for school?',
  },
  'school-lunch': {
    heading: 'Lunchtime',
    text: 'What was in your school lunch, and what did you swap?',
    aboutText: 'What did {{name}} take for lunch, or refuse to eat?',
  },
  'school-playground': {
    heading: 'The playground',
    text: 'What was the craze in your playground?',
    aboutText: 'What did {{name}} get up to in the playground?',
  },
  'school-best-friend': {
    heading: 'A best friend',
    text: 'Who was your best friend at school, and how did it start?',
    aboutText: 'Who was {{name}}’s best friend at school?',
  },
  'school-teacher': {
    heading: 'The teacher',
    text: 'Which teacher saw something in you?',
    aboutText: 'Which teacher made a difference to {{name}}?',
  },
  'school-strict': {
    heading: 'Rules',
    text: 'Who was the strictest teacher, and what happened if you crossed them?',
    aboutText: 'How did {{name}} get on with the school rules?',
  },
  'school-subject': {
    heading: 'The best lesson',
    text: 'Which lesson made you forget to watch the clock?',
    aboutText: 'Which subject did {{name}} shine at?',
  },
  'school-struggle': {
    heading: 'The hardest lesson',
    text: 'Which subject defeated you, and how did you get by?',
    aboutText: 'What did {{name}} find hard at school?',
  },
  'school-book': {
    heading: 'A book',
    text: 'Which book did you read until it fell apart?',
    aboutText: 'What did {{name}} love to read?',
  },
  'school-report': {
    heading: 'The report card',
    text: 'What did your school reports always say?',
    aboutText: 'What did teachers say about {{name}}?',
  },
  'school-stage': {
    heading: 'On stage',
    text: 'Were you ever in a play, a choir or a band? How did it go?',
    aboutText: 'Did {{name}} ever perform at school? How did it go?',
  },
  'school-sport': {
    heading: 'Games day',
    text: 'What was your finest, or worst, moment in school sport?',
    aboutText: 'What was {{name}} like at games and sport?',
  },
  'school-prank': {
    heading: 'The prank',
    text: 'What is the best prank you saw, or pulled, at school?',
    aboutText: 'What did {{name}} get away with at school?',
  },
  'school-outing': {
    heading: 'The school trip',
    text: 'Which school trip do you still think about?',
    aboutText: 'Which school trip did {{name}} talk about?',
  },
  'school-homework': {
    heading: 'After the bell',
    text: 'What did you do between the last bell and supper?',
    aboutText: 'What did {{name}} do after school?',
  },
  'school-outsider': {
    heading: 'Standing alone',
    text: 'Was there a time you didn’t fit in? What helped?',
    aboutText: 'Was there a time {{name}} stood apart from the crowd?',
  },
  'school-dance': {
    heading: 'The dance',
    text: 'Tell us about a school dance: the music, the clothes, the nerves.',
    aboutText: 'What was {{name}} like at a school dance?',
  },
  'school-music': {
    heading: 'The soundtrack',
    text: 'Which song takes you straight back to being sixteen?',
    aboutText: 'What did {{name}} listen to as a teenager?',
  },
  'school-proud': {
    heading: 'A proud day',
    text: 'What did you do at school that you were secretly proud of?',
    aboutText: 'What did {{name}} do at school that made the family proud?',
  },
  'school-last-day': {
    heading: 'The last day',
    text: 'How did your schooldays end, and what did you do the next morning?',
    aboutText: 'How did {{name}}’s schooldays end, and what came next?',
  },
  'school-outside': {
    heading: 'Learned elsewhere',
    text: 'What is the most useful thing you learned outside a classroom?',
    aboutText: 'What did {{name}} learn without any teacher?',
  },
} as const;
