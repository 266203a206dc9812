export const accounts = {
  errors: {},
  notificationTitles: {},
} as const;
