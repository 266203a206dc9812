export const notifications = {
  errors: {},
  notificationTitles: {},
} as const;
