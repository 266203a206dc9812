export const search = {
  errors: {},
  notificationTitles: {},
} as const;
