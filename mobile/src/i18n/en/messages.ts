export const messages = {
  errors: {},
  notificationTitles: {},
} as const;
