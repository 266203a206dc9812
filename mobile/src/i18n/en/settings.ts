export const settings = {
  errors: {},
  notificationTitles: {},
} as const;
