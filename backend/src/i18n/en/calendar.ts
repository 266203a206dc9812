export const calendar = {
  anniversaries: {
    birthday: '{{name}}’s birthday',
    memorialBirthday: 'Remembering {{name}}’s birthday',
    deathAnniversary: 'Remembering {{name}}',
  },
} as const;
