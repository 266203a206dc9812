export const pdf = {
  contents: 'Contents',
  backCover: 'Made with love, on Linden',
  seeBirthdayList: 'See the list',
  chapter: 'CHAPTER {{number}}',
} as const;
