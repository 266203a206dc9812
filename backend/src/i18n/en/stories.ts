export const stories = {
  chapterTitles: {
    childhood: 'Early years',
    school: 'School days',
    work: 'Working life',
    love: 'Love and friendship',
    parenting: 'Raising a family',
  },
  book: {
    subtitle: 'A life story',
    memorialSubtitle: 'In loving memory',
    recordingNote: '(There is a recording of this story in Linden.)',
    editedAttribution: '{{name}} (edited)',
  },
} as const;
