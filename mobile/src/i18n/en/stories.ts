export const stories = {
  errors: {},
  notificationTitles: {},
} as const;
