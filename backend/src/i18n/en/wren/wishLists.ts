export const wishLists = {
  asker: {
    empty: 'I don’t see anything on your wish list yet.',
    items_one: 'Your wish list has {{items}}.',
    items_other: 'Your wish lists have {{items}}.',
  },
  other: {
    empty: 'I don’t see anything on {{name}}’s wish list yet.',
    items_one: '{{name}}’s wish list has {{items}}.',
    items_other: '{{name}}’s wish lists have {{items}}.',
  },
  moreItems: '{{count}} more',
} as const;
