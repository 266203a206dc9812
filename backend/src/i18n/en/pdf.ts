export const pdf = {
  contents: 'Contents',
  chapter: 'CHAPTER {{number}}',
} as const;
