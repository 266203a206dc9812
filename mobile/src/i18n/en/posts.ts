export const posts = {
  newPost: 'New post',
  textLabel: 'What’s new?',
  addPhotos: 'Add photos',
  publish: 'Share with family',
  emptyTitle: 'It starts with one photo',
  emptyMessage: 'Only the people you invite will ever see it.',
  emptyAction: 'Share a photo',
  errors: {},
  notificationTitles: {
    postCreated_one: '{{name}} shared a post',
    postCreated_other: '{{name}} shared {{count}} posts',
  },
} as const;
