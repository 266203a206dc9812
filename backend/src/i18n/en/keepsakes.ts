export const keepsakes = {
  products: { photoBook: 'Photo book', bioBook: 'Biography book', card: 'Printed card', calendar: 'Wall calendar' },
  card: {
    birthdayTitle: 'Happy birthday, {{name}}',
    remembranceTitle: 'Remembering {{name}}',
    subtitle: 'From all of us · {{year}}',
    assistantName: 'Wren',
    voice: 'with a voice note, kept in Linden',
    video: 'with a video, kept in Linden',
  },
} as const;
