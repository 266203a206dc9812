export const yearbooks = {
  sections: { birthdays: 'Birthdays', events: 'Gatherings', trips: 'Trips', newMembers: 'Welcome', stories: 'Stories' },
  birthday: '{{name}}’s birthday',
  birthdayWithAge: '{{name}} turned {{age}}',
  joined: 'Joined in {{month}}',
  storyAttribution: '{{authorName}}, about {{subjectName}}',
} as const;
