export const events = {
  errors: {},
  notificationTitles: {},
} as const;
