/** Offers and suggestions. The app sends a tapped suggestion as a question, so Wren's grammar must accept each one. */
export const questions = {
  wishList: 'What’s on {{name}}’s wish list?',
  landing: 'When does {{name}} land?',
  lodging: 'Where is {{name}} staying?',
  thanksDraft: 'Write a thank-you message for {{name}}.',
  birthdayDraft: 'Write a birthday message for {{name}}.',
  age: 'How old is {{name}}?',
  birthday: 'When is {{name}}’s birthday?',
  nextBirthday: 'Whose birthday is next?',
  attendance: 'Who’s coming to {{title}}?',
  planDetails: 'When and where is {{title}}?',
  storyQuestion: 'What should I ask {{name}}?',
  anyStoryQuestion: 'Give me a story question to ask',
  relation: 'How is {{name}} related to me?',
  upcomingPlans: 'What’s coming up?',
  nextEvent: 'What’s the next event?',
  help: 'What can you do?',
} as const;
