export const wishLists = {
  errors: {},
  notificationTitles: {},
} as const;
