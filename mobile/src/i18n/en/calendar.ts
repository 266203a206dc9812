export const calendar = {
  errors: {},
  notificationTitles: {},
} as const;
