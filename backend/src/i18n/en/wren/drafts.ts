export const drafts = {
  reply: 'Here’s a draft to make your own:\n\n“{{draft}} With love, {{name}}”',
  birthday: [
    'Happy birthday, {{name}}! I hope your day is full of the people and things you love best. We’re so lucky to have you.',
    'Happy birthday, {{name}}! Thank you for all the ways you make this family better. Here’s to a wonderful year ahead.',
    'Wishing you the happiest of birthdays, {{name}}. I’m thinking of you today, and I can’t wait to celebrate together.',
  ],
  birthdayWithoutName: [
    'Happy birthday! I hope your day is full of the people and things you love best. We’re so lucky to have you.',
    'Happy birthday! Thank you for all the ways you make this family better. Here’s to a wonderful year ahead.',
    'Wishing you the happiest of birthdays. I’m thinking of you today, and I can’t wait to celebrate together.',
  ],
  memorialBirthday:
    'Thinking of {{name}} on this birthday, and of all the good days we shared. Loved and missed, always.',
  thanks:
    'Dear {{names}}, thank you so much for {{reason}}. It was so thoughtful of you, and it meant a great deal to me.',
  thanksWithoutName: 'Thank you so much for {{reason}}. It was so thoughtful of you, and it meant a great deal to me.',
  defaultReason: 'your kindness',
} as const;
